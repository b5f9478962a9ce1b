import { monthsInYear } from 'date-fns/constants';

import type { PlanOffer } from '@/api/subscription/api';

export function getMonthlyPrice({ plan, price }: PlanOffer): number {
  return plan === 'yearly' ? price / monthsInYear : price;
}

/** The saving over the monthly plan, rounded down so that it is never overstated. */
export function getSavingPct(offer: PlanOffer, offers: PlanOffer[]): number {
  const monthlyPrice = offers.find(({ plan }) => plan === 'monthly')?.price;
  return monthlyPrice ? Math.floor((1 - getMonthlyPrice(offer) / monthlyPrice) * 100) : 0;
}
