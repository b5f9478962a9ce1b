import type { CarCheck, Checks, LatestCharge } from '@/api/checks/api';
import { i18n } from '@/i18n';
import { createFormatters, type Formatters, MISSING_QUANTITY } from '@/utils/formatters';

import { APP_URL, WIDGET_PALETTES } from './baseProps';
import type { ChargeActivityProps } from './props';
import { buildChargeLevel, buildUpdateTime } from './sharedProps';

function getFinishLabel(car: CarCheck, charge: LatestCharge, formatters: Formatters): string {
  if (charge.status !== 'active') return i18n.t('widgets:activity.ended');
  if (!charge.etaAt) return i18n.t('widgets:activity.noFinishTime');
  if (car.chargeLimitPct === null) return i18n.t('widgets:activity.finishes');
  return i18n.t('widgets:activity.reachesLimit', { limit: formatters.formatPercent(car.chargeLimitPct).text });
}

/** Returns undefined unless `sessionId` is the latest session of a car in `checks`. */
export function buildChargeActivityProps(
  checks: Checks,
  sessionId: string,
  now: Date,
): ChargeActivityProps | undefined {
  const car = checks.cars.find(({ latestCharge }) => latestCharge?.id === sessionId);
  if (!car?.latestCharge || !car.lastContactAt) {
    return undefined;
  }
  const charge = car.latestCharge;
  const formatters = createFormatters({ units: checks.units, timeZone: checks.timezone });
  const isActive = charge.status === 'active';
  const finishAt = isActive ? charge.etaAt : charge.endAt;
  const cost = formatters.formatMoney(charge.costAmount, charge.currency);
  const updateTime = buildUpdateTime(new Date(car.lastContactAt), formatters);
  const titleKey = charge.status === 'active' ? charge.locationType : charge.status;
  return {
    sessionId,
    url: `${APP_URL}charges/${sessionId}`,
    logoUri: '',
    isActive,
    isStale: isActive && now.getTime() >= updateTime.staleTimestamp,
    title: i18n.t(`widgets:activity.title.${titleKey}`, { name: car.name }),
    level: buildChargeLevel(isActive ? car.socPct : charge.endSoc, car.chargeLimitPct, formatters),
    finishLabel: getFinishLabel(car, charge, formatters),
    finishTime: finishAt ? formatters.formatTime(finishAt) : MISSING_QUANTITY.text,
    power: formatters.formatPower(car.powerKw).text,
    energy: i18n.t('widgets:activity.energy', { energy: formatters.formatEnergy(charge.energyAddedKwh).text }),
    cost: cost.isMissing ? i18n.t('widgets:activity.noCost') : cost.text,
    updateTime,
    staleLabel: i18n.t('widgets:activity.stale', { time: updateTime.time }),
    palettes: WIDGET_PALETTES,
  };
}
