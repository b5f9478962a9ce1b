import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { AccountScreen } from '@/screens/account/AccountScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { ExportScreen } from '@/screens/account/ExportScreen';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { RecentAlertsScreen } from '@/screens/alerts/RecentAlertsScreen';
import { BatteryScreen } from '@/screens/battery/BatteryScreen';
import { ChargeDetailScreen } from '@/screens/charging/ChargeDetailScreen';
import { ConsentScreen } from '@/screens/consent/ConsentScreen';
import { HomePickerScreen } from '@/screens/home/HomePickerScreen';
import { CarSettingsScreen } from '@/screens/link/CarSettingsScreen';
import { LinkCarScreen } from '@/screens/link/LinkCarScreen';
import { VoiceShortcutsScreen } from '@/screens/checks/VoiceShortcutsScreen';
import { SubscriptionScreen } from '@/screens/paywall/SubscriptionScreen';
import { TimeZoneScreen } from '@/screens/settings/TimeZoneScreen';
import { RecapScreen } from '@/screens/recap/RecapScreen';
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
  Account: { component: AccountScreen, isAvailableDuringGate: true },
  Alerts: { component: AlertsScreen, path: 'settings/alerts' },
  RecentAlerts: { component: RecentAlertsScreen, path: 'alerts' },
  Battery: { component: BatteryScreen, path: 'battery' },
  Recap: { component: RecapScreen },
  CarSettings: { component: CarSettingsScreen, path: 'cars/:carId' },
  ChargeDetail: { component: ChargeDetailScreen, path: 'charges/:chargeId' },
  Consent: { component: ConsentScreen, path: 'settings/consent', isAvailableDuringGate: true },
  DeleteAccount: { component: DeleteAccountScreen, isAvailableDuringGate: true },
  Export: { component: ExportScreen, isAvailableDuringGate: true },
  HomePicker: { component: HomePickerScreen, path: 'settings/home' },
  Subscription: { component: SubscriptionScreen, path: 'settings/subscription' },
  TimeZone: { component: TimeZoneScreen, path: 'settings/time-zone' },
  Tariffs: { component: TariffsScreen, path: 'settings/tariffs' },
  LinkCar: { component: LinkCarScreen, path: 'link-car' },
  VoiceShortcuts: { component: VoiceShortcutsScreen, path: 'settings/voice' },
  TripDetail: { component: TripDetailScreen, path: 'trips/:tripId' },
};
