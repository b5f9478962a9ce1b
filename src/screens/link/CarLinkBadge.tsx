import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { StatusBadge } from '@/components';

import { ISSUE_STYLES } from './linkIssues';
import { useCarLink } from './useCarLink';

export function CarLinkBadge({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation('link');
  const { link, issue } = useCarLink(car);
  if (issue === 'token_expired') {
    return <StatusBadge dot tone="error" label={t('status.expired')} />;
  }
  if (issue) {
    const { tone } = ISSUE_STYLES[issue];
    return <StatusBadge dot tone={tone} label={t(tone === 'warning' ? 'status.setup' : 'status.stopped')} />;
  }
  if (link?.status === 'pending') {
    return <StatusBadge pulsing tone="info" label={t('status.pending')} />;
  }
  return <StatusBadge dot tone="success" label={t('status.linked')} />;
}
