import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/services';
import { clearSession } from '@/services/session';

import type { LogbookApi } from '../LogbookApi';
import { queryKeys } from '../queryKeys';
import type { Account, AccountUpdate } from './api';

export function getAccountQueryOptions(api: LogbookApi) {
  return queryOptions({ queryKey: queryKeys.account, queryFn: () => api.account.getAccount() });
}

export function useAccount(): UseQueryResult<Account> {
  // Every formatted value observes the account, so a mounting list row must not refetch it.
  return useQuery({ ...getAccountQueryOptions(useServices().api), refetchOnMount: false });
}

function useAccountMutation<Input>(
  buildUpdate: (input: Input) => AccountUpdate,
): UseMutationResult<Account, Error, Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    // Updates run one at a time, so that the last response is the newest account.
    scope: { id: 'account' },
    mutationFn: (input) => api.account.updateAccount(buildUpdate(input)),
    onSuccess: async (account) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      queryClient.setQueryData(queryKeys.account, account);
      // Consent, home and time zone change what the server returns for nearly everything else.
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.account[0] });
    },
  });
}

export function useUpdateAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  return useAccountMutation((update: AccountUpdate) => update);
}

/** The server replaces all units at once, so the others are read when the request is sent, after earlier updates. */
export function useUpdateUnits(): UseMutationResult<Account, Error, Partial<Account['units']>> {
  const { queryClient } = useServices();
  return useAccountMutation((changedUnits: Partial<Account['units']>) => {
    const account = queryClient.getQueryData<Account>(queryKeys.account);
    return { units: account && { ...account.units, ...changedUnits } };
  });
}

/** `onDeleted` runs after the signed-in screens have unmounted, when a callback of `mutate` no longer would. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await services.api.account.deleteAccount();
      await clearSession(services);
    },
    onSuccess: onDeleted,
  });
}
