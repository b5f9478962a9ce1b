import { getCalendars } from 'expo-localization';

import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Checks = Schema<'Checks'>;
export type CarCheck = Schema<'CarCheck'>;
export type LatestCharge = Schema<'LatestCharge'>;
export type Answer = Schema<'Answer'>;
export type CheckTopic = keyof Schema<'Answers'>;

export interface ChecksApi {
  getChecks(): Promise<Checks>;
}

export function getHourCycle(): 'h12' | 'h23' {
  return getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23';
}

/** The address that Siri's intents request without the app. */
export function buildChecksUrl(apiUrl: string): string {
  return `${apiUrl.replace(/\/$/, '')}/checks?hourCycle=${getHourCycle()}`;
}

export function createChecksApi(http: HttpClient): ChecksApi {
  return {
    getChecks: () => http.get('/checks', { query: { hourCycle: getHourCycle() } }),
  };
}
