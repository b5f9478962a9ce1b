import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { GeoBounds, GeoPoint, MapMarker, MapPolyline, MapViewProps } from '@/platform/map';
import { useTheme, type Colors } from '@/theme';
import { computeBounds, computeHeading } from '@/utils/mercator';

import { getGapEndpoints } from '../charts/gaps';
import { Icon } from '../Icon';
import { MapFrame, type MapFrameProps } from './MapFrame';
import { DiscMarker, EndpointMarker, LabelMarker, type LabelPlacement } from './markers';
import { computeReplayPose, type ReplayPose, type RoutePoint } from './replayPose';

const ROUTE_MARGIN_METERS = 50;
/** The `navigate` glyph points north-east. */
const ARROW_ICON_HEADING = 45;

interface RouteMapProps extends MapFrameProps, Pick<MapViewProps, 'padding' | 'coveredHeight'> {
  /** The stretches between gaps, with at least one point in all. */
  segments: RoutePoint[][];
  startLabel: string | null;
  endLabel: string | null;
  formatGapLabel: (durationMs: number) => string;
  /** Epoch milliseconds. The replay marker is hidden at the start, where it would cover the start marker. */
  replayTime: SharedValue<number>;
}

export function RouteMap(props: RouteMapProps): ReactElement {
  const { segments, startLabel, endLabel, formatGapLabel, replayTime, ...frameProps } = props;
  const { colors } = useTheme();
  const points = segments.flat();
  const bounds = computeBounds(points, ROUTE_MARGIN_METERS);
  const pose = useDerivedValue(() => computeReplayPose(points, replayTime.get()));
  const position = useDerivedValue<GeoPoint>(() => pose.get());

  return (
    <MapFrame
      {...frameProps}
      bounds={bounds}
      polylines={buildPolylines(segments, colors)}
      markers={[
        ...buildGapMarkers(segments, bounds, formatGapLabel),
        ...buildEndpointMarkers(points, startLabel, endLabel),
      ]}
      movingMarker={{ position, content: <ReplayMarker pose={pose} /> }}
      isInteractive
    />
  );
}

interface ReplayMarkerProps {
  pose: Pick<SharedValue<ReplayPose>, 'get'>;
}

function ReplayMarker({ pose }: ReplayMarkerProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    opacity: pose.get().hasStarted ? 1 : 0,
    transform: [{ rotate: `${pose.get().heading - ARROW_ICON_HEADING}deg` }],
  }));
  return (
    <Animated.View testID="replay-marker" style={style}>
      <DiscMarker size={26}>
        <Icon name="navigate" size={12} color="onPrimary" />
      </DiscMarker>
    </Animated.View>
  );
}

function buildPolylines(segments: RoutePoint[][], colors: Colors): MapPolyline[] {
  return [
    { points: segments.flat(), color: colors.surface, width: 9 },
    ...getGapEndpoints(segments).map((points): MapPolyline => ({
      points,
      color: colors.warning,
      width: 4,
      dashPattern: [3, 7],
    })),
    ...segments.map((points) => ({ points, color: colors.accent, width: 5 })),
  ];
}

/** The labels point away from each other, so that they do not collide on a round trip. */
function buildEndpointMarkers(points: RoutePoint[], startLabel: string | null, endLabel: string | null): MapMarker[] {
  const start = points[0];
  const end = points.at(-1);
  if (!start || !end) return [];
  const isNorthbound = end.lat >= start.lat;
  const buildLabel = (position: GeoPoint, text: string | null, isAbove: boolean): MapMarker[] =>
    text ? [{ position, content: <LabelMarker text={text} placement={isAbove ? 'above' : 'below'} /> }] : [];
  return [
    ...buildLabel(start, startLabel, !isNorthbound),
    ...buildLabel(end, endLabel, isNorthbound),
    { position: start, content: <EndpointMarker kind="start" /> },
    { position: end, content: <EndpointMarker kind="end" /> },
  ];
}

/** Only the longest gap gets a label; more would cover the route. */
function buildGapMarkers(
  segments: RoutePoint[][],
  bounds: GeoBounds,
  formatGapLabel: RouteMapProps['formatGapLabel'],
): MapMarker[] {
  return getGapEndpoints(segments)
    .map(([from, to]) => ({ from, to, durationMs: to.time - from.time }))
    .sort((first, second) => second.durationMs - first.durationMs)
    .slice(0, 1)
    .map(({ from, to, durationMs }) => ({
      position: { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 },
      content: (
        <LabelMarker
          text={formatGapLabel(durationMs)}
          placement={chooseGapLabelPlacement(from, to, bounds)}
          isWarning
        />
      ),
    }));
}

/** Beside the gap rather than along it, and toward the center of the map. */
function chooseGapLabelPlacement(from: GeoPoint, to: GeoPoint, bounds: GeoBounds): LabelPlacement {
  const isEastWest = Math.abs(Math.abs(computeHeading(from, to)) - 90) < 20;
  if (isEastWest) return from.lat > (bounds.south + bounds.north) / 2 ? 'below' : 'above';
  return from.lon > (bounds.west + bounds.east) / 2 ? 'left' : 'right';
}
