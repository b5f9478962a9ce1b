import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { spacing, useTheme } from '@/theme';

const FEATURES = [
  { name: 'trips', icon: 'map-outline' },
  { name: 'costs', icon: 'flash-outline' },
  { name: 'battery', icon: 'battery-half-outline' },
] as const;

export function WelcomeFeatures(): ReactElement {
  const { t } = useTranslation('signIn');
  const { colors } = useTheme();
  return (
    <View style={styles.features}>
      {FEATURES.map(({ name, icon }, index) => (
        <View key={name} style={[styles.feature, index > 0 && { borderLeftWidth: 1, borderLeftColor: colors.border }]}>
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
  features: { flexDirection: 'row', marginVertical: spacing.md },
  feature: { flex: 1, alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
});
