import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, REFUSAL_CODES } from '@/api/errors';

const STATUS_MESSAGE_KEYS = {
  401: 'errors.signedOut',
  402: 'errors.subscription',
  403: 'errors.linkExpired',
  404: 'errors.notFound',
  422: 'errors.invalid',
  429: 'errors.busy',
} as const;

/** Returns a function that words any request error for the user. Handle an area's own error codes before it. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('app');
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) {
        return t('errors.unknown');
      }
      if (error.kind !== 'http') {
        return t(`errors.${error.kind}`);
      }
      const refusalCode = REFUSAL_CODES.find((code) => code === error.code);
      if (refusalCode) {
        return t(`errors.${refusalCode}`);
      }
      if (error.status === 429 && error.retryAfterMinutes) {
        return t('errors.rateLimited', { count: error.retryAfterMinutes });
      }
      return t(STATUS_MESSAGE_KEYS[error.status as keyof typeof STATUS_MESSAGE_KEYS] ?? 'errors.server');
    },
    [t],
  );
}
