import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { useCars, useSelectedCar } from '@/api/cars/hooks';
import { useCarStatus } from '@/api/cars/useCarStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useSelectedCarStore } from '@/store/selectedCar';
import { triggerHaptic } from '@/utils/haptics';

import { BottomSheet } from './BottomSheet';
import { CarIllustration } from './CarIllustration';
import { Icon } from './Icon';
import { MenuGroup } from './MenuGroup';
import { MenuRow } from './MenuRow';

export function CarSwitcherSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cars = [] } = useCars();
  const selectedCar = useSelectedCar();
  const selectCar = useSelectedCarStore((state) => state.selectCar);

  function handleSelect(car: Car): void {
    triggerHaptic('selection');
    selectCar(car.id);
    onClose();
  }

  function handleAddCar(): void {
    onClose();
    navigation.navigate('LinkCar', {});
  }

  return (
    <BottomSheet visible={visible} title={t('carSwitcher.title')} onClose={onClose}>
      <MenuGroup dividerInset={16}>
        {cars.map((car) => (
          <CarRow key={car.id} car={car} isSelected={car.id === selectedCar?.id} onPress={() => handleSelect(car)} />
        ))}
        <MenuRow
          icon="add"
          title={t('carSwitcher.addCar')}
          titleColor="accent"
          showChevron={false}
          onPress={handleAddCar}
        />
      </MenuGroup>
    </BottomSheet>
  );
}

function CarRow({ car, isSelected, onPress }: { car: Car; isSelected: boolean; onPress: () => void }): ReactElement {
  const summary = useCarSummary(car);
  return (
    <MenuRow
      role="radio"
      aria-checked={isSelected}
      leading={<CarIllustration model={car.model} width={88} />}
      title={car.name}
      subtitle={summary}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
      showChevron={false}
      onPress={onPress}
    />
  );
}

/** "50% · parked · 2 min ago", or the model until the car has sent data. */
function useCarSummary(car: Car): string {
  const { t } = useTranslation();
  const { formatAge, formatPercent } = useFormatters();
  const { snapshot, state } = useCarStatus(car.id);
  const now = useNow();
  if (car.status === 'token_expired') return t('carSwitcher.linkExpired');
  if (!snapshot?.lastContactAt) return t(`carModel.${car.model}`);
  const stateLabel = t(`carState.${state}`).toLowerCase();
  return [formatPercent(snapshot.socPct).text, stateLabel, formatAge(snapshot.lastContactAt, now)].join(' · ');
}
