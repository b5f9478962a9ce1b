import { act, screen, userEvent } from '@testing-library/react-native';

import type { CapacityReport } from '@/api/battery/api';
import { createMemoryApi } from '@dev/api';
import { addAccountRoutes, buildAccount } from '@dev/api/fixtures/account';
import { addBatteryRoutes, buildCapacityReport, buildEstimate } from '@dev/api/fixtures/battery';
import { addCarRoutes, buildCar } from '@dev/api/fixtures/cars';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { BatteryScreen } from './BatteryScreen';

const NO_HEALTH = { health: null, healthPct: null, trend: [] };

function renderBattery(report: Partial<CapacityReport> = {}, api = createMemoryApi()) {
  addBatteryRoutes(api, report);
  return renderScreen(<BatteryScreen />, { api, routes: ['ChargeDetail'] });
}

async function submitCapacity(text: string) {
  await pressButton(/Capacity when new/);
  const input = await screen.findByLabelText('Usable capacity');
  await userEvent.clear(input);
  await userEvent.type(input, text);
  await pressButton('Save');
}

describe('health', () => {
  test('a reliable estimate shows the percentage, the margin and the trend', async () => {
    await renderBattery();

    expect(await screen.findByText('95.2 %')).toBeOnTheScreen();
    expect(screen.getByText('Reliable')).toBeOnTheScreen();
    expect(screen.getByText('71.4 ± 3.0 kWh')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Battery capacity from Sep 22, 2026 to Sep 30, 2026/)).toBeOnTheScreen();
  });

  test('two estimates show the progress and the due date instead of a percentage', async () => {
    await renderBattery({
      ...NO_HEALTH,
      progress: { estimateCount: 2, requiredCount: 3, dueAt: '2026-11-20T04:00:00Z' },
    });

    expect(await screen.findByText('Collecting data (2/3 charges)')).toBeOnTheScreen();
    expect(screen.getByText(/^Make one more big charge by Nov 20/)).toBeOnTheScreen();
    expect(screen.queryByTestId('battery-health')).not.toBeOnTheScreen();
  });

  test('without estimates it asks for three charges', async () => {
    await renderBattery({ ...NO_HEALTH, estimates: [], progress: { estimateCount: 0, requiredCount: 3, dueAt: null } });

    expect(await screen.findByText(/^Make 3 big charges within 60 days/)).toBeOnTheScreen();
  });

  test('health older than the window shows its date', async () => {
    await renderBattery({
      health: { at: '2026-03-03T10:00:00Z', capacityKwh: 71.4, marginKwh: 3 },
      progress: { estimateCount: 0, requiredCount: 3, dueAt: null },
    });

    expect(await screen.findByText('As of Mar 3, 2026')).toBeOnTheScreen();
    expect(screen.queryByText('Reliable')).not.toBeOnTheScreen();
  });

  test.each([
    ['measured', /were measured by your car/],
    ['assumed', /we assume 8%/],
    ['mixed', /measured for some charges/],
  ] as const)('the method says that charging losses were %s', async (efficiencySource, expectedText) => {
    await renderBattery({ method: { ...buildCapacityReport().method, efficiencySource } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a car linked for over a year can chart its whole history', async () => {
    const api = createMemoryApi();
    addCarRoutes(api, [buildCar({ linkedAt: '2024-01-01T00:00:00Z' })]);
    await renderBattery({}, api);
    const allTime = await screen.findByRole('radio', { name: 'All time' });
    addBatteryRoutes(api, { estimates: [buildEstimate({ at: '2024-02-01T12:00:00Z' }), buildEstimate()] });

    await userEvent.press(allTime);

    expect(await screen.findByLabelText(/^Battery capacity from Feb 1, 2024/)).toBeOnTheScreen();
  });
});

describe('charges', () => {
  test('an estimate opens its session', async () => {
    const { getCurrentRoute } = await renderBattery();

    await userEvent.press(await screen.findByText('36 → 80% · 34.2 kWh added'));

    expect(getCurrentRoute()).toMatchObject({ name: 'ChargeDetail', params: { chargeId: 'charge-1' } });
  });

  test('Show more lists the older estimates', async () => {
    const oldest = buildEstimate({ sessionId: 'charge-4', at: '2026-09-01T04:00:00Z' });
    await renderBattery({ estimates: [oldest, ...buildCapacityReport().estimates] });
    await screen.findByText('Latest estimates');
    expect(screen.queryByText('Tue, Sep 1')).not.toBeOnTheScreen();

    await pressButton('Show more');

    expect(screen.getByText('Tue, Sep 1')).toBeOnTheScreen();
  });

  test.each([
    [{ isReliable: false }, 'Margin too wide to count'],
    [{ at: '2026-06-01T04:00:00Z' }, 'Too old to count'],
  ])('an estimate with %j says why it does not count', async (overrides, expectedReason) => {
    await renderBattery({ ...NO_HEALTH, estimates: [buildEstimate(overrides)] });

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  });

  test('an excluded charge says why it does not count', async () => {
    const charge = {
      sessionId: 'charge-9',
      startAt: '2026-10-01T18:00:00Z',
      startSoc: 70,
      endSoc: 80,
      energyAddedKwh: 8,
    };

    await renderBattery({ excludedCharges: [{ ...charge, reason: 'soc_delta_too_small' }] });

    expect(await screen.findByText(/^It added too little/)).toBeOnTheScreen();
  });
});

describe('capacity when new', () => {
  test('a value with a decimal comma is saved', async () => {
    await renderBattery();

    await submitCapacity(' 78,5');

    expect(await screen.findByText('78.5 kWh · Set by you')).toBeOnTheScreen();
  });

  test.each(['7', '251', 'full'])('"%s" is refused with the valid range', async (text) => {
    const { api } = await renderBattery();

    await submitCapacity(text);

    expect(await screen.findByText('Enter a number from 30 to 250.')).toBeOnTheScreen();
    expect(api.getRequests('patch', '/cars/{car_id}')).toEqual([]);
  });

  test('a failed save keeps the typed value', async () => {
    const { api } = await renderBattery();
    api.fail('patch', '/cars/{car_id}', 'offline');

    await submitCapacity('78');

    expect(await screen.findByText('Couldn’t save the capacity')).toBeOnTheScreen();
    expect(screen.getByLabelText('Usable capacity')).toHaveDisplayValue('78');
  });

  test('an override can be reset to the estimate', async () => {
    const api = createMemoryApi();
    addCarRoutes(api, [buildCar({ capacityOverrideKwh: 80, nominalCapacityKwh: 80 })]);
    await renderBattery({}, api);
    await pressButton(/Capacity when new/);

    await pressButton('Use the estimate of 75.0 kWh');

    expect(await screen.findByText('75.0 kWh · Estimated from your model')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('the first load shows a skeleton', async () => {
    const api = createMemoryApi();
    api.on('get', '/capacity', () => new Promise<never>(() => undefined));

    await renderScreen(<BatteryScreen />, { api });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('without diagnostics consent it offers to turn it on and shows no progress', async () => {
    const api = createMemoryApi();
    addAccountRoutes(api, { consent: { ...buildAccount().consent, diagnostics: false } });

    await renderBattery(NO_HEALTH, api);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.getByText('Diagnostics are off')).toBeOnTheScreen();
    expect(screen.queryByText(/Collecting data/)).not.toBeOnTheScreen();
  });

  test('Retry loads the report after a server error', async () => {
    const api = createMemoryApi();
    api.fail('get', '/capacity', 500);
    await renderBattery({}, api);
    await screen.findByText('Couldn’t load the battery’s health');
    api.recover();

    await pressButton('Retry');

    expect(await screen.findByText('95.2 %')).toBeOnTheScreen();
  });

  test('cached health stays without an error while offline', async () => {
    const { api, services } = await renderBattery();
    await screen.findByText('95.2 %');

    api.failAll('offline');
    await act(() => services.queryClient.invalidateQueries());

    expect(screen.getByText('95.2 %')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
