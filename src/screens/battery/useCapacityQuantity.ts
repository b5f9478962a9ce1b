import { useTranslation } from 'react-i18next';

import type { CapacityPoint } from '@/api/battery/api';
import { useFormatters } from '@/hooks/useFormatters';
import type { Quantity } from '@/utils/formatters';

/** Returns a function that formats "71.4 ± 3.0 kWh", with the margin styled as the unit. */
export function useCapacityQuantity(): (point: CapacityPoint) => Quantity {
  const { t } = useTranslation('battery');
  const { formatEnergy } = useFormatters();
  return ({ capacityKwh, marginKwh }) => {
    const { value } = formatEnergy(capacityKwh);
    const unit = t('health.margin', { margin: formatEnergy(marginKwh).text });
    return { value, unit, text: `${value} ${unit}`, isMissing: false };
  };
}
