import { differenceInSeconds } from 'date-fns';

import type { Trip } from '@/api/trips/api';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { MISSING_QUANTITY, type Formatters, type Quantity } from '@/utils/formatters';

export type FigureName =
  'distance' | 'duration' | 'energy' | 'cost' | 'efficiency' | 'averageSpeed' | 'topSpeed' | 'level' | 'outside';

export function formatLevelChange({ startSoc, endSoc }: Trip, { formatPercent }: Formatters): Quantity {
  if (startSoc === null || endSoc === null) return MISSING_QUANTITY;
  const prefix = `${formatPercent(startSoc).value} → `;
  const endLevel = formatPercent(endSoc);
  return { ...endLevel, value: prefix + endLevel.value, text: prefix + endLevel.text };
}

export function useTripFigures(trip: Trip): Record<FigureName, Quantity> {
  const formatters = useFormatters();
  const now = useNow();
  // The times of an unrecorded trip are the contacts before and after it, not its own.
  const durationSeconds = trip.isUnrecorded ? null : Math.max(differenceInSeconds(trip.endAt ?? now, trip.startAt), 0);
  return {
    distance: formatters.formatDistance(trip.distanceKm),
    duration: formatters.formatDuration(durationSeconds),
    energy: formatters.formatEnergy(trip.energyKwh),
    cost: formatters.formatMoney(trip.costAmount, trip.currency),
    efficiency: formatters.formatEfficiency(trip.whPerKm),
    averageSpeed: formatters.formatSpeed(trip.avgSpeedKmh),
    topSpeed: formatters.formatSpeed(trip.maxSpeedKmh),
    level: formatLevelChange(trip, formatters),
    outside: formatters.formatTemperature(trip.outsideTempC),
  };
}

/** "Thu 1 Oct · 14:12–15:10", with the end's date too when it differs. */
export function formatTripPeriod({ startAt, endAt }: Trip, formatters: Formatters): string {
  const { formatDate, formatDateTime, formatTimeRange, getLocalDate } = formatters;
  if (endAt === null) return formatDateTime(startAt);
  return getLocalDate(startAt) === getLocalDate(endAt)
    ? `${formatDate(startAt)} · ${formatTimeRange(startAt, endAt)}`
    : `${formatDateTime(startAt)} – ${formatDateTime(endAt)}`;
}
