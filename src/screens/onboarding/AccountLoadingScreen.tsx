import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useSignOut } from '@/api/auth/hooks';
import { AppLogo, Button, EmptyState, Screen, UnsentNotesBanner } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry(): void;
}

/** Shown while this device has no copy of the account. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();

  if (!error) {
    return (
      <View style={styles.loading}>
        <AppLogo size={72} />
        <ActivityIndicator accessibilityLabel={t('account.loading')} />
      </View>
    );
  }
  return (
    <Screen
      footer={
        <>
          <UnsentNotesBanner />
          <Button
            variant="text"
            label={t('account.signOut')}
            loading={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
        </>
      }
    >
      <EmptyState
        icon="cloud-offline-outline"
        title={t('account.errorTitle')}
        message={getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
});
