import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/api/auth/hooks';
import { ConfirmSheet, MenuGroup, MenuRow, UnsentNotesBanner } from '@/components';

/** Sign-out and deletion, under the rows in `children`. */
export function AccountMenuGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuGroup title={t('groupTitle')}>
        {children}
        <MenuRow
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.action')}
          showChevron={false}
          onPress={() => setIsConfirming(true)}
        />
        <MenuRow
          icon="trash-outline"
          tone="error"
          title={t('deletion.title')}
          titleColor="errorText"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuGroup>
      <ConfirmSheet
        visible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        <UnsentNotesBanner />
      </ConfirmSheet>
    </>
  );
}
