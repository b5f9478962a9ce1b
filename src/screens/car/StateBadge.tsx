import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { Snapshot } from '@/api/cars/api';
import { StatusDot, Text, Touchable, usePullToRefresh } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { radius, spacing, useTheme, type Tone } from '@/theme';

const STATE_TONES: Record<Snapshot['state'], Tone> = {
  driving: 'info',
  charging: 'success',
  parked: 'accent',
  asleep: 'warning',
  unknown: 'neutral',
};

interface StateBadgeProps extends Pick<Snapshot, 'state' | 'lastContactAt'> {
  isStale: boolean;
  onRefresh: () => Promise<unknown>;
}

/** Pressing it refreshes, for users who cannot make the pull gesture. */
export function StateBadge({ state, lastContactAt, isStale, onRefresh }: StateBadgeProps): ReactElement {
  const { t } = useTranslation(['common', 'car']);
  const { colors } = useTheme();
  const { formatAge } = useFormatters();
  const now = useNow();
  const refreshProps = usePullToRefresh(onRefresh);
  const isInProgress = !isStale && (state === 'charging' || state === 'driving');
  return (
    <Touchable
      accessibilityHint={t('car:hero.refreshHint')}
      hitSlop={6}
      onPress={refreshProps.onRefresh}
      style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}
    >
      {refreshProps.refreshing ? (
        <ActivityIndicator size={10} color={colors.textPrimary} />
      ) : (
        <StatusDot tone={isStale ? 'warning' : STATE_TONES[state]} pulsing={isInProgress} />
      )}
      <Text variant="label" style={styles.label}>
        {t(`carState.${state}`)}
        {lastContactAt && (
          <Text variant="label" weight="medium" color="textSecondary">
            {` · ${formatAge(lastContactAt, now)}`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 32,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
