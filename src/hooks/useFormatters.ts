import { useMemo } from 'react';

import { useAccount } from '@/api/account/hooks';
import { createFormatters, type Formatters } from '@/utils/formatters';

/** Formatters in the user's units and time zone. */
export function useFormatters(): Formatters {
  const { data: account } = useAccount();
  const units = account?.units;
  const timeZone = account?.timezone;
  return useMemo(() => createFormatters({ units, timeZone }), [units, timeZone]);
}
