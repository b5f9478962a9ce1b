import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconContainer, Text } from '@/components';
import { spacing } from '@/theme';

const FEATURES = [
  { key: 'cars', icon: 'car-sport-outline', tone: 'accent' },
  { key: 'trips', icon: 'map-outline', tone: 'info' },
  { key: 'costs', icon: 'flash-outline', tone: 'success' },
  { key: 'battery', icon: 'battery-half-outline', tone: 'accent' },
] as const;

export function PlanFeatures(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <View style={styles.features}>
      {FEATURES.map(({ key, icon, tone }) => (
        <View key={key} style={styles.feature}>
          <IconContainer icon={icon} tone={tone} />
          <Text variant="rowTitle" style={styles.label}>
            {t(`features.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  features: { gap: spacing.md, padding: spacing.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
