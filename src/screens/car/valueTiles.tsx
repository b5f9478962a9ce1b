import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusTile, Text, Value, type IconName } from '@/components';
import { spacing } from '@/theme';
import { MISSING_QUANTITY } from '@/utils/formatters';
import type { DataSource } from '@/utils/freshness';

import type { TileProps } from './types';

export function LockTile({ snapshot, source }: TileProps): ReactElement {
  const { t } = useTranslation('car');
  const isUnlocked = snapshot.locked === false;
  return (
    <ValueTile
      icon={isUnlocked ? 'lock-open-outline' : 'lock-closed-outline'}
      title={t('lock.title')}
      value={snapshot.locked === null ? null : t(isUnlocked ? 'lock.unlocked' : 'lock.locked')}
      isFault={isUnlocked && snapshot.state !== 'driving'}
      updatedAt={snapshot.fieldTimes.locked}
      source={source}
    />
  );
}

export function SoftwareTile({ snapshot, source }: TileProps): ReactElement {
  const { t } = useTranslation('car');
  return (
    <ValueTile
      icon="hardware-chip-outline"
      title={t('software.title')}
      value={snapshot.swVersion}
      notice={snapshot.pendingSwVersion ? t('software.update', { version: snapshot.pendingSwVersion }) : undefined}
      updatedAt={snapshot.fieldTimes.swVersion}
      source={source}
    />
  );
}

interface ValueTileProps {
  icon: IconName;
  title: string;
  /** Null when the car never reported it. */
  value: string | null;
  isFault?: boolean;
  notice?: string;
  updatedAt: string | null | undefined;
  source: DataSource;
}

const ValueTile = memo(function ValueTile(props: ValueTileProps): ReactElement {
  const { icon, title, value, isFault, notice, updatedAt, source } = props;
  return (
    <StatusTile
      icon={icon}
      tone={isFault ? 'error' : 'accent'}
      title={title}
      freshness={{ updatedAt, source }}
      freshnessPosition="footer"
      style={styles.tile}
    >
      <View style={styles.body}>
        <Value quantity={value ?? MISSING_QUANTITY} color={isFault ? 'errorText' : 'textPrimary'} />
        {notice && (
          <Text variant="label" color="accent">
            {notice}
          </Text>
        )}
      </View>
    </StatusTile>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  body: { flexGrow: 1, gap: 2, marginTop: spacing.md, marginBottom: spacing.xs },
});
