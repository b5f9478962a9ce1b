import { act, screen, userEvent } from '@testing-library/react-native';

import type { Account } from '@/api/account/api';
import { createMemoryApi } from '@dev/api';
import { addAccountRoutes, buildAccount } from '@dev/api/fixtures/account';
import { addInsightsRoutes, type InsightsFixture } from '@dev/api/fixtures/insights';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { InsightsScreen } from './InsightsScreen';

function renderInsights(fixture: InsightsFixture = {}, account: Partial<Account> = {}) {
  const api = createMemoryApi();
  addInsightsRoutes(api, fixture);
  addAccountRoutes(api, account);
  return renderScreen(<InsightsScreen />, { api, routes: ['Battery', 'Recap', 'Tabs'] });
}

describe('trends', () => {
  test('the month in progress is compared with the same days of the previous month', async () => {
    await renderInsights();

    expect(await screen.findByText('October 2026 so far')).toBeOnTheScreen();
    expect(screen.getByText('1,600 km less than the same days of September')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('pressing a bar selects its month for the trend and the energy card', async () => {
    await renderInsights();

    await pressButton('September 2026: 1,684 km');

    expect(screen.getByText('124 km more than August')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up 7.9%')).toBeOnTheScreen();
    expect(screen.getByText('September, by source')).toBeOnTheScreen();
  });

  test('year over year compares with the same month of the previous year', async () => {
    await renderInsights();
    await pressButton('Previous month');

    await userEvent.press(screen.getByRole('radio', { name: 'Year over year' }));

    expect(screen.getByText('192 km more than September 2025')).toBeOnTheScreen();
    expect(screen.getByLabelText('September 2026: 1,684 km; September 2025: 1,492 km')).toBeOnTheScreen();
  });

  test.each([
    ['Efficiency', '164 Wh/km', 'The same as August'],
    ['Energy', '312 kWh', '28 kWh less than August'],
    ['Cost', '€87.36', '€2.64 less than August'],
    ['Capacity', '71.4 kWh', '0.2 kWh less than August'],
  ])('%s shows its value and comparison', async (metric, expectedValue, expectedComparison) => {
    await renderInsights();
    await pressButton('Previous month');

    await pressButton(metric);

    expect(screen.getByText(expectedValue)).toBeOnTheScreen();
    expect(screen.getByText(expectedComparison)).toBeOnTheScreen();
  });

  test('distances follow the imperial unit setting', async () => {
    await renderInsights({}, { units: { distance: 'mi', temp: 'F', pressure: 'psi' } });

    await pressButton('September 2026: 1,046 mi');

    expect(screen.getByText('77 mi more than August')).toBeOnTheScreen();
  });

  test('a month without data is marked instead of shown as 0', async () => {
    await renderInsights();

    await pressButton('July 2026: No data');

    expect(screen.getByText('No data for this month')).toBeOnTheScreen();
    expect(screen.queryByText('0.0 km')).not.toBeOnTheScreen();
  });

  test('stepping back loads earlier reports and stops at the first month', async () => {
    await renderInsights();

    for (let stepCount = 0; stepCount < 13; stepCount++) await pressButton('Previous month');

    expect(await screen.findByText('1,492 km')).toBeOnTheScreen();
    expect(screen.getByText('No data for August to compare with')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('a total that lacks pending costs says so and leads to the charges', async () => {
    const { getCurrentRoute } = await renderInsights({
      series: [{ metric: 'cost', currency: 'EUR', values: { '2026-10': 4 }, pendingMonths: ['2026-10'] }],
    });
    await pressButton('Cost');
    expect(screen.getByText(/total for October 2026 leaves out charges/)).toBeOnTheScreen();

    await pressButton('Review');

    expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Charging' } });
  });

  test('each currency has its own cost series', async () => {
    await renderInsights({
      series: [
        { metric: 'cost', currency: 'EUR', values: { '2026-10': 4 } },
        { metric: 'cost', currency: 'GBP', values: { '2026-10': 9 } },
      ],
    });
    await pressButton('Cost');

    await pressButton('GBP');

    expect(screen.getByText('£9.00')).toBeOnTheScreen();
  });

  test('capacity names the missing diagnostics consent', async () => {
    await renderInsights({}, { consent: { ...buildAccount().consent, diagnostics: false } });

    await pressButton('Capacity');

    expect(screen.getByText('Turn on')).toBeOnTheScreen();
  });
});

describe('energy of the month', () => {
  test('lists the sources with the yearly average and its credit', async () => {
    await renderInsights();

    expect(await screen.findByLabelText('Wind 48%, Gas 26%, Oil 0%, Fast chargers 26%')).toBeOnTheScreen();
    expect(screen.getByText('151.0 kWh')).toBeOnTheScreen();
    expect(screen.getByText('<1%')).toBeOnTheScreen();
    expect(screen.getByText(/yearly average for 2025.*Source: Ember \(CC BY 4.0\)/)).toBeOnTheScreen();
  });

  test('imported monthly figures are not called a yearly average', async () => {
    await renderInsights({ energy: { mix: { zone: 'DE', year: 2026, isYearlyAverage: false, credit: null } } });

    expect(await screen.findByText(/average for this month, not measured at your home.$/)).toBeOnTheScreen();
  });

  test('a month without charging says so', async () => {
    await renderInsights({ energy: { totalKwh: null, homeKwh: null, homeSources: [], chargers: [] } });

    expect(await screen.findByText('No charging in October.')).toBeOnTheScreen();
  });

  test('choosing a zone saves it to the account', async () => {
    const { api } = await renderInsights();
    await pressButton('Grid zone: Germany. Change');
    addInsightsRoutes(api, { energy: { mix: { zone: 'FR', year: 2025, isYearlyAverage: true, credit: null } } });

    await pressButton('France');

    expect(await screen.findByRole('button', { name: 'Grid zone: France. Change' })).toBeOnTheScreen();
    expect(api.getRequests('patch', '/account')).toMatchObject([{ body: { energyZone: 'FR' } }]);
  });

  test('a failed zone change shows an error', async () => {
    const { api } = await renderInsights();
    await pressButton(/^Grid zone/);
    api.fail('patch', '/account', 'offline');

    await pressButton('France');

    expect(await screen.findByText('Couldn’t change the zone')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('the battery row shows health and opens Battery', async () => {
    const { getCurrentRoute } = await renderInsights();

    await pressButton(/95.2% health/);

    expect(getCurrentRoute()?.name).toBe('Battery');
  });

  test('the recap row opens the selected finished month', async () => {
    const { getCurrentRoute } = await renderInsights();
    await pressButton(/^August 2026/);

    await pressButton(/August recap/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Recap', params: { month: '2026-08' } });
  });

  test('no recap is offered before the first month ends', async () => {
    await renderInsights({ report: { firstMonth: '2026-10', latestRecapMonth: null } });

    expect(await screen.findByText('Ready when the month ends')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /recap/ })).not.toBeOnTheScreen();
  });
});

describe('states', () => {
  test('the first load shows a skeleton', async () => {
    const api = createMemoryApi();
    api.on('get', '/insights', () => new Promise<never>(() => undefined));

    await renderScreen(<InsightsScreen />, { api });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a car without history shows the empty state', async () => {
    await renderInsights({ report: { firstMonth: null, healthPct: null } });

    expect(await screen.findByText('No insights yet.')).toBeOnTheScreen();
  });

  test('Retry loads the report after a server error', async () => {
    const api = createMemoryApi();
    api.fail('get', '/insights', 500);
    await renderScreen(<InsightsScreen />, { api });
    await screen.findByText('Couldn’t load your insights');
    api.recover();

    await pressButton('Retry');

    expect(await screen.findByText('84 km')).toBeOnTheScreen();
  });

  test('cached figures stay without an error while offline', async () => {
    const { api, services } = await renderInsights();
    await screen.findByText('Home grid');

    api.failAll('offline');
    await act(() => services.queryClient.invalidateQueries());

    expect(screen.getByText('84 km')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
