import axios, { type AxiosAdapter, type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay, retryAfter } from 'axios-retry';

import type { RemoteContent } from '@/platform/files';

import { type ApiError, toApiError } from '../errors';
import type { ApiPath, HttpMethod, RequestInput, ResponseBody } from './operations';
import { streamAdapter } from './streamAdapter';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 250;
/** A longer Retry-After, such as a sign-in lockout, is reported instead of awaited. */
const MAX_RETRY_AFTER_MS = 5_000;

type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'responseType' | 'timeout'>;

type RequestArguments<Input> = object extends Input
  ? [input?: Input & RequestOptions]
  : [input: Input & RequestOptions];

export type HttpClient = {
  [Method in HttpMethod]: <Path extends ApiPath<Method>>(
    path: Path,
    ...input: RequestArguments<RequestInput<Method, Path>>
  ) => Promise<ResponseBody<Method, Path>>;
} & {
  /** Describes a GET request without sending it, for a download that the file system streams to disk. */
  buildDownload<Path extends ApiPath<'get'>>(path: Path, input: RequestInput<'get', Path>): Promise<RemoteContent>;
};

export interface HttpClientOptions {
  baseUrl: string;
  getToken(): Promise<string | null>;
  onSuccess(): void;
  /** Called once for a failed request, after its retries. */
  onError(error: ApiError): void;
  adapter?: AxiosAdapter;
  retryDelayFactorMs?: number;
}

interface UntypedInput extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

/**
 * A 429 was refused before it had an effect. After a 5xx the effect is unknown, so POST is not sent again;
 * the other methods are idempotent in this API, where PATCH only assigns values.
 */
function isRetryable(error: AxiosError): boolean {
  const status = error.response?.status ?? 0;
  const isSafeToRepeat = status === 429 || (status >= 500 && error.config?.method !== 'post');
  return isSafeToRepeat && retryAfter(error) <= MAX_RETRY_AFTER_MS;
}

function buildUrl(template: string, parameters: UntypedInput['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(parameters[name])));
}

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { baseUrl, adapter, retryDelayFactorMs = RETRY_DELAY_FACTOR_MS } = options;
  const instance = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });
  axiosRetry(instance, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: (retryCount, error) => exponentialDelay(retryCount, error, retryDelayFactorMs),
  });

  async function getHeaders(): Promise<Record<string, string>> {
    const token = await options.getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  function createSender(method: HttpMethod) {
    return async (template: string, { path, query, body, ...requestOptions }: UntypedInput = {}) => {
      const headers = await getHeaders();
      try {
        const response = await instance.request({
          ...requestOptions,
          adapter: adapter ?? (requestOptions.responseType === 'stream' ? streamAdapter : undefined),
          method,
          url: buildUrl(template, path),
          params: query,
          data: body,
          headers,
        });
        options.onSuccess();
        return response.data;
      } catch (error) {
        if (axios.isCancel(error) || !axios.isAxiosError(error)) {
          throw error;
        }
        const apiError = toApiError(error);
        options.onError(apiError);
        throw apiError;
      }
    };
  }

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: createSender('delete'),
    buildDownload: async (template: string, { path, query }: UntypedInput) => ({
      url: instance.getUri({ url: buildUrl(template, path), params: query }),
      headers: await getHeaders(),
    }),
  } as HttpClient;
}
