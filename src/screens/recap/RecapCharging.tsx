import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthlyEnergy, MonthlyRecap } from '@/api/insights/api';
import { Stat, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';
import { MISSING_QUANTITY } from '@/utils/formatters';

import { EnergyBar } from '../insights/energy/EnergyBar';
import { getTotalFractionDigits } from '../insights/metrics';

export function RecapCharging({ recap, isCompact }: { recap: MonthlyRecap; isCompact: boolean }): ReactElement {
  const { t } = useTranslation('recap');
  const { formatEfficiency, formatEnergy, formatMoney } = useFormatters();
  const { energy, costs, pendingCostCount } = recap;
  const variant = isCompact ? 'titleMedium' : 'titleLarge';
  const costText = costs.map(({ amount, currency }) => formatMoney(amount, currency).text).join('\n');
  return (
    <>
      <View style={styles.stats}>
        <Stat
          variant={variant}
          label={t('charged')}
          quantity={formatEnergy(energy.totalKwh, getTotalFractionDigits(energy.totalKwh))}
        />
        <Stat variant={variant} label={t('cost')} quantity={costText || MISSING_QUANTITY} />
        <Stat variant={variant} label={t('efficiency')} quantity={formatEfficiency(recap.whPerKm)} />
      </View>
      {pendingCostCount > 0 && (
        <Text variant="caption" color="warningText">
          {t('pendingCosts', { count: pendingCostCount })}
        </Text>
      )}
      {Boolean(energy.totalKwh) && <EnergyMix energy={energy} />}
    </>
  );
}

/** The zone is not named, because it is a location. */
function EnergyMix({ energy }: { energy: MonthlyEnergy }): ReactElement {
  const { t } = useTranslation('recap');
  const { formatPercent } = useFormatters();
  const { windSolarHydroPct, mix } = energy;
  const source = [t(mix.isYearlyAverage ? 'yearlyMix' : 'monthlyMix'), mix.credit].filter(Boolean).join(': ');
  return (
    <View style={styles.mix}>
      <EnergyBar energy={energy} height={8} />
      {windSolarHydroPct !== null && (
        <Text variant="caption" color="textSecondary">
          {t('renewableShare', { percent: formatPercent(windSolarHydroPct).text, source })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
  mix: { gap: spacing.sm },
});
