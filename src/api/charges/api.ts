import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type ChargeList = Schema<'ChargeList'>;
export type ChargeMonth = Schema<'ChargeMonth'>;
export type ChargeSummary = Schema<'ChargeSummary'>;
export type LiveCharge = Schema<'LiveCharge'>;
export type ChargeDetail = Schema<'ChargeDetail'>;
export type ChargeCostUpdate = Schema<'ChargeCostUpdate'>;

/** Only the list's fields are present until the detail has loaded. */
export type Charge = ChargeSummary & Partial<ChargeDetail>;

export const MAX_TOTAL_AMOUNT = 10_000_000;

export interface ChargesApi {
  listCharges(query: { carId: string; cursor?: string; limit?: number }): Promise<ChargeList>;
  getCharge(chargeId: string): Promise<ChargeDetail>;
  setCost(chargeId: string, update: ChargeCostUpdate): Promise<ChargeDetail>;
  resetCost(chargeId: string): Promise<ChargeDetail>;
}

export function createChargesApi(http: HttpClient): ChargesApi {
  return {
    listCharges: (query) => http.get('/charges', { query }),
    getCharge: (chargeId) => http.get('/charges/{charge_id}', { path: { charge_id: chargeId } }),
    setCost: (chargeId, body) => http.put('/charges/{charge_id}/cost', { path: { charge_id: chargeId }, body }),
    resetCost: (chargeId) => http.delete('/charges/{charge_id}/cost', { path: { charge_id: chargeId } }),
  };
}
