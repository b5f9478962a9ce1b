import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services';

import { queryKeys } from '../queryKeys';
import type { InsightsReport, MonthlyEnergy, MonthlyRecap } from './api';

export function useInsights(carId: string, month?: string): UseQueryResult<InsightsReport> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.logbook(carId, 'insights'), 'trends', month ?? 'current'],
    queryFn: () => api.insights.getInsights(carId, month),
  });
}

export function useMonthlyEnergy(carId: string, month: string): UseQueryResult<MonthlyEnergy> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.logbook(carId, 'insights'), 'energy', month],
    queryFn: () => api.insights.getMonthlyEnergy(carId, month),
  });
}

export function useRecap(carId: string, month: string): UseQueryResult<MonthlyRecap> {
  const { api } = useServices();
  return useQuery({
    queryKey: [...queryKeys.logbook(carId, 'insights'), 'recap', month],
    queryFn: () => api.insights.getRecap(carId, month),
  });
}

export function useEnergyZones(): UseQueryResult<string[]> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.energyZones, queryFn: () => api.insights.listEnergyZones() });
}

/** Returns a function that reloads the car's insights on screen, for pull-to-refresh. */
export function useRefreshInsights(carId: string): () => Promise<void> {
  const { queryClient } = useServices();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.logbook(carId, 'insights') });
}
