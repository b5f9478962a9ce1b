import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { Value, type ValueProps } from './Value';

interface StatProps extends Pick<ValueProps, 'quantity' | 'variant' | 'color'> {
  label: string;
  align?: 'left' | 'center' | 'right';
  style?: StyleProp<ViewStyle>;
}

/** A caption over a value, read by screen readers as one element. */
export function Stat({ label, align, style, ...valueProps }: StatProps): ReactElement {
  return (
    <View accessible style={[styles.stat, style]}>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Value align={align} {...valueProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { gap: spacing.xs },
});
