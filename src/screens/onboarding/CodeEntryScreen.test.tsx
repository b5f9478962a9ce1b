import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TEST_CODE } from '@dev/api/fixtures/auth';
import { TEST_NOW } from '@dev/api/fixtures/time';
import { renderScreen } from '@dev/testing/renderScreen';

import { CodeEntryScreen } from './CodeEntryScreen';

function renderCodeEntry(remainingSeconds = 582) {
  const params = { email: 'driver@example.com', expiresAtMs: TEST_NOW.getTime() + remainingSeconds * 1000 };
  return renderScreen(CodeEntryScreen, { params });
}

function enterCode(code: string) {
  return userEvent.paste(screen.getByLabelText('Six-digit code'), code);
}

test('verifies a pasted code that has a space, without a press', async () => {
  const { api } = await renderCodeEntry();

  await enterCode('482 719');

  await waitFor(() => expect(api.getRequests('post', '/auth/verify')).toMatchObject([{ body: { code: '482719' } }]));
});

test('disables Verify for an incomplete code', async () => {
  await renderCodeEntry();

  await enterCode('4827');

  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

test('clears a wrong code and says so', async () => {
  await renderCodeEntry();

  await enterCode('000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('says how long a locked email must wait', async () => {
  const { api } = await renderCodeEntry();
  api.fail('post', '/auth/verify', 429, { code: 'email_locked', retryAfterSeconds: 900 });

  await enterCode('000000');

  expect(await screen.findByText('Too many wrong codes. Try again in 15 minutes.')).toBeOnTheScreen();
});

test('keeps the code for another attempt after a timeout', async () => {
  const { api } = await renderCodeEntry();
  api.fail('post', '/auth/verify', 'timeout');

  await enterCode(TEST_CODE);

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Verify' })).toBeEnabled();
});

test.each([
  [582, 'Expires in 9:42'],
  [5, 'Expires in 0:05'],
  [0, 'Code expired'],
])('with %i s left shows "%s"', async (remainingSeconds, expectedText) => {
  await renderCodeEntry(remainingSeconds);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('restarts the countdown for a new code', async () => {
  await renderCodeEntry(0);

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('Expires in 10:00')).toBeOnTheScreen();
});
