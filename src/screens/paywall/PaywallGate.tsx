import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/api/subscription/hooks';
import { Banner, Screen } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { AccountLink, LegalLink, LinkRow } from '../account/links';
import { CheckoutFooter } from './CheckoutFooter';
import { PaywallHero } from './PaywallHero';
import { PlanFeatures } from './PlanFeatures';
import { PlanOptions } from './PlanOptions';
import { useCheckout } from './useCheckout';

/** Replaces the tabs while the account has no entitlement: before its trial, and after an expiry. */
export function PaywallGate(): ReactElement | null {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatters();
  const { data: entitlement } = useEntitlement();
  const checkout = useCheckout(!entitlement?.subscription);
  if (!entitlement) return null;

  const { subscription, offers, trialDayCount, arePurchasesAvailable } = entitlement;
  const hero = subscription ? (
    <PaywallHero
      overline={t('expired.overline', { date: formatDate(subscription.expiresAt, 'full') })}
      title={t('expired.title')}
    />
  ) : (
    <PaywallHero overline={t('trial.overline')} title={t('trial.title', { count: trialDayCount })} />
  );
  const footer = (
    <CheckoutFooter entitlement={entitlement} checkout={checkout} canPurchase={!subscription || arePurchasesAvailable}>
      <AccountLink />
    </CheckoutFooter>
  );
  return (
    <Screen hero={hero} footer={footer}>
      {subscription && <RecordingBanner endsAt={subscription.recordingEndsAt} />}
      {!subscription && <PlanFeatures />}
      {arePurchasesAvailable ? (
        <PlanOptions offers={offers} selectedPlan={checkout.plan} onSelect={checkout.selectPlan} />
      ) : (
        <Banner tone="neutral" title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
      {subscription && <PlanFeatures />}
      <LinkRow>
        <LegalLink document="terms" />
        <LegalLink document="privacy" />
      </LinkRow>
    </Screen>
  );
}

function RecordingBanner({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatters();
  const key = useNow() < new Date(endsAt) ? 'recording' : 'recordingStopped';
  return (
    <Banner
      tone={key === 'recording' ? 'accent' : 'warning'}
      icon="time-outline"
      title={t(`${key}.title`, { date: formatDate(endsAt, 'full') })}
      message={t(`${key}.message`)}
    />
  );
}
