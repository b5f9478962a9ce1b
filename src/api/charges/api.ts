import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type ChargeList = Schema<'ChargeList'>;
export type LiveCharge = Schema<'LiveCharge'>;

export interface ChargesApi {
  listCharges(query: { carId: string; cursor?: string; limit?: number }): Promise<ChargeList>;
}

export function createChargesApi(http: HttpClient): ChargesApi {
  return {
    listCharges: (query) => http.get('/charges', { query }),
  };
}
