import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CarTopView,
  Icon,
  StatusBadge,
  StatusTile,
  Text,
  Value,
  type CarCorner,
  type IconName,
  type PartStatus,
} from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { spacing, useIsLargeText } from '@/theme';
import type { Quantity } from '@/utils/formatters';
import { isStale, type DataSource } from '@/utils/freshness';

import { getGroupUpdateTime } from './groupUpdateTime';

export interface CornerReading {
  label: string;
  /** Null when the car never reported it. */
  value: Quantity | string | null;
  isFault: boolean;
  /** Names a fault that the value alone does not. */
  faultLabel?: string;
  updatedAt: string | null | undefined;
}

interface CornerTileProps {
  part: 'windows' | 'tires';
  icon: IconName;
  title: string;
  readings: Record<CarCorner, CornerReading>;
  source: DataSource;
}

function getPartStatus({ value, isFault }: CornerReading): PartStatus {
  if (isFault) return 'fault';
  return value === null ? 'unknown' : 'normal';
}

/** Four readings around the car's top view, or in a list with large text. */
export const CornerTile = memo(function CornerTile({
  part,
  icon,
  title,
  readings,
  source,
}: CornerTileProps): ReactElement {
  const { formatAge } = useFormatters();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const allReadings = Object.values(readings);
  const groupTime = getGroupUpdateTime(
    allReadings.map(({ updatedAt }) => updatedAt),
    now,
  );
  const statuses = {
    frontLeft: getPartStatus(readings.frontLeft),
    frontRight: getPartStatus(readings.frontRight),
    rearLeft: getPartStatus(readings.rearLeft),
    rearRight: getPartStatus(readings.rearRight),
  };

  function getOwnAge({ updatedAt }: CornerReading): string | undefined {
    if (!updatedAt || !groupTime || !isStale(updatedAt, now)) return undefined;
    const age = formatAge(updatedAt, now);
    return age === formatAge(groupTime, now) ? undefined : age;
  }

  const renderReadings = (align: 'left' | 'right', shownReadings: CornerReading[]): ReactElement[] =>
    shownReadings.map((reading) => <Reading key={reading.label} {...reading} align={align} age={getOwnAge(reading)} />);

  return (
    <StatusTile
      icon={icon}
      tone={allReadings.some(({ isFault }) => isFault) ? 'error' : 'accent'}
      title={title}
      freshness={{ updatedAt: groupTime, source }}
      style={styles.tile}
    >
      {isLargeText ? (
        <View style={styles.list}>{renderReadings('left', allReadings)}</View>
      ) : (
        <View style={styles.body}>
          <View style={styles.side}>{renderReadings('right', [readings.frontLeft, readings.rearLeft])}</View>
          <CarTopView {...{ [part]: statuses }} />
          <View style={styles.side}>{renderReadings('left', [readings.frontRight, readings.rearRight])}</View>
        </View>
      )}
    </StatusTile>
  );
}, isEqual);

interface ReadingProps extends CornerReading {
  align: 'left' | 'right';
  age: string | undefined;
}

function Reading({ label, value, isFault, faultLabel, align, age }: ReadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.reading}>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <View style={[styles.valueRow, align === 'right' && styles.alignRight]}>
        {isFault && !faultLabel && <Icon name="alert-circle" size={18} color="errorText" />}
        {value === null ? (
          <Text variant="label" color="textSecondary" style={styles.missing}>{`— ${t('noData')}`}</Text>
        ) : (
          <Value quantity={value} color={isFault ? 'errorText' : 'textPrimary'} />
        )}
        {isFault && faultLabel && <StatusBadge tone="error" label={faultLabel} />}
      </View>
      {age && (
        <Text variant="caption" color="warningText" align={align}>
          {age}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  body: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  list: { gap: spacing.sm, marginTop: spacing.sm },
  side: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
  // The minimum height fits a label of two lines, so that values stay level when only one side wraps.
  reading: { minHeight: 60, justifyContent: 'flex-end', gap: 2 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  alignRight: { justifyContent: 'flex-end' },
  missing: { paddingVertical: spacing.xs },
});
