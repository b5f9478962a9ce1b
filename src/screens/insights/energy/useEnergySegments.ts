import { useTranslation } from 'react-i18next';

import type { MonthlyEnergy } from '@/api/insights/api';
import type { StackedSegment } from '@/components/charts';
import { useTheme } from '@/theme';

const SOURCE_COLORS = {
  wind: 'chartWind',
  solar: 'chartSolar',
  hydro: 'chartHydro',
  nuclear: 'chartNuclear',
  gas: 'chartGas',
  coal: 'chartCoal',
  oil: 'chartOil',
  other: 'chartOther',
} as const;
const CHARGER_COLORS = { fast: 'chartFastCharger', other: 'chartOtherCharger' } as const;

/** `value` is in kWh. */
export interface EnergySegment extends StackedSegment {
  label: string;
  sharePct: number;
}

export function useEnergySegments(energy: MonthlyEnergy): Record<'home' | 'chargers', EnergySegment[]> {
  const { t } = useTranslation('insights');
  const { colors } = useTheme();
  return {
    home: energy.homeSources.map(({ source, energyKwh, sharePct }) => ({
      key: `home-${source}`,
      label: t(`energy.sources.${source}`),
      color: colors[SOURCE_COLORS[source]],
      value: energyKwh,
      sharePct,
    })),
    chargers: energy.chargers.map(({ locationType, energyKwh, sharePct }) => ({
      key: `charger-${locationType}`,
      label: t(`energy.chargers.${locationType}`),
      color: colors[CHARGER_COLORS[locationType]],
      value: energyKwh,
      sharePct,
    })),
  };
}
