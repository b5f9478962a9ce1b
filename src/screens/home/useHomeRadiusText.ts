import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import { HOME_RADIUS_METERS } from '@/components/maps';

const METERS_PER_FOOT = 0.3048;

/** "150 m", or "492 ft" for a user who reads miles. */
export function useHomeRadiusText(): string {
  const { t } = useTranslation('home');
  return useAccount().data?.units.distance === 'mi'
    ? t('radiusImperial', { count: Math.round(HOME_RADIUS_METERS / METERS_PER_FOOT) })
    : t('radiusMetric', { count: HOME_RADIUS_METERS });
}
