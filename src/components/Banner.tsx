import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radius, spacing, toneColorNames, useTheme, type Tone } from '@/theme';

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
  const { container, text } = toneColorNames[tone];
  const hasTwoLines = Boolean(title && message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      <View accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite" style={styles.content}>
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={hasTwoLines ? 20 : 18} color={text} />
        <View style={styles.lines}>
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
      {action && hasTwoLines && <Button compact {...action} style={styles.button} />}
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
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.medium },
  content: {
    flex: 1,
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  lines: { flex: 1 },
  button: { maxWidth: '45%', marginRight: spacing.md, marginVertical: spacing.md },
  link: {
    minHeight: layout.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.medium,
  },
});
