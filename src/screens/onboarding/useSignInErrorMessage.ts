import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Returns a function that words an error of /auth/code or /auth/verify, and gives undefined for no error. */
export function useSignInErrorMessage(): (error: Error | null) => string | undefined {
  const { t } = useTranslation('signIn');
  const getErrorMessage = useErrorMessage();

  return (error) => {
    if (!(error instanceof ApiError)) {
      return error ? getErrorMessage(error) : undefined;
    }
    switch (error.code) {
      case 'code_invalid':
        return t('errors.codeInvalid');
      case 'code_expired':
        return t('errors.codeExpired');
      case 'email_locked':
        return t('errors.locked', { count: error.retryAfterMinutes ?? 1 });
      case 'email_unavailable':
        return t('errors.emailUnavailable');
      default:
        return error.field === 'email' ? t('email.invalid') : getErrorMessage(error);
    }
  };
}
