import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMonthlyEnergy } from '@/api/insights/hooks';
import { Card, LoadError, Skeleton, SkeletonGroup, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { EnergyBar } from './EnergyBar';
import { EnergyBreakdown } from './EnergyBreakdown';
import { EnergyMixNote } from './EnergyMixNote';

export function EnergyCard({ carId, month }: { carId: string; month: string }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatEnergy, formatMonth } = useFormatters();
  const query = useMonthlyEnergy(carId, month);
  const energy = query.data;
  const monthName = formatMonth(month, 'long');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="titleMedium">
            {t('energy.title')}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('energy.subtitle', { month: monthName })}
          </Text>
        </View>
        {energy && <Value quantity={formatEnergy(energy.totalKwh)} />}
      </View>
      <LoadError query={query} title={t('energy.loadError')} />
      {query.isPending && (
        <SkeletonGroup style={styles.card}>
          <Skeleton height={28} />
          <Skeleton height={280} />
        </SkeletonGroup>
      )}
      {energy && (
        <>
          {energy.totalKwh ? (
            <>
              <EnergyBar energy={energy} />
              <EnergyBreakdown energy={energy} />
            </>
          ) : (
            <Text color="textSecondary">{t('energy.empty', { month: monthName })}</Text>
          )}
          <EnergyMixNote mix={energy.mix} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
});
