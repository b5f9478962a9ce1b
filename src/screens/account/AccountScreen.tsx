import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import { Screen, ScreenHeader } from '@/components';
import type { RootScreenProps } from '@/navigation/types';

import { AccountCard } from './AccountCard';
import { AccountMenuGroup } from './AccountMenuGroup';
import { DataMenuGroup } from './DataMenuGroup';

/** The part of Settings that needs neither a subscription nor a car. */
export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement | null {
  const { t } = useTranslation('account');
  const { data: account } = useAccount();
  if (!account) return null;
  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}>
      <AccountCard email={account.email} />
      <DataMenuGroup account={account} />
      <AccountMenuGroup />
    </Screen>
  );
}
