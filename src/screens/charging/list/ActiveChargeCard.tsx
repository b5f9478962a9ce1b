import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiveCharge } from '@/api/charges/api';
import { FreshnessLabel, HeroSurface, Icon, ProgressBar, Stat, Text, Touchable, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, spacing } from '@/theme';

import { LiveBadge } from '../live/LiveBadge';
import { useLiveStatus } from '../live/useLiveStatus';
import { useChargeText } from '../useChargeText';

const GLOW = { x: 0.88, y: 0.35, radiusX: 0.5, radiusY: 0.9 };

export function ActiveChargeCard({ charge, onPress }: { charge: LiveCharge; onPress: () => void }): ReactElement {
  const { t } = useTranslation('charging');
  const { formatPercent, formatPower } = useFormatters();
  const { freshness, isStale, finish } = useLiveStatus(charge);
  const { energy, cost } = useChargeText(charge);
  const limit = formatPercent(charge.chargeLimitSoc);

  return (
    <HeroSurface variant={isStale ? 'asleep' : 'charging'} glow={GLOW} style={styles.surface}>
      <Touchable testID="active-charge" onPress={onPress} style={styles.content}>
        <View style={styles.line}>
          <LiveBadge label={t(`live.badge.${charge.locationType}`)} isStale={isStale} />
          <View style={styles.freshness}>
            <FreshnessLabel {...freshness} />
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </View>
        </View>
        <View style={[styles.line, styles.levelLine]}>
          <Value variant="displaySmall" quantity={formatPercent(charge.endSoc)} />
          {!limit.isMissing && (
            <Text variant="label" color="textSecondary">
              {finish
                ? t('live.limitAt', { limit: limit.text, time: finish.time })
                : t('live.limit', { limit: limit.text })}
            </Text>
          )}
        </View>
        <ProgressBar
          label={t('stats.level')}
          percent={charge.endSoc}
          limitPercent={charge.chargeLimitSoc}
          variant={isStale ? 'stale' : 'charging'}
        />
        <View style={styles.stats}>
          <Stat label={t('stats.power')} quantity={formatPower(charge.powerKw)} style={styles.stat} />
          <Stat label={t('stats.added')} quantity={energy} style={styles.stat} />
          <Stat label={t('stats.costSoFar')} quantity={cost} style={styles.stat} />
        </View>
      </Touchable>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { padding: 0, marginTop: spacing.xs },
  content: { gap: spacing.sm, padding: layout.cardPadding },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  levelLine: { alignItems: 'baseline', marginTop: spacing.xs, marginBottom: -spacing.xs },
  freshness: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  stat: { flexGrow: 1 },
});
