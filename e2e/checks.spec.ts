import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { listSpokenTexts, recordSpeech } from './support/speech';

const TWO_CARS = [
  { name: 'Aurora', socPct: 64 },
  { name: 'Comet', socPct: 41 },
];

function getAnswer(page: Page) {
  return page.getByTestId('check-answer');
}

function pressSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('a link answers for a sleeping car with the age of its data', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: TWO_CARS });
  await server.advanceClock({ hours: 2, minutes: 5 });

  await app.open(user, '/check?topic=status');

  await expect(getAnswer(page)).toHaveText('Aurora is asleep at home. Two hours ago it was at 64% and locked.');
});

test('the sheet switches topic and car, in imperial units', async ({ page, app, server }) => {
  const user = await server.createUser({ cars: TWO_CARS, units: { distance: 'mi', temp: 'F', pressure: 'psi' } });
  await app.open(user, '/check?topic=tires');
  await expect(getAnswer(page)).toHaveText(/^Aurora is .* \d\d psi/);

  await pressSheetButton(page, 'Range');
  await pressSheetButton(page, 'Comet');

  await expect(getAnswer(page)).toHaveText(/^Comet is .* it was at 41%, with \d+ miles of range\.$/);
});

test('an open answer follows a live update', async ({ page, app, server, user }) => {
  await app.open(user, '/check?topic=locks');
  await expect(getAnswer(page)).toContainText('it was locked, and all four windows were closed.');

  await server.runSteps(user.carId, [{ step: 'unlock' }, { step: 'openWindow', window: 'fd' }]);

  await expect(getAnswer(page)).toContainText('it was unlocked, and the front driver window was open.');
});

test('the charging answer gives progress, cost and finish time', async ({ page, app, server, user }) => {
  await server.runSteps(user.carId, [{ step: 'charge', minutes: 20, kw: 11 }]);

  await app.open(user, '/check?topic=charging');

  await expect(getAnswer(page)).toHaveText(
    /is charging\. .* charging at 1[01](\.\d)? kW\. It had added 3\.\d kWh for €0\.7\d\. It was on track to reach \d+% at \d\d:\d\d\.$/,
  );
});

test('an unknown topic or car gets a message', async ({ page, app, user }) => {
  await app.open(user, '/check?topic=weather&car=Nimbus');
  await expect(getAnswer(page)).toHaveText('No linked car is called “Nimbus”. Choose one below.');

  await pressSheetButton(page, user.cars[0]!.name);

  await expect(getAnswer(page)).toHaveText('Joulebook has no check called “weather”. Choose one below.');
});

test('a signed-out user is led to sign-in', async ({ page }) => {
  await page.goto('/check?topic=status');
  await expect(getAnswer(page)).toHaveText('Sign in to Joulebook to check your car.');

  await pressSheetButton(page, 'Sign in');

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

for (const { name, options, expected } of [
  { name: 'a car', options: { cars: [] }, expected: 'No car is linked yet.' },
  {
    name: 'a subscription',
    options: { subscription: 'expired' as const },
    expected: 'You need a trial or a subscription',
  },
  { name: 'diagnostics consent', options: { consent: { diagnostics: false } }, expected: 'Turn on Diagnostics' },
]) {
  test(`the answer without ${name} says what to do`, async ({ page, app, server, allowConsoleError }) => {
    allowConsoleError(/status of 402/);

    await app.open(await server.createUser(options), '/check?topic=tires');

    await expect(getAnswer(page)).toContainText(expected);
  });
}

test('offline, the saved copy answers after a cold start', async ({ page, app, user }) => {
  await app.open(user, '/check?topic=battery');
  await expect(getAnswer(page)).toContainText('km of range');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('offlineCopy'))).toContain('km of range');
  await app.setAirplaneMode(true);

  await page.goto('/check?topic=battery');

  await expect(getAnswer(page)).toHaveText(/^Joulebook is offline, so this is the last saved update .* km of range\.$/);
});

test('Voice and shortcuts speaks the answer to each phrase', async ({ page, app, user }) => {
  await recordSpeech(page);
  await app.open(user, '/settings/voice');
  const expectedTextsByPhrase = {
    'Check my car': 'and locked',
    'Check my range': 'km of range',
    'Is my car locked': 'windows were closed',
    'When will charging finish': 'is not charging',
    'Check my tires': ' bar',
  };

  for (const [phrase, expected] of Object.entries(expectedTextsByPhrase)) {
    await page.getByRole('button', { name: `${phrase} in Joulebook` }).click();
    await expect(getAnswer(page)).toContainText(expected);
    await pressSheetButton(page, 'Done');
    await expect(getAnswer(page)).toBeHidden();
  }

  expect(await listSpokenTexts(page)).toEqual(Object.values(expectedTextsByPhrase).map(expect.stringContaining));
});
