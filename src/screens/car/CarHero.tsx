import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import type { CarStatus } from '@/api/cars/useCarStatus';
import { CarSwitcher, HeroSurface, Skeleton } from '@/components';
import { radius, spacing, type HeroVariant } from '@/theme';

import { ChargeLevel } from './ChargeLevel';
import { HeroIllustration } from './HeroIllustration';
import { StateBadge } from './StateBadge';

const HEADER_GLOW = { x: 0.5, y: 0.38, radiusX: 0.75, radiusY: 0.36 };
const PADDING = { header: spacing.xl, panel: spacing.xxxl };

interface CarHeroProps {
  car: Car;
  status: CarStatus;
  shape: 'header' | 'panel';
  onRefresh: () => Promise<unknown>;
}

function getHeroVariant({ state, isStale }: CarStatus): HeroVariant {
  if (isStale) return 'asleep';
  return state === 'charging' ? 'charging' : 'default';
}

export function CarHero({ car, status, shape, onRefresh }: CarHeroProps): ReactElement {
  const variant = getHeroVariant(status);
  const isPanel = shape === 'panel';
  return (
    <HeroSurface
      variant={variant}
      shape={shape}
      glow={isPanel ? undefined : HEADER_GLOW}
      style={isPanel ? styles.panel : styles.header}
    >
      <View style={styles.titleRow}>
        <CarSwitcher variant="title" />
        {status.isLoading && <Skeleton width={148} height={32} borderRadius={radius.full} />}
        {status.snapshot && (
          <StateBadge
            state={status.state}
            lastContactAt={status.snapshot.lastContactAt}
            isStale={status.isStale}
            onRefresh={onRefresh}
          />
        )}
      </View>
      <HeroIllustration
        model={car.model}
        isCharging={variant === 'charging'}
        isDimmed={status.isStale}
        style={{ marginHorizontal: -PADDING[shape] }}
      />
      <ChargeLevel status={status} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingHorizontal: PADDING.header, paddingBottom: spacing.lg },
  panel: { flex: 1, justifyContent: 'space-between', padding: PADDING.panel, paddingVertical: spacing.xxl },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
