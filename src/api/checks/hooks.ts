import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';

import { queryKeys } from '../queryKeys';
import type { Checks } from './api';

export function useChecks(): UseQueryResult<Checks> {
  const { api } = useServices();
  // An answer states the car's present state, so each new observer asks the server again.
  return useQuery({ queryKey: queryKeys.checks, queryFn: () => api.checks.getChecks(), staleTime: 0 });
}
