import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { spacing, useIsTablet, useTheme } from '@/theme';

import { tabs } from './tabs';
import type { TabParamList } from './types';

/** Five labels share one row, so larger text uses the iOS large content viewer instead. */
const MAX_LABEL_FONT_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function openTab({ key, name }: { key: string; name: string }): void {
    // useScrollToTop listens for tabPress.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderTopColor: colors.border },
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation('app');
  const isTablet = useIsTablet();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={({ pressed }) => [isTablet ? styles.inlineTab : styles.stackedTab, pressed && styles.pressed]}
    >
      <Icon name={isSelected ? tabs[name].activeIcon : tabs[name].icon} size={24} color={color} />
      <Text
        variant={isTablet ? 'bodyLarge' : 'caption'}
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  stackedTab: { flex: 1, minHeight: 50, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 2 },
  inlineTab: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
  },
  pressed: { opacity: 0.6 },
});
