import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '@/api/alerts/api';
import { IconContainer, type IconName, StatusBadge, Text, Touchable } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, type Tone } from '@/theme';

import { CATEGORY_ICONS } from './categoryIcons';

const STATE_BADGES: Record<Alert['deliveryState'], { icon: IconName; tone: Tone }> = {
  deferred: { icon: 'moon', tone: 'accent' },
  sent: { icon: 'notifications-off', tone: 'warning' },
  acknowledged: { icon: 'checkmark', tone: 'success' },
  emailed: { icon: 'mail', tone: 'info' },
};

export function AlertRow({ alert, onPress }: { alert: Alert; onPress: () => void }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTime } = useFormatters();
  const { deliveryState, deferredUntil } = alert;
  const stateKey = deliveryState === 'acknowledged' && deferredUntil ? 'acknowledgedLater' : deliveryState;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconContainer {...CATEGORY_ICONS[alert.category]} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.title}>
            {alert.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTime(alert.at)}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {alert.body}
        </Text>
        <StatusBadge
          {...STATE_BADGES[deliveryState]}
          label={t(`recent.state.${stateKey}`, { time: formatTime(deferredUntil ?? alert.at) })}
          style={styles.badge}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  badge: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
