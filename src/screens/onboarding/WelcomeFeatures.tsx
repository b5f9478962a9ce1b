import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { spacing, useIsLargeText, useTheme } from '@/theme';

const FEATURES = [
  { name: 'trips', icon: 'map-outline' },
  { name: 'costs', icon: 'flash-outline' },
  { name: 'battery', icon: 'battery-half-outline' },
] as const;

export function WelcomeFeatures(): ReactElement {
  const { t } = useTranslation('signIn');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const dividerStyle = { borderLeftWidth: 1, borderLeftColor: colors.border };
  return (
    <View style={[styles.features, isLargeText ? styles.list : styles.columns]}>
      {FEATURES.map(({ name, icon }, index) => (
        <View key={name} style={isLargeText ? styles.listItem : [styles.column, index > 0 && dividerStyle]}>
          <Icon name={icon} size={22} color="accentText" />
          <Text variant="label" align="center">
            {t(`welcome.features.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  features: { marginVertical: spacing.md },
  list: { gap: spacing.sm },
  listItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
});
