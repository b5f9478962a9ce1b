import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { addTariffRoutes, buildFlatTariff, buildTariff, PEAK_WINDOWS } from '@dev/api/fixtures/tariffs';
import { renderScreen } from '@dev/testing/renderScreen';
import { fillField, pressButton, selectOption } from '@dev/testing/userActions';

import type { Tariff } from '@/api/tariffs/api';

import { TariffsMenuRow } from './TariffsMenuRow';
import { TariffsScreen } from './TariffsScreen';

const SEASONAL_TARIFF = buildTariff({
  seasons: [
    { name: 'Summer', from: '04-01', to: '09-30', windows: PEAK_WINDOWS },
    { name: 'Winter', from: '10-01', to: '03-31', windows: PEAK_WINDOWS },
  ],
});

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
});

async function renderEditor(tariffs: Tariff[]) {
  addTariffRoutes(api, tariffs);
  const rendered = await renderScreen(<TariffsScreen />, { api, routes: ['HomePicker'] });
  await screen.findByRole('button', { name: 'Save tariff' });
  return rendered;
}

async function pickValue(fieldName: RegExp, mode: 'Date' | 'Time', value: string) {
  await pressButton(fieldName);
  await fillField(mode, value);
  await userEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1)!);
}

async function saveTariffs() {
  await pressButton('Save tariff');
  await screen.findByText('Tariff saved');
  return api.getRequests('put', '/tariffs')[0]?.body;
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save tariff' });
}

describe('prices', () => {
  test.each([
    ['0,20', 0.2],
    [' .5 ', 0.5],
    ['0', 0],
    ['-0.05', -0.05],
  ])('a flat tariff takes the one field "%s", in the currency of the device', async (text, price) => {
    const { getCurrentRoute } = await renderEditor([]);

    await fillField('Home price', text);

    expect(await saveTariffs()).toEqual({ tariffs: [buildFlatTariff('home', price, 'USD')], keepPastCosts: false });
    expect(getCurrentRoute()?.name).toBe('Previous');
  });

  test.each([
    ['20 cents', 'Enter a number, such as 0.20.'],
    ['100001', 'Enter at most 100,000.'],
    ['0.1234567', 'Use at most 6 decimal places.'],
  ])('the price "%s" is refused with its cause', async (text, message) => {
    await renderEditor([]);

    await fillField('Home price', text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test('the fast-charger rate and the currency are saved, and the home windows stay as they were', async () => {
    await renderEditor([SEASONAL_TARIFF]);

    await fillField('Fast-charger rate', '0.65');
    await pressButton(/Currency/);
    await selectOption(/Swiss franc/);

    expect(await saveTariffs()).toMatchObject({
      tariffs: [{ ...SEASONAL_TARIFF, currency: 'CHF' }, buildFlatTariff('fast', 0.65, 'CHF')],
    });
  });

  test('clearing a price removes that tariff', async () => {
    await renderEditor([buildFlatTariff('home', 0.3), buildFlatTariff('fast', 0.5)]);

    await fillField('Fast-charger rate', '');

    expect(await saveTariffs()).toMatchObject({ tariffs: [{ kind: 'home' }] });
  });

  test('"Keep past costs" is sent with the change', async () => {
    await renderEditor([buildFlatTariff('home', 0.3)]);

    await fillField('Home price', '0.35');
    await userEvent.press(screen.getByRole('switch', { name: 'Keep past costs' }));

    expect(await saveTariffs()).toMatchObject({ keepPastCosts: true });
  });
});

describe('time windows', () => {
  test('the strip describes the day', async () => {
    await renderEditor([buildTariff()]);

    const name = 'Off-peak 00:00 to 17:00, Peak 17:00 to 21:00, Off-peak 21:00 to 00:00';
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  });

  test('an overlap is named and blocks saving', async () => {
    await renderEditor([buildTariff()]);

    await pickValue(/^Start of window 2/, 'Time', '20:00');

    expect(screen.getByText(/^Overlaps Peak from 20:00 to 21:00\./)).toBeOnTheScreen();
    expect(screen.getByText('Fix the overlap to save.')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test('uncovered time is named and blocks saving', async () => {
    await renderEditor([buildTariff()]);

    await pressButton('Remove window 1');

    expect(screen.getByText(/^No price from 17:00 to 21:00\./)).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test('a new window fills the weekend hours that a weekday window leaves', async () => {
    await renderEditor([buildTariff()]);
    await pressButton(/^Window 1/);
    await selectOption('Weekdays');
    await pressButton('Done');

    await pressButton('Add window');
    await fillField('Price of window 3', '0.1');

    const windows = [{ days: 'weekdays' }, {}, { start: '17:00', end: '21:00', days: 'weekends', pricePerKwh: 0.1 }];
    expect(await saveTariffs()).toMatchObject({ tariffs: [{ seasons: [{ windows }] }] });
  });
});

describe('seasons', () => {
  test('adding a season splits the year, and each season keeps its own prices', async () => {
    await renderEditor([buildTariff()]);

    await pressButton('Add season');
    await fillField('Price of window 1', '0.5');

    const seasons = [
      { name: 'Summer', from: '04-01', to: '09-30', windows: PEAK_WINDOWS },
      { name: 'Winter', from: '10-01', to: '03-31', windows: [{ pricePerKwh: 0.5 }, { pricePerKwh: 0.2 }] },
    ];
    expect(await saveTariffs()).toMatchObject({ tariffs: [{ seasons }] });
  });

  test('overlapping seasons are named and block saving', async () => {
    await renderEditor([SEASONAL_TARIFF]);
    await userEvent.press(screen.getByRole('tab', { name: /Summer/ }));

    await pickValue(/^Last day/, 'Date', '2026-10-15');

    const sheet = within(screen.getByLabelText('Edit season'));
    expect(sheet.getByText(/^Summer and Winter overlap: Oct 1 – Oct 15\./)).toBeOnTheScreen();
    expect(screen.getByText('Fix the overlap to save.', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a problem in a season that is not shown is named', async () => {
    await renderEditor([SEASONAL_TARIFF]);
    await fillField('Price of window 1', '');

    await userEvent.press(screen.getByRole('tab', { name: /Winter/ }));

    expect(screen.getByText('Summer: Enter a valid price to save.')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('leaving', () => {
  test('an unchanged form closes at once', async () => {
    const { getCurrentRoute } = await renderEditor([buildTariff()]);

    await pressButton('Back');

    expect(getCurrentRoute()?.name).toBe('Previous');
  });

  test.each([
    ['Keep editing', 'Screen'],
    ['Discard changes', 'Previous'],
  ])('with unsaved changes, Back asks and "%s" leads to %s', async (choice, expectedRoute) => {
    const { getCurrentRoute } = await renderEditor([buildTariff()]);
    await fillField('Price of window 1', '0.45');

    await pressButton('Back');
    await pressButton(choice);

    expect(getCurrentRoute()?.name).toBe(expectedRoute);
  });
});

describe('states', () => {
  test('a failed save keeps the typed price', async () => {
    await renderEditor([]);
    api.fail('put', '/tariffs', 'offline');
    await fillField('Home price', '0,28');

    await pressButton('Save tariff');

    expect(await screen.findByText('Couldn’t save your tariff')).toBeOnTheScreen();
    expect(screen.getByLabelText('Home price')).toHaveDisplayValue('0,28');
  });

  test.each([
    ['an untouched form takes a refetched tariff', undefined, '0.40'],
    ['a refetched tariff does not replace typed text', '0.35', '0.35'],
  ])('%s', async (_, typedText, expectedText) => {
    const { services } = await renderEditor([buildFlatTariff('home', 0.3)]);
    if (typedText) await fillField('Home price', typedText);
    addTariffRoutes(api, [buildFlatTariff('home', 0.4)]);

    await act(() => services.queryClient.invalidateQueries());

    await waitFor(() => expect(screen.getByLabelText('Home price')).toHaveDisplayValue(expectedText));
  });

  test('it shows skeletons while loading', async () => {
    api.on('get', '/tariffs', () => new Promise(() => undefined));

    await renderScreen(<TariffsScreen />, { api });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    api.fail('get', '/tariffs', 500);
    await renderScreen(<TariffsScreen />, { api });
    await screen.findByText('Couldn’t load your tariffs');
    api.recover();

    await pressButton('Retry');

    expect(await screen.findByLabelText('Fast-charger rate')).toHaveDisplayValue('0.55');
  });

  test('without a home it leads to the home picker', async () => {
    addAccountRoutes(api, { home: null });
    const { getCurrentRoute } = await renderEditor([]);

    await pressButton('Set home');

    expect(getCurrentRoute()?.name).toBe('HomePicker');
  });

  test('without location consent it says how home is recognized', async () => {
    addAccountRoutes(api, { home: null, consent: { location: false, trips: true, diagnostics: true, usage: false } });

    await renderEditor([]);

    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
  });
});

test.each([
  ['Not set', []],
  ['€0.30/kWh', [buildFlatTariff('home', 0.3)]],
  ['Time of use', [buildTariff()]],
  ['2 seasons', [SEASONAL_TARIFF]],
])('the menu row reads "%s"', async (summary, tariffs) => {
  addTariffRoutes(api, tariffs);

  await renderScreen(<TariffsMenuRow />, { api });

  expect(await screen.findByText(summary)).toBeOnTheScreen();
});
