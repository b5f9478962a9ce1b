import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { useErrorMessage } from '@/hooks/useErrorMessage';

const ERROR_CODES = [
  'authorization_expired',
  'tesla_scope_missing',
  'tesla_unavailable',
  'car_not_eligible',
  'car_limit_reached',
] as const;

export function useLinkErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('link');
  const getErrorMessage = useErrorMessage();
  return (error) => {
    const code = ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
    return code ? t(`errors.${code}`) : getErrorMessage(error);
  };
}
