import type { ReactElement } from 'react';

import { useAccount } from '@/api/account/hooks';
import type { Car } from '@/api/cars/api';
import { ConsentOffNotice } from '@/components';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';

import { TiresTile, WindowsTile } from './partTiles';
import { LiveChargeTile } from './LiveChargeTile';
import { LocationTile } from './LocationTile';
import { CORNER_TILE_WIDTH, TileRow, VALUE_TILE_WIDTH } from './TileRow';
import type { TileProps } from './types';
import { LockTile, SoftwareTile } from './valueTiles';

export function CarTiles({ car, ...tileProps }: TileProps & { car: Car }): ReactElement {
  const consent = useAccount().data?.consent;
  const openConsent = useOpenConsentSettings();

  return (
    <>
      <LiveChargeTile carId={car.id} source={tileProps.source} />
      <TileRow minTileWidth={VALUE_TILE_WIDTH}>
        <LockTile {...tileProps} />
        {consent?.diagnostics && <SoftwareTile {...tileProps} />}
      </TileRow>
      <TileRow minTileWidth={CORNER_TILE_WIDTH}>
        <WindowsTile {...tileProps} />
        {consent?.diagnostics && <TiresTile {...tileProps} />}
      </TileRow>
      {!consent?.diagnostics && <ConsentOffNotice category="diagnostics" onPress={openConsent} />}
      {consent?.location ? (
        <LocationTile carName={car.name} {...tileProps} />
      ) : (
        <ConsentOffNotice category="location" onPress={openConsent} />
      )}
    </>
  );
}
