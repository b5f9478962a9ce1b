import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useServices } from '@/services';
import { renderScreen } from '@dev/testing/renderScreen';

import { ErrorBoundary } from './ErrorBoundary';

function FailsOnCachedData() {
  if (useServices().queryClient.getQueryCache().getAll().length > 0) {
    throw new Error('Render failure');
  }
  return <Text>Recovered</Text>;
}

test('Reload recovers from a render error that cached data caused', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderScreen(
    <ErrorBoundary>
      <FailsOnCachedData />
    </ErrorBoundary>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Reload' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
