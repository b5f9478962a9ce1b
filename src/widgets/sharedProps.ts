import { millisecondsInDay } from 'date-fns/constants';

import { i18n } from '@/i18n';
import type { Formatters } from '@/utils/formatters';
import { STALE_AFTER_MS } from '@/utils/freshness';

import type { ChargeLevel, UpdateTime } from './props';

export function buildChargeLevel(socPct: number | null, limitPct: number | null, formatters: Formatters): ChargeLevel {
  const { value, unit } = formatters.formatPercent(socPct);
  return { value, unit, fraction: (socPct ?? 0) / 100, limitFraction: (limitPct ?? 0) / 100 };
}

export function buildUpdateTime(updatedAt: Date, formatters: Formatters): UpdateTime {
  const timestamp = updatedAt.getTime();
  const time = formatters.formatTime(updatedAt);
  const date = formatters.formatDate(updatedAt, 'short');
  return {
    timestamp,
    staleTimestamp: timestamp + STALE_AFTER_MS,
    nextDayTimestamp: timestamp + millisecondsInDay,
    time,
    date,
    label: i18n.t('widgets:updated', { time }),
    labelWithDate: i18n.t('widgets:updatedWithDate', { date, time }),
  };
}
