import { type ComponentRef, type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Icon, Text } from '@/components';
import { useServices } from '@/services';
import { spacing } from '@/theme';

interface ShareFooterProps {
  cardRef: RefObject<ComponentRef<typeof View> | null>;
  month: string;
  disabled: boolean;
}

export function ShareFooter({ cardRef, month, disabled }: ShareFooterProps): ReactElement {
  const { t } = useTranslation('recap');
  const { files, viewCapture } = useServices();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareImage(): Promise<void> {
    if (!cardRef.current) return;
    setStatus('sharing');
    try {
      const content = await viewCapture.capturePng(cardRef.current);
      await files.shareFile({ name: `joulebook-recap-${month}.png`, mimeType: 'image/png', content });
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      {status === 'failed' && <Banner tone="error" message={t('shareError')} />}
      <View style={styles.note}>
        <Icon name="eye-off-outline" size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.noteText}>
          {t('privacy')}
        </Text>
      </View>
      <Button
        icon="share-outline"
        label={t('share')}
        disabled={disabled}
        loading={status === 'sharing'}
        onPress={() => void shareImage()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  noteText: { flexShrink: 1 },
});
