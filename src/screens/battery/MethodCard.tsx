import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CapacityReport } from '@/api/battery/api';
import { Card, IconContainer, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

export function MethodCard({ report: { method, progress } }: { report: CapacityReport }): ReactElement {
  const { t } = useTranslation('battery');
  const loss = useFormatters().formatPercent(100 * (1 - method.assumedEfficiency)).text;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconContainer icon="information-circle-outline" />
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {t('method.title')}
        </Text>
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {t('method.estimate', method)} {t(`method.losses.${method.efficiencySource ?? 'unknown'}`, { loss })}
      </Text>
      <Text variant="bodySmall" color="textSecondary">
        {t('method.health', { ...method, requiredCount: progress.requiredCount })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
