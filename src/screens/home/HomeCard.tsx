import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/api/account/hooks';
import { Button, Card, ConsentOffNotice, MenuRow } from '@/components';
import { HomeMap } from '@/components/maps';
import { useOpenConsentSettings } from '@/hooks/useOpenConsentSettings';

import { useHomeRadiusText } from './useHomeRadiusText';

/** The home on a map, or what to do to set one. */
export function HomeCard(): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const openConsentSettings = useOpenConsentSettings();
  const radius = useHomeRadiusText();
  if (!account) return null;
  if (!account.consent.location) return <ConsentOffNotice category="location" onPress={openConsentSettings} />;

  const { home } = account;
  return (
    <Card padded={false}>
      {home && <HomeMap position={home} accessibilityLabel={t('mapLabel')} style={styles.map} />}
      <MenuRow
        title={t(home ? 'name' : 'unsetTitle')}
        subtitle={home ? t('radius', { radius }) : t('unsetMessage')}
        value={
          <Button
            compact
            variant={home ? 'tonal' : 'primary'}
            label={t(home ? 'move' : 'set')}
            onPress={() => navigation.navigate('HomePicker')}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 156 },
});
