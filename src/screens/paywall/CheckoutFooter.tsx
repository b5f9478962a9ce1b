import { addDays } from 'date-fns';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entitlement } from '@/api/subscription/api';
import { Banner, Button, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { LinkRow } from '../account/links';
import type { Checkout } from './useCheckout';

interface CheckoutFooterProps {
  entitlement: Entitlement;
  checkout: Checkout;
  canPurchase: boolean;
}

/** The purchase button with its terms, then Restore and the links in `children`. */
export function CheckoutFooter({
  entitlement: { subscription, offers, trialDayCount, arePurchasesAvailable },
  checkout: { plan, notice, purchaseAction, restoreAction },
  canPurchase,
  children,
}: PropsWithChildren<CheckoutFooterProps>): ReactElement {
  const { t } = useTranslation('paywall');
  const { formatDate, formatMoney } = useFormatters();
  const now = useNow();

  function getTerms(): string {
    const offer = offers.find((candidate) => candidate.plan === plan);
    const price = offer && t(`plans.${plan}.price`, { price: formatMoney(offer.price, offer.currency).text });
    if (subscription) return t('terms.purchase', { price });
    const date = formatDate(addDays(now, trialDayCount), 'short');
    return arePurchasesAvailable ? t('terms.trial', { date, price }) : t('terms.trialOnly', { date });
  }

  return (
    <>
      {notice && <Banner {...notice} />}
      {canPurchase && (
        <>
          <Button {...purchaseAction} />
          <Text variant="caption" color="textSecondary" align="center">
            {getTerms()}
          </Text>
        </>
      )}
      <LinkRow>
        <Button variant="text" {...restoreAction} />
        {children}
      </LinkRow>
    </>
  );
}
