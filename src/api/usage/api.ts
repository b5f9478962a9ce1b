import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export interface UsageApi {
  reportScreenViews(screens: Schema<'ScreenViews'>[]): Promise<void>;
}

export function createUsageApi(http: HttpClient): UsageApi {
  return {
    reportScreenViews: (screens) => http.post('/usage', { body: { screens } }),
  };
}
