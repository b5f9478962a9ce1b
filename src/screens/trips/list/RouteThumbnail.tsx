import { curveCatmullRom, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { TripSummary } from '@/api/trips/api';
import { Icon } from '@/components';
import { getGapEndpoints } from '@/components/charts';
import { radius, useTheme } from '@/theme';
import { computeBounds, createUniformPadding, fitProjection, projectPoint, type ScreenPoint } from '@/utils/mercator';

import { splitRoute } from '../routeSegments';

export const THUMBNAIL_SIZE = 56;

const THUMBNAIL_PADDING = createUniformPadding(11);
const GRID_PATH = 'M0 21L56 15M0 42L56 36M16 0L22 56M37 0L43 56';

const buildLine = line<ScreenPoint>(
  (point) => point.x,
  (point) => point.y,
).curve(curveCatmullRom);

export function RouteThumbnail({ outline }: Pick<TripSummary, 'outline'>): ReactElement {
  const { colors } = useTheme();
  const projection = fitProjection(computeBounds(outline, 1), THUMBNAIL_SIZE, THUMBNAIL_SIZE, THUMBNAIL_PADDING);
  const points = outline.map((point) => ({ ...projectPoint(point, projection), isAfterGap: point.isAfterGap }));
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) {
    return (
      <View style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="car-sport-outline" size={24} color="onSurfaceVariant" />
      </View>
    );
  }

  const segments = splitRoute(points);
  const buildPath = (lines: ScreenPoint[][]): string => lines.map((linePoints) => buildLine(linePoints)).join('');
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.accentContainer }]}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Path d={GRID_PATH} stroke={colors.surface} strokeOpacity={0.7} strokeWidth={2} />
        <G fill="none" strokeWidth={2.25} strokeLinecap="round" strokeLinejoin="round">
          <Path d={buildPath(getGapEndpoints(segments))} stroke={colors.warning} strokeDasharray="0.5 3.5" />
          <Path d={buildPath(segments)} stroke={colors.accent} />
        </G>
        <Circle cx={start.x} cy={start.y} r={2.75} fill={colors.surface} stroke={colors.accent} strokeWidth={1.75} />
        <Circle cx={end.x} cy={end.y} r={3.5} fill={colors.textPrimary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.medium,
    overflow: 'hidden',
  },
});
