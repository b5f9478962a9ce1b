import { area, curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { CarIllustration } from '@/components';
import { useTheme } from '@/theme';

type Point = [x: number, y: number];

const MAX_CAR_WIDTH = 600;
const CAR_WIDTH_PER_WINDOW_WIDTH = 1.04;
const CAR_WIDTH_PER_WINDOW_HEIGHT = 0.52;
const HEIGHT_PER_CAR_WIDTH = 0.52;

/** Fractions of the artwork's width and height. */
const TREND_PEAK: Point = [0.845, 0.09];
const TREND_POINTS: Point[] = [
  [0, 0.58],
  [0.1, 0.51],
  [0.21, 0.55],
  [0.335, 0.33],
  [0.455, 0.42],
  [0.585, 0.21],
  [0.715, 0.28],
  TREND_PEAK,
  [1, 0.15],
];

/** A car in front of a decorative trend line. */
export function WelcomeArtwork(): ReactElement {
  const { colors } = useTheme();
  const { width, height: windowHeight } = useWindowDimensions();
  const gradientId = useId();
  const carWidth = Math.min(
    width * CAR_WIDTH_PER_WINDOW_WIDTH,
    windowHeight * CAR_WIDTH_PER_WINDOW_HEIGHT,
    MAX_CAR_WIDTH,
  );
  const height = carWidth * HEIGHT_PER_CAR_WIDTH;

  const scalePoint = ([x, y]: Point): Point => [x * width, y * height];
  const points = TREND_POINTS.map(scalePoint);
  const [peakX, peakY] = scalePoint(TREND_PEAK);
  const linePath = line().curve(curveMonotoneX)(points) ?? '';
  const areaPath = area().y0(height).curve(curveMonotoneX)(points) ?? '';

  return (
    <View aria-hidden style={[styles.artwork, { height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.24} />
            <Stop offset={0.9} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" stroke={colors.accent} strokeWidth={2} strokeOpacity={0.8} />
        <Circle cx={peakX} cy={peakY} r={10} fill={colors.accent} fillOpacity={0.3} />
        <Circle cx={peakX} cy={peakY} r={4.5} fill={colors.textPrimary} />
      </Svg>
      <CarIllustration model="S" width={carWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
});
