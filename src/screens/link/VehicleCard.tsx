import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TeslaVehicle } from '@/api/tesla/api';
import { Button, Card, CarIllustration, Icon, StatusBadge, Text, Touchable } from '@/components';
import { spacing, useIsLargeText, toneColorNames } from '@/theme';

import { ISSUE_STYLES, isSetupIssue, type LinkIssue } from './linkIssues';
import { isSelectable } from './useVehicleSelection';

const VIN_SUFFIX_LENGTH = 4;
const NARROW_SCREEN_WIDTH = 360;

interface VehicleCardProps {
  vehicle: TeslaVehicle;
  isSelected: boolean;
  onToggle(): void;
  onSetUp(): void;
}

export function VehicleCard({ vehicle, isSelected, onToggle, onSetUp }: VehicleCardProps): ReactElement {
  const { t } = useTranslation(['link', 'common']);
  const illustrationWidth = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 76 : 116;
  const { name, model, vin, eligibility, isLinkable, isLinked } = vehicle;
  const description = t('choose.description', {
    model: model ? t(`common:carModel.${model}`) : t('choose.otherModel'),
    vinSuffix: vin.slice(-VIN_SUFFIX_LENGTH),
  });

  return (
    <Card padded={false} selected={isSelected} style={!isSelected && styles.unselected}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected || isLinked}
        aria-label={`${name}, ${description}`}
        disabled={!isSelectable(vehicle)}
        onPress={onToggle}
        style={styles.row}
      >
        <View style={[styles.illustration, { width: illustrationWidth }, !isLinkable && styles.dimmed]}>
          {model ? (
            <CarIllustration model={model} width={illustrationWidth} />
          ) : (
            <Icon name="car-outline" size={36} color="textSecondary" />
          )}
        </View>
        <View style={styles.lines}>
          <Text variant="rowTitle" color={isLinkable ? 'textPrimary' : 'textSecondary'}>
            {name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {description}
          </Text>
        </View>
        {isLinked ? (
          <StatusBadge dot tone="success" label={t('status.linked')} />
        ) : (
          <Icon
            name={!isLinkable ? 'ban-outline' : isSelected ? 'checkbox' : 'square-outline'}
            size={26}
            color={isSelected ? 'accent' : 'inputBorder'}
          />
        )}
      </Touchable>
      {eligibility !== 'ready' && <IssueRow name={name} issue={eligibility} onSetUp={onSetUp} />}
    </Card>
  );
}

function IssueRow({ name, issue, onSetUp }: { name: string; issue: LinkIssue; onSetUp(): void }): ReactElement {
  const isLargeText = useIsLargeText();
  const { t } = useTranslation('link');
  const { tone, icon, action } = ISSUE_STYLES[issue];
  const color = toneColorNames[tone].text;
  return (
    <View style={styles.issue}>
      <Icon name={icon} size={20} color={color} />
      <View style={[styles.lines, isLargeText && styles.wideLines]}>
        <Text variant="label" color={color}>
          {t(`issues.${issue}.title`, { name })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`issues.${issue}.message`)}
        </Text>
      </View>
      {action && isSetupIssue(issue) && (
        <Button
          compact
          variant="tonal"
          label={t(`actions.${action}`)}
          accessibilityLabel={t('actionFor', { action: t(`actions.${action}`), name })}
          onPress={onSetUp}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Makes up for the selected card's wider border, so that the content does not move.
  unselected: { padding: 1 },
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  illustration: { alignItems: 'center' },
  dimmed: { opacity: 0.45 },
  lines: { flex: 1 },
  // Wraps the button to its own line.
  wideLines: { minWidth: '80%' },
  issue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
