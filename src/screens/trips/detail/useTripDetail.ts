import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { ApiError } from '@/api/errors';
import type { Trip, TripDetail } from '@/api/trips/api';
import { useTrip } from '@/api/trips/hooks';

import { buildTimeline, type Timeline } from './timeline';

export interface Replay {
  timeline: Timeline;
  /** Epoch milliseconds, shared by the map marker, the slider and the chart cursor. */
  time: SharedValue<number>;
}

export interface TripDetailState {
  query: UseQueryResult<TripDetail>;
  /** Undefined while loading, after a failed load and for a deleted trip. */
  trip: Trip | undefined;
  isDeleted: boolean;
  isRouteLoading: boolean;
  /** Undefined until the detail has loaded. */
  hasRoute: boolean | undefined;
  /** Null until the route has loaded, and for a trip without one. */
  replay: Replay | null;
}

export function useTripDetail(carId: string, tripId: string): TripDetailState {
  const { trip, query } = useTrip(carId, tripId);
  const { points, gaps } = query.data ?? {};
  const timeline = useMemo(() => (points && gaps ? buildTimeline({ points, gaps }) : null), [points, gaps]);
  const startTime = timeline?.start ?? 0;
  const time = useSharedValue(startTime);
  useEffect(() => time.set(startTime), [time, startTime]);
  const replay = useMemo(() => timeline && { timeline, time }, [timeline, time]);

  const isDeleted = query.error instanceof ApiError && query.error.status === 404;
  return {
    query,
    isDeleted,
    trip: isDeleted ? undefined : trip,
    isRouteLoading: query.isPending && trip !== undefined && trip.startLat !== null && !trip.isUnrecorded,
    hasRoute: points && points.length > 0,
    replay: isDeleted ? null : replay,
  };
}
