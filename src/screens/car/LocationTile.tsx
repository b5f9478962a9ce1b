import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, FreshnessLabel, StatusTile, Text } from '@/components';
import { LocationMap } from '@/components/maps';
import type { GeoPoint } from '@/platform/map';
import { layout, spacing } from '@/theme';

import type { TileProps } from './types';

export function LocationTile({ carName, snapshot, source }: TileProps & { carName: string }): ReactElement {
  const { t } = useTranslation('car');
  const { lat, lon, address, town, fieldTimes } = snapshot;

  if (lat === null || lon === null) {
    return (
      <StatusTile
        icon="location-outline"
        tone="neutral"
        title={t('location.title')}
        freshness={{ updatedAt: null, source }}
      >
        <Text variant="bodySmall" color="textSecondary" style={styles.missing}>
          {t('location.missing')}
        </Text>
      </StatusTile>
    );
  }

  return (
    <Card padded={false} style={styles.tile}>
      <CarMap carName={carName} lat={lat} lon={lon} />
      <View style={styles.footer}>
        <View accessible style={styles.address}>
          <Text variant="titleMedium">{address ?? t('location.title')}</Text>
          <Text selectable variant="bodySmall" color="textSecondary">
            {town && town !== address ? town : formatCoordinates(lat, lon)}
          </Text>
        </View>
        <FreshnessLabel updatedAt={fieldTimes.location} source={source} />
      </View>
    </Card>
  );
}

/** Memoized, so that a live update reaches the native map only when the car has moved. */
const CarMap = memo(function CarMap({ carName, ...position }: GeoPoint & { carName: string }): ReactElement {
  const { t } = useTranslation('car');
  return (
    <LocationMap position={position} accessibilityLabel={t('location.map', { name: carName })} style={styles.map} />
  );
});

/** Always with a decimal point, so that a maps app accepts the pasted text. */
function formatCoordinates(lat: number, lon: number): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 128 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: spacing.md,
  },
  address: { flexShrink: 1 },
  missing: { marginTop: spacing.sm },
});
