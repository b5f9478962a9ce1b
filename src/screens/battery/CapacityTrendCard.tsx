import { addYears, isBefore } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_CAPACITY_MONTH_COUNT, useCapacity } from '@/api/battery/hooks';
import type { Car } from '@/api/cars/api';
import { Card, LoadError, SegmentedControl, Skeleton, SkeletonGroup, Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';

import { CAPACITY_CHART_HEIGHT, CapacityChart } from './CapacityChart';

const RANGES = ['year', 'all'] as const;
const MONTH_COUNTS = { year: DEFAULT_CAPACITY_MONTH_COUNT, all: 240 };

export function CapacityTrendCard({ car }: { car: Car }): ReactElement {
  const { t } = useTranslation('battery');
  const { unitLabels } = useFormatters();
  const [range, setRange] = useState<(typeof RANGES)[number]>('year');
  const query = useCapacity(car.id, MONTH_COUNTS[range]);
  const isLinkedOverOneYear = isBefore(addYears(car.linkedAt, 1), useNow());

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {t('trend.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {unitLabels.energy}
        </Text>
      </View>
      {/* The screen shows the error of the default range. */}
      {range === 'all' && <LoadError query={query} title={t('loadError')} />}
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton height={CAPACITY_CHART_HEIGHT} />
        </SkeletonGroup>
      )}
      {query.data && <CapacityChart report={query.data} />}
      {isLinkedOverOneYear && (
        <SegmentedControl
          label={t('trend.range')}
          options={RANGES.map((value) => ({ value, label: t(`trend.${value}`) }))}
          value={range}
          onChange={setRange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
  title: { flex: 1 },
});
