import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryApi, type MemoryApi } from '@dev/api';
import { addAccountRoutes } from '@dev/api/fixtures/account';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { ConsentGate } from './ConsentGate';
import { ConsentScreen } from './ConsentScreen';

async function toggleSwitch(name: string) {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

function getUpdates(api: MemoryApi) {
  return api.getRequests('patch', '/account').map(({ body }) => body);
}

describe('during onboarding', () => {
  function renderGate() {
    const api = createMemoryApi();
    addAccountRoutes(api, { isConsentReviewed: false });
    return renderScreen(<ConsentGate />, { api });
  }

  test('only the categories that were turned on are given', async () => {
    const { api } = await renderGate();

    await toggleSwitch('Trip history');
    await pressButton('Continue');

    expect(getUpdates(api)).toEqual([{ consent: { location: false, trips: true, diagnostics: false, usage: false } }]);
  });

  test('Allow all turns every switch on without saving', async () => {
    const { api } = await renderGate();

    await pressButton('Allow all');

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(4);
    expect(getUpdates(api)).toEqual([]);
  });

  test('a failed save shows an error and keeps the choice', async () => {
    const { api } = await renderGate();
    api.fail('patch', '/account', 'offline');

    await toggleSwitch('Location');
    await pressButton('Continue');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Location' })).toBeChecked();
  });
});

describe('in Settings', () => {
  test('turning a category on saves that category at once', async () => {
    const { api } = await renderScreen(ConsentScreen);

    await toggleSwitch('Usage analytics');

    await waitFor(() => expect(getUpdates(api)).toEqual([{ consent: { usage: true } }]));
  });

  test.each([
    ['Location', /erases your home location and every route/],
    ['Trip history', /erases all your trips/],
    ['Diagnostics', /erases tire pressures/],
  ])('turning %s off first says what is erased', async (name, expectedMessage) => {
    const { api } = await renderScreen(ConsentScreen);

    await toggleSwitch(name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getUpdates(api)).toEqual([]);
  });

  test('a confirmed withdrawal saves only that category', async () => {
    const { api } = await renderScreen(ConsentScreen);

    await toggleSwitch('Trip history');
    await pressButton('Turn off and erase');

    await waitFor(() => expect(screen.getByRole('switch', { name: 'Trip history' })).not.toBeChecked());
    expect(getUpdates(api)).toEqual([{ consent: { trips: false } }]);
  });

  test('a failed withdrawal shows an error and leaves the switch on', async () => {
    const { api } = await renderScreen(ConsentScreen);
    api.fail('patch', '/account', 500);

    await toggleSwitch('Location');
    await pressButton('Turn off and erase');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Location', includeHiddenElements: true })).toBeChecked();
  });
});
