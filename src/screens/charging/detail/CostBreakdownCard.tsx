import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChargeDetail } from '@/api/charges/api';
import { Card, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing, useTheme } from '@/theme';

import { WINDOW_COLORS } from '../../tariffs/windowColors';
import { CardHeader } from '../CardHeader';
import { hasTimeOfUsePrices } from '../curves';

/** With one digit, energy × price would visibly differ from the amount. */
const ENERGY_FRACTION_DIGITS = 2;

export function CostBreakdownCard({ charge }: { charge: ChargeDetail }): ReactElement | null {
  const { t } = useTranslation(['charging', 'tariffs']);
  const { colors } = useTheme();
  const { formatEnergy, formatMoney, formatPrice, formatTimeRange } = useFormatters();
  const { breakdown, currency, costSource } = charge;
  if (breakdown.length === 0) return null;

  const season = [...new Set(breakdown.flatMap(({ seasonName }) => seasonName ?? []))].join(' / ');
  const seasonCaption = season ? t('breakdown.season', { season }) : undefined;
  const isTimeOfUse = hasTimeOfUsePrices(charge);

  return (
    <Card testID="cost-breakdown" style={styles.card}>
      <CardHeader
        title={t('breakdown.title')}
        caption={costSource === 'kept_tariff' ? t('breakdown.kept') : seasonCaption}
      />
      {breakdown.map(({ startAt, endAt, label, energyKwh, pricePerKwh, amount }) => (
        <View key={startAt} accessible style={styles.line}>
          <View style={[styles.marker, { backgroundColor: colors[WINDOW_COLORS[label].graphic] }]} />
          <View style={styles.fill}>
            <Text variant="rowTitle">
              {`${isTimeOfUse ? t(`tariffs:label.${label}`) : t('breakdown.flat')} · ${formatTimeRange(startAt, endAt)}`}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('breakdown.product', {
                energy: formatEnergy(energyKwh, ENERGY_FRACTION_DIGITS).text,
                price: formatPrice(pricePerKwh, currency).text,
              })}
            </Text>
          </View>
          <Value variant="titleMedium" quantity={formatMoney(amount, currency)} />
        </View>
      ))}
      <View accessible style={[styles.line, styles.total, { borderColor: colors.border }]}>
        <Text variant="titleMedium" style={styles.fill}>
          {t('breakdown.total')}
        </Text>
        <Value quantity={formatMoney(charge.costAmount, currency)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: 4, alignSelf: 'stretch', borderRadius: radius.full },
  fill: { flex: 1 },
  total: { paddingTop: spacing.md, borderTopWidth: 1 },
});
