import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, HeroSurface, type HeroSurfaceProps, Text } from '@/components';
import { spacing } from '@/theme';

import { useSpeaker } from './useSpeaker';

interface SpokenTextProps {
  text: string;
  shouldSpeakOnMount?: boolean;
  variant?: HeroSurfaceProps['variant'];
  header?: ReactNode;
}

/** An answer or a message, with the button that reads it aloud. */
export function SpokenText({ text, shouldSpeakOnMount = false, variant, header }: SpokenTextProps): ReactElement {
  const { t } = useTranslation('checks');
  const { status, speak, stop } = useSpeaker(text, shouldSpeakOnMount);
  const isSpeaking = status === 'speaking';
  return (
    <HeroSurface variant={variant}>
      <View style={styles.content}>
        {header}
        <Text testID="check-answer" variant="titleMedium" weight="semibold" aria-live="polite" style={styles.text}>
          {text}
        </Text>
        <Button
          compact
          variant="translucent"
          icon={isSpeaking ? 'stop' : 'volume-high'}
          label={t(isSpeaking ? 'sheet.stopSpeaking' : 'sheet.speak')}
          onPress={isSpeaking ? stop : speak}
        />
        {status === 'failed' && (
          <Text role="alert" variant="bodySmall" color="errorText">
            {t('sheet.speechFailed')}
          </Text>
        )}
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  text: { fontSize: 18, lineHeight: 25 },
});
