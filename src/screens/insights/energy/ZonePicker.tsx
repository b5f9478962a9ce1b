import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateAccount } from '@/api/account/hooks';
import { useEnergyZones } from '@/api/insights/hooks';
import { Banner, Chip, LoadError, Skeleton, SkeletonGroup, Text } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import { useZoneName } from './useZoneName';

export function ZonePicker({ selectedZone, onSaved }: { selectedZone: string; onSaved: () => void }): ReactElement {
  const { t } = useTranslation('insights');
  const getZoneName = useZoneName();
  const getErrorMessage = useErrorMessage();
  const query = useEnergyZones();
  const { mutate, error, isPending, variables } = useUpdateAccount();
  const activeZone = isPending ? variables.energyZone : selectedZone;
  const zones = [...(query.data ?? [])].sort((first, second) => getZoneName(first).localeCompare(getZoneName(second)));

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('zone.hint')}
      </Text>
      <LoadError query={query} title={t('zone.loadError')} />
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton height={440} />
        </SkeletonGroup>
      )}
      {error && <Banner tone="error" title={t('zone.saveError')} message={getErrorMessage(error)} />}
      <View style={styles.zones}>
        {zones.map((zone) => (
          <Chip
            key={zone}
            label={getZoneName(zone)}
            selected={zone === activeZone}
            disabled={isPending}
            onPress={() => mutate({ energyZone: zone }, { onSuccess: onSaved })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  zones: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
