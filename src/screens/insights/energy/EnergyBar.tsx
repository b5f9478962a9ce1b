import type { ReactElement } from 'react';

import type { MonthlyEnergy } from '@/api/insights/api';
import { StackedBar } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';

import { useEnergySegments } from './useEnergySegments';

export function EnergyBar({ energy, height }: { energy: MonthlyEnergy; height?: number }): ReactElement {
  const { formatPercent } = useFormatters();
  const { home, chargers } = useEnergySegments(energy);
  const segments = [...home, ...chargers];
  const summary = segments.map(({ label, sharePct }) => `${label} ${formatPercent(sharePct).text}`).join(', ');
  return <StackedBar segments={segments} summary={summary} height={height} />;
}
