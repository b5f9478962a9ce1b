import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusTile, Text, Value } from '@/components';
import { spacing } from '@/theme';
import { MISSING_QUANTITY } from '@/utils/formatters';

import type { TileProps } from './types';

export function LockTile({ snapshot, source }: TileProps): ReactElement {
  const { t } = useTranslation('car');
  const isUnlocked = snapshot.locked === false;
  const isWarning = isUnlocked && snapshot.state !== 'driving';
  const lockLabel = t(isUnlocked ? 'lock.unlocked' : 'lock.locked');
  return (
    <StatusTile
      icon={isUnlocked ? 'lock-open-outline' : 'lock-closed-outline'}
      tone={isWarning ? 'error' : 'accent'}
      title={t('lock.title')}
      freshness={{ updatedAt: snapshot.fieldTimes.locked, source }}
      freshnessPosition="footer"
      style={styles.tile}
    >
      <View style={styles.body}>
        <Value
          quantity={snapshot.locked === null ? MISSING_QUANTITY : lockLabel}
          color={isWarning ? 'errorText' : 'textPrimary'}
        />
      </View>
    </StatusTile>
  );
}

export function SoftwareTile({ snapshot, source }: TileProps): ReactElement {
  const { t } = useTranslation('car');
  return (
    <StatusTile
      icon="hardware-chip-outline"
      title={t('software.title')}
      freshness={{ updatedAt: snapshot.fieldTimes.swVersion, source }}
      freshnessPosition="footer"
      style={styles.tile}
    >
      <View style={styles.body}>
        <Value quantity={snapshot.swVersion ?? MISSING_QUANTITY} />
        {snapshot.pendingSwVersion && (
          <Text variant="label" color="accent">
            {t('software.update', { version: snapshot.pendingSwVersion })}
          </Text>
        )}
      </View>
    </StatusTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  body: { flexGrow: 1, gap: 2, marginTop: spacing.md, marginBottom: spacing.xs },
});
