import { expect, test } from '../support/fixtures';
import { recordSpeech } from '../support/speech';

test('voice and shortcuts', async ({ page, app, server, user, capture }) => {
  await recordSpeech(page);
  await server.runSteps(user.carId, [{ step: 'charge', minutes: 20, kw: 11 }]);
  await app.open(user, '/settings/voice');
  await expect(page.getByText('Just ask')).toBeVisible();
  await capture('voice-shortcuts');

  await page.getByRole('button', { name: 'When will charging finish' }).click();
  await expect(page.getByTestId('check-answer')).toBeVisible();
  await capture('check-charging');
});

test('answer sheet', async ({ page, app, server, capture }) => {
  const user = await server.createUser({ cars: [{ name: 'Aurora', model: 'Y', socPct: 64 }, { name: 'Comet' }] });
  await server.advanceClock({ hours: 2, minutes: 5 });
  await app.open(user, '/check');
  await expect(page.getByTestId('check-answer')).toBeVisible();
  await capture('check-asleep');

  await page.goto('/check?topic=weather');
  await expect(page.getByTestId('check-answer')).toBeVisible();
  await capture('check-unknown-topic');
});

test('answer sheet without a response', async ({ page, app, user, capture }) => {
  await app.holdRequests('/checks*');
  await app.open(user, '/check');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('check-loading');

  await page.unrouteAll();
  await app.failRequests('/checks*', 500);
  await app.open(user, '/check');
  await expect(page.getByTestId('check-answer')).toBeVisible();
  await capture('check-error');
});

test('answer sheet when signed out', async ({ page, capture }) => {
  await page.goto('/check');
  await expect(page.getByTestId('check-answer')).toBeVisible();
  await capture('check-signed-out');
});
