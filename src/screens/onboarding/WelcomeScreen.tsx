import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo, Button, HeroSurface, Icon, LightStatusBar, Text } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { WelcomeArtwork } from './WelcomeArtwork';
import { WelcomeFeatures } from './WelcomeFeatures';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const insets = useSafeAreaInsets();
  return (
    <HeroSurface shape="screen">
      <LightStatusBar />
      <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={[styles.column, styles.introduction]}>
          <View style={styles.brand}>
            <AppLogo />
            <Text variant="titleLarge">{t('common:appName')}</Text>
          </View>
          <Text role="heading" variant="displaySmall">
            {t('welcome.headline')}
            {'\n'}
            <Text variant="displaySmall" color="accentText">
              {t('welcome.headlineAccent')}
            </Text>
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {t('welcome.message')}
          </Text>
        </View>
        <WelcomeArtwork />
        <View style={styles.column}>
          <WelcomeFeatures />
        </View>
      </ScrollView>
      <View style={[styles.column, styles.actions, { paddingBottom: spacing.lg + insets.bottom }]}>
        <Button variant="inverse" label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
        <View style={styles.footnote}>
          <Icon name="moon-outline" size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.footnoteText}>
            {t('welcome.readOnly')}
          </Text>
        </View>
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: spacing.lg },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: spacing.xxl },
  introduction: { gap: spacing.md, paddingTop: spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xl },
  message: { fontSize: 16, lineHeight: 24 },
  actions: { gap: spacing.md, paddingTop: spacing.md },
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, marginTop: spacing.xs },
  footnoteText: { flexShrink: 1 },
});
