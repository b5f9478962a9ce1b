import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type InsightsReport = Schema<'InsightsReport'>;
export type MetricSeries = Schema<'MetricSeries'>;
export type Metric = MetricSeries['metric'];
export type MetricPoint = Schema<'MetricPoint'>;
export type MetricComparison = Schema<'MetricComparison'>;
export type MonthlyEnergy = Schema<'MonthlyEnergy'>;
export type MonthlyRecap = Schema<'MonthlyRecap'>;

/** Each `month` is YYYY-MM, in the user's time zone. */
export interface InsightsApi {
  /** The 12 months up to `month`, which defaults to the current one. */
  getInsights(carId: string, month?: string): Promise<InsightsReport>;
  getMonthlyEnergy(carId: string, month: string): Promise<MonthlyEnergy>;
  getRecap(carId: string, month: string): Promise<MonthlyRecap>;
  listEnergyZones(): Promise<string[]>;
}

export function createInsightsApi(http: HttpClient): InsightsApi {
  return {
    getInsights: (carId, month) => http.get('/insights', { query: { carId, month } }),
    getMonthlyEnergy: (carId, month) => http.get('/insights/energy', { query: { carId, month } }),
    getRecap: (carId, month) => http.get('/insights/recap', { query: { carId, month } }),
    listEnergyZones: async () => (await http.get('/energy-zones')).zones,
  };
}
