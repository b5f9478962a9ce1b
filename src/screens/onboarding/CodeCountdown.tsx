import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function CodeCountdown({ expiresAtMs }: { expiresAtMs: number }): ReactElement {
  const { t } = useTranslation('signIn');
  const remainingSeconds = Math.ceil((expiresAtMs - useNow(1000).getTime()) / 1000);
  const isExpired = remainingSeconds <= 0;
  const color = isExpired ? 'warningText' : 'textSecondary';
  return (
    <View style={styles.countdown}>
      <Icon name="time-outline" size={16} color={color} />
      <Text variant="bodySmall" color={color}>
        {isExpired ? t('code.expired') : t('code.expiresIn', { time: formatCountdown(remainingSeconds) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
