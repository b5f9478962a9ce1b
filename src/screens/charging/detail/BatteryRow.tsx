import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeDetail } from '@/api/charges/api';
import { Card, MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

/** Whether the session counts toward battery health, with its estimate or the reason why not. */
export function BatteryRow({ charge }: { charge: ChargeDetail }): ReactElement {
  const { t } = useTranslation('charging');
  const { formatEnergy } = useFormatters();
  const { capacityEstimate, batteryExclusionReason } = charge;
  const estimateText = t('battery.estimate', {
    capacity: formatEnergy(capacityEstimate?.capacityKwh).text,
    margin: formatEnergy(capacityEstimate?.marginKwh).text,
  });
  return (
    <Card padded={false}>
      <MenuRow
        icon="battery-half-outline"
        tone={batteryExclusionReason ? 'neutral' : 'success'}
        title={t(batteryExclusionReason ? 'battery.excluded' : 'battery.counts')}
        subtitle={batteryExclusionReason ? t(`battery.reasons.${batteryExclusionReason}`) : estimateText}
      />
    </Card>
  );
}
