import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEntitlement } from '@/api/subscription/hooks';
import { Banner, HeroSurface, Screen, ScreenHeader, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { LegalLink } from '../account/links';
import { CheckoutFooter } from './CheckoutFooter';
import { PlanFeatures } from './PlanFeatures';
import { PlanOptions } from './PlanOptions';
import { SubscriptionBadge } from './SubscriptionBadge';
import { useCheckout } from './useCheckout';

export function SubscriptionScreen({ navigation }: RootScreenProps<'Subscription'>): ReactElement | null {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatters();
  const { data: entitlement } = useEntitlement();
  const checkout = useCheckout(false);
  if (!entitlement?.subscription) return null;

  const { subscription, offers, arePurchasesAvailable } = entitlement;
  const { plan, state } = subscription;
  const date = formatDate(subscription.expiresAt, 'full');
  const isTrial = state === 'trial';
  const canPurchase = isTrial && arePurchasesAvailable;

  const footer = (
    <CheckoutFooter entitlement={entitlement} checkout={checkout} canPurchase={canPurchase}>
      <LegalLink document="terms" />
      <LegalLink document="privacy" />
    </CheckoutFooter>
  );
  return (
    <Screen header={<ScreenHeader title={t('subscription.title')} onBack={navigation.goBack} />} footer={footer}>
      <HeroSurface style={styles.hero}>
        <SubscriptionBadge state={state} />
        <Text role="heading" variant="headline">
          {t(isTrial ? 'subscription.trial' : `plans.${plan}.fullName`)}
        </Text>
        <Text color="textSecondary">{t('subscription.accessUntil', { date })}</Text>
      </HeroSurface>
      {state === 'grace' && <Banner tone="warning" title={t('grace.title')} message={t('grace.message', { date })} />}
      <PlanFeatures />
      {canPurchase && <PlanOptions offers={offers} selectedPlan={checkout.plan} onSelect={checkout.selectPlan} />}
      {!arePurchasesAvailable && (
        <Banner tone="neutral" title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
      {arePurchasesAvailable && state === 'active' && <Banner tone="neutral" message={t('subscription.manage')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-start', gap: spacing.sm, padding: spacing.xl },
});
