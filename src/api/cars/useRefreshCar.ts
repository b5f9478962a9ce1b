import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';

/** Returns a function that rereads the server's stored data for a car. No request of it reaches the car. */
export function useRefreshCar(carId: string): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const keys = [queryKeys.snapshot(carId), queryKeys.cars, queryKeys.logbook(carId, 'charges')];
  return () => Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
