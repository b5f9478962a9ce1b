import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Consent, ConsentCategory } from '@/api/account/api';
import { useAccount, useUpdateAccount } from '@/api/account/hooks';
import { Banner, Button, ConfirmSheet, Screen, ScreenHeader } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootScreenProps } from '@/navigation/types';

import { LegalLink } from '../account/links';
import { FULL_CONSENT } from './categories';
import { ConsentSwitches } from './ConsentSwitches';

export function ConsentScreen({ navigation }: RootScreenProps<'Consent'>): ReactElement | null {
  const { t } = useTranslation('consent');
  const getErrorMessage = useErrorMessage();
  const { data: account } = useAccount();
  const grant = useUpdateAccount();
  const withdrawal = useUpdateAccount();
  // The category outlives `isConfirming`, so that the closing sheet keeps its text.
  const [category, setCategory] = useState<ConsentCategory>('location');
  const [isConfirming, setIsConfirming] = useState(false);
  if (!account) return null;

  const consent = { ...account.consent, ...(grant.isPending && grant.variables.consent) } as Consent;
  const closeSheet = (): void => setIsConfirming(false);

  function changeConsent(changedCategory: ConsentCategory, isGiven: boolean): void {
    if (isGiven) {
      grant.mutate({ consent: { [changedCategory]: true } });
      return;
    }
    withdrawal.reset();
    setCategory(changedCategory);
    setIsConfirming(true);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      banner={grant.error && <Banner tone="error" message={getErrorMessage(grant.error)} />}
    >
      <ConsentSwitches message={t('settingsMessage')} consent={consent} onChange={changeConsent} />
      {Object.values(consent).includes(false) && (
        <Button variant="tonal" label={t('allowAll')} onPress={() => grant.mutate({ consent: FULL_CONSENT })} />
      )}
      <LegalLink document="privacy" />
      <ConfirmSheet
        visible={isConfirming}
        destructive={category !== 'usage'}
        title={t(`${category}.withdrawTitle`)}
        message={t(`${category}.withdrawMessage`)}
        confirmLabel={t(category === 'usage' ? 'turnOff' : 'turnOffAndErase')}
        cancelLabel={t('keepOn')}
        loading={withdrawal.isPending}
        error={withdrawal.error ? getErrorMessage(withdrawal.error) : undefined}
        onConfirm={() => withdrawal.mutate({ consent: { [category]: false } }, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </Screen>
  );
}
