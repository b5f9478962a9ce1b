import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';

import { queryKeys } from '../queryKeys';
import type { TariffList, TariffsUpdate } from './api';

export function useTariffs(): UseQueryResult<TariffList> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.tariffs, queryFn: () => api.tariffs.listTariffs() });
}

/** The server reprices sessions in the background, and a live event then refreshes their costs. */
export function useReplaceTariffs(): UseMutationResult<TariffList, Error, TariffsUpdate> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (update) => api.tariffs.replaceTariffs(update),
    onSuccess: async (tariffList) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.tariffs });
      queryClient.setQueryData(queryKeys.tariffs, tariffList);
      void queryClient.invalidateQueries({ queryKey: queryKeys.logbooks });
    },
  });
}
