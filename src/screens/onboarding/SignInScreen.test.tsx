import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/renderScreen';

import { SignInScreen } from './SignInScreen';

function renderSignIn() {
  return renderScreen(SignInScreen, { routes: ['CodeEntry'] });
}

async function submitEmail(email: string) {
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('requests a code for the address without its spaces and capitals', async () => {
  const { api, getCurrentRoute } = await renderSignIn();

  await submitEmail(' Driver@Example.com ');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('CodeEntry'));
  expect(api.getRequests('post', '/auth/code')).toMatchObject([{ body: { email: 'driver@example.com' } }]);
});

test.each([
  ['', 'Enter your email address.'],
  ['driver@example', 'Enter an address like name@example.com.'],
])('refuses the address "%s" without a request', async (email, expectedMessage) => {
  const { api } = await renderSignIn();

  await submitEmail(email);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests('post', '/auth/code')).toEqual([]);
});

test('names the fix for an address that only the server refuses', async () => {
  const { api } = await renderSignIn();
  api.fail('post', '/auth/code', 422, { code: 'invalid_request', field: 'email' });

  await submitEmail('driver..one@example.com');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('keeps the address when the request fails offline', async () => {
  const { api } = await renderSignIn();
  api.failAll('offline');

  await submitEmail('driver@example.com');

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('driver@example.com');
});
