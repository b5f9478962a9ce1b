import type { ShareableFile } from '@/platform/files';

import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type TripSummary = Schema<'TripSummary'>;
export type TripDetail = Schema<'TripDetail'>;
export type Trip = Omit<TripSummary, 'outline'>;
export type TripMonth = Schema<'TripMonth'>;
export type TripPage = Schema<'TripPage'>;
export type TripCount = Schema<'TripCount'>;
export type TripUpdate = Schema<'TripUpdate'>;

export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 30;
export const MAX_NOTE_LENGTH = 2000;

export interface TripFilter {
  /** The first local day, as YYYY-MM-DD. */
  from?: string;
  /** The last local day, inclusive. */
  to?: string;
  tag?: string;
  minDistanceKm?: number;
}

export type TripExportFormat = 'csv' | 'gpx';
export type TripSelection = TripFilter & { carId: string; tripId?: string };

export interface TripsApi {
  listTrips(carId: string, filter: TripFilter, cursor: string | null): Promise<TripPage>;
  countTrips(carId: string, filter: TripFilter): Promise<TripCount>;
  listTags(carId: string): Promise<string[]>;
  getTrip(tripId: string): Promise<TripDetail>;
  updateTrip(tripId: string, update: TripUpdate): Promise<TripDetail>;
  deleteTrip(tripId: string): Promise<void>;
  getExportContent(selection: TripSelection, format: TripExportFormat): Promise<ShareableFile['content']>;
}

export function createTripsApi(http: HttpClient): TripsApi {
  return {
    listTrips: (carId, filter, cursor) =>
      http.get('/trips', { query: { carId, ...filter, cursor: cursor ?? undefined } }),
    countTrips: (carId, filter) => http.get('/trips/count', { query: { carId, ...filter } }),
    listTags: async (carId) => (await http.get('/trips/tags', { query: { carId } })).items,
    getTrip: (tripId) => http.get('/trips/{trip_id}', { path: { trip_id: tripId } }),
    updateTrip: (tripId, body) => http.patch('/trips/{trip_id}', { path: { trip_id: tripId }, body }),
    deleteTrip: (tripId) => http.delete('/trips/{trip_id}', { path: { trip_id: tripId } }),
    getExportContent: (selection, format) => http.buildDownload('/trips/export', { query: { ...selection, format } }),
  };
}
