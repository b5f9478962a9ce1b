import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type NavigationProp, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';

import { useNotificationTaps } from '@/push/useOpenAlert';
import { useSelectedCarStore } from '@/store/selectedCar';

import { TabBar } from './TabBar';
import { tabNames, tabs } from './tabs';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useNotificationTaps();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <CarParamHandler>{children}</CarParamHandler>}
      screenOptions={{ headerShown: false }}
    >
      {tabNames.map((name) => (
        <Tab.Screen key={name} name={name} component={tabs[name].component} />
      ))}
    </Tab.Navigator>
  );
}

/** Selects the car of a tab's `car` parameter, then clears it so that the same link works again. */
function CarParamHandler({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const carId = useRoute<RouteProp<TabParamList>>().params?.car;
  const selectCar = useSelectedCarStore((state) => state.selectCar);

  useEffect(() => {
    if (carId) {
      selectCar(carId);
      navigation.setParams({ car: undefined });
    }
  }, [carId, navigation, selectCar]);
  return children;
}
