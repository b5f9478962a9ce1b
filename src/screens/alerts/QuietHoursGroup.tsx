import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuietHours } from '@/api/alerts/api';
import { FieldMessage, MenuGroup, Text, TimeField } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { SwitchRow } from './SwitchRow';
import type { RulesEditor } from './useRulesEditor';

const DEFAULT_QUIET_HOURS: QuietHours = { start: '22:00', end: '07:00' };

export function QuietHoursGroup({ rules, updateRules }: RulesEditor): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTimeOfDay } = useFormatters();
  // Equal times stay on screen unsaved, so that the user can go on to change the other one.
  const [invalidHours, setInvalidHours] = useState<QuietHours | null>(null);
  const [lastHours, setLastHours] = useState(rules.quietHours ?? DEFAULT_QUIET_HOURS);
  const hours = invalidHours ?? rules.quietHours;

  function changeHours(quietHours: QuietHours | null): void {
    const isInvalid = quietHours !== null && quietHours.start === quietHours.end;
    setInvalidHours(isInvalid ? quietHours : null);
    if (isInvalid) return;
    if (rules.quietHours) setLastHours(rules.quietHours);
    updateRules({ quietHours });
  }

  return (
    <MenuGroup title={t('quietHours.title')}>
      <View>
        <SwitchRow
          icon="moon-outline"
          title={t('quietHours.switch')}
          isOn={hours !== null}
          onChange={(isOn) => changeHours(isOn ? lastHours : null)}
        />
        {hours && (
          <View style={styles.details}>
            <View style={styles.fields}>
              {(['start', 'end'] as const).map((boundary) => (
                <TimeField
                  key={boundary}
                  label={t(`quietHours.${boundary}`)}
                  value={hours[boundary]}
                  invalid={invalidHours !== null}
                  onChange={(time) => changeHours({ ...hours, [boundary]: time })}
                  style={styles.field}
                />
              ))}
            </View>
            {invalidHours ? (
              <FieldMessage error={t('quietHours.equalTimes')} />
            ) : (
              <Text variant="bodySmall" color="textSecondary">
                {t('quietHours.hint', { time: formatTimeOfDay(hours.end) })}
              </Text>
            )}
          </View>
        )}
      </View>
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
