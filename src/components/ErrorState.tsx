import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from './Banner';

interface ErrorStateProps extends Pick<BannerProps, 'message' | 'style'> {
  /** What failed: "Couldn't load your trips". */
  title: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying, style }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      title={title}
      message={message ?? t('tryAgain')}
      action={{ label: t('actions.retry'), onPress: onRetry, loading: isRetrying }}
      style={style}
    />
  );
}
