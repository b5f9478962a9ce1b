import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services';

import { invalidateTopic } from '../pagination';
import { queryKeys } from '../queryKeys';
import type { Trip, TripDetail, TripExportFormat, TripSelection, TripUpdate } from './api';
import { removeCachedTrip, storeEditedTrip } from './cache';

const EXPORT_MIME_TYPES = { csv: 'text/csv', gpx: 'application/gpx+xml' };

export function useUpdateTrip(): UseMutationResult<TripDetail, Error, TripUpdate & { tripId: string }> {
  const { api, queryClient } = useServices();
  return useMutation({
    // Edits run one at a time, so that the last one wins.
    scope: { id: 'trips' },
    mutationFn: ({ tripId, ...update }) => api.trips.updateTrip(tripId, update),
    onSuccess: async (trip, { tags }) => {
      await storeEditedTrip(queryClient, trip);
      // Only tags change which trips match a filter.
      void invalidateTopic(queryClient, trip.carId, 'trips', tags ? 'active' : 'none');
    },
  });
}

/** `onDeleted` runs even though removing the trip from the cache may unmount the caller. */
export function useDeleteTrip(onDeleted: () => void): UseMutationResult<void, Error, Trip> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (trip) => api.trips.deleteTrip(trip.id),
    onSuccess: (_, { id, carId }) => {
      onDeleted();
      removeCachedTrip(queryClient, carId, id);
      void invalidateTopic(queryClient, carId, 'trips');
      void queryClient.invalidateQueries({ queryKey: queryKeys.logbook(carId, 'insights') });
    },
  });
}

/** Opens the share sheet with the selected trips. `baseName` is the file name without its extension. */
export function useExportTrips(
  selection: TripSelection,
  baseName: string,
): UseMutationResult<void, Error, TripExportFormat> {
  const { api, files } = useServices();
  return useMutation({
    mutationFn: async (format) =>
      files.shareFile({
        name: `${baseName}.${format}`,
        mimeType: EXPORT_MIME_TYPES[format],
        content: await api.trips.getExportContent(selection, format),
      }),
  });
}
