import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Snapshot } from '@/api/cars/api';
import { useFormatters } from '@/hooks/useFormatters';

import { CornerTile, type CornerReading } from './CornerTile';
import type { TileProps } from './types';

const WINDOW_TIME_KEYS = { fd: 'windowFd', fp: 'windowFp', rd: 'windowRd', rp: 'windowRp' } as const;
const TIRE_TIME_KEYS = { fl: 'tireFl', fr: 'tireFr', rl: 'tireRl', rr: 'tireRr' } as const;

export function WindowsTile({ snapshot, source }: TileProps): ReactElement {
  const { t } = useTranslation('car');

  function getReading(position: keyof Snapshot['windows']): CornerReading {
    const isOpen = snapshot.windows[position];
    return {
      label: t(`windows.${position}`),
      value: isOpen === null ? null : t(isOpen ? 'windows.open' : 'windows.closed'),
      isFault: isOpen === true,
      updatedAt: snapshot.fieldTimes[WINDOW_TIME_KEYS[position]],
    };
  }

  // The car reports windows by driver and passenger side.
  const [leftSide, rightSide] = snapshot.isRightHandDrive ? (['p', 'd'] as const) : (['d', 'p'] as const);
  const readings = {
    frontLeft: getReading(`f${leftSide}`),
    frontRight: getReading(`f${rightSide}`),
    rearLeft: getReading(`r${leftSide}`),
    rearRight: getReading(`r${rightSide}`),
  };
  return (
    <CornerTile part="windows" icon="browsers-outline" title={t('windows.title')} readings={readings} source={source} />
  );
}

export function TiresTile({ snapshot, source }: TileProps): ReactElement {
  const { t } = useTranslation('car');
  const { formatPressure } = useFormatters();

  function getReading(position: keyof Snapshot['tiresBar']): CornerReading {
    const pressureBar = snapshot.tiresBar[position];
    return {
      label: t(`tires.${position}`),
      value: pressureBar === null ? null : formatPressure(pressureBar),
      isFault: snapshot.lowTires.includes(position),
      faultLabel: t('tires.low'),
      updatedAt: snapshot.fieldTimes[TIRE_TIME_KEYS[position]],
    };
  }

  const readings = {
    frontLeft: getReading('fl'),
    frontRight: getReading('fr'),
    rearLeft: getReading('rl'),
    rearRight: getReading('rr'),
  };
  return <CornerTile part="tires" icon="disc-outline" title={t('tires.title')} readings={readings} source={source} />;
}
