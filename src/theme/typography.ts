import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

/** The argument of expo-font's `useFonts`. */
export const fontAssets = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

/** Each weight is its own family: Android synthesizes a bold face when `fontWeight` is set on a loaded font. */
export const fontFamilies = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { medium, semibold, bold, extraBold } = fontFamilies;

export const typography = {
  displayLarge: { fontFamily: extraBold, fontSize: 64, lineHeight: 64, letterSpacing: -2.4 },
  displaySmall: { fontFamily: extraBold, fontSize: 40, lineHeight: 44, letterSpacing: -1.2 },
  headline: { fontFamily: extraBold, fontSize: 28, lineHeight: 32, letterSpacing: -0.6 },
  titleLarge: { fontFamily: extraBold, fontSize: 20, lineHeight: 24, letterSpacing: -0.3 },
  titleMedium: { fontFamily: bold, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  bodyLarge: { fontFamily: medium, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  bodySmall: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 16, letterSpacing: 0 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  overline: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
