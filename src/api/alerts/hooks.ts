import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cancelDisabledAlerts } from '@/push/delivery';
import { useServices } from '@/services';

import { queryKeys } from '../queryKeys';
import type { AlertPage, AlertRules } from './api';

export function useAlerts(): UseInfiniteQueryResult<InfiniteData<AlertPage>> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.alerts,
    queryFn: ({ pageParam }) => api.alerts.listAlerts(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // An email or another device's acknowledgement changes a delivery state without a live event.
    staleTime: 0,
  });
}

export function useAlertRules(): UseQueryResult<AlertRules> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.alertRules, queryFn: () => api.alerts.getRules() });
}

export function useReplaceAlertRules(): UseMutationResult<AlertRules, Error, AlertRules> {
  const services = useServices();
  const { api, queryClient } = services;
  return useMutation({
    // Updates run one at a time, so that the last one wins.
    scope: { id: 'alertRules' },
    mutationFn: (rules) => api.alerts.replaceRules(rules),
    onSuccess: async (rules) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.alertRules });
      queryClient.setQueryData(queryKeys.alertRules, rules);
      // The Car tab marks low tires by the same threshold.
      void queryClient.invalidateQueries({ queryKey: queryKeys.snapshots });
      // After a failure, the next collection cancels them.
      cancelDisabledAlerts(services).catch(() => undefined);
    },
  });
}
