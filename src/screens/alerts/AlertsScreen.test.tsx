import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { addAlertRoutes, buildAlert } from '@dev/api/fixtures/alerts';
import { FakePush } from '@dev/standIns/FakePush';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { deliverAlerts } from '@/push/delivery';

import { AlertsMenuRow } from './AlertsMenuRow';
import { AlertsScreen } from './AlertsScreen';

const NIGHT_HOURS = { start: '22:00', end: '07:00' };

function renderAlerts({ rules = {}, account = {}, push = new FakePush(), content = <AlertsScreen /> } = {}) {
  const api = createMemoryApi();
  addAlertRoutes(api, [], rules);
  addAccountRoutes(api, account);
  return renderScreen(content, { api, adapters: { push }, routes: ['Alerts', 'RecentAlerts'] });
}

async function pressSwitch(name: string) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

async function enterTime(fieldName: RegExp, time: string) {
  // A closed sheet stays mounted in Jest, where its animation never ends.
  const sheetCount = screen.queryAllByLabelText('Time').length;
  await pressButton(fieldName);
  await waitFor(() => expect(screen.getAllByLabelText('Time')).toHaveLength(sheetCount + 1));
  await fireEvent.changeText(screen.getAllByLabelText('Time').at(-1)!, time);
  await userEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1)!);
}

async function incrementSlider(name: string) {
  const slider = await screen.findByRole('slider', { name });
  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

async function expectSavedRules(api: MemoryApi, expectedRules: object) {
  await waitFor(() => expect(api.getRequests('put', '/alerts/rules').at(-1)?.body).toMatchObject(expectedRules));
}

test('shows a skeleton while the rules load', async () => {
  const api = createMemoryApi();
  api.on('get', '/alerts/rules', () => new Promise(() => undefined));

  await renderScreen(<AlertsScreen />, { api });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('Retry loads the rules after a failure', async () => {
  const api = createMemoryApi();
  api.fail('get', '/alerts/rules', 500);
  await renderScreen(<AlertsScreen />, { api });
  await screen.findByText('Couldn’t load your alert settings');
  api.recover();

  await pressButton('Retry');

  expect(await screen.findByRole('switch', { name: 'Charging' })).toBeChecked();
});

test('turning a category off cancels its scheduled alert', async () => {
  const push = new FakePush();
  const { services } = await renderAlerts({ push });
  await deliverAlerts(services, [buildAlert({ deliveryState: 'deferred', deferredUntil: '2026-10-03T05:00:00Z' })]);
  expect(push.scheduledAlerts).toHaveLength(1);

  await pressSwitch('Security');

  await waitFor(() => expect(push.scheduledAlerts).toEqual([]));
});

test('a category lists the types that are not muted', async () => {
  await renderAlerts({ rules: { mutedTypes: ['charge_no_power'] } });

  expect(await screen.findByText('Finished, interrupted, not plugged in at home')).toBeOnTheScreen();
});

test('a change made while another is being saved keeps both', async () => {
  const { api } = await renderAlerts();
  let respond = () => {};
  const response = new Promise<void>((resolve) => (respond = resolve));
  api.on('put', '/alerts/rules', ({ body }) => response.then(() => body));

  await pressSwitch('Software');
  await pressSwitch('Email missed alerts');
  respond();

  await expectSavedRules(api, { disabledCategories: ['software'], isEmailEnabled: false });
});

test.each([500, 'offline'] as const)('a save that fails with %s is reported and undone', async (failure) => {
  const { api } = await renderAlerts();
  api.fail('put', '/alerts/rules', failure);

  await pressSwitch('Security');

  expect(await screen.findByText('Couldn’t save that change')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Security' })).toBeChecked();
});

test('a single type can be muted', async () => {
  const { api } = await renderAlerts();
  await pressButton(/Alert types/);

  await pressSwitch('No power');

  await expectSavedRules(api, { mutedTypes: ['charge_no_power'], disabledCategories: [] });
});

test('quiet hours start as 22:00 to 07:00', async () => {
  const { api } = await renderAlerts();

  await pressSwitch('Hold alerts overnight');

  await expectSavedRules(api, { quietHours: NIGHT_HOURS });
  expect(screen.getByText(/Held alerts arrive at 07:00/)).toBeOnTheScreen();
});

test('turning quiet hours off and on restores their times', async () => {
  const { api } = await renderAlerts({ rules: { quietHours: NIGHT_HOURS } });
  await enterTime(/^Until/, '08:30');

  await pressSwitch('Hold alerts overnight');
  await expectSavedRules(api, { quietHours: null });
  await pressSwitch('Hold alerts overnight');

  await expectSavedRules(api, { quietHours: { start: '22:00', end: '08:30' } });
});

test('equal quiet times are not saved until the other time changes', async () => {
  const { api } = await renderAlerts({ rules: { quietHours: NIGHT_HOURS } });

  await enterTime(/^From/, '07:00');
  await screen.findByText('Not saved yet. Choose two different times.');
  await enterTime(/^Until/, '15:00');

  await expectSavedRules(api, { quietHours: { start: '07:00', end: '15:00' } });
  expect(api.getRequests('put', '/alerts/rules')).toHaveLength(1);
});

test('the battery threshold is saved', async () => {
  const { api } = await renderAlerts();

  await incrementSlider('Low battery below');

  await expectSavedRules(api, { lowSocPct: 25 });
});

test('the tire threshold is set in psi and saved in bar', async () => {
  const { api } = await renderAlerts({ account: { units: { distance: 'mi', temp: 'F', pressure: 'psi' } } });

  await incrementSlider('Low tire pressure below');

  await expectSavedRules(api, { lowTireBar: expect.closeTo(2.689, 3) });
  expect(screen.getByRole('slider', { name: 'Low tire pressure below' })).toHaveAccessibilityValue({ text: /39\spsi/ });
});

test('Allow asks for permission and removes the banner', async () => {
  await renderAlerts({ push: new FakePush('undetermined') });

  await pressButton('Allow');

  await waitFor(() => expect(screen.queryByText('Allow notifications')).not.toBeOnTheScreen());
  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('turning a category on asks for permission', async () => {
  const push = new FakePush('undetermined');
  await renderAlerts({ push, rules: { disabledCategories: ['tires'] } });

  await pressSwitch('Tires');

  await waitFor(() => expect(push.promptCount).toBe(1));
});

test('a denied permission leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderAlerts({ push: new FakePush('denied') });

  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('missing location and diagnostics consent each offer Turn on', async () => {
  await renderAlerts({ account: { consent: { location: false, trips: true, diagnostics: false, usage: false } } });

  expect(await screen.findAllByRole('button', { name: /Turn on/ })).toHaveLength(2);
  expect(screen.getAllByText('Needs diagnostics')).toHaveLength(2);
});

test('the header opens the recent alerts', async () => {
  const { getCurrentRoute } = await renderAlerts();

  await pressButton('Recent alerts');

  expect(getCurrentRoute()?.name).toBe('RecentAlerts');
});

test('the Settings row counts the categories and reports a denied permission', async () => {
  const rules = { disabledCategories: ['software'] };

  await renderAlerts({ content: <AlertsMenuRow />, rules, push: new FakePush('denied') });

  expect(await screen.findByText('4 of 5 on')).toBeOnTheScreen();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});
