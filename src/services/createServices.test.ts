import { waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/api/queryKeys';
import { useConnectionStore } from '@/store/connection';
import { createTestServices } from '@dev/testing/createTestServices';

import { startSession } from './session';
import { getSessionToken } from './sessionToken';

async function createServicesAfterFailure(failure: number | 'timeout') {
  const { api, services } = createTestServices();
  await startSession(services, 'token');
  services.queryClient.setQueryData(queryKeys.cars, []);
  services.queryClient.setQueryData(queryKeys.subscription, {});
  api.fail('get', '/account', failure);
  await expect(services.api.account.getAccount()).rejects.toThrow();
  return services;
}

test('a 401 removes the token and the cached data', async () => {
  const services = await createServicesAfterFailure(401);

  await waitFor(() => expect(services.queryClient.getQueryCache().getAll()).toEqual([]));
  expect(await getSessionToken(services)).toBeNull();
});

test.each([
  [402, queryKeys.subscription],
  [403, queryKeys.cars],
])('a %i invalidates %j', async (status, queryKey) => {
  const { queryClient } = await createServicesAfterFailure(status);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test.each([
  ['timeout', false],
  [500, true],
] as const)('after a %s, isServerReachable is %s', async (failure, expectedValue) => {
  await createServicesAfterFailure(failure);

  expect(useConnectionStore.getState().isServerReachable).toBe(expectedValue);
});
