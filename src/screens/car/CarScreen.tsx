import type { ReactElement } from 'react';
import { ScrollView, RefreshControl, StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import { useSelectedCar } from '@/api/cars/hooks';
import { useCarStatus } from '@/api/cars/useCarStatus';
import { useRefreshCar } from '@/api/cars/useRefreshCar';
import { Screen, usePullToRefresh } from '@/components';
import { layout, spacing, useIsTablet } from '@/theme';

import { CarDetails } from './CarDetails';
import { CarHero } from './CarHero';

/** The tabs open only once a car is linked, so the selection is undefined just while the last one is being removed. */
export function CarScreen(): ReactElement {
  const car = useSelectedCar();
  const isTablet = useIsTablet();
  if (!car) return <Screen />;
  return isTablet ? <TabletLayout car={car} /> : <PhoneLayout car={car} />;
}

function PhoneLayout({ car }: { car: Car }): ReactElement {
  const status = useCarStatus(car.id);
  const refresh = useRefreshCar(car.id);
  return (
    <Screen
      hero={<CarHero car={car} status={status} shape="header" onRefresh={refresh} />}
      onRefresh={refresh}
      fullWidth
    >
      <CarDetails car={car} status={status} onRetry={refresh} />
    </Screen>
  );
}

function TabletLayout({ car }: { car: Car }): ReactElement {
  const status = useCarStatus(car.id);
  const refresh = useRefreshCar(car.id);
  const refreshProps = usePullToRefresh(refresh);
  return (
    <Screen scrollable={false} fullWidth contentStyle={styles.panes}>
      <View style={styles.heroPane}>
        <CarHero car={car} status={status} shape="panel" onRefresh={refresh} />
      </View>
      <ScrollView
        style={styles.tilePane}
        contentContainerStyle={styles.tiles}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        <CarDetails car={car} status={status} onRetry={refresh} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: layout.tabletPadding },
  heroPane: { width: '48%', maxWidth: 540, paddingVertical: spacing.lg },
  tilePane: { flex: 1 },
  tiles: { flexGrow: 1, gap: layout.cardGap, paddingVertical: spacing.lg },
});
