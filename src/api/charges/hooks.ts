import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

import { queryKeys } from '../queryKeys';
import type { LiveCharge } from './api';

/** The car's session in progress. Null when it has none, and undefined until that is known. */
export function useActiveCharge(carId: string): LiveCharge | null | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.logbook(carId, 'charges'), 'active'],
    queryFn: async () => (await api.charges.listCharges({ carId, limit: 1 })).active,
  }).data;
}
