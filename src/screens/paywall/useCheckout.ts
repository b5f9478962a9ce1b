import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPaid, type Plan } from '@/api/subscription/api';
import { usePurchase, useRestorePurchases } from '@/api/subscription/hooks';
import { PurchaseError } from '@/billing';
import { type Action, type BannerProps, showToast } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { triggerHaptic } from '@/utils/haptics';

export interface Checkout {
  plan: Plan;
  selectPlan(plan: Plan): void;
  /** Why the last action changed nothing. */
  notice: BannerProps | null;
  purchaseAction: Action;
  restoreAction: Action;
}

export function useCheckout(isTrialAvailable: boolean): Checkout {
  const { t } = useTranslation('paywall');
  const getErrorMessage = useErrorMessage();
  const [plan, selectPlan] = useState<Plan>('yearly');
  const [notice, setNotice] = useState<BannerProps | null>(null);
  const purchase = usePurchase();
  const restore = useRestorePurchases();

  function showError(error: unknown): void {
    triggerHaptic('error');
    const message = error instanceof PurchaseError ? t(`errors.${error.reason}`) : getErrorMessage(error);
    setNotice({ tone: 'error', message });
  }

  // Both actions use mutateAsync: a success unmounts the Paywall, and `mutate` would skip its callbacks then.
  async function purchasePlan(): Promise<void> {
    setNotice(null);
    if ((await purchase.mutateAsync(plan)) === 'cancelled') {
      setNotice({ tone: 'neutral', message: t('cancelled') });
      return;
    }
    triggerHaptic('success');
    if (!isTrialAvailable) showToast(t('subscribed'));
  }

  async function restorePurchases(): Promise<void> {
    setNotice(null);
    const { subscription } = await restore.mutateAsync();
    if (isPaid(subscription)) showToast(t('restored'));
    else setNotice({ tone: 'neutral', message: t('nothingToRestore') });
  }

  return {
    plan,
    selectPlan,
    notice,
    purchaseAction: {
      label: t(isTrialAvailable ? 'startTrial' : 'subscribe'),
      loading: purchase.isPending,
      onPress: () => void purchasePlan().catch(showError),
    },
    restoreAction: {
      label: t('restore'),
      loading: restore.isPending,
      onPress: () => void restorePurchases().catch(showError),
    },
  };
}
