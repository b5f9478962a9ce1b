import type { ComponentType } from 'react';

import type { IconName } from '@/components';
import { ChargingScreen } from '@/screens/charging/ChargingScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { TripsScreen } from '@/screens/trips/TripsScreen';
import { CarScreen } from '@/screens/car/CarScreen';

import type { TabParamList } from './types';

interface Tab {
  component: ComponentType;
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

export const tabs: Record<keyof TabParamList, Tab> = {
  Car: { component: CarScreen, path: 'car', icon: 'car-sport-outline', activeIcon: 'car-sport' },
  Trips: { component: TripsScreen, path: 'trips', icon: 'map-outline', activeIcon: 'map' },
  Charging: { component: ChargingScreen, path: 'charges', icon: 'flash-outline', activeIcon: 'flash' },
  Insights: { component: InsightsScreen, path: 'insights', icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  Settings: { component: SettingsScreen, path: 'settings', icon: 'settings-outline', activeIcon: 'settings' },
};

export const tabNames = Object.keys(tabs) as (keyof TabParamList)[];
