import { area, curveMonotoneX, line } from 'd3-shape';
import { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { ChartLabel } from './ChartLabel';
import type { LineChartLayout } from './lineChartLayout';
import type { ChartPoint, LineChartData, MarginPoint } from './types';

const REFERENCE_LABEL_OFFSET = 10;

interface ChartAnnotationsProps {
  layout: LineChartLayout;
  data: LineChartData;
}

/** The margin band, scatter points, and the dotted reference and forecast lines. */
export function ChartAnnotations({ layout: { plot, xScale, leftAxis }, data }: ChartAnnotationsProps) {
  const { colors } = useTheme();
  const { marginBand, scatterPoints = [], referenceLine, forecastPoints } = data;
  const yScale = leftAxis.scale;
  const buildBand = area<MarginPoint>(
    (point) => xScale(point.x),
    (point) => yScale(point.low),
    (point) => yScale(point.high),
  ).curve(curveMonotoneX);
  const buildLine = line<ChartPoint>(
    (point) => xScale(point.x),
    (point) => yScale(point.y),
  );

  return (
    <>
      {marginBand && <Path d={buildBand(marginBand) ?? ''} fill={colors.accent} fillOpacity={0.1} />}
      {scatterPoints.map((point, index) => (
        <Circle key={index} cx={xScale(point.x)} cy={yScale(point.y)} r={2.25} fill={colors.chartUnselected} />
      ))}
      <G fill="none" stroke={colors.textSecondary} strokeWidth={1.5} strokeDasharray="1 4" strokeLinecap="round">
        {forecastPoints && <Path d={buildLine(forecastPoints) ?? ''} />}
        {referenceLine && (
          <Line x1={plot.left} x2={plot.right} y1={yScale(referenceLine.y)} y2={yScale(referenceLine.y)} />
        )}
      </G>
      {referenceLine && (
        <ChartLabel
          x={plot.right}
          y={yScale(referenceLine.y) - REFERENCE_LABEL_OFFSET}
          text={referenceLine.label}
          anchor="end"
        />
      )}
    </>
  );
}
