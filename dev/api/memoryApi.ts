import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ApiPath, HttpMethod, RequestBody, RequestInput, ResponseBody } from '@/api/http/operations';

/** An HTTP status, or no response at all. */
export type Failure = number | 'timeout' | 'offline';

export interface FailureDetails {
  /** How many requests fail. By default all do, until `recover()`. */
  count?: number;
  code?: string;
  message?: string;
  field?: string;
  retryAfterSeconds?: number;
}

/** Throw it from a route handler to answer with an error status. */
export class HttpFailure extends Error {
  constructor(
    readonly status: number,
    readonly details: FailureDetails = {},
  ) {
    super(`HTTP ${status}`);
  }
}

export interface RecordedRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
  timeoutMs: number | undefined;
}

type RouteHandler<Method extends HttpMethod, Path extends ApiPath<Method>> = (request: {
  path: NonNullable<RequestInput<Method, Path>['path' & keyof RequestInput<Method, Path>]>;
  query: NonNullable<RequestInput<Method, Path>['query' & keyof RequestInput<Method, Path>]>;
  body: RequestBody<Method, Path>;
}) => ResponseBody<Method, Path> | Promise<ResponseBody<Method, Path>>;

interface Route {
  method: HttpMethod;
  template: string;
  handle(request: never): unknown;
}

interface FailureRule {
  isMatch(request: RecordedRequest): boolean;
  failure: Failure;
  details: FailureDetails;
  remainingCount: number;
}

/** Returns the path parameters of `url`, or null when it does not match `template`. */
function matchPath(template: string, url: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

function createResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  // Serialized like a real response, so that the cache never shares objects with a fixture.
  const isRaw = typeof data === 'string' || data instanceof ArrayBuffer || data instanceof ReadableStream;
  const body = isRaw ? data : JSON.stringify(data);
  return { config, status, statusText: '', headers: {}, data: body };
}

function createError(config: InternalAxiosRequestConfig, failure: Failure, details: FailureDetails): AxiosError {
  if (typeof failure !== 'number') {
    return new AxiosError(failure, failure === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK, config);
  }
  const { code = `http_${failure}`, message = `HTTP ${failure}`, field, retryAfterSeconds } = details;
  const response = createResponse(config, failure, { code, message, field });
  response.headers['retry-after'] = retryAfterSeconds?.toString();
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/** An in-memory API server behind an axios adapter, so that the real HTTP client runs against it. */
export class MemoryApi {
  readonly requests: RecordedRequest[] = [];
  private readonly routes: Route[] = [];
  private failureRules: FailureRule[] = [];

  /** Adds a route, or replaces an earlier one. */
  on<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    template: Path,
    handle: RouteHandler<Method, Path>,
  ): void {
    this.routes.unshift({ method, template, handle });
  }

  fail<Method extends HttpMethod>(
    method: Method,
    template: ApiPath<Method>,
    failure: Failure,
    details: FailureDetails = {},
  ): void {
    const isMatch = (request: RecordedRequest) => request.method === method && !!matchPath(template, request.url);
    this.failureRules.push({ isMatch, failure, details, remainingCount: details.count ?? Infinity });
  }

  failAll(failure: Failure): void {
    this.failureRules.push({ isMatch: () => true, failure, details: {}, remainingCount: Infinity });
  }

  recover(): void {
    this.failureRules = [];
  }

  getRequests<Method extends HttpMethod>(method: Method, template: ApiPath<Method>): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method && matchPath(template, request.url));
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request: RecordedRequest = {
      method: config.method ?? 'get',
      url: config.url ?? '',
      query: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
      authorization: config.headers.get('Authorization'),
      timeoutMs: config.timeout,
    };
    this.requests.push(request);

    const rule = this.failureRules.find(({ isMatch, remainingCount }) => remainingCount > 0 && isMatch(request));
    if (rule) {
      rule.remainingCount -= 1;
      throw createError(config, rule.failure, rule.details);
    }
    try {
      const data = await this.dispatch(request);
      return createResponse(config, data === undefined ? 204 : 200, data);
    } catch (error) {
      throw error instanceof HttpFailure ? createError(config, error.status, error.details) : error;
    }
  };

  private dispatch({ method, url, query, body }: RecordedRequest): unknown {
    const candidates = this.routes.filter((route) => route.method === method && matchPath(route.template, url));
    // /trips/tags takes precedence over /trips/{trip_id}.
    const route = candidates.find(({ template }) => template === url) ?? candidates[0];
    if (!route) {
      throw new HttpFailure(404, { code: 'not_found', message: `No in-memory route for ${method} ${url}` });
    }
    return route.handle({ path: matchPath(route.template, url), query, body } as never);
  }
}
