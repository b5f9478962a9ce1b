import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, useIsTablet } from '@/theme';

/** Side by side on a tablet, and stacked on a phone. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }): ReactElement {
  const isTablet = useIsTablet();
  return (
    <View style={isTablet ? styles.row : styles.column}>
      <View style={[styles.column, isTablet && styles.main]}>{main}</View>
      <View style={[styles.column, isTablet && styles.side]}>{side}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: layout.sectionGap },
  column: { gap: layout.cardGap },
  main: { flex: 3 },
  side: { flex: 2 },
});
