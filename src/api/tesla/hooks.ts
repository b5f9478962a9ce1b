import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cancelCarAlerts } from '@/push/delivery';
import { useServices } from '@/services';
import { useSelectedCarStore } from '@/store/selectedCar';
import { clearRemovedCar } from '@/widgets/externalCaches';

import type { Car } from '../cars/api';
import { queryKeys } from '../queryKeys';
import type { CarLinkList, TeslaAccount, TeslaAuthorization, TeslaAuthorizationResult, TeslaVehicleList } from './api';

const LINKS_KEY = ['carLinks'];
const PENDING_POLL_INTERVAL_MS = 3000;

function refreshCarsAndLinks(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.cars });
  void queryClient.invalidateQueries({ queryKey: LINKS_KEY });
}

export function useCarLinks(): UseQueryResult<CarLinkList> {
  const { api } = useServices();
  return useQuery({
    queryKey: LINKS_KEY,
    queryFn: () => api.tesla.listLinks(),
    // The server configures a new link in the background.
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'pending') ? PENDING_POLL_INTERVAL_MS : false,
  });
}

export function useTeslaVehicles(accountId: string): UseQueryResult<TeslaVehicleList> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['teslaVehicles', accountId],
    queryFn: () => api.tesla.listVehicles(accountId),
    // Always stale, so that it refetches when the user returns from adding a key in the Tesla app.
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useStartAuthorization(): UseMutationResult<TeslaAuthorization, Error, void> {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.tesla.startAuthorization() });
}

export function useCompleteAuthorization(): UseMutationResult<TeslaAccount, Error, TeslaAuthorizationResult> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (result) => api.tesla.completeAuthorization(result),
    onSuccess: () => refreshCarsAndLinks(queryClient),
  });
}

/** Selects the first of the linked cars. */
export function useLinkCars(accountId: string): UseMutationResult<Car[], Error, string[]> {
  const { api, queryClient } = useServices();
  const selectCar = useSelectedCarStore((state) => state.selectCar);
  return useMutation({
    mutationFn: (vins) => api.tesla.linkCars(accountId, vins),
    onSuccess: (linkedCars) => {
      queryClient.setQueryData<Car[]>(queryKeys.cars, (cars = []) => [
        ...cars.filter((car) => !linkedCars.some(({ id }) => id === car.id)),
        ...linkedCars,
      ]);
      if (linkedCars[0]) {
        selectCar(linkedCars[0].id);
      }
    },
    onSettled: () => refreshCarsAndLinks(queryClient),
  });
}

export function useCheckLink(carId: string): UseMutationResult<CarLinkList, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.tesla.checkLink(carId),
    onSuccess: (links) => queryClient.setQueryData(LINKS_KEY, links),
    onSettled: () => refreshCarsAndLinks(queryClient),
  });
}

/** `onRemoved` runs even though removing the car from the cache may unmount the caller. */
export function useRemoveCar(carId: string, onRemoved: () => void): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { api, queryClient } = services;
  return useMutation({
    mutationFn: () => api.tesla.removeCar(carId),
    onSuccess: () => {
      queryClient.setQueryData<Car[]>(queryKeys.cars, (cars) => cars?.filter(({ id }) => id !== carId));
      // The offline copy must not keep the erased car's trips and positions.
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(carId) });
      void cancelCarAlerts(services, carId);
      void clearRemovedCar(services, carId);
      onRemoved();
    },
    onSettled: () => refreshCarsAndLinks(queryClient),
  });
}
