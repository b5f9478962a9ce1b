import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme';
import { isStale, type DataSource } from '@/utils/freshness';
import type { Instant } from '@/utils/timeZone';

import { Icon } from './Icon';
import { Text } from './Text';

export interface Freshness {
  /** Null when the car never reported the value. */
  updatedAt: Instant | null | undefined;
  source: DataSource;
}

const SOURCE_ICONS = { stream: 'pulse', cache: 'server-outline' } as const;

/** A value's age and source, such as "2 min ago · stream". It keeps itself up to date. */
export function FreshnessLabel({ updatedAt, source }: Freshness): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();

  if (updatedAt == null) {
    return (
      <Text variant="caption" color="textSecondary">
        {t('noData')}
      </Text>
    );
  }

  const isValueStale = isStale(updatedAt, now);
  const color = isValueStale ? 'warningText' : 'textSecondary';
  const age = formatAge(updatedAt, now);
  return (
    <View style={styles.label}>
      <Icon name={isValueStale ? 'time-outline' : SOURCE_ICONS[source]} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {`${age.charAt(0).toUpperCase()}${age.slice(1)} · ${t(`source.${source}`)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
