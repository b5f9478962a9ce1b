import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';

import { Banner } from './Banner';

export function ExpiredLinkBanner({ car, onReconnect }: { car: Car; onReconnect: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      icon="unlink-outline"
      title={t('expiredLink.title', { name: car.name })}
      message={t('expiredLink.message')}
      action={{ label: t('expiredLink.reconnect'), onPress: onReconnect }}
    />
  );
}
