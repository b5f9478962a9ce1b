import type { CarCheck, Checks } from '@/api/checks/api';
import { i18n } from '@/i18n';
import { createFormatters, type Formatters } from '@/utils/formatters';

import { APP_URL, buildMessageProps } from './baseProps';
import type { CarWidgetProps, WidgetCar, WidgetStatus } from './props';
import { buildChargeLevel, buildUpdateTime } from './sharedProps';

const STATE_STYLES: Record<CarCheck['state'], Omit<WidgetStatus, 'label'>> = {
  driving: { symbol: 'car.fill', tone: 'default' },
  charging: { symbol: 'bolt.fill', tone: 'charging' },
  parked: { symbol: 'parkingsign', tone: 'default' },
  asleep: { symbol: 'moon.fill', tone: 'asleep' },
  unknown: { symbol: 'clock.fill', tone: 'asleep' },
};

function buildStatus(car: CarCheck): WidgetStatus {
  return car.isLinkExpired
    ? { label: i18n.t('widgets:reconnect'), symbol: 'exclamationmark.triangle.fill', tone: 'asleep' }
    : { label: i18n.t(`carState.${car.state}`), ...STATE_STYLES[car.state] };
}

/** Without an update, a widget cannot tell whether the car fell asleep or the app did not run. */
function buildStaleStatus(car: CarCheck): WidgetStatus {
  return car.isLinkExpired || car.state === 'asleep'
    ? buildStatus(car)
    : { label: i18n.t('widgets:stale'), symbol: 'clock.fill', tone: 'asleep' };
}

function buildDetail({ locked, latestCharge }: CarCheck, formatters: Formatters): string {
  const etaAt = latestCharge?.status === 'active' ? latestCharge.etaAt : null;
  const parts = [
    locked !== null && i18n.t(locked ? 'widgets:locked' : 'widgets:unlocked'),
    etaAt && i18n.t('widgets:doneAt', { time: formatters.formatTime(etaAt) }),
  ];
  return parts.filter(Boolean).join(' · ');
}

function buildWidgetCar(car: CarCheck, formatters: Formatters): WidgetCar {
  const noDataMessage = i18n.t(car.isLinkExpired ? 'widgets:linkExpired' : 'widgets:noData');
  return {
    id: car.id,
    name: car.name,
    url: `${APP_URL}car?car=${car.id}`,
    model: car.model,
    imageUri: '',
    message: car.lastContactAt ? '' : noDataMessage,
    status: buildStatus(car),
    staleStatus: buildStaleStatus(car),
    level: buildChargeLevel(car.socPct, car.chargeLimitPct, formatters),
    range: car.rangeKm === null ? i18n.t('widgets:noRange') : formatters.formatDistance(car.rangeKm, 0).text,
    detail: buildDetail(car, formatters),
    updateTime: buildUpdateTime(new Date(car.lastContactAt ?? 0), formatters),
  };
}

export function buildCarWidgetProps(checks: Checks, selectedCarId: string | null): CarWidgetProps {
  if (checks.unavailableReason) {
    return buildMessageProps(i18n.t(`widgets:unavailable.${checks.unavailableReason}`));
  }
  const formatters = createFormatters({ units: checks.units, timeZone: checks.timezone });
  const cars = [
    ...checks.cars.filter((car) => car.id === selectedCarId),
    ...checks.cars.filter((car) => car.id !== selectedCarId),
  ];
  return {
    ...buildMessageProps(i18n.t('widgets:carRemoved')),
    cars: cars.map((car) => buildWidgetCar(car, formatters)),
  };
}
