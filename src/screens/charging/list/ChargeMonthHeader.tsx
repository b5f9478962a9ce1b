import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeMonth } from '@/api/charges/api';
import { MonthHeader } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

export function ChargeMonthHeader({ totals }: { totals: ChargeMonth }): ReactElement {
  const { t } = useTranslation('charging');
  const { formatEnergy, formatMoney, formatMonth } = useFormatters();
  const { month, sessionCount, energyKwh, costs, pendingCostCount } = totals;
  const cost = costs.map(({ amount, currency }) => formatMoney(amount, currency).text).join(' + ');
  const pendingSummary = cost ? t('list.partialCost', { cost, count: pendingCostCount }) : t('list.costPending');
  return (
    <MonthHeader
      title={formatMonth(month)}
      countLabel={t('list.sessionCount', { count: sessionCount })}
      total={formatEnergy(energyKwh)}
      summary={pendingCostCount > 0 ? pendingSummary : cost || undefined}
    />
  );
}
