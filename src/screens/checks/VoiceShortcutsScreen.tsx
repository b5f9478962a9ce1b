import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useSelectedCar } from '@/api/cars/hooks';
import { HeroSurface, Icon, IconContainer, MenuGroup, MenuRow, Screen, ScreenHeader, Text } from '@/components';
import { openCheck } from '@/store/checkRequest';
import { spacing } from '@/theme';

import { TOPIC_STYLES, TOPICS } from './topics';

const FEATURES = [
  { name: 'shortcuts', icon: 'layers-outline' },
  { name: 'widgets', icon: 'grid-outline' },
  { name: 'activity', icon: 'notifications-outline' },
] as const;

export function VoiceShortcutsScreen(): ReactElement {
  const { t } = useTranslation('checks');
  const navigation = useNavigation();
  const car = useSelectedCar();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const assistant = platform === 'android' ? 'assistant' : 'siri';

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />}>
      <HeroSurface>
        <View style={styles.hero}>
          <IconContainer icon="mic" size={56} tone="neutral" />
          <View style={styles.heroText}>
            <Text variant="titleLarge">{t('settings.headline')}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('settings.intro')}
            </Text>
          </View>
        </View>
      </HeroSurface>

      <MenuGroup title={t(`settings.${assistant}Group`)} trailing={t('settings.tryHint')}>
        {TOPICS.map((topic) => (
          <MenuRow
            key={topic}
            {...TOPIC_STYLES[topic]}
            title={t('settings.quoted', { phrase: t(`topics.${topic}.${assistant}Phrase`) })}
            subtitle={t(`topics.${topic}.title`)}
            trailing={<Icon name="play-circle" size={28} color="accent" />}
            showChevron={false}
            onPress={() => openCheck({ topic, shouldSpeak: true })}
          />
        ))}
      </MenuGroup>
      <Text variant="bodySmall" color="textSecondary" style={styles.note}>
        {t(`settings.${assistant}Note`, { phrase: t('topics.locks.siriCarPhrase', { car: car?.name }) })}
      </Text>

      <MenuGroup title={t('settings.moreGroup')}>
        {FEATURES.map(({ name, icon }) => (
          <MenuRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`settings.${platform}.${name}.title`)}
            subtitle={t(`settings.${platform}.${name}.description`)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  heroText: { flex: 1, gap: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
