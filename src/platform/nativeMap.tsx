import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  Circle,
  Marker,
  Polyline,
  type LatLng,
  type MapMarker as NativeMarker,
} from 'react-native-maps';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/theme';

import type { GeoPoint, MapService, MapViewProps } from './map';

/** Google Maps anchors a marker at its bottom edge by default; Apple Maps centers it. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lon }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lon };
}

function MapView(props: MapViewProps): ReactElement {
  const { bounds, padding, polylines = [], circle, markers = [], movingMarker, isInteractive, onPress } = props;
  const { south, west, north, east } = bounds;
  const { top, right, left } = padding;
  const coveredHeight = props.coveredHeight ?? 0;
  // Both SDKs add `mapPadding` to the padding of a fit.
  const bottom = padding.bottom - coveredHeight;
  const { colors, isDark } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  const mapRef = useRef<NativeMapView>(null);
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    // Android cannot fit a camera before the map is both ready and laid out.
    if (readyCount === 0 || width === 0 || height === 0) return;
    const corners = [toLatLng({ lat: south, lon: west }), toLatLng({ lat: north, lon: east })];
    mapRef.current?.fitToCoordinates(corners, { edgePadding: { top, right, bottom, left }, animated: false });
  }, [readyCount, width, height, south, west, north, east, top, right, bottom, left]);

  return (
    <NativeMapView
      // Google Maps reads userInterfaceStyle only when the view is created.
      key={isDark ? 'dark' : 'light'}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      mapPadding={{ top: 0, right: 0, bottom: coveredHeight, left: 0 }}
      loadingBackgroundColor={colors.surfaceVariant}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onLayout={onLayout}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMeters}
          strokeColor={circle.strokeColor}
          strokeWidth={1.5}
          fillColor={circle.fillColor}
        />
      )}
      {polylines.map((polyline, index) => (
        <Polyline
          key={index}
          zIndex={index}
          coordinates={polyline.points.map(toLatLng)}
          strokeColor={polyline.color}
          strokeWidth={polyline.width}
          lineDashPattern={polyline.dashPattern}
          lineCap="round"
          lineJoin="round"
        />
      ))}
      {markers.map((marker, index) => (
        <Marker key={index} zIndex={index} coordinate={toLatLng(marker.position)} anchor={CENTER_ANCHOR}>
          <MarkerContent>{marker.content}</MarkerContent>
        </Marker>
      ))}
      {movingMarker && <MovingMarker {...movingMarker} zIndex={markers.length} />}
    </NativeMapView>
  );
}

/** Google Maps sizes a marker by its first native child, and React Native removes views that only lay out others. */
function MarkerContent({ children }: PropsWithChildren): ReactElement {
  return <View collapsable={false}>{children}</View>;
}

type MovingMarkerProps = NonNullable<MapViewProps['movingMarker']> & { zIndex: number };

function MovingMarker({ position, content, zIndex }: MovingMarkerProps): ReactElement {
  const markerRef = useRef<NativeMarker>(null);
  const [initialCoordinate] = useState(() => toLatLng(position.get()));

  const moveMarker = (point: GeoPoint): void => {
    markerRef.current?.setCoordinates(toLatLng(point));
    // Google Maps shows a bitmap of `content`, which a change of opacity or rotation does not refresh.
    markerRef.current?.redraw();
  };
  useAnimatedReaction(
    () => position.get(),
    (point) => scheduleOnRN(moveMarker, point),
  );
  return (
    <Marker ref={markerRef} zIndex={zIndex} coordinate={initialCoordinate} anchor={CENTER_ANCHOR}>
      <MarkerContent>{content}</MarkerContent>
    </Marker>
  );
}

export const nativeMap: MapService = { MapView };
