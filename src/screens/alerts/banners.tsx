import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePushPermission } from '@/push/usePushPermission';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { permission, requestPermission } = usePushPermission();
  if (!permission || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
      title={t(`permission.${permission}.title`)}
      message={t(`permission.${permission}.message`)}
      action={{
        label: t(`permission.${permission}.action`),
        onPress: isDenied ? () => void Linking.openSettings() : requestPermission,
      }}
    />
  );
}

export function SaveErrorBanner({ error }: { error: Error }): ReactElement {
  const { t } = useTranslation('alerts');
  const getErrorMessage = useErrorMessage();
  return <Banner tone="error" title={t('saveError')} message={getErrorMessage(error)} />;
}
