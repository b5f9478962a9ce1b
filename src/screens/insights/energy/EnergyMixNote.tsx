import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { MonthlyEnergy } from '@/api/insights/api';
import { BottomSheet, Chip, Text } from '@/components';
import { spacing } from '@/theme';

import { useZoneName } from './useZoneName';
import { ZonePicker } from './ZonePicker';

/** The zone behind the split of home energy, with the method and the data's credit. */
export function EnergyMixNote({ mix }: { mix: MonthlyEnergy['mix'] }): ReactElement {
  const { t } = useTranslation('insights');
  const zoneName = useZoneName()(mix.zone);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const method = mix.isYearlyAverage ? t('energy.yearlyAverage', { year: mix.year }) : t('energy.monthlyAverage');

  return (
    <View style={styles.note}>
      <Divider bold />
      <View style={styles.zoneRow}>
        <Text variant="rowTitle">{t('zone.title')}</Text>
        <Chip
          icon="globe-outline"
          trailingIcon="chevron-down"
          label={zoneName}
          accessibilityLabel={t('zone.change', { zone: zoneName })}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {mix.credit ? `${method} ${t('energy.credit', { credit: mix.credit })}` : method}
      </Text>
      <BottomSheet visible={isSheetVisible} title={t('zone.title')} onClose={closeSheet}>
        <ZonePicker selectedZone={mix.zone} onSaved={closeSheet} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm },
  zoneRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
