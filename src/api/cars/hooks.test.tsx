import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useSelectedCarStore } from '@/store/selectedCar';
import { createMemoryApi } from '@dev/api';
import { addCarRoutes, buildCar } from '@dev/api/fixtures/cars';
import { renderScreen } from '@dev/testing/renderScreen';

import { useSelectedCar } from './hooks';

function SelectedCarName() {
  return <Text>{useSelectedCar()?.name}</Text>;
}

async function renderWithSelection(carId: string) {
  const api = createMemoryApi();
  addCarRoutes(api, [buildCar(), buildCar({ id: 'car-2', name: 'Comet' })]);
  useSelectedCarStore.setState({ carId });
  await renderScreen(<SelectedCarName />, { api });
}

test('returns the remembered car', async () => {
  await renderWithSelection('car-2');

  expect(screen.getByText('Comet')).toBeOnTheScreen();
});

test('returns the first car when the remembered one was removed', async () => {
  await renderWithSelection('car-9');

  expect(screen.getByText('Aurora')).toBeOnTheScreen();
});
