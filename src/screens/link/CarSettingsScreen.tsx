import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import { useCars } from '@/api/cars/hooks';
import { EmptyState, MenuGroup, MenuRow, Screen, ScreenHeader, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { CarLinkBadge } from './CarLinkBadge';
import { CarLinkBanner } from './CarLinkBanner';
import { CarPanel } from './CarPanel';
import { RemoveCarSheet } from './RemoveCarSheet';

export function CarSettingsScreen({ route, navigation }: RootScreenProps<'CarSettings'>): ReactElement {
  const { t } = useTranslation('link');
  const car = useCars().data?.find(({ id }) => id === route.params.carId);
  const [isRemovalVisible, setIsRemovalVisible] = useState(false);
  const header = <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />;

  if (!car) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="car-sport-outline"
          title={t('settings.missing.title')}
          message={t('settings.missing.message')}
        />
      </Screen>
    );
  }

  function confirmRemoval(): void {
    triggerHaptic('warning');
    setIsRemovalVisible(true);
  }

  return (
    <Screen header={header}>
      <CarPanel model={car.model}>
        <View style={styles.heading}>
          <Text role="heading" variant="headline" style={styles.name}>
            {car.name}
          </Text>
          <CarLinkBadge car={car} />
        </View>
      </CarPanel>
      <CarLinkBanner car={car} />
      <CarDetails car={car} />
      <MenuGroup title={t('settings.link')}>
        <MenuRow
          icon="link-outline"
          title={t('settings.reconnect')}
          subtitle={t('settings.reconnectHint')}
          onPress={() => navigation.navigate('LinkCar', { carId: car.id })}
        />
        <MenuRow
          icon="trash-outline"
          tone="error"
          title={t('settings.remove')}
          titleColor="errorText"
          showChevron={false}
          onPress={confirmRemoval}
        />
      </MenuGroup>
      <RemoveCarSheet
        car={car}
        visible={isRemovalVisible}
        onClose={() => setIsRemovalVisible(false)}
        onRemoved={navigation.goBack}
      />
    </Screen>
  );
}

function CarDetails({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation(['link', 'common']);
  const { formatDate } = useFormatters();
  return (
    <MenuGroup title={t('settings.details')} dividerInset={spacing.lg}>
      <MenuRow title={t('settings.model')} value={t(`common:carModel.${car.model}`)} />
      <MenuRow title={t('settings.modelYear')} value={car.modelYear?.toString() ?? t('common:noData')} />
      <MenuRow
        title={t('settings.vin')}
        value={
          <Text selectable color="textSecondary" style={styles.name}>
            {car.vin}
          </Text>
        }
      />
      <MenuRow title={t('settings.linkedAt')} value={formatDate(car.linkedAt, 'full')} />
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  name: { flexShrink: 1, maxWidth: '100%' },
});
