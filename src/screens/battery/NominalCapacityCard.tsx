import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { BottomSheet, Card, MenuRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { NominalCapacityForm } from './NominalCapacityForm';

export function NominalCapacityCard({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation('battery');
  const { formatEnergy } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <Card padded={false}>
      <MenuRow
        icon="create-outline"
        title={t('nominal.title')}
        subtitle={`${formatEnergy(car.nominalCapacityKwh).text} · ${t(car.capacityOverrideKwh === null ? 'nominal.default' : 'nominal.custom')}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet visible={isSheetVisible} title={t('nominal.title')} onClose={closeSheet}>
        <NominalCapacityForm car={car} onSaved={closeSheet} />
      </BottomSheet>
    </Card>
  );
}
