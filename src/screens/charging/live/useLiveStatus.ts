import { differenceInSeconds } from 'date-fns';
import { secondsInDay } from 'date-fns/constants';

import { useCarStatus } from '@/api/cars/useCarStatus';
import type { Charge } from '@/api/charges/api';
import type { Freshness } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { isStale } from '@/utils/freshness';

interface LiveStatus {
  freshness: Freshness;
  isStale: boolean;
  /** Null when the server has no estimate, or its data is stale. */
  finish: { time: string; remainingSeconds: number } | null;
  rangeKm: number | null;
}

export function useLiveStatus({ carId, startAt, lastSampleAt, etaAt }: Charge): LiveStatus {
  const now = useNow();
  const { formatDateTime, formatTime } = useFormatters();
  const { snapshot, source } = useCarStatus(carId);
  const isSampleStale = isStale(lastSampleAt ?? startAt, now);

  function buildFinish(finishAt: string): LiveStatus['finish'] {
    const remainingSeconds = differenceInSeconds(finishAt, now);
    const time = remainingSeconds < secondsInDay ? formatTime(finishAt) : formatDateTime(finishAt);
    return { time, remainingSeconds };
  }

  return {
    freshness: { updatedAt: lastSampleAt, source: isSampleStale ? 'cache' : source },
    isStale: isSampleStale,
    finish: etaAt && !isSampleStale ? buildFinish(etaAt) : null,
    rangeKm: snapshot?.rangeKm ?? null,
  };
}
