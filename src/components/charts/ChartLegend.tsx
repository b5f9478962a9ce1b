import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

export interface LegendItem {
  label: string;
  color: string;
  shape: 'line' | 'dot' | 'band';
}

export function ChartLegend({ items }: { items: LegendItem[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, shape }) => (
        <View key={label} style={styles.item}>
          <View style={[styles[shape], { backgroundColor: color }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  line: { width: 14, height: 3, borderRadius: 2 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  band: { width: 14, height: 10, borderRadius: 3, opacity: 0.2 },
});
