import { AxiosError } from 'axios';
import { retryAfter } from 'axios-retry';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Schema } from './types';

export type ApiErrorKind = 'offline' | 'timeout' | 'http';

/** The codes with which a read-only LogbookApi refuses a request. */
export const REFUSAL_CODES = ['read_only', 'export_needs_account'] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

interface ApiErrorDetails {
  status?: number;
  code?: string;
  field?: string | null;
  retryAfterMs?: number;
}

/** Any failed API request. `message` is technical: show useErrorMessage(error) to the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number | null;
  /** The server's machine-readable code. */
  readonly code: string | null;
  /** The request field that a 422 refers to. */
  readonly field: string | null;
  /** Retry-After, rounded up. */
  readonly retryAfterMinutes: number | null;

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.field = details.field ?? null;
    this.retryAfterMinutes = details.retryAfterMs ? Math.ceil(details.retryAfterMs / millisecondsInMinute) : null;
  }
}

export function toApiError(error: AxiosError<Partial<Schema<'ErrorResponse'>> | undefined>): ApiError {
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'offline', error.message);
  }
  // A proxy's error page has none of these fields.
  const { status, data } = error.response;
  return new ApiError('http', data?.message ?? error.message, {
    status,
    code: data?.code,
    field: data?.field,
    retryAfterMs: retryAfter(error),
  });
}

/** True when the request got no response, which the offline banner already reports. */
export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'http';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
