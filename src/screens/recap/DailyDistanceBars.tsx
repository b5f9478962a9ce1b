import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonthlyRecap } from '@/api/insights/api';
import { Text } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing, useTheme } from '@/theme';

import { getTotalFractionDigits } from '../insights/metrics';

const CHART_HEIGHT = 52;
const MIN_BAR_HEIGHT = 5;
const NO_TRIP_HEIGHT = 2;

interface DailyDistanceBarsProps {
  days: MonthlyRecap['distanceByDay'];
  longestDayKm: number;
}

export function DailyDistanceBars({ days, longestDayKm }: DailyDistanceBarsProps): ReactElement {
  const { t } = useTranslation('recap');
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  return (
    <View accessible style={styles.chart}>
      <View style={styles.bars}>
        {days.map(({ day, distanceKm }) => {
          const height =
            distanceKm === null ? NO_TRIP_HEIGHT : Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * distanceKm) / longestDayKm);
          const opacity = distanceKm === longestDayKm ? 1 : 0.4;
          return <View key={day} style={[styles.bar, { height, opacity, backgroundColor: colors.textPrimary }]} />;
        })}
      </View>
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {t('distanceByDay')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('longestDay', { distance: formatDistance(longestDayKm, getTotalFractionDigits(longestDayKm)).text })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: radius.full },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
