import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { ChargeDetailScreen } from '@/screens/charging/ChargeDetailScreen';
import { HomePickerScreen } from '@/screens/home/HomePickerScreen';
import { CarSettingsScreen } from '@/screens/link/CarSettingsScreen';
import { LinkCarScreen } from '@/screens/link/LinkCarScreen';
import { VoiceShortcutsScreen } from '@/screens/checks/VoiceShortcutsScreen';
import { TariffsScreen } from '@/screens/tariffs/TariffsScreen';
import { TripDetailScreen } from '@/screens/trips/TripDetailScreen';

import type { DetailParamList, RootScreenProps } from './types';

export interface DetailScreen<Name extends keyof DetailParamList> {
  component: ComponentType<RootScreenProps<Name>>;
  /** The deep link after joulebook://, with `:name` for a parameter. */
  path?: string;
  options?: NativeStackNavigationOptions;
  /** Set for a screen that a gate may open, such as account deletion from the Paywall. */
  isAvailableDuringGate?: boolean;
}

export const detailScreens: { [Name in keyof DetailParamList]: DetailScreen<Name> } = {
  CarSettings: { component: CarSettingsScreen, path: 'cars/:carId' },
  ChargeDetail: { component: ChargeDetailScreen, path: 'charges/:chargeId' },
  HomePicker: { component: HomePickerScreen, path: 'settings/home' },
  Tariffs: { component: TariffsScreen, path: 'settings/tariffs' },
  LinkCar: { component: LinkCarScreen, path: 'link-car' },
  VoiceShortcuts: { component: VoiceShortcutsScreen, path: 'settings/voice' },
  TripDetail: { component: TripDetailScreen, path: 'trips/:tripId' },
};
