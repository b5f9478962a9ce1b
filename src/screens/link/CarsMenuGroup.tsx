import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCars } from '@/api/cars/hooks';
import { useCarLinks } from '@/api/tesla/hooks';
import { CarIllustration, MenuGroup, MenuRow } from '@/components';

import { CarLinkBadge } from './CarLinkBadge';

/** The cars section of Settings. */
export function CarsMenuGroup(): ReactElement {
  const { t } = useTranslation(['link', 'common']);
  const navigation = useNavigation();
  const { data: cars = [] } = useCars();
  const max = useCarLinks().data?.maxCarCount;
  return (
    <MenuGroup title={t('cars.title')} trailing={max && t('cars.count', { count: cars.length, max })} dividerInset={16}>
      {cars.map((car) => (
        <MenuRow
          key={car.id}
          leading={<CarIllustration model={car.model} width={88} />}
          title={car.name}
          subtitle={t(`common:carModel.${car.model}`)}
          value={<CarLinkBadge car={car} />}
          onPress={() => navigation.navigate('CarSettings', { carId: car.id })}
        />
      ))}
      <MenuRow
        icon="add"
        title={t('common:carSwitcher.addCar')}
        titleColor="accent"
        showChevron={false}
        onPress={() => navigation.navigate('LinkCar')}
      />
    </MenuGroup>
  );
}
