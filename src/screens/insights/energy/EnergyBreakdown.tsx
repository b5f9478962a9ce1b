import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { MonthlyEnergy } from '@/api/insights/api';
import { Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing } from '@/theme';

import { type EnergySegment, useEnergySegments } from './useEnergySegments';

export function EnergyBreakdown({ energy }: { energy: MonthlyEnergy }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatEnergy } = useFormatters();
  const { home, chargers } = useEnergySegments(energy);
  return (
    <View style={styles.list}>
      {home.length > 0 && (
        <View accessible style={styles.row}>
          <Text variant="overline" color="textSecondary" style={styles.label}>
            {t('energy.homeGrid')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatEnergy(energy.homeKwh).text}
          </Text>
        </View>
      )}
      {home.map((segment) => (
        <SourceRow key={segment.key} segment={segment} />
      ))}
      {home.length > 0 && chargers.length > 0 && <Divider bold style={styles.divider} />}
      {chargers.map((segment) => (
        <SourceRow key={segment.key} segment={segment} />
      ))}
    </View>
  );
}

function SourceRow({ segment: { label, color, value, sharePct } }: { segment: EnergySegment }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatEnergy, formatPercent } = useFormatters();
  return (
    <View accessible style={[styles.row, styles.wrappingRow]}>
      <View style={[styles.row, styles.name]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
        <Text>{label}</Text>
      </View>
      <View style={styles.row}>
        <Value variant="rowTitle" weight="bold" quantity={formatEnergy(value)} />
        <Text tabular variant="bodySmall" color="textSecondary" align="right" style={styles.share}>
          {sharePct < 0.5 ? t('energy.belowOnePercent') : formatPercent(sharePct).text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  name: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  label: { flex: 1 },
  share: { minWidth: 40 },
  divider: { marginVertical: spacing.xs },
});
