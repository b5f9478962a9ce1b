import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapViewProps } from '@/platform/map';
import { useServices } from '@/services';
import { useTheme } from '@/theme';

export interface MapFrameProps {
  accessibilityLabel: string;
  /** Must give the map its size. */
  style: StyleProp<ViewStyle>;
}

export function MapFrame({ accessibilityLabel, style, ...mapProps }: MapFrameProps & MapViewProps): ReactElement {
  const { MapView } = useServices().map;
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}
    >
      {/* A static map must not take the touches of the scroll view around it. */}
      <View style={[StyleSheet.absoluteFill, !mapProps.isInteractive && styles.static]}>
        <MapView {...mapProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
