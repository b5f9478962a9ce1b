import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme';

export interface StackedSegment {
  key: string;
  value: number;
  color: string;
}

export interface StackedBarProps {
  segments: StackedSegment[];
  summary: string;
  height?: number;
}

export function StackedBar({ segments, summary, height = 28 }: StackedBarProps) {
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const total = visibleSegments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <View accessible role="img" aria-label={summary} style={[styles.bar, { height }]}>
      {visibleSegments.map(({ key, value, color }) => (
        <View key={key} style={[styles.segment, { flexGrow: (100 * value) / total, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, borderRadius: radius.small, overflow: 'hidden' },
  segment: { flexBasis: 0, minWidth: 2 },
});
