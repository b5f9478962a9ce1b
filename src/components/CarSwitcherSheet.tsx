import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { useCars, useSelectedCar } from '@/api/cars/hooks';
import { useSelectedCarStore } from '@/store/selectedCar';
import { triggerHaptic } from '@/utils/haptics';

import { BottomSheet } from './BottomSheet';
import { CarIllustration } from './CarIllustration';
import { Icon } from './Icon';
import { MenuGroup } from './MenuGroup';
import { MenuRow } from './MenuRow';

export function CarSwitcherSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: cars = [] } = useCars();
  const selectedCar = useSelectedCar();
  const selectCar = useSelectedCarStore((state) => state.selectCar);

  function handleSelect(car: Car): void {
    triggerHaptic('selection');
    selectCar(car.id);
    onClose();
  }

  return (
    <BottomSheet visible={visible} title={t('carSwitcher.title')} onClose={onClose}>
      <MenuGroup dividerInset={16}>
        {cars.map((car) => (
          <CarRow key={car.id} car={car} isSelected={car.id === selectedCar?.id} onPress={() => handleSelect(car)} />
        ))}
      </MenuGroup>
    </BottomSheet>
  );
}

function CarRow({ car, isSelected, onPress }: { car: Car; isSelected: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow
      role="radio"
      aria-checked={isSelected}
      leading={<CarIllustration model={car.model} width={88} />}
      title={car.name}
      subtitle={t(`carModel.${car.model}`)}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
      showChevron={false}
      onPress={onPress}
    />
  );
}
