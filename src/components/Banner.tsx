import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radius, spacing, toneColorNames, useTheme, useIsLargeText, type Tone } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  loading?: boolean;
}

export interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A filled button beside a title with a message, and a link beside a single line. */
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export function Banner({ tone = 'accent', icon, title, message, action, style }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { container, text } = toneColorNames[tone];
  const hasTwoLines = Boolean(title && message);
  const isStacked = isLargeText && hasTwoLines;
  return (
    <View style={[styles.banner, !isStacked && styles.inlineBanner, { backgroundColor: colors[container] }, style]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.content, !isStacked && styles.fill]}
      >
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={hasTwoLines ? 20 : 18} color={text} />
        <View style={styles.fill}>
          <Text variant="bodySmall" weight="semibold" color={text}>
            {title ?? message}
          </Text>
          {hasTwoLines && (
            <Text variant="bodySmall" color={text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && hasTwoLines && <Button compact {...action} style={isStacked ? styles.stackedButton : styles.button} />}
      {action && !hasTwoLines && (
        <Touchable disabled={action.loading} onPress={action.onPress} style={styles.link}>
          <Text variant="label" weight="bold" color={text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.medium },
  inlineBanner: { flexDirection: 'row', alignItems: 'center' },
  content: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  fill: { flex: 1 },
  button: { maxWidth: '45%', marginRight: spacing.md, marginVertical: spacing.md },
  stackedButton: { margin: spacing.md, marginTop: 0 },
  link: {
    minHeight: layout.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.medium,
  },
});
