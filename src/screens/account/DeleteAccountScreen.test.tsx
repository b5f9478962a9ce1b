import { screen } from '@testing-library/react-native';

import { getSessionToken } from '@/services/sessionToken';
import { createMemoryApi } from '@dev/api';
import { addCarRoutes, buildCar } from '@dev/api/fixtures/cars';
import { renderScreen } from '@dev/testing/renderScreen';
import { fillField, pressButton } from '@dev/testing/userActions';

import { DeleteAccountScreen } from './DeleteAccountScreen';

async function typeWord(word: string) {
  await fillField('Type DELETE to confirm', word);
}

test('the linked cars are named', async () => {
  const api = createMemoryApi();
  addCarRoutes(
    api,
    ['Aurora', 'Comet', 'Vega'].map((name) => buildCar({ id: name, name })),
  );

  await renderScreen(DeleteAccountScreen, { api });

  expect(screen.getByText('The links to Aurora, Comet and Vega')).toBeOnTheScreen();
});

test('the button is disabled until the word matches', async () => {
  await renderScreen(DeleteAccountScreen);

  await typeWord('DEL');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

test('the word in any case deletes the account and signs out', async () => {
  const { api, services } = await renderScreen(DeleteAccountScreen);

  await typeWord(' delete ');
  await pressButton('Delete account');

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(api.getRequests('delete', '/account')).toHaveLength(1);
  expect(await getSessionToken(services)).toBeNull();
});

test('a failed deletion shows an error and stays signed in', async () => {
  const { api, services } = await renderScreen(DeleteAccountScreen);
  api.fail('delete', '/account', 'offline');

  await typeWord('DELETE');
  await pressButton('Delete account');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(await getSessionToken(services)).not.toBeNull();
});
