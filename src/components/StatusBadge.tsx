import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, toneColorNames, useTheme, useIsLargeText, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Pulse } from './Pulse';
import { Text } from './Text';

export function StatusDot({ tone, pulsing = false }: { tone: Tone; pulsing?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pulse
      enabled={pulsing}
      minOpacity={0.4}
      periodMs={1600}
      style={[styles.dot, { backgroundColor: colors[toneColorNames[tone].graphic] }]}
    />
  );
}

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
  /** Shows a pulsing dot, for something in progress. */
  pulsing?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatusBadge({ label, tone = 'neutral', icon, dot, pulsing, style }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { container, text } = toneColorNames[tone];
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }, style]}>
      {(dot || pulsing) && <StatusDot tone={tone} pulsing={pulsing} />}
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="caption" weight="semibold" color={text} numberOfLines={isLargeText ? 2 : 1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
