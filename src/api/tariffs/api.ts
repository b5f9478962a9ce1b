import type { HttpClient } from '../http/client';
import type { Schema } from '../types';

export type Tariff = Schema<'TariffDefinition'>;
export type TariffSeason = Schema<'TariffSeason'>;
export type TariffWindow = Schema<'TariffWindow'>;
export type TariffLimits = Schema<'TariffLimits'>;
export type TariffList = Schema<'TariffList'>;
export type TariffsUpdate = Schema<'TariffsUpdate'>;
export type WindowLabel = Schema<'WindowLabel'>;
export type WindowDays = Schema<'WindowDays'>;

export interface TariffsApi {
  listTariffs(): Promise<TariffList>;
  replaceTariffs(update: TariffsUpdate): Promise<TariffList>;
}

export function createTariffsApi(http: HttpClient): TariffsApi {
  return {
    listTariffs: () => http.get('/tariffs'),
    replaceTariffs: (body) => http.put('/tariffs', { body }),
  };
}

export function findTariff(tariffs: Tariff[], kind: Tariff['kind']): Tariff | undefined {
  return tariffs.find((tariff) => tariff.kind === kind);
}

/** Null when the price depends on the season or the time. */
export function getFlatPrice({ seasons }: Tariff): number | null {
  const [window, ...otherWindows] = seasons.flatMap((season) => season.windows);
  return window && otherWindows.length === 0 ? window.pricePerKwh : null;
}
