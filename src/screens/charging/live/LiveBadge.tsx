import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components';

export function LiveBadge({ label, isStale }: { label: string; isStale: boolean }): ReactElement {
  const { t } = useTranslation('charging');
  return isStale ? (
    <StatusBadge tone="warning" icon="time-outline" label={t('status.stale')} />
  ) : (
    <StatusBadge pulsing tone="success" label={label} />
  );
}
