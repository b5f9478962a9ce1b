import { differenceInMilliseconds } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { CapacityMethod } from '@/api/battery/api';
import { useNow } from '@/hooks/useNow';

/** Returns a function that tells whether an instant is before the method's current window. */
export function useIsExpired({ windowDays }: CapacityMethod): (at: string) => boolean {
  const now = useNow();
  return (at) => differenceInMilliseconds(now, at) > windowDays * millisecondsInDay;
}
