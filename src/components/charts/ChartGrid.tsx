import { G, Line } from 'react-native-svg';

import { useTheme } from '@/theme';

import { AXIS_LABEL_OFFSET } from './axes';
import { ChartLabel } from './ChartLabel';
import type { Axis } from './lineChartLayout';
import type { PlotArea } from './types';

interface ChartGridProps {
  plot: PlotArea;
  axis: Axis;
}

/** Horizontal grid lines with the labels of the left axis. */
export function ChartGrid({ plot, axis }: ChartGridProps) {
  const { colors } = useTheme();
  return axis.ticks.map(({ y, label }) => (
    <G key={y}>
      <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
      <ChartLabel x={plot.left - AXIS_LABEL_OFFSET} y={y} text={label} anchor="end" />
    </G>
  ));
}
