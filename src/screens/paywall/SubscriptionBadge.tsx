import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subscription } from '@/api/subscription/api';
import { StatusBadge } from '@/components';
import type { Tone } from '@/theme';

const STATE_TONES: Record<Subscription['state'], Tone> = {
  trial: 'accent',
  active: 'success',
  grace: 'warning',
  expired: 'error',
};

export function SubscriptionBadge({ state }: Pick<Subscription, 'state'>): ReactElement {
  const { t } = useTranslation('paywall');
  return <StatusBadge dot tone={STATE_TONES[state]} label={t(`states.${state}`)} />;
}
