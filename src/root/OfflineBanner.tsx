import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useConnectionStore } from '@/store/connection';

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation('app');
  const { formatRelativeTime } = useFormatters();
  const now = useNow();
  const lastSyncedAt = useConnectionStore((state) => state.lastSyncedAt);
  const message = lastSyncedAt
    ? t('offline.lastSynced', { time: formatRelativeTime(lastSyncedAt, now) })
    : t('offline.neverSynced');
  return <Banner tone="warning" icon="cloud-offline-outline" message={message} />;
}
