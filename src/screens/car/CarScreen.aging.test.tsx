import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import { systemClock } from '@/services';
import { TEST_NOW } from '@dev/api/fixtures/time';
import { renderScreen } from '@dev/testing/renderScreen';

import { CarScreen } from './CarScreen';

// For the whole file: switching back to real timers would discard callbacks that React and React Query have queued.
jest.useFakeTimers({ now: TEST_NOW });

test('a silent car turns asleep after 15 minutes, without a request', async () => {
  const { api } = await renderScreen(<CarScreen />, { adapters: { clock: systemClock } });
  await screen.findByText('Parked · 2 min ago');

  jest.setSystemTime(addMinutes(TEST_NOW, 13));
  await act(() => jest.advanceTimersByTime(10_000));

  expect(screen.getByText('Asleep · 15 min ago')).toBeOnTheScreen();
  expect(screen.getAllByText('15 min ago · cache')).toHaveLength(6);
  expect(api.getRequests('get', '/cars/{car_id}/snapshot')).toHaveLength(1);
});
