import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

interface RowFrameProps {
  /** The rows of a month form one card, whose corners the first and last row draw. */
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  dividerInset: number;
  children: ReactNode;
}

export function RowFrame({ isFirst, isLast, isSelected, dividerInset, children }: RowFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.cardTop,
        isLast && styles.cardBottom,
      ]}
    >
      {isSelected && <View style={[styles.selection, { backgroundColor: colors.accentContainer }]} />}
      {isSelected && <View style={[styles.selectionBar, { backgroundColor: colors.accent }]} />}
      {!isFirst && <View style={[styles.divider, { left: dividerInset, backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  cardTop: { borderTopWidth: 1, borderTopLeftRadius: radius.large, borderTopRightRadius: radius.large },
  cardBottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.large, borderBottomRightRadius: radius.large },
  selection: { position: 'absolute', inset: 0, opacity: 0.45 },
  selectionBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  divider: { position: 'absolute', top: 0, right: 0, height: 1 },
});
