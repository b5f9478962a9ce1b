import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Charge } from '@/api/charges/api';
import { Card, Stat, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

import { ChargeStatusBadge, hasMissingData, LocationIcon, MissingDataBadges } from '../ChargeBadges';
import { useChargeText } from '../useChargeText';

export function SessionSummary({ charge }: { charge: Charge }): ReactElement {
  const { t } = useTranslation('charging');
  const { formatDate, formatPower, formatPrice, formatTime, formatTimeRange } = useFormatters();
  const { name, energy, cost, duration } = useChargeText(charge);
  const { startAt, endAt } = charge;
  const period = endAt && endAt !== startAt ? formatTimeRange(startAt, endAt) : formatTime(startAt);
  const rate = formatPrice(charge.ratePerKwh, charge.currency);

  return (
    <>
      <View style={styles.heading}>
        <LocationIcon locationType={charge.locationType} />
        <View style={styles.titles}>
          <View style={styles.line}>
            <Text role="heading" variant="titleMedium">
              {name}
            </Text>
            <ChargeStatusBadge status={charge.status} />
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {`${formatDate(startAt)} · ${period}`}
          </Text>
        </View>
      </View>
      {/* Without a cost, the energy is the main figure. */}
      <View accessible testID="session-cost" style={[styles.line, styles.figure]}>
        <Value variant="displayLarge" quantity={cost.isMissing ? energy : cost} />
        {!rate.isMissing && (
          <Text variant="bodySmall" color="textSecondary">
            {t('detail.perKwh', { price: rate.text })}
          </Text>
        )}
      </View>
      {hasMissingData(charge) && (
        <View style={styles.badges}>
          <MissingDataBadges charge={charge} />
        </View>
      )}
      <Card style={[styles.line, styles.stats]}>
        <Stat label={t('stats.added')} quantity={energy} />
        <Stat label={t('stats.duration')} quantity={duration} />
        <Stat label={t('stats.maxPower')} quantity={formatPower(charge.maxKw)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.xs },
  titles: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  figure: { alignItems: 'baseline', paddingHorizontal: spacing.xs },
  stats: { gap: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
