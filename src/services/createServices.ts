import type { ApiError } from '@/api/errors';
import { createHttpClient, type HttpClientOptions } from '@/api/http/client';
import { createSocketConnection, type LiveConnection } from '@/api/live/connection';
import { createLogbookApi } from '@/api/LogbookApi';
import { createQueryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { recordSync, useConnectionStore } from '@/store/connection';

import type { Adapters, Services } from './Services';
import { clearSession } from './session';
import { getSessionToken } from './sessionToken';

/** Replaces the network connections to the server. */
export interface Transports extends Pick<HttpClientOptions, 'adapter' | 'retryDelayFactorMs'> {
  live?: LiveConnection;
}

function handleApiError({ kind, status }: ApiError, services: Services): void {
  useConnectionStore.setState({ isServerReachable: kind === 'http' });

  // cancelRefetch: false, or a failing query would restart itself forever.
  const refetch = (queryKey: readonly string[]) =>
    void services.queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });

  if (status === 401) {
    void clearSession(services, 'expired');
  } else if (status === 402) {
    // The expired subscription opens the Paywall.
    refetch(queryKeys.subscription);
  } else if (status === 403) {
    // The car's token_expired status shows Reconnect.
    refetch(queryKeys.cars);
  }
}

export function createServices(adapters: Adapters, apiUrl: string, transports: Transports = {}): Services {
  const { live, ...httpOptions } = transports;
  const getToken = () => getSessionToken(adapters);
  const http = createHttpClient({
    ...httpOptions,
    baseUrl: apiUrl,
    getToken,
    onSuccess: () => recordSync(adapters.clock.now()),
    onError: (error) => handleApiError(error, services),
  });
  const api = createLogbookApi(http);
  const services: Services = {
    ...adapters,
    api,
    apiUrl,
    billing: adapters.createBilling(api.subscription),
    isReadOnly: false,
    live: live ?? createSocketConnection(apiUrl, getToken),
    queryClient: createQueryClient(),
  };
  return services;
}
