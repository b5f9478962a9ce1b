import { createMemoryApi } from '@dev/api';
import { addAlertRoutes, buildAlert } from '@dev/api/fixtures/alerts';
import { TEST_TOKEN } from '@dev/api/fixtures/auth';
import { TEST_NOW } from '@dev/api/fixtures/time';
import { FakePush } from '@dev/standIns/FakePush';
import { createTestServices } from '@dev/testing/createTestServices';

import type { AlertRules } from '@/api/alerts/api';
import { runBackgroundRefresh } from '@/services/backgroundRefresh';
import { clearSession, startSession } from '@/services/session';

import { cancelCarAlerts, collectPendingAlerts, deliverAlerts } from './delivery';

const ACKNOWLEDGEMENT_PATH = '/alerts/{alert_id}/acknowledgement';
const QUIET_END = '2026-10-03T05:00:00Z';

const alert = buildAlert();
const deferredAlert = buildAlert({ deliveryState: 'deferred', deferredUntil: QUIET_END, deliveredAt: null });

async function startDevice(pendingAlerts = [alert], push = new FakePush()) {
  const api = createMemoryApi();
  addAlertRoutes(api, pendingAlerts);
  let now = TEST_NOW;
  const { services } = createTestServices({ api, adapters: { push, clock: { now: () => now } } });
  await startSession(services, TEST_TOKEN);

  function setTime(time: string) {
    now = new Date(time);
    push.replayDueAlerts(now);
  }
  return { api, push, services, setTime };
}

test('the background task shows and acknowledges a missed alert', async () => {
  const { api, push, services } = await startDevice();

  await runBackgroundRefresh(services);

  expect(push.shownAlerts).toMatchObject([{ id: alert.id, title: alert.title, body: alert.body }]);
  expect(api.getRequests('put', ACKNOWLEDGEMENT_PATH)).toHaveLength(1);
});

test('an alert that the socket and a collection bring at the same time is shown once', async () => {
  const { push, services } = await startDevice();

  await Promise.all([deliverAlerts(services, [alert]), collectPendingAlerts(services)]);

  expect(push.shownAlerts).toHaveLength(1);
});

test('after a failed acknowledgement and a restart, the alert is acknowledged but not shown again', async () => {
  const { api, push, services } = await startDevice();
  api.fail('put', ACKNOWLEDGEMENT_PATH, 'offline');
  await expect(collectPendingAlerts(services)).rejects.toThrow();
  const restarted = await startDevice([alert], push);

  await collectPendingAlerts(restarted.services);

  expect(push.shownAlerts).toHaveLength(1);
  expect(restarted.api.getRequests('put', ACKNOWLEDGEMENT_PATH)).toHaveLength(1);
});

test('an alert whose notification failed is shown by the next collection', async () => {
  const { push, services } = await startDevice();
  jest.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('System error'));
  await expect(collectPendingAlerts(services)).rejects.toThrow('System error');

  await collectPendingAlerts(services);

  expect(push.shownAlerts).toHaveLength(1);
});

test.each(['denied', 'undetermined'] as const)(
  'with permission %s, an alert is not acknowledged',
  async (permission) => {
    const { api, push, services } = await startDevice([alert], new FakePush(permission));

    await collectPendingAlerts(services);

    expect(api.getRequests('put', ACKNOWLEDGEMENT_PATH)).toEqual([]);
    expect(push.promptCount).toBe(0);
  },
);

test('a deferred alert is scheduled for the end of quiet hours and acknowledged', async () => {
  const { api, push, services } = await startDevice([deferredAlert]);

  await collectPendingAlerts(services);

  expect(push.shownAlerts).toEqual([]);
  expect(push.scheduledAlerts).toMatchObject([{ showAt: new Date(QUIET_END) }]);
  expect(api.getRequests('put', ACKNOWLEDGEMENT_PATH)).toHaveLength(1);
});

test.each(['2026-10-03T04:59:50Z', '2026-10-03T05:00:05Z'])(
  'a scheduled alert is shown once when the server sends it at device time %s',
  async (deviceTime) => {
    const { push, services, setTime } = await startDevice([deferredAlert]);
    await collectPendingAlerts(services);
    setTime(deviceTime);

    await deliverAlerts(services, [buildAlert({ deferredUntil: QUIET_END })]);
    setTime('2026-10-03T05:01:00Z');

    expect(push.shownAlerts).toHaveLength(1);
  },
);

test('a deferred alert whose time has passed is shown at once', async () => {
  const { push, services, setTime } = await startDevice([deferredAlert]);
  setTime('2026-10-03T05:00:02Z');

  await collectPendingAlerts(services);

  expect(push.shownAlerts).toHaveLength(1);
});

test('a scheduled alert moves with the end of quiet hours', async () => {
  const { push, services } = await startDevice([deferredAlert]);
  await collectPendingAlerts(services);

  await deliverAlerts(services, [{ ...deferredAlert, deferredUntil: '2026-10-03T07:00:00Z' }]);

  expect(push.scheduledAlerts).toMatchObject([{ showAt: new Date('2026-10-03T07:00:00Z') }]);
});

test('a scheduled alert is shown at once, and only then, when quiet hours are turned off', async () => {
  const { push, services } = await startDevice([deferredAlert]);
  await collectPendingAlerts(services);

  await deliverAlerts(services, [buildAlert({ deferredUntil: TEST_NOW.toISOString() })]);

  expect(push.shownAlerts).toHaveLength(1);
  expect(push.scheduledAlerts).toEqual([]);
});

test('sign-out cancels scheduled alerts, and a later one is not scheduled', async () => {
  const { push, services } = await startDevice([deferredAlert]);
  await collectPendingAlerts(services);

  await clearSession(services);
  await deliverAlerts(services, [{ ...deferredAlert, id: 'alert-2' }]);

  expect(push.scheduledAlerts).toEqual([]);
});

test('an alert that a sign-out cancelled is scheduled again after the next sign-in', async () => {
  const { push, services } = await startDevice([deferredAlert]);
  await collectPendingAlerts(services);
  await clearSession(services);
  await startSession(services, TEST_TOKEN);

  await deliverAlerts(services, [deferredAlert]);

  expect(push.scheduledAlerts).toHaveLength(1);
});

test('removing a car cancels only its scheduled alerts', async () => {
  const { push, services } = await startDevice([deferredAlert, { ...deferredAlert, id: 'alert-2', carId: 'other' }]);
  await collectPendingAlerts(services);

  await cancelCarAlerts(services, deferredAlert.carId);

  expect(push.scheduledAlerts).toMatchObject([{ carId: 'other' }]);
});

test.each<Partial<AlertRules>>([{ disabledCategories: ['security'] }, { mutedTypes: ['left_unlocked'] }])(
  'after another device sets %j, a collection cancels only that scheduled alert',
  async (rules) => {
    const batteryAlert = buildAlert({ ...deferredAlert, id: 'alert-2', type: 'low_battery', category: 'battery' });
    const { api, push, services } = await startDevice([deferredAlert, batteryAlert]);
    await collectPendingAlerts(services);
    addAlertRoutes(api, [], rules);

    await collectPendingAlerts(services);

    expect(push.scheduledAlerts).toMatchObject([{ id: 'alert-2' }]);
  },
);
