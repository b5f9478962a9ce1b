import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { heroGradients, HeroThemeProvider, layout, radius, type HeroVariant } from '@/theme';

/** Center and radii of the radial gradient, as fractions of the surface's width and height. */
export interface HeroGlow {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

const SHAPE_GLOWS = {
  card: { x: 0.9, y: 0.95, radiusX: 0.55, radiusY: 1.1 },
  header: { x: 0.5, y: 0.5, radiusX: 0.75, radiusY: 0.36 },
  panel: { x: 0.5, y: 0.45, radiusX: 0.7, radiusY: 0.3 },
  screen: { x: 0.5, y: 0.56, radiusX: 0.9, radiusY: 0.24 },
} satisfies Record<string, HeroGlow>;

export interface HeroSurfaceProps extends ViewProps {
  variant?: HeroVariant;
  /** `card` sits in a list, `header` at a screen's top edge, `panel` is a large card, `screen` has no padding. */
  shape?: keyof typeof SHAPE_GLOWS;
  glow?: HeroGlow;
}

/** A dark gradient surface. Its descendants get the hero tokens from `useTheme`. */
export function HeroSurface({
  variant = 'default',
  shape = 'card',
  glow = SHAPE_GLOWS[shape],
  style,
  children,
  ...viewProps
}: HeroSurfaceProps): ReactElement {
  const { colors, locations, glowColor, glowOpacity } = heroGradients[variant];
  const gradientId = useId();
  return (
    <View {...viewProps} style={[styles.surface, styles[shape], style]}>
      <LinearGradient colors={colors} locations={locations} style={styles.background}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <RadialGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              cx={0}
              cy={0}
              r={1}
              gradientTransform={`translate(${glow.x} ${glow.y}) scale(${glow.radiusX} ${glow.radiusY})`}
            >
              <Stop offset={0} stopColor={glowColor} stopOpacity={glowOpacity} />
              <Stop offset={0.55} stopColor={glowColor} stopOpacity={glowOpacity / 3} />
              <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </LinearGradient>
      <HeroThemeProvider variant={variant}>{children}</HeroThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  background: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  card: { borderRadius: radius.large, padding: layout.cardPadding },
  header: {
    borderBottomLeftRadius: radius.extraLarge,
    borderBottomRightRadius: radius.extraLarge,
    padding: layout.heroPadding,
  },
  panel: { borderRadius: radius.extraLarge, padding: layout.heroPadding },
  screen: { flex: 1 },
});
