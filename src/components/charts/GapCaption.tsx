import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Interval } from './types';

interface GapCaptionProps {
  gaps: Interval[];
  formatX: (x: number) => string;
}

export function GapCaption({ gaps, formatX }: GapCaptionProps) {
  const { t } = useTranslation('charts');
  const firstGap = gaps[0];
  const lastGap = gaps.at(-1);
  if (!firstGap || !lastGap) return null;

  const range = { start: formatX(firstGap.start), end: formatX(lastGap.end) };
  return (
    <View style={styles.caption}>
      <Icon name="warning-outline" size={14} color="warningText" />
      <Text variant="caption" color="warningText" style={styles.text}>
        {gaps.length === 1 ? t('gap', range) : t('gaps', { ...range, count: gaps.length })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
