import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { useRemoveCar } from '@/api/tesla/hooks';
import { Banner, ConfirmSheet, showToast } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface RemoveCarSheetProps {
  car: Car;
  visible: boolean;
  onClose(): void;
  onRemoved(): void;
}

export function RemoveCarSheet({ car, visible, onClose, onRemoved }: RemoveCarSheetProps): ReactElement {
  const { t } = useTranslation('link');
  const getErrorMessage = useErrorMessage();
  const removeCar = useRemoveCar(car.id, finishRemoval);

  function finishRemoval(): void {
    showToast(t('remove.done', { name: car.name }));
    onRemoved();
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('remove.title', { name: car.name })}
      message={t('remove.message')}
      confirmLabel={t('remove.confirm')}
      cancelLabel={t('remove.cancel')}
      loading={removeCar.isPending}
      error={removeCar.error ? getErrorMessage(removeCar.error) : undefined}
      onConfirm={() => removeCar.mutate()}
      onClose={onClose}
    >
      <Banner tone="neutral" icon="key-outline" message={t('remove.keyHint')} />
    </ConfirmSheet>
  );
}
