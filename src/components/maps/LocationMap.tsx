import type { ReactElement } from 'react';

import type { GeoPoint } from '@/platform/map';
import { computeBounds, createUniformPadding } from '@/utils/mercator';

import { Icon } from '../Icon';
import { MapFrame, type MapFrameProps } from './MapFrame';
import { DiscMarker } from './markers';

const VISIBLE_RADIUS_METERS = 150;

/** A static map with the car at its center. */
export function LocationMap({ position, ...frameProps }: MapFrameProps & { position: GeoPoint }): ReactElement {
  const content = (
    <DiscMarker size={34}>
      <Icon name="car-sport" size={17} color="onPrimary" />
    </DiscMarker>
  );
  return (
    <MapFrame
      {...frameProps}
      bounds={computeBounds([position], VISIBLE_RADIUS_METERS)}
      padding={createUniformPadding(0)}
      markers={[{ position, content }]}
      isInteractive={false}
    />
  );
}
