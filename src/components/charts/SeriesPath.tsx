import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/theme';

import { getGapEndpoints, splitAtGaps } from './gaps';
import type { Scale } from './lineChartLayout';
import type { ChartPoint, Interval, LineSeries } from './types';

interface SeriesPathProps {
  series: LineSeries;
  gaps?: Interval[];
  xScale: Scale;
  yScale: Scale;
  strokeWidth: number;
}

export function SeriesPath({ series, gaps = [], xScale, yScale, strokeWidth }: SeriesPathProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { points, color, hasArea } = series;
  const getX = (point: ChartPoint) => xScale(point.x);
  const getY = (point: ChartPoint) => yScale(point.y);
  const buildLine = line(getX, getY).curve(curveMonotoneX);
  const buildArea = area(getX, Math.max(...yScale.range()), getY).curve(curveMonotoneX);
  const segments = splitAtGaps(points, gaps);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {hasArea && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.24} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={segments.map((segment) => buildArea(segment)).join('')} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={getGapEndpoints(segments)
          .map((endpoints) => buildLine(endpoints))
          .join('')}
        stroke={colors.warning}
        strokeWidth={2}
        strokeDasharray="2 4"
      />
      <Path d={segments.map((segment) => buildLine(segment)).join('')} stroke={color} strokeWidth={strokeWidth} />
      {getMarkedPoints(series).map((point, index) => (
        <Circle
          key={index}
          cx={getX(point)}
          cy={getY(point)}
          r={5}
          fill={color}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}

function getMarkedPoints({ points, markers }: LineSeries): ChartPoint[] {
  if (markers === 'ends') return [...points.slice(0, 1), ...points.slice(-1)];
  return markers === 'last' ? points.slice(-1) : [];
}
