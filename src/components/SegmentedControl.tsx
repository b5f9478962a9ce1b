import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, spacing, useIsLargeText, useTheme } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option extends string> {
  options: readonly { value: Option; label: string }[];
  value: Option;
  onChange: (value: Option) => void;
  /** Read by screen readers. */
  label?: string;
}

export function SegmentedControl<Option extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Option>): ReactElement {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const selectedStyle = { backgroundColor: isDark ? colors.sliderTrack : colors.surface, borderColor: colors.border };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isLargeText && styles.row, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              triggerHaptic('selection');
              onChange(option.value);
            }}
            style={[
              styles.segment,
              isLargeText ? styles.stackedSegment : styles.inlineSegment,
              isSelected && selectedStyle,
            ]}
          >
            <Text variant="label" align="center" color={isSelected ? 'textPrimary' : 'onSurfaceVariant'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radius.medium },
  row: { flexDirection: 'row' },
  inlineSegment: { flex: 1, minHeight: 36 },
  stackedSegment: { minHeight: layout.minTouchTarget },
  segment: {
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
