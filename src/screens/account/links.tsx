import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '@/api/subscription/hooks';
import { Button, showToast } from '@/components';
import { useServices } from '@/services';

export function LinkRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** Keeps consent, export, sign-out and deletion reachable while a gate replaces the tabs. */
export function AccountLink(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return <Button variant="text" label={t('title')} onPress={() => navigation.navigate('Account')} />;
}

/** Renders nothing unless the server gives the document's URL. */
export function LegalLink({ document }: { document: 'terms' | 'privacy' }): ReactElement | null {
  const { t } = useTranslation('account');
  const { webBrowser } = useServices();
  const url = useEntitlement().data?.[`${document}Url`];
  if (!url) return null;
  return (
    <Button
      variant="text"
      label={t(`legal.${document}`)}
      onPress={() => void webBrowser.openUrl(url).catch(() => showToast(t('legal.error')))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
