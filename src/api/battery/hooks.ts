import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';

import type { Car } from '../cars/api';
import { queryKeys } from '../queryKeys';
import type { CapacityReport } from './api';

export const DEFAULT_CAPACITY_MONTH_COUNT = 12;

export function useCapacity(carId: string, monthCount = DEFAULT_CAPACITY_MONTH_COUNT): UseQueryResult<CapacityReport> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.logbook(carId, 'capacity'), monthCount],
    queryFn: () => api.battery.getCapacity(carId, monthCount),
  });
}

export function useSetNominalCapacity(carId: string): UseMutationResult<Car, Error, number | null> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (capacityKwh) => api.battery.setNominalCapacity(carId, capacityKwh),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.cars }),
        queryClient.invalidateQueries({ queryKey: queryKeys.logbooks }),
      ]),
  });
}
