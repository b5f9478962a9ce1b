import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useSnapshot } from '@/api/cars/hooks';
import { Banner, Button, Text } from '@/components';
import { HOME_RADIUS_METERS, HomeMap } from '@/components/maps';
import type { GeoPoint } from '@/platform/map';
import { useServices } from '@/services';
import { radius, spacing } from '@/theme';

import { useHomeRadiusText } from './useHomeRadiusText';

interface PositionPickerProps {
  carId: string;
  position: GeoPoint | null;
  onPick: (position: GeoPoint) => void;
}

/** Picks a position by a tap on the map, from the device or from the car. */
export function PositionPicker({ carId, position, onPick }: PositionPickerProps): ReactElement {
  const { t } = useTranslation('home');
  const { location } = useServices();
  const radiusText = useHomeRadiusText();
  const { lat, lon } = useSnapshot(carId).data ?? {};
  const carPosition = lat != null && lon != null ? { lat, lon } : null;
  const fixRequest = useMutation({ mutationFn: () => location.getCurrentFix() });
  const fix = fixRequest.data;
  const isImprecise = typeof fix === 'object' && (fix.accuracyMeters ?? 0) > HOME_RADIUS_METERS;

  function pickPosition(pickedPosition: GeoPoint): void {
    // A fix that arrives later must not move the pin again.
    fixRequest.reset();
    onPick(pickedPosition);
  }

  function pickDevicePosition(): void {
    fixRequest.mutate(undefined, { onSuccess: (result) => result !== 'denied' && onPick(result.position) });
  }

  return (
    <>
      <HomeMap
        position={position}
        fallbackCenter={carPosition}
        onPick={pickPosition}
        accessibilityLabel={t('picker.mapLabel')}
        style={styles.map}
      />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {position ? t('picker.placedHint', { radius: radiusText }) : t('picker.hint')}
      </Text>
      {fix === 'denied' && (
        <Banner
          tone="warning"
          message={t('picker.denied')}
          action={{ label: t('picker.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {fixRequest.isError && <Banner tone="warning" message={t('picker.unavailable')} />}
      {isImprecise && <Banner tone="warning" message={t('picker.imprecise')} />}
      <View style={styles.buttons}>
        <Button
          compact
          variant="tonal"
          icon="locate-outline"
          label={t('picker.useDevice')}
          loading={fixRequest.isPending}
          onPress={pickDevicePosition}
          style={styles.button}
        />
        {carPosition && (
          <Button
            compact
            variant="tonal"
            icon="car-sport-outline"
            label={t('picker.useCar')}
            onPress={() => pickPosition(carPosition)}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 200, borderRadius: radius.large },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
