import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '@/api/account/hooks';
import { useCars } from '@/api/cars/hooks';
import { isPaid } from '@/api/subscription/api';
import { useEntitlement } from '@/api/subscription/hooks';
import {
  Banner,
  Button,
  Icon,
  IconContainer,
  MenuGroup,
  MenuRow,
  Screen,
  ScreenHeader,
  showToast,
  TextField,
} from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { RootScreenProps } from '@/navigation/types';
import { triggerHaptic } from '@/utils/haptics';

import { StepHeading } from '../link/StepHeading';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('account');
  const getErrorMessage = useErrorMessage();
  const carNames = useCars().data?.map(({ name }) => name) ?? [];
  const { data: entitlement } = useEntitlement();
  const isPaying = entitlement?.arePurchasesAvailable && isPaid(entitlement.subscription);
  const deletion = useDeleteAccount(() => showToast(t('deletion.done')));
  const [typedWord, setTypedWord] = useState('');
  const word = t('deletion.word');
  const isConfirmed = typedWord.trim().toUpperCase() === word;

  function deleteAccount(): void {
    triggerHaptic('warning');
    deletion.mutate();
  }

  // The field is in the footer, so that it stays above the keyboard with its button.
  const footer = (
    <>
      <TextField
        label={t('deletion.prompt', { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        suffix={isConfirmed && <Icon name="checkmark-circle" color="success" />}
      />
      {deletion.error && <Banner tone="error" message={getErrorMessage(deletion.error)} />}
      <Button
        variant="destructive"
        label={t('deletion.title')}
        disabled={!isConfirmed}
        loading={deletion.isPending}
        onPress={deleteAccount}
      />
      <Button variant="text" label={t('deletion.keep')} disabled={deletion.isPending} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('deletion.title')} onBack={navigation.goBack} />} footer={footer}>
      <IconContainer icon="trash-outline" tone="error" size={56} />
      <StepHeading title={t('deletion.heading')} message={t('deletion.message')} />
      <MenuGroup>
        <MenuRow icon="map-outline" tone="neutral" title={t('deletion.history')} />
        {carNames.length > 0 && (
          <MenuRow
            icon="unlink-outline"
            tone="neutral"
            title={t('deletion.links', {
              count: carNames.length,
              names: carNames.slice(0, -1).join(', '),
              lastName: carNames.at(-1),
            })}
          />
        )}
        <MenuRow icon="pricetags-outline" tone="neutral" title={t('deletion.settings')} />
      </MenuGroup>
      <Button
        compact
        variant="tonal"
        icon="download-outline"
        label={t('deletion.exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
      {isPaying && <Banner tone="neutral" message={t('deletion.subscriptionHint')} />}
    </Screen>
  );
}
