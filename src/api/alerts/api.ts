import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Alert = Schema<'AlertResponse'>;
export type AlertPage = Schema<'AlertPage'>;
export type AlertRules = Schema<'AlertRules'>;
export type QuietHours = Schema<'QuietHours'>;
export type AlertType = Alert['type'];
export type AlertCategory = Alert['category'];

export interface AlertsApi {
  /** Newest first. */
  listAlerts(cursor: string | null): Promise<AlertPage>;
  /** The alerts that this device has yet to show or schedule, oldest first. */
  listPendingAlerts(): Promise<Alert[]>;
  acknowledgeAlert(alertId: string): Promise<void>;
  getRules(): Promise<AlertRules>;
  replaceRules(rules: AlertRules): Promise<AlertRules>;
}

export function createAlertsApi(http: HttpClient): AlertsApi {
  return {
    listAlerts: (cursor) => http.get('/alerts', { query: { cursor: cursor ?? undefined } }),
    listPendingAlerts: async () => (await http.get('/alerts/pending')).items,
    acknowledgeAlert: (alertId) => http.put('/alerts/{alert_id}/acknowledgement', { path: { alert_id: alertId } }),
    getRules: () => http.get('/alerts/rules'),
    replaceRules: (body) => http.put('/alerts/rules', { body }),
  };
}
