import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CarStatus } from '@/api/cars/useCarStatus';
import { FreshnessLabel, ProgressBar, Skeleton, StatusBadge, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme';

export function ChargeLevel({ status }: { status: CarStatus }): ReactElement {
  const { t } = useTranslation('car');
  const { formatDistance, formatPercent } = useFormatters();
  const { snapshot, state, source, isStale, isLoading } = status;
  const isCharging = state === 'charging' && !isStale;
  const limitPercent = isCharging ? snapshot?.chargeLimitSocPct : null;
  const freshBarVariant = isCharging ? 'charging' : 'default';

  return (
    <View>
      <Text variant="overline" color="textSecondary">
        {t('hero.chargeLevel')}
      </Text>
      {isLoading ? (
        <Skeleton width={112} height={64} style={styles.figures} />
      ) : (
        <View style={styles.figures}>
          <Value variant="displayLarge" quantity={formatPercent(snapshot?.socPct)} />
          <View accessible>
            <Text variant="overline" color="textSecondary" align="right" style={styles.rangeLabel}>
              {t('hero.range')}
            </Text>
            <Value
              variant="headline"
              align="right"
              quantity={formatDistance(snapshot?.rangeKm, 0)}
              style={styles.range}
            />
          </View>
        </View>
      )}
      <ProgressBar
        label={t('hero.chargeLevel')}
        percent={snapshot?.socPct ?? null}
        limitPercent={limitPercent}
        variant={isStale ? 'stale' : freshBarVariant}
      />
      <View style={styles.footer}>
        {snapshot && <FreshnessLabel updatedAt={snapshot.fieldTimes.socPct} source={source} />}
        {isStale && <StatusBadge tone="warning" label={t('hero.stale')} />}
        {limitPercent != null && (
          <Text variant="caption" color="textSecondary">
            {t('hero.limit', { limit: formatPercent(limitPercent).text })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', marginVertical: 6 },
  // Out of the flow, so that the two figures share a baseline.
  rangeLabel: { position: 'absolute', right: 0, bottom: '100%', marginBottom: 2 },
  range: { minWidth: 100 },
  footer: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
