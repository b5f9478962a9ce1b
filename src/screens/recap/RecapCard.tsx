import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Car } from '@/api/cars/api';
import type { MonthlyRecap } from '@/api/insights/api';
import { AppLogo, CAR_VIEW_BOX, CarIllustration, HeroSurface, MaxFontScaleContext, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { spacing } from '@/theme';

import { getTotalFractionDigits } from '../insights/metrics';
import { DailyDistanceBars } from './DailyDistanceBars';
import { RecapCharging } from './RecapCharging';

const GLOW = { x: 0.5, y: 0.38, radiusX: 0.7, radiusY: 0.2 };
/** The illustrations have margins of their own, so they may be wider than the card's content. */
const ILLUSTRATION_SCALE = 1.1;
const MIN_REGULAR_WIDTH = 280;
const MIN_VISIBLE_CHANGE_PCT = 0.05;
/** The image keeps its layout for its recipients. Insights shows the figures in the full text size. */
const MAX_FONT_SCALE = 1.15;

/** The shared image. */
export function RecapCard({ car, recap }: { car: Car; recap: MonthlyRecap }): ReactElement {
  const { t } = useTranslation(['recap', 'common']);
  const { formatDistance, formatMonth, formatPercent } = useFormatters();
  const { width, onLayout } = useLayoutSize();
  const { distanceKm, tripCount, previousMonthDistance, healthPct } = recap;

  function describeTrips(): string {
    if (tripCount === 0) return t('noTrips');
    const trips = t('tripCount', { count: tripCount });
    const changePct = previousMonthDistance.changePct ?? 0;
    if (Math.abs(changePct) < MIN_VISIBLE_CHANGE_PCT) return trips;
    const change = t(changePct > 0 ? 'farther' : 'shorter', {
      percent: formatPercent(Math.abs(changePct), 1).text,
      month: formatMonth(previousMonthDistance.month, 'long'),
    });
    return `${trips} · ${change}`;
  }

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <HeroSurface variant="recap" glow={GLOW} style={styles.card}>
        <View style={styles.row}>
          <Text role="heading" variant="overline" color="textSecondary">
            {formatMonth(recap.month)}
          </Text>
          <Text variant="label" numberOfLines={1} style={styles.trailingText}>
            {car.name}
          </Text>
        </View>
        <View style={styles.distance}>
          {distanceKm !== null && (
            <Value variant="displayLarge" quantity={formatDistance(distanceKm, getTotalFractionDigits(distanceKm))} />
          )}
          <Text color="textSecondary">{describeTrips()}</Text>
        </View>
        <View onLayout={onLayout} style={styles.illustration}>
          <CarIllustration model={car.model} width={width * ILLUSTRATION_SCALE} />
        </View>
        {recap.longestDayKm !== null && (
          <DailyDistanceBars days={recap.distanceByDay} longestDayKm={recap.longestDayKm} />
        )}
        <Divider bold />
        <RecapCharging recap={recap} isCompact={width < MIN_REGULAR_WIDTH} />
        <View style={[styles.row, styles.footer]}>
          <View style={styles.row}>
            <AppLogo size={28} />
            <Text variant="titleMedium">{t('common:appName')}</Text>
          </View>
          {healthPct !== null && (
            <Text variant="bodySmall" color="textSecondary" align="right" style={styles.trailingText}>
              {t('health', { percent: formatPercent(healthPct, 1).text })}
            </Text>
          )}
        </View>
      </HeroSurface>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xxl, borderRadius: 0 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  trailingText: { flexShrink: 1 },
  distance: { gap: spacing.xs },
  illustration: {
    alignItems: 'center',
    aspectRatio: CAR_VIEW_BOX.width / (CAR_VIEW_BOX.height * ILLUSTRATION_SCALE),
  },
  footer: { marginTop: spacing.xs },
});
