import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { TeslaAuthorization, TeslaAuthorizationResult } from '@/api/tesla/api';
import { ErrorState, Screen, ScreenHeader, showToast } from '@/components';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useServices } from '@/services';
import { useTheme } from '@/theme';

import { classifyNavigation } from './authorizationUrl';

interface AuthorizationStepProps {
  authorization: TeslaAuthorization;
  onGrant(result: TeslaAuthorizationResult): void;
  onDeny(): void;
  onRetry(): void;
  onClose(): void;
}

export function AuthorizationStep({
  authorization,
  onGrant,
  onDeny,
  onRetry,
  onClose,
}: AuthorizationStepProps): ReactElement {
  const { t } = useTranslation(['link', 'common']);
  const { colors } = useTheme();
  const { WebView } = useServices().webBrowser;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useAndroidBack(onClose);

  function handleNavigation(url: string): boolean {
    const navigation = classifyNavigation(url, authorization);
    if (navigation.kind === 'granted') {
      onGrant(navigation.result);
    } else if (navigation.kind === 'denied') {
      onDeny();
    } else if (navigation.kind === 'blocked') {
      showToast(t('authorization.blocked'));
    }
    return navigation.kind === 'allowed';
  }

  const header = <ScreenHeader title={t('authorization.title')} backIcon="close" onBack={onClose} />;
  if (status === 'failed') {
    return (
      <Screen header={header}>
        <ErrorState
          title={t('authorization.loadFailed')}
          message={t('authorization.checkConnection')}
          onRetry={onRetry}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} scrollable={false}>
      <View style={[styles.page, { borderColor: colors.border }]}>
        <WebView
          url={authorization.url}
          accessibilityLabel={t('authorization.page')}
          shouldNavigate={handleNavigation}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
        {status === 'loading' && (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} style={styles.spinner} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, borderTopWidth: 1 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
