import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE, useHasDarkTopEdge } from '@/components';
import { darkColors, HeroThemeProvider, layout, spacing, useTheme } from '@/theme';

/** Shows `banner` under the status bar. While it does, the top safe-area inset of `children` is 0. */
export function BannerFrame({ banner, children }: PropsWithChildren<{ banner: ReactElement | null }>): ReactElement {
  const { colors } = useTheme();
  const hasDarkTopEdge = useHasDarkTopEdge();
  const backgroundColor = (hasDarkTopEdge ? darkColors : colors).background;
  const insets = useSafeAreaInsets();
  const hasBanner = banner !== null;
  const contentInsets = useMemo(() => (hasBanner ? { ...insets, top: 0 } : insets), [hasBanner, insets]);

  return (
    <View style={[styles.frame, { backgroundColor }]}>
      {hasBanner && (
        <View style={[styles.banner, { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }]}>
          <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
            {hasDarkTopEdge ? <HeroThemeProvider variant="default">{banner}</HeroThemeProvider> : banner}
          </MaxFontScaleContext>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={contentInsets}>{children}</SafeAreaInsetsContext.Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  banner: { paddingHorizontal: layout.screenPadding, paddingVertical: spacing.sm },
});
