import { getLocales } from 'expo-localization';

import type { TariffLimits } from '@/api/tariffs/api';
import { parseDecimal } from '@/utils/parseDecimal';

export interface AmountLimits {
  /** Its negative is the minimum. */
  max: number;
  maxDecimalPlaces: number;
}

export type AmountError = 'required' | 'format' | 'range' | 'precision';

export function getPriceLimits(limits: TariffLimits): AmountLimits {
  return { max: limits.maxPricePerKwh, maxDecimalPlaces: limits.maxPriceDecimalPlaces };
}

export function validateAmount(text: string, { max, maxDecimalPlaces }: AmountLimits): AmountError | null {
  if (text.trim() === '') return 'required';
  const amount = parseDecimal(text);
  if (amount === null) return 'format';
  if (Math.abs(amount) > max) return 'range';
  return Number(amount.toFixed(maxDecimalPlaces)) === amount ? null : 'precision';
}

/** Editable text without rounding or grouping: 0.2 gives "0.20", or "0,20" on a device with a decimal comma. */
export function formatAmountInput(amount: number | null | undefined): string {
  if (amount == null) return '';
  const text = /\.\d$/.test(String(amount)) ? amount.toFixed(2) : String(amount);
  return getLocales()[0].decimalSeparator === ',' ? text.replace('.', ',') : text;
}
