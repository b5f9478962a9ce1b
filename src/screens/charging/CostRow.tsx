import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeDetail } from '@/api/charges/api';
import { Button, Card, MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

/** The session's rate or receipt total and where it comes from, with the button that edits it. */
export function CostRow({ charge, onPress }: { charge: ChargeDetail; onPress: () => void }): ReactElement {
  const { t } = useTranslation('charging');
  const { formatMoney, formatPrice } = useFormatters();
  const { costSource, costAmount, ratePerKwh, currency, breakdown } = charge;
  const isTotal = costSource === 'total';
  const amount = isTotal ? formatMoney(costAmount, currency) : formatPrice(ratePerKwh, currency);
  const rateTitle = t(breakdown.length > 1 ? 'cost.averageRate' : 'cost.rate');
  return (
    <Card padded={false}>
      <MenuRow
        icon={isTotal ? 'receipt-outline' : 'pricetag-outline'}
        title={isTotal ? t('cost.total') : rateTitle}
        subtitle={t(`cost.source.${costSource ?? 'none'}`)}
        value={
          <Button
            compact
            variant="tonal"
            icon="create-outline"
            label={amount.isMissing ? t('cost.enter') : amount.text}
            accessibilityLabel={amount.isMissing ? t('cost.edit') : t('cost.editValue', { value: amount.text })}
            onPress={onPress}
          />
        }
      />
    </Card>
  );
}
