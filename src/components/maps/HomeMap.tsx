import { useState, type ReactElement } from 'react';

import type { GeoBounds, GeoPoint } from '@/platform/map';
import { useTheme } from '@/theme';
import { computeBounds, createUniformPadding } from '@/utils/mercator';

import { Icon } from '../Icon';
import { MapFrame, type MapFrameProps } from './MapFrame';
import { DiscMarker } from './markers';

export const HOME_RADIUS_METERS = 150;

const WORLD_BOUNDS: GeoBounds = { south: -45, west: -125, north: 65, east: 45 };
const CIRCLE_FILL_ALPHA = '29';

interface HomeMapProps extends MapFrameProps {
  position: GeoPoint | null;
  /** Where the camera starts while `position` is null. */
  fallbackCenter?: GeoPoint | null;
  /** Makes the map interactive; a tap picks a position. */
  onPick?: (position: GeoPoint) => void;
}

/** The home marker in its detection circle. The camera follows `position`, except after a tap. */
export function HomeMap({ position, fallbackCenter, onPick, ...frameProps }: HomeMapProps): ReactElement {
  const { colors } = useTheme();
  const [lastPick, setLastPick] = useState<{ position: GeoPoint; bounds: GeoBounds }>();
  const center = position ?? fallbackCenter;
  const centeredBounds = center ? computeBounds([center], HOME_RADIUS_METERS * (onPick ? 2 : 1)) : WORLD_BOUNDS;
  const isPicked = lastPick && lastPick.position.lat === position?.lat && lastPick.position.lon === position.lon;
  const bounds = isPicked ? lastPick.bounds : centeredBounds;

  const pickPosition = (pickedPosition: GeoPoint) => {
    setLastPick({ position: pickedPosition, bounds });
    onPick?.(pickedPosition);
  };
  const content = (
    <DiscMarker size={34}>
      <Icon name="home" size={16} color="onPrimary" />
    </DiscMarker>
  );
  const circleStyle = { strokeColor: colors.accent, fillColor: colors.accent + CIRCLE_FILL_ALPHA };

  return (
    <MapFrame
      {...frameProps}
      bounds={bounds}
      padding={createUniformPadding(20)}
      circle={position ? { center: position, radiusMeters: HOME_RADIUS_METERS, ...circleStyle } : undefined}
      markers={position ? [{ position, content }] : []}
      isInteractive={onPick !== undefined}
      onPress={onPick && pickPosition}
    />
  );
}
