import { createMemoryApi } from '@dev/api';

import { createHttpClient } from './client';

function createClient(token: string | null = 'secret') {
  const api = createMemoryApi();
  const onError = jest.fn();
  const http = createHttpClient({
    baseUrl: 'http://api.test',
    adapter: api.adapter,
    retryDelayFactorMs: 0,
    getToken: async () => token,
    onSuccess: jest.fn(),
    onError,
  });
  return { api, http, onError };
}

const CODE_REQUEST = { body: { email: 'driver@example.com' } };

test('sends the session token as a bearer header', async () => {
  const { api, http } = createClient();

  await http.get('/account');

  expect(api.requests[0]?.authorization).toBe('Bearer secret');
});

test('sends no authorization header when signed out', async () => {
  const { api, http } = createClient(null);

  await http.post('/auth/code', CODE_REQUEST);

  expect(api.requests[0]?.authorization).toBeUndefined();
});

test('reports a timeout after 15 s without a retry', async () => {
  const { api, http } = createClient();
  api.fail('get', '/account', 'timeout');

  await expect(http.get('/account')).rejects.toMatchObject({ kind: 'timeout', status: null });

  expect(api.requests.map((request) => request.timeoutMs)).toEqual([15_000]);
});

test.each([429, 500, 503])('succeeds when the second retry after a %i does', async (status) => {
  const { api, http, onError } = createClient();
  api.fail('get', '/account', status, { count: 2 });

  await expect(http.get('/account')).resolves.toMatchObject({ email: 'driver@example.com' });

  expect(onError).not.toHaveBeenCalled();
});

test('reports one error after two retries', async () => {
  const { api, http, onError } = createClient();
  api.fail('get', '/account', 500);

  await expect(http.get('/account')).rejects.toMatchObject({ kind: 'http', status: 500 });

  expect(api.requests).toHaveLength(3);
  expect(onError).toHaveBeenCalledTimes(1);
});

test.each([401, 402, 403, 404, 422])('does not retry a %i', async (status) => {
  const { api, http } = createClient();
  api.fail('get', '/account', status);

  await expect(http.get('/account')).rejects.toMatchObject({ status });

  expect(api.requests).toHaveLength(1);
});

test('does not repeat a POST after a 5xx, which may have had its effect', async () => {
  const { api, http } = createClient();
  api.fail('post', '/auth/code', 502);

  await expect(http.post('/auth/code', CODE_REQUEST)).rejects.toMatchObject({ status: 502 });

  expect(api.requests).toHaveLength(1);
});

test('repeats a POST with the same body after a 429', async () => {
  const { api, http } = createClient();
  api.fail('post', '/auth/code', 429, { count: 1 });

  await http.post('/auth/code', CODE_REQUEST);

  expect(api.requests.map((request) => request.body)).toEqual([CODE_REQUEST.body, CODE_REQUEST.body]);
});

test('reports a long Retry-After instead of waiting for it', async () => {
  const { api, http } = createClient();
  api.fail('post', '/auth/code', 429, { retryAfterSeconds: 841 });

  await expect(http.post('/auth/code', CODE_REQUEST)).rejects.toMatchObject({ retryAfterMinutes: 15 });

  expect(api.requests).toHaveLength(1);
});

test("exposes the server's error code and field", async () => {
  const { api, http } = createClient();
  api.fail('patch', '/account', 422, { code: 'invalid_request', field: 'timezone' });

  const request = http.patch('/account', { body: { timezone: 'Mars' } });

  await expect(request).rejects.toMatchObject({ code: 'invalid_request', field: 'timezone' });
});
