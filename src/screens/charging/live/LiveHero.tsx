import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Charge } from '@/api/charges/api';
import { FreshnessLabel, HeroSurface, Icon, ScreenHeader, Text, Value } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, spacing } from '@/theme';

import { ChargeGauge } from './ChargeGauge';
import { LiveBadge } from './LiveBadge';
import { useLiveStatus } from './useLiveStatus';

const GLOW = { x: 0.5, y: 0.5, radiusX: 0.62, radiusY: 0.55 };

interface LiveHeroProps {
  charge: Charge;
  carName: string;
  /** Given at the top of a screen; without it the hero is a panel. */
  onBack?: () => void;
}

export function LiveHero({ charge, carName, onBack }: LiveHeroProps): ReactElement {
  const { t } = useTranslation('charging');
  const { formatDistance, formatPercent } = useFormatters();
  const { freshness, isStale, rangeKm } = useLiveStatus(charge);
  const { label, locationType, endSoc, chargeLimitSoc = null } = charge;
  const title =
    label !== null && locationType !== 'home'
      ? t('live.titleAtLabel', { car: carName, label })
      : t(`live.title.${locationType}`, { car: carName });

  return (
    <HeroSurface
      variant={isStale ? 'asleep' : 'charging'}
      shape={onBack ? 'header' : 'panel'}
      glow={GLOW}
      style={styles.surface}
    >
      <ScreenHeader variant="detail" title={title} onBack={onBack} />
      <ChargeGauge percent={endSoc} limitPercent={chargeLimitSoc} variant={isStale ? 'stale' : 'charging'}>
        <Icon name="flash" size={26} color={isStale ? 'textSecondary' : 'success'} />
        <Value variant="displayLarge" quantity={formatPercent(endSoc)} style={styles.level} />
        <Text variant="titleMedium" color="textSecondary">
          {formatDistance(rangeKm, 0).text}
        </Text>
        <View style={styles.badge}>
          <LiveBadge label={t('status.active')} isStale={isStale} />
        </View>
      </ChargeGauge>
      <View style={styles.freshness}>
        <FreshnessLabel {...freshness} />
      </View>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 0, paddingTop: 0, paddingHorizontal: layout.screenPadding },
  level: { marginTop: spacing.xs },
  badge: { marginTop: spacing.xxl },
  freshness: { alignItems: 'center', marginTop: spacing.sm },
});
