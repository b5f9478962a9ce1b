import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Trip } from '@/api/trips/api';
import { useDeleteTrip } from '@/api/trips/hooks';
import { ConfirmSheet, Icon, IconButton, showToast, Text, Touchable } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { removeNoteDraft } from '@/store/noteDrafts';
import { layout, radius, spacing } from '@/theme';

import { ExportSheet } from '../ExportSheet';
import { getTripName } from '../tripName';

/** `hasRoute` is undefined while the route is loading. */
export function ExportTripButton({ trip, hasRoute }: { trip: Trip; hasRoute: boolean | undefined }): ReactElement {
  const { t } = useTranslation('trips');
  const { getLocalDate } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={t('export.trip')} onPress={() => setIsSheetVisible(true)} />
      <ExportSheet
        visible={isSheetVisible}
        title={t('export.trip')}
        selection={{ carId: trip.carId, tripId: trip.id }}
        counts={hasRoute === undefined ? undefined : { tripCount: 1, routeCount: Number(hasRoute) }}
        baseName={`joulebook-trip-${getLocalDate(trip.startAt)}`}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

interface DeleteTripButtonProps {
  trip: Trip;
  variant: 'icon' | 'text';
  onDeleted?: () => void;
}

export function DeleteTripButton({ trip, variant, onDeleted }: DeleteTripButtonProps): ReactElement {
  const { t } = useTranslation('trips');
  const { formatDistance } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate, reset, isPending, error } = useDeleteTrip(() => {
    removeNoteDraft(trip.id);
    setIsSheetVisible(false);
    showToast(t('delete.done'));
  });

  function openSheet(): void {
    reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      {variant === 'icon' ? (
        <IconButton icon="trash-outline" color="errorText" label={t('delete.action')} onPress={openSheet} />
      ) : (
        <Touchable aria-label={t('delete.action')} onPress={openSheet} style={styles.textButton}>
          <Icon name="trash-outline" color="errorText" />
          <Text variant="rowTitle" color="errorText">
            {t('delete.action')}
          </Text>
        </Touchable>
      )}
      <ConfirmSheet
        destructive
        visible={isSheetVisible}
        title={t('delete.title')}
        message={t('delete.message', { name: getTripName(trip, t), distance: formatDistance(trip.distanceKm).text })}
        confirmLabel={t('delete.confirm')}
        loading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={() => mutate(trip, { onSuccess: onDeleted })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  textButton: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.medium,
  },
});
