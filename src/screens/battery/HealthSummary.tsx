import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CapacityPoint, CapacityReport } from '@/api/battery/api';
import { Stat, StatusBadge, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { BatteryGauge } from './BatteryGauge';
import { NextStep } from './CollectingProgress';
import { useCapacityQuantity } from './useCapacityQuantity';
import { useIsExpired } from './useIsExpired';

export function HealthSummary({ report, health }: { report: CapacityReport; health: CapacityPoint }): ReactElement {
  const { t } = useTranslation('battery');
  const { formatDate, formatEnergy, formatPercent } = useFormatters();
  const formatCapacity = useCapacityQuantity();
  const isOutdated = useIsExpired(report.method)(health.at);

  return (
    <>
      <View style={styles.row}>
        <Text variant="overline" color="textSecondary">
          {t('health.title')}
        </Text>
        {isOutdated ? (
          <StatusBadge
            tone="warning"
            icon="time-outline"
            label={t('health.asOf', { date: formatDate(health.at, 'full') })}
          />
        ) : (
          <StatusBadge tone="success" dot label={t('health.reliable')} />
        )}
      </View>
      <Value testID="battery-health" variant="displayLarge" quantity={formatPercent(report.healthPct, 1)} />
      <BatteryGauge levelPct={report.healthPct ?? 0} />
      <View style={[styles.row, styles.stats]}>
        <Stat label={t(isOutdated ? 'health.capacityThen' : 'health.capacityNow')} quantity={formatCapacity(health)} />
        <Stat align="right" label={t('health.whenNew')} quantity={formatEnergy(report.nominalCapacityKwh)} />
      </View>
      {isOutdated && <NextStep report={report} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stats: { marginTop: spacing.sm },
});
