import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Button } from '@/components';
import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addAccountRoutes, buildAccount } from '@dev/api/fixtures/account';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { useAccount } from '../account/hooks';
import { queryKeys } from '../queryKeys';
import { useScreenViewCounts } from './useScreenViewCounts';

function CountedScreen() {
  const navigation = useNavigation();
  const label = useAccount().data?.consent.usage ? 'Open with consent' : 'Open without consent';
  useScreenViewCounts();
  return <Button label={label} onPress={() => navigation.navigate('TripDetail', { tripId: 'trip-1' })} />;
}

function renderCountedScreen(usage: boolean) {
  const api = createMemoryApi();
  addAccountRoutes(api, { consent: { ...buildAccount().consent, usage } });
  return renderScreen(<CountedScreen />, { api, routes: ['TripDetail'] });
}

async function leaveForeground(api: MemoryApi) {
  await act(async () => focusManager.setFocused(false));
  return api.getRequests('post', '/usage').map(({ body }) => body);
}

afterEach(() => act(async () => focusManager.setFocused(undefined)));

test('views are reported in one batch, by route name only', async () => {
  const { api } = await renderCountedScreen(true);
  await pressButton(/Open/);

  const reports = await leaveForeground(api);

  const expectedScreens = ['Screen', 'TripDetail'].map((name) => ({ screen: name, viewCount: 1 }));
  expect(reports).toEqual([{ screens: expectedScreens }]);
});

test('nothing is reported without consent', async () => {
  const { api } = await renderCountedScreen(false);
  await pressButton(/Open/);

  expect(await leaveForeground(api)).toEqual([]);
});

test('a withdrawal discards the unsent counts', async () => {
  const { api, services } = await renderCountedScreen(true);

  await act(async () => services.queryClient.setQueryData(queryKeys.account, buildAccount()));
  await screen.findByText('Open without consent');

  expect(await leaveForeground(api)).toEqual([]);
});
