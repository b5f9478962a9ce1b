import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account/api';
import { MenuGroup, MenuRow } from '@/components';

export function DataMenuGroup({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation(['account', 'consent']);
  const navigation = useNavigation();
  const switches = Object.values(account.consent);
  return (
    <MenuGroup title={t('data.title')}>
      {account.isConsentReviewed && (
        <MenuRow
          icon="shield-checkmark-outline"
          title={t('consent:title')}
          value={t('data.consentSummary', { onCount: switches.filter(Boolean).length, totalCount: switches.length })}
          onPress={() => navigation.navigate('Consent')}
        />
      )}
      <MenuRow
        icon="code-slash-outline"
        title={t('export.json.action')}
        onPress={() => navigation.navigate('Export', { format: 'json' })}
      />
      <MenuRow
        icon="grid-outline"
        title={t('export.csv.action')}
        onPress={() => navigation.navigate('Export', { format: 'csv' })}
      />
    </MenuGroup>
  );
}
