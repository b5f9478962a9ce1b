import { differenceInSeconds } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { ChargeSummary } from '@/api/charges/api';
import { useFormatters } from '@/hooks/useFormatters';
import type { Quantity } from '@/utils/formatters';

interface ChargeText {
  name: string;
  /** Marked with ≈ when it is estimated. */
  energy: Quantity;
  cost: Quantity;
  /** Missing when no power flowed, and for an unrecorded session, whose times only bound the charge. */
  duration: Quantity;
}

export function useChargeText(charge: ChargeSummary): ChargeText {
  const { t } = useTranslation('charging');
  const { formatDuration, formatEnergy, formatMoney } = useFormatters();
  const { label, locationType, startAt, endAt, isUnrecorded, energyEstimated } = charge;
  const hasDuration = !isUnrecorded && charge.status !== 'no_power';

  function markEstimate(quantity: Quantity): Quantity {
    if (!energyEstimated || quantity.isMissing) return quantity;
    const [value, text] = [t('approximate', { value: quantity.value }), t('approximate', { value: quantity.text })];
    return { ...quantity, value, text };
  }

  return {
    name: label ?? t(`defaultName.${locationType}`),
    energy: markEstimate(formatEnergy(charge.energyAddedKwh)),
    cost: formatMoney(charge.costAmount, charge.currency),
    duration: formatDuration(endAt && hasDuration ? differenceInSeconds(endAt, startAt) : null),
  };
}
