import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';

import { queryKeys } from '../queryKeys';
import type { Entitlement } from './api';

export function useEntitlement(): UseQueryResult<Entitlement> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.subscription, queryFn: () => api.subscription.getEntitlement() });
}
