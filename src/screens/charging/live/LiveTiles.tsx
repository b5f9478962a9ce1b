import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Charge } from '@/api/charges/api';
import { Card, FreshnessLabel, Icon, Text, Value, type Freshness, type IconName } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { layout, spacing, useIsLargeText, type ColorName } from '@/theme';
import { MISSING_QUANTITY, type Quantity } from '@/utils/formatters';

import { useChargeText } from '../useChargeText';
import { useLiveStatus } from './useLiveStatus';

export function LiveTiles({ charge, onPendingPress }: { charge: Charge; onPendingPress: () => void }): ReactElement {
  const { t } = useTranslation('charging');
  const { formatDuration, formatPercent, formatPower, formatPrice } = useFormatters();
  const { freshness, isStale, finish } = useLiveStatus(charge);
  const { energy, cost } = useChargeText(charge);
  const { currentPrice, pendingCostEditor } = charge;

  function getFinishCaption(): string {
    if (!finish) return t('live.noEstimate');
    if (finish.remainingSeconds < secondsInMinute) return t('live.due');
    return t('live.remaining', { duration: formatDuration(finish.remainingSeconds).text });
  }

  function getCostCaption(): string {
    if (pendingCostEditor) return t(`pendingCost.${pendingCostEditor}`);
    if (!currentPrice) return t('cost.source.total');
    return t(isStale ? 'live.lastPrice' : 'live.currentPrice', {
      price: formatPrice(currentPrice.pricePerKwh, currentPrice.currency).text,
    });
  }

  return (
    <View testID="live-tiles" style={styles.tiles}>
      <LiveTile
        icon="flash-outline"
        iconColor="success"
        label={t('stats.power')}
        quantity={formatPower(charge.powerKw)}
        caption={t('live.peakPower', { power: formatPower(charge.maxKw).text })}
        freshness={freshness}
      />
      <LiveTile
        icon="battery-charging-outline"
        iconColor="success"
        label={t('stats.added')}
        quantity={energy}
        caption={t('live.from', { level: formatPercent(charge.startSoc).text })}
        freshness={freshness}
      />
      <LiveTile
        icon="flag-outline"
        label={t('stats.finish')}
        quantity={finish?.time ?? MISSING_QUANTITY}
        caption={getFinishCaption()}
        freshness={freshness}
      />
      <LiveTile
        icon="wallet-outline"
        label={t('stats.costSoFar')}
        quantity={cost}
        caption={getCostCaption()}
        freshness={freshness}
        onPress={pendingCostEditor ? onPendingPress : undefined}
      />
    </View>
  );
}

interface LiveTileProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  quantity: Quantity | string;
  caption: string;
  freshness: Freshness;
  /** Makes the caption a link. */
  onPress?: () => void;
}

function LiveTile(props: LiveTileProps): ReactElement {
  const { icon, iconColor = 'accent', label, quantity, caption, freshness, onPress } = props;
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.cell, isLargeText && styles.fullWidthCell]}>
      <Card accessible onPress={onPress} style={styles.tile}>
        <View style={styles.line}>
          <Icon name={icon} size={16} color={iconColor} />
          <Text variant="label" color="textSecondary" style={styles.shrink}>
            {label}
          </Text>
        </View>
        <Value variant="headline" quantity={quantity} />
        <View style={styles.line}>
          <Text variant="bodySmall" color={onPress ? 'accentText' : 'textPrimary'} style={styles.shrink}>
            {caption}
          </Text>
          {onPress && <Icon name="chevron-forward" size={14} color="accentText" />}
        </View>
        <View style={styles.freshness}>
          <FreshnessLabel {...freshness} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: layout.cardGap },
  cell: { flexGrow: 1, flexBasis: '40%' },
  fullWidthCell: { flexBasis: '100%' },
  tile: { flexGrow: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  freshness: { marginTop: 'auto' },
  shrink: { flexShrink: 1 },
});
