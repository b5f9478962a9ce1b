import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '@/theme';

export const VALUE_TILE_WIDTH = 152;
export const CORNER_TILE_WIDTH = 272;

interface TileRowProps {
  /** At the default text size. The tiles stack when they cannot all have it. */
  minTileWidth: number;
  children: ReactNode;
}

export function TileRow({ minTileWidth, children }: TileRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minTileWidth * Math.max(1, fontScale) }];
  return (
    <View style={styles.row}>{Children.map(children, (tile) => tile && <View style={cellStyle}>{tile}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: layout.cardGap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
