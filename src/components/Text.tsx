import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName, type FontWeight, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives digits one width. Inter also widens hyphens then, so it suits figures and not prose. */
  tabular?: boolean;
}

/** Display sizes are legible as they are, and a figure must fit one line of a 320-point screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.2,
  displaySmall: 1.3,
  headline: 1.5,
  titleLarge: 1.7,
};

/** For headers, banners and footers that never scroll away, and would otherwise fill the screen. */
export const PINNED_MAX_FONT_SCALE = 1.3;

/** Limits the font scale of the text inside it. */
export const MaxFontScaleContext = createContext(2);

export function Text({
  variant = 'bodyLarge',
  color = 'textPrimary',
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SCALES[variant] ?? maxFontScale)}
      {...textProps}
      style={[
        tabular && styles.tabular,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
