import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount, useUpdateAccount } from '@/api/account/hooks';
import { useSelectedCar } from '@/api/cars/hooks';
import {
  Banner,
  Button,
  ConfirmSheet,
  ConsentOffNotice,
  IconButton,
  Screen,
  ScreenHeader,
  showToast,
} from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';
import type { GeoPoint } from '@/platform/map';
import { spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { PositionPicker } from './PositionPicker';

export function HomePickerScreen(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const car = useSelectedCar();
  const openConsentSettings = useOpenConsentSettings();
  const getErrorMessage = useErrorMessage();
  const { mutate: updateAccount, isPending, error, reset: clearError } = useUpdateAccount();
  const [pickedPosition, setPickedPosition] = useState<GeoPoint | null>(null);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const hasConsent = account?.consent.location ?? false;
  const errorMessage = error ? getErrorMessage(error) : undefined;

  function saveHome(home: GeoPoint | null): void {
    const onSuccess = (): void => {
      triggerHaptic('success');
      showToast(t(home ? 'picker.saved' : 'picker.removed'));
      navigation.goBack();
    };
    updateAccount({ home }, { onSuccess });
  }

  function toggleRemoval(isOpen: boolean): void {
    clearError();
    setIsRemovalOpen(isOpen);
  }

  const removeButton = account?.home && (
    <IconButton icon="trash-outline" color="error" label={t('picker.remove')} onPress={() => toggleRemoval(true)} />
  );
  const footer = (
    <>
      {errorMessage && !isRemovalOpen && <Banner tone="error" title={t('picker.saveError')} message={errorMessage} />}
      <Button
        label={t('picker.save')}
        disabled={!pickedPosition}
        loading={isPending && !isRemovalOpen}
        onPress={() => saveHome(pickedPosition)}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={() => navigation.goBack()} actions={removeButton} />}
      footer={hasConsent ? footer : undefined}
      contentStyle={styles.content}
    >
      {!hasConsent && <ConsentOffNotice category="location" onPress={openConsentSettings} />}
      {hasConsent && car && (
        <PositionPicker carId={car.id} position={pickedPosition ?? account?.home ?? null} onPick={setPickedPosition} />
      )}
      <ConfirmSheet
        destructive
        visible={isRemovalOpen}
        title={t('picker.removeTitle')}
        message={t('picker.removeMessage')}
        confirmLabel={t('picker.removeConfirm')}
        loading={isPending}
        error={errorMessage}
        onConfirm={() => saveHome(null)}
        onClose={() => toggleRemoval(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
});
