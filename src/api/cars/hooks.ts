import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';
import { useSelectedCarStore } from '@/store/selectedCar';

import type { LogbookApi } from '../LogbookApi';
import { queryKeys } from '../queryKeys';
import type { Car, Snapshot } from './api';

export function getCarsQueryOptions(api: LogbookApi) {
  return queryOptions({ queryKey: queryKeys.cars, queryFn: () => api.cars.listCars() });
}

export function useCars(): UseQueryResult<Car[]> {
  return useQuery(getCarsQueryOptions(useServices().api));
}

/** The car chosen in the switcher, or the first car when that one is no longer linked. */
export function useSelectedCar(): Car | undefined {
  const { data: cars } = useCars();
  const carId = useSelectedCarStore((state) => state.carId);
  return cars?.find((car) => car.id === carId) ?? cars?.[0];
}

function getSnapshotQueryOptions(api: LogbookApi, carId: string) {
  return queryOptions({ queryKey: queryKeys.snapshot(carId), queryFn: () => api.cars.getSnapshot(carId) });
}

/** The server's last known values. To display state and source, use `useCarStatus`. */
export function useSnapshot(carId: string): UseQueryResult<Snapshot> {
  return useQuery(getSnapshotQueryOptions(useServices().api, carId));
}
