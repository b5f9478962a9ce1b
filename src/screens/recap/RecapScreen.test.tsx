import { screen, userEvent } from '@testing-library/react-native';

import type { MonthlyRecap } from '@/api/insights/api';
import { createMemoryApi } from '@dev/api';
import { addInsightsRoutes } from '@dev/api/fixtures/insights';
import { FakeFiles } from '@dev/standIns/FakeFiles';
import { FakeViewCapture, PNG_SIGNATURE } from '@dev/standIns/FakeViewCapture';
import { renderScreen } from '@dev/testing/renderScreen';

import { RecapScreen } from './RecapScreen';

const PARAMS = { month: '2026-09' };

async function renderRecap(recap: Partial<MonthlyRecap> = {}, api = createMemoryApi()) {
  addInsightsRoutes(api, { recap });
  const adapters = { files: new FakeFiles(), viewCapture: new FakeViewCapture() };
  await renderScreen(RecapScreen, { api, adapters, params: PARAMS });
  return adapters;
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share as image' });
}

test('the card shows the figures of the month', async () => {
  await renderRecap();

  expect(await screen.findByText('1,684 km')).toBeOnTheScreen();
  for (const text of [
    '58 trips · 7.9% farther than August',
    '312 kWh',
    '€87.36',
    '164 Wh/km',
    'Battery health 95.2%',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the card credits the energy mix without naming its zone', async () => {
  await renderRecap();

  expect(await screen.findByText(/65% of home charging.*Ember/)).toBeOnTheScreen();
  expect(screen.queryByText(/Germany/)).not.toBeOnTheScreen();
});

test('an incomplete cost says how many charges it lacks', async () => {
  await renderRecap({ pendingCostCount: 2 });

  expect(await screen.findByText('The cost leaves out 2 charges without a price')).toBeOnTheScreen();
});

test('a month with charges only shows no distance', async () => {
  await renderRecap({ tripCount: 0, distanceKm: null, longestDayKm: null });

  expect(await screen.findByText('No trips recorded')).toBeOnTheScreen();
  expect(screen.queryByText('Distance by day')).not.toBeOnTheScreen();
});

test('Share passes the captured PNG to the share sheet', async () => {
  const { files } = await renderRecap();
  await screen.findByText('1,684 km');

  await userEvent.press(getShareButton());

  expect(files.sharedFiles).toEqual([
    { name: 'joulebook-recap-2026-09.png', mimeType: 'image/png', content: PNG_SIGNATURE },
  ]);
});

test('a failed capture shows an error', async () => {
  const { viewCapture } = await renderRecap();
  await screen.findByText('1,684 km');
  viewCapture.error = new Error('Snapshot failed');

  await userEvent.press(getShareButton());

  expect(await screen.findByText(/^Couldn’t share the image/)).toBeOnTheScreen();
});

test('the month in progress cannot be selected', async () => {
  await renderRecap();

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('Previous month shows the earlier recap', async () => {
  await renderRecap();

  await userEvent.press(await screen.findByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('August 2026')).toBeOnTheScreen();
});

test('a month without data cannot be shared', async () => {
  await renderRecap({ tripCount: 0, sessionCount: 0 });

  expect(await screen.findByText('No trips or charges were recorded in September 2026.')).toBeOnTheScreen();
  expect(getShareButton()).toBeDisabled();
});

test('the first load shows a skeleton', async () => {
  const api = createMemoryApi();
  api.on('get', '/insights/recap', () => new Promise<never>(() => undefined));

  await renderScreen(RecapScreen, { api, params: PARAMS });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test.each([500, 'offline'] as const)('a failed load (%s) offers Retry', async (failure) => {
  const api = createMemoryApi();
  api.fail('get', '/insights/recap', failure);

  await renderRecap({}, api);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getShareButton()).toBeDisabled();
});
