import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/services';

import { invalidateTopic, usePagedList, type PagedList } from '../pagination';
import { queryKeys } from '../queryKeys';
import type { Charge, ChargeCostUpdate, ChargeDetail, ChargeList, LiveCharge } from './api';

const chargeKeys = {
  active: (carId: string) => [...queryKeys.logbook(carId, 'charges'), 'active'],
  list: (carId: string) => [...queryKeys.logbook(carId, 'charges'), 'list'],
  detail: (carId: string, chargeId: string) => [...queryKeys.logbook(carId, 'charges'), 'detail', chargeId],
};

/** The car's session in progress. Null when it has none, and undefined until that is known. */
export function useActiveCharge(carId: string): LiveCharge | null | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: chargeKeys.active(carId),
    queryFn: async () => (await api.charges.listCharges({ carId, limit: 1 })).active,
  }).data;
}

export function useCharges(carId: string): PagedList<ChargeList> {
  const { api } = useServices();
  return usePagedList({
    queryKey: chargeKeys.list(carId),
    carId,
    topic: 'charges',
    requestPage: (cursor) => api.charges.listCharges({ carId, cursor: cursor ?? undefined }),
  });
}

export function useRefreshCharges(carId: string): () => Promise<void> {
  const { queryClient } = useServices();
  return () => invalidateTopic(queryClient, carId, 'charges');
}

function findCachedCharge(queryClient: QueryClient, carId: string, chargeId: string): Charge | undefined {
  const pages = queryClient.getQueryData<InfiniteData<ChargeList>>(chargeKeys.list(carId))?.pages ?? [];
  const activeCharge = queryClient.getQueryData<LiveCharge | null>(chargeKeys.active(carId));
  const charges = [activeCharge, ...pages.flatMap((page) => [page.active, ...page.items])];
  return charges.findLast((charge) => charge?.id === chargeId) ?? undefined;
}

/** `charge` comes from a cached list until `query` has data, so the figures show at once, and offline too. */
export function useCharge(
  carId: string,
  chargeId: string,
): { charge: Charge | undefined; query: UseQueryResult<ChargeDetail> } {
  const { api, queryClient } = useServices();
  const query = useQuery({
    queryKey: chargeKeys.detail(carId, chargeId),
    queryFn: () => api.charges.getCharge(chargeId),
  });
  const cachedCharge = useMemo(() => findCachedCharge(queryClient, carId, chargeId), [queryClient, carId, chargeId]);
  return { charge: query.data ?? cachedCharge, query };
}

/** An update of null removes the entered cost, or releases the kept tariff. */
export function useUpdateChargeCost(chargeId: string): UseMutationResult<ChargeDetail, Error, ChargeCostUpdate | null> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (update) => (update ? api.charges.setCost(chargeId, update) : api.charges.resetCost(chargeId)),
    onSuccess: async (charge) => {
      const queryKey = chargeKeys.detail(charge.carId, chargeId);
      // A response still in flight may predate the edit.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, charge);
      // Month totals, insights and trip costs depend on a session's cost.
      void queryClient.invalidateQueries({ queryKey: queryKeys.logbooks });
    },
  });
}
