import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/api/account/hooks';
import { Banner } from '@/components';

import { useHomeRadiusText } from '../home/useHomeRadiusText';

export function MissingHomeNotice(): ReactElement | null {
  const { t } = useTranslation('tariffs');
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const radius = useHomeRadiusText();
  if (!account || account.home) return null;

  // No home can be stored without location consent; the car's own home flag applies instead.
  if (!account.consent.location) return <Banner tone="info" icon="home-outline" message={t('noHome.consentOff')} />;
  return (
    <Banner
      tone="warning"
      icon="home-outline"
      title={t('noHome.title')}
      message={t('noHome.message', { radius })}
      action={{ label: t('noHome.action'), onPress: () => navigation.navigate('HomePicker') }}
    />
  );
}
