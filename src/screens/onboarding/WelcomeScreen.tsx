import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo, Button, HeroSurface, Icon, LightStatusBar, Text } from '@/components';
import type { RootScreenProps } from '@/navigation/types';
import { enterDemo } from '@/store/demoMode';
import { spacing } from '@/theme';

import { WelcomeArtwork } from './WelcomeArtwork';
import { WelcomeFeatures } from './WelcomeFeatures';

/** A shorter window gets a smaller headline and no feature row. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['signIn', 'common']);
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const headlineVariant = isCompact ? 'headline' : 'displaySmall';
  return (
    <HeroSurface shape="screen">
      <LightStatusBar />
      <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={[styles.column, styles.introduction]}>
          <View style={[styles.brand, !isCompact && styles.spaciousBrand]}>
            <AppLogo />
            <Text variant="titleLarge">{t('common:appName')}</Text>
          </View>
          <Text role="heading" variant={headlineVariant}>
            {t('welcome.headline')}
            {'\n'}
            <Text variant={headlineVariant} color="accentText">
              {t('welcome.headlineAccent')}
            </Text>
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {t('welcome.message')}
          </Text>
        </View>
        <WelcomeArtwork />
        <View style={styles.column}>{!isCompact && <WelcomeFeatures />}</View>
      </ScrollView>
      <View style={[styles.column, styles.actions, { paddingBottom: spacing.lg + insets.bottom }]}>
        <Button variant="inverse" label={t('welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
        <Button variant="translucent" label={t('welcome.tryDemo')} onPress={enterDemo} />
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
  content: { flexGrow: 1, justifyContent: 'space-between' },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: spacing.xxl },
  introduction: { gap: spacing.md, paddingTop: spacing.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spaciousBrand: { marginBottom: spacing.xl },
  message: { fontSize: 16, lineHeight: 24 },
  actions: { gap: spacing.md, paddingTop: spacing.md },
  footnote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, marginTop: spacing.xs },
  footnoteText: { flexShrink: 1 },
});
