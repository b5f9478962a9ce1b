import { screen, userEvent } from '@testing-library/react-native';

import { createMemoryApi } from '@dev/api';
import { addCarRoutes, buildCar } from '@dev/api/fixtures/cars';
import { renderScreen } from '@dev/testing/renderScreen';

import { CarSwitcher } from './CarSwitcher';

async function openSwitcher() {
  const api = createMemoryApi();
  addCarRoutes(api, [buildCar(), buildCar({ id: 'car-2', name: 'Comet', status: 'token_expired' })]);
  const rendered = await renderScreen(<CarSwitcher />, { api, routes: ['LinkCar'] });
  await userEvent.press(screen.getByRole('button', { name: 'Aurora, switch car' }));
  await screen.findByText('50% · parked · 2 min ago');
  return rendered;
}

test('lists each car with its status', async () => {
  await openSwitcher();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Aurora/);
  expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Comet.*Link expired/);
});

test('selects the pressed car', async () => {
  await openSwitcher();

  await userEvent.press(screen.getByRole('radio', { name: /Comet/ }));

  expect(screen.getByRole('button', { name: 'Comet, switch car' })).toBeOnTheScreen();
});

test('"Add a car" opens the link flow', async () => {
  const { getCurrentRoute } = await openSwitcher();

  await userEvent.press(screen.getByRole('button', { name: /Add a car/ }));

  expect(getCurrentRoute()?.name).toBe('LinkCar');
});
