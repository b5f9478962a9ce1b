import { G, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { estimateLabelWidth } from './axes';
import { ChartLabel } from './ChartLabel';
import { PERIOD_LABEL_HEIGHT, type LineChartLayout } from './lineChartLayout';
import type { Interval, PeriodBand } from './types';

const LABEL_INSET = 8;
const MIN_GAP_WIDTH = 3;

interface ChartBandsProps {
  layout: LineChartLayout;
  periods?: PeriodBand[];
  gaps?: Interval[];
}

export function ChartBands({ layout: { plot, xScale }, periods = [], gaps = [] }: ChartBandsProps) {
  const { colors } = useTheme();
  const periodTop = plot.top - PERIOD_LABEL_HEIGHT;
  return (
    <>
      {periods.map(({ start, end, label, color, labelColor }) => {
        const x = xScale(start);
        const width = xScale(end) - x;
        return (
          <G key={start}>
            <Rect x={x} y={periodTop} width={width} height={plot.bottom - periodTop} fill={color} />
            {estimateLabelWidth(label) + LABEL_INSET <= width && (
              <ChartLabel
                x={x + LABEL_INSET}
                y={periodTop + PERIOD_LABEL_HEIGHT / 2}
                text={label}
                anchor="start"
                color={labelColor}
                isEmphasized
              />
            )}
          </G>
        );
      })}
      {gaps.map(({ start, end }) => (
        <Rect
          key={start}
          x={xScale(start)}
          y={plot.top}
          width={Math.max(xScale(end) - xScale(start), MIN_GAP_WIDTH)}
          height={plot.bottom - plot.top}
          fill={colors.warningContainer}
        />
      ))}
    </>
  );
}
