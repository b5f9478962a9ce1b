import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getSessionToken } from '@/services/sessionToken';
import { useThemeStore } from '@/store/theme';
import { renderScreen } from '@dev/testing/renderScreen';
import { fillField, pressButton, selectOption } from '@dev/testing/userActions';

import { SettingsScreen } from './SettingsScreen';
import { TimeZoneScreen } from './TimeZoneScreen';

async function pickOption(label: string, value: string) {
  if (Platform.OS === 'ios') await pressButton(new RegExp(label));
  // On iOS the sheet around the picker has the same label.
  const picker = (await screen.findAllByLabelText(label)).at(-1)!;
  await fireEvent(picker, 'valueChange', value);
}

async function searchTimeZone(query: string) {
  await fillField('Search for a city or country', query);
}

describe('Settings', () => {
  test('the rows sum up the account', async () => {
    await renderScreen(<SettingsScreen />);

    expect(await screen.findByText('Yearly plan · until Mar 14, 2027')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Consent.*3 of 4 on/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Time zone.*Berlin/ })).toBeOnTheScreen();
  });

  test('a picked unit is saved with the other units unchanged', async () => {
    const { api } = await renderScreen(<SettingsScreen />);

    await pickOption('Pressure', 'psi');

    const expectedBody = { units: { distance: 'km', temp: 'C', pressure: 'psi' } };
    await waitFor(() => expect(api.getRequests('patch', '/account')).toMatchObject([{ body: expectedBody }]));
  });

  test('a unit that could not be saved is reported and reverted', async () => {
    const { api } = await renderScreen(<SettingsScreen />);
    api.fail('patch', '/account', 'offline');

    await pickOption('Distance', 'mi');

    expect(await screen.findByText('Your units weren’t changed', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText('km', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('the appearance is kept on the device', async () => {
    await renderScreen(<SettingsScreen />);

    await pickOption('Appearance', 'dark');

    expect(useThemeStore.getState().preference).toBe('dark');
  });

  test('a confirmed sign-out removes the token', async () => {
    const { services } = await renderScreen(<SettingsScreen />);

    await pressButton(/Sign out$/);
    await pressButton('Sign out of this device');

    await waitFor(async () => expect(await getSessionToken(services)).toBeNull());
  });
});

describe('Time zone', () => {
  test('choosing a search result saves it and goes back', async () => {
    const { api, getCurrentRoute } = await renderScreen(TimeZoneScreen);

    await searchTimeZone('san francisco');
    await selectOption(/Los Angeles/);

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(api.getRequests('patch', '/account')).toMatchObject([{ body: { timezone: 'America/Los_Angeles' } }]);
  });

  test('a search without results says what to try', async () => {
    await renderScreen(TimeZoneScreen);

    await searchTimeZone('atlantis');

    expect(await screen.findByText('Try your country or the nearest large city.')).toBeOnTheScreen();
  });
});
