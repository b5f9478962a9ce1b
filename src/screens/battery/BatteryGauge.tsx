import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { radius, spacing, useTheme } from '@/theme';

const CELL_COUNT = 20;

/** Decorative: the percentage stands above it. */
export function BatteryGauge({ levelPct }: { levelPct: number }): ReactElement {
  const { colors } = useTheme();
  const filledCount = Math.round((levelPct / 100) * CELL_COUNT);
  const getCellColor = (index: number): string =>
    index < filledCount
      ? interpolateColor(index, [0, CELL_COUNT - 1], [colors.primary, colors.accentText])
      : colors.sliderTrack;

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.body, { borderColor: colors.inputBorder }]}>
        {Array.from({ length: CELL_COUNT }, (_, index) => (
          <View key={index} style={[styles.cell, { backgroundColor: getCellColor(index) }]} />
        ))}
      </View>
      <View style={[styles.terminal, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  body: {
    flex: 1,
    height: 40,
    flexDirection: 'row',
    gap: 3,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.medium,
  },
  cell: { flex: 1, borderRadius: 4 },
  terminal: { width: 4, height: 14, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
});
