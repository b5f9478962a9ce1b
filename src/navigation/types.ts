import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CodeChallenge } from '@/api/auth/hooks';
import type { ExportFormat } from '@/api/exports/api';

/** `car` selects that car, as in joulebook://car?car=<id>. */
type TabParams = { car?: string } | undefined;

export type TabParamList = {
  Car: TabParams;
  Trips: TabParams;
  Charging: TabParams;
  Insights: TabParams;
  Settings: TabParams;
};

export type SignedOutParamList = {
  Welcome: undefined;
  SignIn: undefined;
  CodeEntry: CodeChallenge;
};

/** The screens of screens.ts, which open above the tabs. */
export type DetailParamList = {
  Account: undefined;
  Alerts: undefined;
  RecentAlerts: undefined;
  Battery: undefined;
  /** `month` is a finished month, as YYYY-MM. */
  Recap: { month: string };
  CarSettings: { carId: string };
  /** The live view while the session is active, and its detail afterwards. */
  ChargeDetail: { chargeId: string };
  Consent: undefined;
  DeleteAccount: undefined;
  Export: { format?: ExportFormat } | undefined;
  HomePicker: undefined;
  Subscription: undefined;
  Tariffs: undefined;
  TimeZone: undefined;
  /** With `carId` it reconnects that car. */
  LinkCar: { carId?: string } | undefined;
  VoiceShortcuts: undefined;
  TripDetail: { tripId: string };
};

export type RootStackParamList = SignedOutParamList &
  DetailParamList & {
    Gate: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
  };

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
