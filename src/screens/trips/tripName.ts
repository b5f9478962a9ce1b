import type { TFunction } from 'i18next';

import type { Trip } from '@/api/trips/api';

/** The trip's name as a phrase: "Home to Pine Lake". */
export function getTripName({ startAddr: start, endAddr: end, isUnrecorded }: Trip, t: TFunction<'trips'>): string {
  if (isUnrecorded) return t('name.unrecorded');
  if (start && end) return t('name.between', { start, end });
  if (start) return t('name.from', { start });
  return end ? t('name.to', { end }) : t('name.unnamed');
}
