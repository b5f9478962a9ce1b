import type { TariffLimits } from '@/api/tariffs/api';

import { getPriceLimits, validateAmount } from '../amountInput';
import { findSeasonConflicts, findWindowConflicts, type Conflict } from './coverage';
import type { TariffFormValues } from './formValues';

/** Why the form cannot be saved. */
export interface TariffProblem {
  reason: 'overlap' | 'uncovered' | 'price';
  /** Set for a problem in that season's windows. */
  seasonIndex?: number;
}

function getConflictReason({ indexes }: Conflict<object>): TariffProblem['reason'] {
  return indexes.length > 0 ? 'overlap' : 'uncovered';
}

/** Returns the first problem in the order of the screen, or null. */
export function validateTariff(values: TariffFormValues, limits: TariffLimits): TariffProblem | null {
  const isInvalid = (price: string): boolean => validateAmount(price, getPriceLimits(limits)) !== null;

  if (values.mode === 'timeOfUse') {
    const [seasonConflict] = findSeasonConflicts(values.seasons);
    if (seasonConflict) return { reason: getConflictReason(seasonConflict) };
    for (const [seasonIndex, { windows }] of values.seasons.entries()) {
      const [windowConflict] = findWindowConflicts(windows);
      if (windowConflict) return { reason: getConflictReason(windowConflict), seasonIndex };
      if (windows.some(({ price }) => isInvalid(price))) return { reason: 'price', seasonIndex };
    }
  }
  const optionalPrices = values.mode === 'flat' ? [values.flatPrice, values.fastPrice] : [values.fastPrice];
  return optionalPrices.some((price) => price.trim() !== '' && isInvalid(price)) ? { reason: 'price' } : null;
}
