import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';
import type { Quantity } from '@/utils/formatters';

import { SectionTitle } from './MenuGroup';
import { Text } from './Text';
import { Value } from './Value';

interface MonthHeaderProps {
  /** September 2026 */
  title: string;
  /** 58 trips */
  countLabel: string;
  total: Quantity;
  /** 276.2 kWh · €77.34 */
  summary?: string;
}

export function MonthHeader({ title, countLabel, total, summary }: MonthHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <SectionTitle title={title} trailing={countLabel} />
      <View style={styles.totals}>
        <Value quantity={total} />
        <Text variant="label" color="textSecondary">
          {summary}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
