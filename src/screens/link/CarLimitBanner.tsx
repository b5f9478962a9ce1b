import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

export function CarLimitBanner({ linkedCount, max }: { linkedCount: number; max: number }): ReactElement {
  const { t } = useTranslation('link');
  const reason = linkedCount >= max ? 'linked' : 'selected';
  return (
    <Banner
      tone="warning"
      icon="car-sport-outline"
      title={t(`limit.${reason}.title`, { max })}
      message={t(`limit.${reason}.message`)}
    />
  );
}
