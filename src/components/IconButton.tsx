import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radius, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'primary' | 'plain';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = variant === 'primary' ? 'onPrimary' : 'textPrimary',
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.primary },
    plain: undefined,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, variantStyles[variant], disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.4 },
});
