import type { Alert } from '@/api/alerts/api';
import type { Services } from '@/services';
import { getSessionToken } from '@/services/sessionToken';
import { createSerialQueue } from '@/utils/serialQueue';

import { clearHandledAlerts, type HandledAlert, loadHandledAlerts, saveHandledAlert } from './handledAlerts';

/** The socket and a collection can bring the same alert at the same time, and a sign-out can overtake both. */
const enqueue = createSerialQueue();

function isScheduled({ showAtMs }: HandledAlert, now: Date): boolean {
  return showAtMs !== null && showAtMs > now.getTime();
}

/** Whether a change of quiet hours has moved an alert that is still scheduled. */
function isRescheduled(alert: HandledAlert, deferredUntil: Date | null, now: Date): boolean {
  return isScheduled(alert, now) && alert.showAtMs !== deferredUntil?.getTime();
}

/** Shows or schedules `alert` unless this device has done so. Resolves to false if the user will not see it. */
async function presentAlertOnce(services: Services, alert: Alert): Promise<boolean> {
  if (!(await getSessionToken(services))) return false;

  const { id, carId, chargeId, type, category, title, body } = alert;
  const now = services.clock.now();
  const deferredUntil = alert.deferredUntil ? new Date(alert.deferredUntil) : null;
  const handled = (await loadHandledAlerts()).find((candidate) => candidate.id === id);
  if (handled && !isRescheduled(handled, deferredUntil, now)) return true;

  const showAt = alert.deliveryState === 'deferred' && deferredUntil && deferredUntil > now ? deferredUntil : null;
  // Saved last: a crash in between repeats a notification, which replaces the first, rather than losing it.
  const isAccepted = await services.push.schedule({ id, carId, chargeId, category, title, body, showAt });
  if (isAccepted)
    await saveHandledAlert({
      id,
      carId,
      type,
      category,
      showAtMs: showAt?.getTime() ?? null,
      savedAtMs: now.getTime(),
    });
  return isAccepted;
}

/** An alert that the system blocks stays unacknowledged, so that the server emails it. */
export async function deliverAlerts(services: Services, alerts: Alert[]): Promise<void> {
  const results = alerts.map(async (alert) => {
    if (await enqueue(() => presentAlertOnce(services, alert))) await services.api.alerts.acknowledgeAlert(alert.id);
  });
  // A background task must not end at the first failure while other alerts are still being shown.
  await Promise.allSettled(results);
  await Promise.all(results);
}

/** The background job. It rejects when a request fails. */
export async function collectPendingAlerts(services: Services): Promise<void> {
  await deliverAlerts(services, await services.api.alerts.listPendingAlerts());
  await cancelDisabledAlerts(services);
}

function cancelAlerts({ push }: Services, isObsolete: (alert: HandledAlert) => boolean): Promise<void> {
  return enqueue(async () => {
    const obsoleteAlerts = (await loadHandledAlerts()).filter(isObsolete);
    await Promise.all(obsoleteAlerts.map(({ id }) => push.cancel(id)));
  });
}

/** Cancels the scheduled alerts whose category or type the user has since turned off, on any device. */
export async function cancelDisabledAlerts(services: Services): Promise<void> {
  const now = services.clock.now();
  if (!(await loadHandledAlerts()).some((alert) => isScheduled(alert, now))) return;
  const { disabledCategories, mutedTypes } = await services.api.alerts.getRules();
  await cancelAlerts(
    services,
    ({ category, type }) => disabledCategories.includes(category) || mutedTypes.includes(type),
  );
}

export function cancelCarAlerts(services: Services, carId: string): Promise<void> {
  return cancelAlerts(services, (alert) => alert.carId === carId);
}

export function clearAlerts({ push }: Services): Promise<void> {
  return enqueue(async () => {
    await Promise.all([push.cancelAll(), clearHandledAlerts()]);
  });
}
