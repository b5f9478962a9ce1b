import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripMonth } from '@/api/trips/api';
import { FieldTitle, HeroSurface, MonthHeader, Stat, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, spacing } from '@/theme';
import { MISSING_QUANTITY } from '@/utils/formatters';

import { useCountOptions } from '../useCountOptions';

interface MonthTotalsProps {
  totals: TripMonth;
  isNewest: boolean;
}

export const MonthTotals = memo(function MonthTotals({ totals, isNewest }: MonthTotalsProps): ReactElement {
  const { t } = useTranslation('trips');
  const { formatMonth, formatDistance, formatEnergy, formatMoney } = useFormatters();
  const getCountOptions = useCountOptions();
  const title = formatMonth(totals.month);
  const distance = formatDistance(totals.distanceKm);
  const energy = formatEnergy(totals.energyKwh);
  const cost = totals.costs.map(({ amount, currency }) => formatMoney(amount, currency).text).join(' + ');
  const tripCountLabel = t('tripCount', getCountOptions(totals.tripCount));
  const isCostPartial = cost !== '' && totals.unpricedCount > 0;
  const countLabel = isCostPartial
    ? `${tripCountLabel} · ${t('list.unpriced', { count: totals.unpricedCount })}`
    : tripCountLabel;

  if (!isNewest) {
    const summary = `${energy.text} · ${cost || t('list.noCost')}`;
    return <MonthHeader title={title} countLabel={countLabel} total={distance} summary={summary} />;
  }
  return (
    <HeroSurface style={styles.hero}>
      <View style={styles.row}>
        <FieldTitle title={title} />
        <Text variant="caption" color="textSecondary">
          {countLabel}
        </Text>
      </View>
      <View style={styles.row}>
        <Value quantity={distance} variant="displaySmall" />
        <View style={styles.stats}>
          <Stat label={t('stats.energy')} quantity={energy} variant="titleMedium" align="right" />
          <Stat
            label={t('stats.cost')}
            quantity={cost || MISSING_QUANTITY}
            variant="titleMedium"
            align="right"
            style={styles.cost}
          />
        </View>
      </View>
    </HeroSurface>
  );
});

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, marginBottom: layout.cardGap },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stats: { flexDirection: 'row', flexShrink: 1, gap: spacing.lg, marginLeft: 'auto' },
  cost: { flexShrink: 1 },
});
