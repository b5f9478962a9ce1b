import {
  findTariff,
  getFlatPrice,
  type Tariff,
  type TariffSeason,
  type TariffsUpdate,
  type WindowDays,
  type WindowLabel,
} from '@/api/tariffs/api';
import { parseDecimal } from '@/utils/parseDecimal';

import { formatAmountInput } from '../amountInput';
import { extendToLeapDay, WHOLE_YEAR } from './coverage';

export type TariffMode = 'flat' | 'timeOfUse';

export interface WindowValues {
  label: WindowLabel;
  days: WindowDays;
  /** HH:mm. Equal times cover the whole day. */
  start: string;
  end: string;
  /** As typed. */
  price: string;
}

export interface SeasonValues {
  name: string;
  /** MM-DD, inclusive. */
  from: string;
  to: string;
  windows: WindowValues[];
}

export interface TariffFormValues {
  mode: TariffMode;
  /** Empty when the user has no home tariff. */
  flatPrice: string;
  seasons: SeasonValues[];
  /** Empty when the user has no fast-charger rate. */
  fastPrice: string;
  currency: string;
  keepPastCosts: boolean;
}

const INITIAL_SEASON: SeasonValues = {
  name: '',
  ...WHOLE_YEAR,
  windows: [
    { label: 'offpeak', days: 'all', start: '21:00', end: '17:00', price: '' },
    { label: 'peak', days: 'all', start: '17:00', end: '21:00', price: '' },
  ],
};

function getFlatPriceText(tariff: Tariff | undefined): string {
  return formatAmountInput(tariff && getFlatPrice(tariff));
}

function buildSeasonValues({ name, from, to, windows }: TariffSeason): SeasonValues {
  return {
    name: name ?? '',
    from,
    to,
    windows: windows.map(({ label, days = 'all', start, end, pricePerKwh }) => ({
      label,
      days,
      start,
      end,
      price: formatAmountInput(pricePerKwh),
    })),
  };
}

export function buildFormValues(tariffs: Tariff[], defaultCurrency: string): TariffFormValues {
  const homeTariff = findTariff(tariffs, 'home');
  const fastTariff = findTariff(tariffs, 'fast');
  const isTimeOfUse = homeTariff !== undefined && getFlatPrice(homeTariff) === null;
  return {
    mode: isTimeOfUse ? 'timeOfUse' : 'flat',
    flatPrice: getFlatPriceText(homeTariff),
    seasons: isTimeOfUse ? homeTariff.seasons.map(buildSeasonValues) : [INITIAL_SEASON],
    fastPrice: getFlatPriceText(fastTariff),
    currency: (homeTariff ?? fastTariff)?.currency ?? defaultCurrency,
    keepPastCosts: false,
  };
}

function parsePrice(price: string): number {
  const pricePerKwh = parseDecimal(price);
  if (pricePerKwh === null) throw new Error(`price must be a decimal number, got "${price}"`);
  return pricePerKwh;
}

function buildSeason({ name, from, to, windows }: SeasonValues): TariffSeason {
  return {
    name: name.trim() || null,
    from,
    to,
    windows: windows.map(({ price, ...window }) => ({ ...window, pricePerKwh: parsePrice(price) })),
  };
}

/** An empty `price` gives no season. */
function buildFlatSeasons(price: string): SeasonValues[] {
  const window: WindowValues = { label: 'offpeak', days: 'all', start: '00:00', end: '00:00', price };
  return price.trim() === '' ? [] : [{ name: '', ...WHOLE_YEAR, windows: [window] }];
}

/** `values` must have passed `validateTariff`. */
export function buildTariffsUpdate(values: TariffFormValues): TariffsUpdate {
  const { mode, flatPrice, seasons, fastPrice, currency, keepPastCosts } = values;
  const homeSeasons = mode === 'flat' ? buildFlatSeasons(flatPrice) : extendToLeapDay(seasons);
  const tariffs: Tariff[] = [
    { kind: 'home', currency, seasons: homeSeasons.map(buildSeason) },
    { kind: 'fast', currency, seasons: buildFlatSeasons(fastPrice).map(buildSeason) },
  ];
  return { tariffs: tariffs.filter((tariff) => tariff.seasons.length > 0), keepPastCosts };
}
