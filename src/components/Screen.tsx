import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { heroGradients, layout, spacing, useIsTablet, useTheme } from '@/theme';

import { LightStatusBar } from './LightStatusBar';
import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE } from './Text';

export interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A `<HeroSurface shape="header">` that scrolls with the content and spans the screen's width. */
  hero?: ReactNode;
  /** Stays between the header and the content. */
  banner?: ReactNode;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a FlashList does. The content then has no padding. */
  scrollable?: boolean;
  /** Enables pull-to-refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Lifts the readable maximum width, for two-pane tablet layouts. */
  fullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  hero,
  banner,
  footer,
  scrollable = true,
  onRefresh,
  fullWidth = false,
  contentStyle,
  testID,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const [height, setHeight] = useState(frame.height);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const paddingHorizontal = useScreenPadding();
  const refreshProps = usePullToRefresh(onRefresh);
  const columnStyle = [styles.column, !fullWidth && styles.readableWidth];
  const heroTopColor = heroGradients.default.colors[0];

  return (
    <View
      testID={testID}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {hero != null && <LightStatusBar />}
      <View style={{ height: insets.top, backgroundColor: hero ? heroTopColor : undefined }} />
      <KeyboardAvoidingView
        behavior="padding"
        // The view measures itself within its parent, so it must be told how far an app-level banner pushed that down.
        keyboardVerticalOffset={Math.max(0, frame.height - height - (tabBarHeight ?? 0)) - bottomInset}
        style={styles.fill}
      >
        {header != null && <View style={[columnStyle, { paddingHorizontal }]}>{header}</View>}
        {banner != null && (
          <View style={[columnStyle, styles.banner, { paddingHorizontal }]}>
            <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{banner}</MaxFontScaleContext>
          </View>
        )}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} style={styles.refreshControl} />}
            testID="screen-scroll-view"
          >
            {hero != null && <View style={[styles.overscroll, { backgroundColor: heroTopColor }]} />}
            {hero}
            <View
              style={[
                columnStyle,
                styles.content,
                { paddingHorizontal, paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
                hero != null && styles.contentUnderHero,
                contentStyle,
              ]}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer != null && (
          <View style={[columnStyle, styles.footer, { paddingHorizontal, paddingBottom: spacing.md + bottomInset }]}>
            <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export function useScreenPadding(): number {
  return useIsTablet() ? layout.tabletPadding : layout.screenPadding;
}

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
  tintColor: string;
  colors: string[];
}

/** Props for a RefreshControl that spins for the user's pull only, and not for background refetches. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined): PullToRefreshProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = (): void => {
    if (!refresh) return;
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh, tintColor: colors.accent, colors: [colors.primary] };
}

const OVERSCROLL_HEIGHT = 1000;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  readableWidth: { maxWidth: layout.maxContentWidth },
  banner: { paddingBottom: spacing.sm },
  content: { flexGrow: 1, gap: layout.cardGap, paddingTop: spacing.xs },
  contentUnderHero: { paddingTop: spacing.lg },
  overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT, left: 0, right: 0 },
  // On iOS the spinner would otherwise be drawn under the overscroll background.
  refreshControl: { zIndex: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
});
