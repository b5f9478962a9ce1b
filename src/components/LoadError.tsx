import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { isOfflineError } from '@/api/errors';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { ErrorState } from './ErrorState';

interface LoadErrorProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isFetching' | 'refetch'>;
  title: string;
  style?: StyleProp<ViewStyle>;
}

/** A query's error with Retry. Nothing is shown over cached data while offline, which the app's banner reports. */
export function LoadError({ query, title, style }: LoadErrorProps): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  const { data, error, isFetching, refetch } = query;
  if (!error || (data !== undefined && isOfflineError(error))) return null;
  return (
    <ErrorState
      title={title}
      message={getErrorMessage(error)}
      isRetrying={isFetching}
      onRetry={() => void refetch()}
      style={style}
    />
  );
}
