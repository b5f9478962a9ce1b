import { hoursToMinutes } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WindowLabel } from '@/api/tariffs/api';
import { Card, Text } from '@/components';
import { ChartLegend } from '@/components/charts';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, useTheme, type ColorName } from '@/theme';

import { buildMinuteCoverage, groupRuns, toTime, type DayType, type Run } from './form/coverage';
import type { WindowValues } from './form/formValues';
import { WINDOW_COLORS } from './windowColors';

type StripState = WindowLabel | 'overlap' | 'uncovered';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const AXIS_LABELS = ['00', '06', '12', '18', '24'];
const STRIP_HEIGHT = 44;

const STATE_STYLES = {
  offpeak: { color: WINDOW_COLORS.offpeak.graphic, height: 28, labelKey: 'label.offpeak' },
  peak: { color: WINDOW_COLORS.peak.graphic, height: STRIP_HEIGHT, labelKey: 'label.peak' },
  overlap: { color: 'error', height: STRIP_HEIGHT, labelKey: 'strip.overlap' },
  uncovered: { color: 'warning', height: 6, labelKey: 'strip.uncovered' },
} as const satisfies Record<StripState, { color: ColorName; height: number; labelKey: string }>;

function getRunState({ indexes }: Run, windows: WindowValues[]): StripState {
  if (indexes.length > 1) return 'overlap';
  return windows.find((_, index) => indexes.includes(index))?.label ?? 'uncovered';
}

/** The 24 hours of a season, once for all days or separately for weekdays and weekends. */
export function DayStripCard({ title, windows }: { title: string; windows: WindowValues[] }): ReactElement {
  const { t } = useTranslation('tariffs');
  const { colors } = useTheme();
  const hasDayTypes = windows.some(({ days }) => days !== 'all');
  const dayTypes: DayType[] = hasDayTypes ? ['weekdays', 'weekends'] : ['weekdays'];
  const strips = dayTypes.map((dayType) => ({ dayType, coverage: buildMinuteCoverage(windows, dayType) }));
  const states = strips.flatMap(({ coverage }) => groupRuns(coverage).map((run) => getRunState(run, windows)));
  const legendItems = Object.entries(STATE_STYLES)
    .filter(([state]) => states.includes(state as StripState))
    .map(([, { color, labelKey }]) => ({ label: t(labelKey), color: colors[color], shape: 'dot' as const }));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {strips.map(({ dayType, coverage }) => (
        <View key={dayType} style={styles.strip}>
          {hasDayTypes && <Text variant="label">{t(`days.${dayType}`)}</Text>}
          <HourBars coverage={coverage} windows={windows} />
        </View>
      ))}
      <View aria-hidden style={styles.axis}>
        {AXIS_LABELS.map((label) => (
          <Text key={label} variant="caption" color="textSecondary">
            {label}
          </Text>
        ))}
      </View>
      <ChartLegend items={legendItems} />
    </Card>
  );
}

function HourBars({ coverage, windows }: { coverage: number[][]; windows: WindowValues[] }): ReactElement {
  const { t } = useTranslation('tariffs');
  const { colors } = useTheme();
  const { formatTimeOfDay } = useFormatters();
  const describeRun = (run: Run): string =>
    t('strip.run', {
      state: t(STATE_STYLES[getRunState(run, windows)].labelKey),
      start: formatTimeOfDay(toTime(run.start)),
      end: formatTimeOfDay(toTime(run.end)),
    });

  return (
    <View accessible role="img" aria-label={groupRuns(coverage).map(describeRun).join(', ')} style={styles.bars}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          {groupRuns(coverage.slice(hoursToMinutes(hour), hoursToMinutes(hour + 1))).map((run) => {
            const { color, height } = STATE_STYLES[getRunState(run, windows)];
            const runStyle = { flex: run.end - run.start, height, backgroundColor: colors[color] };
            return <View key={run.start} style={[styles.bar, runStyle]} />;
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  strip: { gap: spacing.xs, marginTop: spacing.xs },
  bars: { height: STRIP_HEIGHT, flexDirection: 'row', gap: 2 },
  hour: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { borderRadius: 4 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
