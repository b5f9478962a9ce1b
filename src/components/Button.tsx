import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { layout, radius, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'tonal' | 'text' | 'destructive' | 'destructiveText' | 'inverse' | 'translucent';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'accentContainer', foreground: 'accentText' },
  text: { foreground: 'accent' },
  destructive: { background: 'destructive', foreground: 'onPrimary' },
  destructiveText: { foreground: 'errorText' },
  inverse: { background: 'inverseSurface', foreground: 'onInverseSurface' },
  translucent: { background: 'surfaceVariant', foreground: 'textPrimary' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return VARIANT_COLORS[variant].background
    ? { background: 'surfaceVariant', foreground: 'onSurfaceVariant' }
    : { foreground: 'textSecondary' };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getButtonColors(variant, disabled);
  const isCompact = compact || !background;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} color={foreground} />}
      <Text variant={isCompact ? 'rowTitle' : 'titleMedium'} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.large,
  },
  compact: { minHeight: layout.minTouchTarget, minWidth: layout.minTouchTarget, borderRadius: radius.medium },
  textOnly: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
