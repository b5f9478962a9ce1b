import { getLocales } from 'expo-localization';

import type { QuantityFormatters } from '@/utils/quantityFormatters';

const FALLBACK_CURRENCY = 'EUR';

export function getDeviceCurrency(): string {
  return getLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
}

/** Hermes on iOS has no NumberFormat.formatToParts, so the symbol is what remains of a formatted zero. */
export function getCurrencySymbol(currency: string, formatMoney: QuantityFormatters['formatMoney']): string {
  return formatMoney(0, currency)
    .text.replace(/0([.,]0+)?/, '')
    .trim();
}
