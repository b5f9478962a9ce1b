import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, Pattern, Polyline, Rect } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MapCircle, MapPolyline, MapService, MapViewProps } from '@/platform/map';
import { useTheme } from '@/theme';
import { computeBounds, fitProjection, projectPoint, unprojectPoint, type Projection } from '@/utils/mercator';

const GRID_SIZE = 96;
const MARKER_BOX_SIZE = 300;
const LIGHT_BACKGROUND = { fill: '#ECEDF3', grid: '#FFFFFF' };
const DARK_BACKGROUND = { fill: '#171D2D', grid: '#262F44' };

/** Draws the true geometry over a plain grid. It has no tiles, and cannot pan or zoom. */
function MapView(props: MapViewProps): ReactElement {
  const { bounds, padding, polylines = [], circle, markers = [], movingMarker, onPress } = props;
  const { width, height, onLayout } = useLayoutSize();
  const projection = fitProjection(bounds, width, height, padding);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <Svg width={width} height={height}>
        <GridBackground />
        {circle && <ProjectedCircle circle={circle} projection={projection} />}
        {polylines.map((polyline, index) => (
          <ProjectedPolyline key={index} polyline={polyline} projection={projection} />
        ))}
      </Svg>
      {markers.map(({ position, content }, index) => {
        const { x, y } = projectPoint(position, projection);
        return (
          <View key={index} style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}>
            {content}
          </View>
        );
      })}
      {movingMarker && <MovingMarker {...movingMarker} projection={projection} />}
      {onPress && (
        <Pressable
          testID="map-surface"
          style={StyleSheet.absoluteFill}
          // In a browser, only the pointer event carries the position within the element.
          onPointerUp={({ nativeEvent }) =>
            onPress(unprojectPoint({ x: nativeEvent.offsetX, y: nativeEvent.offsetY }, projection))
          }
        />
      )}
    </View>
  );
}

function GridBackground(): ReactElement {
  const { isDark } = useTheme();
  const { fill, grid } = isDark ? DARK_BACKGROUND : LIGHT_BACKGROUND;
  const patternId = useId();
  const buildGridLines = (offset: number) => `M${offset} 0V${GRID_SIZE}M0 ${offset}H${GRID_SIZE}`;
  return (
    <>
      <Defs>
        <Pattern id={patternId} width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
          <Path d={[16, 80].map(buildGridLines).join('')} stroke={grid} strokeOpacity={0.6} />
          <Path d={buildGridLines(48)} stroke={grid} strokeWidth={2} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={fill} />
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}

function ProjectedCircle({ circle, projection }: { circle: MapCircle; projection: Projection }): ReactElement {
  const { center, radiusMeters, strokeColor, fillColor } = circle;
  const { x, y } = projectPoint(center, projection);
  const eastEdge = projectPoint({ lat: center.lat, lon: computeBounds([center], radiusMeters).east }, projection);
  return <Circle cx={x} cy={y} r={eastEdge.x - x} stroke={strokeColor} strokeWidth={1.5} fill={fillColor} />;
}

function ProjectedPolyline({ polyline, projection }: { polyline: MapPolyline; projection: Projection }): ReactElement {
  const points = polyline.points.map((point) => projectPoint(point, projection));
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={polyline.color}
      strokeWidth={polyline.width}
      strokeDasharray={polyline.dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type MovingMarkerProps = NonNullable<MapViewProps['movingMarker']> & { projection: Projection };

function MovingMarker({ position, content, projection }: MovingMarkerProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const { x, y } = projectPoint(position.get(), projection);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return <Animated.View style={[styles.marker, style]}>{content}</Animated.View>;
}

export const svgMap: MapService = { MapView };

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: -MARKER_BOX_SIZE / 2,
    left: -MARKER_BOX_SIZE / 2,
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
