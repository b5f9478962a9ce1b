import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import { useEntitlement } from '@/api/subscription/hooks';
import { MenuGroup, MenuRow, Screen, ScreenHeader, Text } from '@/components';
import { useServices } from '@/services';
import { type ThemePreference, useThemeStore } from '@/store/theme';

import { AccountCard } from '../account/AccountCard';
import { AccountMenuGroup } from '../account/AccountMenuGroup';
import { DataMenuGroup } from '../account/DataMenuGroup';
import { AlertsMenuRow } from '../alerts/AlertsMenuRow';
import { CarsMenuGroup } from '../link/CarsMenuGroup';
import { SubscriptionBadge } from '../paywall/SubscriptionBadge';
import { TariffsMenuRow } from '../tariffs/TariffsMenuRow';
import { PickerRow } from './PickerRow';
import { getTimeZoneCity } from './timeZones';
import { UnitsMenuGroup } from './UnitsMenuGroup';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation(['settings', 'checks', 'home', 'paywall', 'app']);
  const { isReadOnly } = useServices();
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const subscription = useEntitlement().data?.subscription;
  const { preference, setPreference } = useThemeStore();
  if (!account) return null;

  const openSubscription = (): void => navigation.navigate('Subscription');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <AccountCard email={account.email} onPress={openSubscription} />
      <CarsMenuGroup />
      <MenuGroup title={t('alertsAndCosts')}>
        <AlertsMenuRow />
        <TariffsMenuRow />
        <MenuRow
          icon="home-outline"
          tone="info"
          title={t('home:title')}
          value={t(account.home ? 'home.set' : 'home.unset')}
          onPress={() => navigation.navigate('HomePicker')}
        />
      </MenuGroup>
      <UnitsMenuGroup savedUnits={account.units} />
      <MenuGroup title={t('general')}>
        <PickerRow
          icon="contrast-outline"
          title={t('appearance.title')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={preference}
          onChange={setPreference}
        />
        <MenuRow
          icon="globe-outline"
          title={t('timeZone.title')}
          value={getTimeZoneCity(account.timezone)}
          onPress={() => navigation.navigate('TimeZone')}
        />
        <MenuRow
          icon="mic-outline"
          title={t('checks:settings.title')}
          onPress={() => navigation.navigate('VoiceShortcuts')}
        />
      </MenuGroup>
      <DataMenuGroup account={account} />
      <AccountMenuGroup>
        <MenuRow
          icon="card-outline"
          tone="neutral"
          title={t('paywall:subscription.title')}
          value={subscription && <SubscriptionBadge state={subscription.state} />}
          onPress={openSubscription}
        />
      </AccountMenuGroup>
      {isReadOnly && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('app:demo.credit')}
        </Text>
      )}
    </Screen>
  );
}
