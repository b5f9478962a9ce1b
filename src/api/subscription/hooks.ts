import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PurchaseOutcome } from '@/billing';
import { useServices } from '@/services';

import { queryKeys } from '../queryKeys';
import type { Entitlement, Plan } from './api';

export function useEntitlement(): UseQueryResult<Entitlement> {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.subscription, queryFn: () => billing.getEntitlement() });
}

/** Applies each purchase, restore and store event to the cache. */
export function useEntitlementUpdates(): void {
  const { billing, queryClient } = useServices();
  useEffect(
    () =>
      billing.onChange((entitlement) => {
        queryClient.setQueryData(queryKeys.subscription, entitlement);
        // Reads that were refused with a 402 succeed now, and paused car links resume.
        if (entitlement.isEntitled) void queryClient.invalidateQueries();
      }),
    [billing, queryClient],
  );
}

export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, Plan> {
  const { billing, queryClient } = useServices();
  return useMutation({
    mutationFn: (plan) => billing.purchase(plan),
    // Another device may have started the trial, or only the response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.subscription }),
  });
}

export function useRestorePurchases(): UseMutationResult<Entitlement, Error, void> {
  const { billing } = useServices();
  return useMutation({ mutationFn: () => billing.restore() });
}
