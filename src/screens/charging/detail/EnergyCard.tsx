import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChargeDetail } from '@/api/charges/api';
import { Card, FieldMessage, Stat } from '@/components';
import { StackedBar } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useTheme } from '@/theme';

import { CardHeader } from '../CardHeader';
import { useChargeText } from '../useChargeText';

/** Null unless two counters measured it. At a fast charger, one counter gives both energies. */
function getLossKwh({ energyAddedKwh, batteryEnergyKwh, energyEstimated }: ChargeDetail): number | null {
  if (energyEstimated || energyAddedKwh === null || batteryEnergyKwh === null) return null;
  return energyAddedKwh > batteryEnergyKwh ? energyAddedKwh - batteryEnergyKwh : null;
}

/** The billed energy against what reached the battery. */
export function EnergyCard({ charge }: { charge: ChargeDetail }): ReactElement {
  const { t } = useTranslation('charging');
  const { colors } = useTheme();
  const { formatEnergy, formatPercent } = useFormatters();
  const { energy } = useChargeText(charge);
  const storedKwh = charge.batteryEnergyKwh;
  const lossKwh = getLossKwh(charge);
  const hasSplit = storedKwh !== null && lossKwh !== null;
  const share = hasSplit
    ? t('energy.share', { percent: formatPercent((100 * storedKwh) / (storedKwh + lossKwh)).text })
    : undefined;

  return (
    <Card style={styles.card}>
      <CardHeader title={t('energy.title')} caption={share} />
      {hasSplit && (
        <StackedBar
          height={12}
          summary={t('energy.summary', { stored: formatEnergy(storedKwh).text, billed: energy.text })}
          segments={[
            { key: 'stored', value: storedKwh, color: colors.info },
            { key: 'losses', value: lossKwh, color: colors.chartPrevious },
          ]}
        />
      )}
      <View style={styles.stats}>
        <Stat variant="titleMedium" label={t('energy.billed')} quantity={energy} />
        <Stat variant="titleMedium" label={t('energy.stored')} quantity={formatEnergy(storedKwh)} />
        <Stat variant="titleMedium" label={t('energy.losses')} quantity={formatEnergy(lossKwh)} />
      </View>
      {!hasSplit && <FieldMessage hint={t(charge.energyEstimated ? 'energy.estimated' : 'energy.unmeasured')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
