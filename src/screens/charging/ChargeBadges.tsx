import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeSummary } from '@/api/charges/api';
import { IconContainer, StatusBadge, type IconName } from '@/components';
import type { Tone } from '@/theme';

const LOCATION_ICONS: Record<ChargeSummary['locationType'], { icon: IconName; tone: Tone }> = {
  home: { icon: 'home-outline', tone: 'success' },
  fast: { icon: 'flash-outline', tone: 'accent' },
  other: { icon: 'business-outline', tone: 'info' },
};

const STATUS_TONES: Record<ChargeSummary['status'], Tone> = {
  active: 'success',
  completed: 'success',
  interrupted: 'error',
  no_power: 'error',
};

export function LocationIcon({ locationType }: Pick<ChargeSummary, 'locationType'>): ReactElement {
  return <IconContainer size={40} {...LOCATION_ICONS[locationType]} />;
}

export function ChargeStatusBadge({ status }: Pick<ChargeSummary, 'status'>): ReactElement {
  const { t } = useTranslation('charging');
  return <StatusBadge dot tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

export function hasMissingData({ isUnrecorded, hasGaps, energyEstimated }: ChargeSummary): boolean {
  return isUnrecorded || hasGaps || energyEstimated;
}

export function MissingDataBadges({ charge }: { charge: ChargeSummary }): ReactElement {
  const { t } = useTranslation('charging');
  const { isUnrecorded, hasGaps, energyEstimated } = charge;
  if (isUnrecorded) return <StatusBadge tone="warning" icon="cloud-offline-outline" label={t('status.unrecorded')} />;
  return (
    <>
      {hasGaps && <StatusBadge tone="warning" icon="warning-outline" label={t('status.gaps')} />}
      {energyEstimated && <StatusBadge tone="warning" label={t('status.estimated')} />}
    </>
  );
}
