import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout, radius, useTheme } from '@/theme';

import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** False for rows and maps that reach the card's edges. */
  padded?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

export function Card({ padded = true, selected, onPress, style, children, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const borderWidth = selected ? 2 : 1;
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: selected ? colors.accent : colors.border, borderWidth },
    // The padding absorbs the border, so that selecting a card does not move its content.
    padded && { padding: layout.cardPadding - borderWidth },
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.large, overflow: 'hidden' },
});
