import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Car } from '@/api/cars/api';
import type { TeslaVehicle } from '@/api/tesla/api';
import { createMemoryApi } from '@dev/api';
import { buildCar, TEST_CAR_ID } from '@dev/api/fixtures/cars';
import { addTeslaRoutes, buildTeslaVehicle, TEST_PAIRING_URL, TEST_REDIRECT_URI } from '@dev/api/fixtures/tesla';
import { FakeWebBrowser } from '@dev/standIns/FakeWebBrowser';
import { renderApp } from '@dev/testing/renderApp';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';

import { LinkCarScreen } from './LinkCarScreen';

const GRANT_URL = `${TEST_REDIRECT_URI}?code=EU_code&state=state`;
const VEHICLES_PATH = '/tesla/accounts/{account_id}/vehicles';
const CARS_PATH = '/tesla/accounts/{account_id}/cars';

const comet = buildTeslaVehicle('Comet');
const heron = buildTeslaVehicle('Heron');
let webBrowser: FakeWebBrowser;

beforeEach(() => {
  webBrowser = new FakeWebBrowser();
});

function buildCars(count: number): Car[] {
  return Array.from({ length: count }, (_, index) => buildCar({ id: `car-${index}` }));
}

function renderLinkCar({ cars = [], vehicles, carId }: { cars?: Car[]; vehicles?: TeslaVehicle[]; carId?: string }) {
  const api = createMemoryApi();
  addTeslaRoutes(api, { cars, vehicles });
  return renderScreen(LinkCarScreen, { api, adapters: { webBrowser }, params: { carId } });
}

async function toggleVehicle(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
}

async function signInWithTesla(finalUrl = GRANT_URL): Promise<void> {
  await pressButton(/with Tesla$/);
  await screen.findByLabelText('Tesla sign-in page');
  await act(async () => void webBrowser.page?.shouldNavigate(finalUrl));
}

describe('authorization', () => {
  test("posts the redirect's code and state", async () => {
    const { api } = await renderLinkCar({});

    await signInWithTesla();

    await screen.findByText('Choose your cars');
    expect(api.getRequests('post', '/tesla/accounts')[0]?.body).toEqual({ code: 'EU_code', state: 'state' });
  });

  test('says so when access is denied', async () => {
    await renderLinkCar({});

    await signInWithTesla(`${TEST_REDIRECT_URI}?error=access_denied`);

    expect(await screen.findByText(/Tesla didn’t grant access/)).toBeOnTheScreen();
  });

  test('explains a link that leaves Tesla', async () => {
    await renderLinkCar({});

    await signInWithTesla('https://other.test/');

    expect(await screen.findByText(/leads away from Tesla/)).toBeOnTheScreen();
  });

  test('offers a retry when the page fails to load', async () => {
    await renderLinkCar({});
    await signInWithTesla('about:blank');
    await act(async () => webBrowser.page?.onError());

    await pressButton('Retry');

    expect(await screen.findByLabelText('Tesla sign-in page')).toBeOnTheScreen();
  });

  test('names a withheld scope', async () => {
    const { api } = await renderLinkCar({});
    api.fail('post', '/tesla/accounts', 422, { code: 'tesla_scope_missing' });

    await signInWithTesla();

    expect(await screen.findByText(/needs “Vehicle information”/)).toBeOnTheScreen();
  });
});

describe('choosing cars', () => {
  test('links the selected cars and goes back', async () => {
    const { api, getCurrentRoute } = await renderLinkCar({ vehicles: [comet, buildTeslaVehicle('Vega'), heron] });
    await signInWithTesla();

    await toggleVehicle('Comet');
    await toggleVehicle('Heron');
    await pressButton('Link 2 cars');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
    expect(api.getRequests('post', CARS_PATH)[0]?.body).toEqual({ vins: [comet.vin, heron.vin] });
  });

  test.each([
    ['unsupported_hardware', 'Its computer is too old to stream data.'],
    ['unsupported_firmware', 'Install the latest update in the car.'],
    ['unsupported_model', 'Only Model S, 3, X, Y and Cybertruck work.'],
    ['not_owner', 'You’re a driver of this car. Only its owner can link it.'],
  ] as const)('disables a car with %s and gives the reason', async (eligibility, expectedReason) => {
    await renderLinkCar({ vehicles: [buildTeslaVehicle('Old Blue', { eligibility, isLinkable: false })] });

    await signInWithTesla();

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Old Blue/ })).toBeDisabled();
    expect(screen.getByText('No car can be linked')).toBeOnTheScreen();
  });

  test('offers another Tesla account when this one has no cars', async () => {
    await renderLinkCar({ vehicles: [] });

    await signInWithTesla();

    expect(await screen.findByText('No cars in this Tesla account')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use another Tesla account' })).toBeEnabled();
  });

  test('loads the cars again after an outage', async () => {
    const { api } = await renderLinkCar({ vehicles: [comet] });
    api.fail('get', VEHICLES_PATH, 503, { code: 'tesla_unavailable' });
    await signInWithTesla();
    await screen.findByText(/Tesla isn’t answering/);
    api.recover();

    await pressButton('Retry');

    expect(await screen.findByText('Comet')).toBeOnTheScreen();
  });

  test('keeps the selection when linking fails', async () => {
    const { api } = await renderLinkCar({ vehicles: [comet] });
    api.fail('post', CARS_PATH, 422, { code: 'car_limit_reached' });
    await signInWithTesla();

    await pressButton('Link 1 car');

    expect(await screen.findByText(/more cars than one account can hold/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Comet/ })).toBeChecked();
  });
});

describe('car limit', () => {
  test('refuses to start with five cars linked', async () => {
    await renderLinkCar({ cars: buildCars(5) });

    expect(await screen.findByText('You have linked 5 cars')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Tesla' })).toBeDisabled();
  });

  test('refuses the selection of a sixth car', async () => {
    await renderLinkCar({ cars: buildCars(4), vehicles: [comet, heron] });
    await signInWithTesla();

    await toggleVehicle('Comet');
    await toggleVehicle('Heron');

    expect(screen.getByText('You can link up to 5 cars')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Heron/ })).not.toBeChecked();
  });
});

describe('setup', () => {
  test('opens the Tesla app to add the key', async () => {
    await renderLinkCar({ vehicles: [buildTeslaVehicle('Atlas', { eligibility: 'key_missing' })] });
    await signInWithTesla();

    await pressButton('Add key, Atlas');
    await pressButton('Open the Tesla app');

    expect(webBrowser.openedUrls).toEqual([TEST_PAIRING_URL]);
  });

  test('drops the key notice once Tesla reports the key', async () => {
    const atlas = buildTeslaVehicle('Atlas', { eligibility: 'key_missing' });
    await renderLinkCar({ vehicles: [atlas] });
    await signInWithTesla();
    await pressButton('Add key, Atlas');
    atlas.eligibility = 'ready';

    await pressButton('Check again');

    await waitFor(() => expect(screen.queryByText('Needs the virtual key')).not.toBeOnTheScreen());
  });

  test('says that the Safety-screen switch is still off', async () => {
    await renderLinkCar({ vehicles: [buildTeslaVehicle('Falcon', { eligibility: 'streaming_disabled' })] });
    await signInWithTesla();
    await pressButton('Show how, Falcon');

    await pressButton('Check again');

    expect(await screen.findByText(/doesn’t report the switch as on yet/)).toBeOnTheScreen();
    expect(screen.getByText('In the car, open Controls › Safety.')).toBeOnTheScreen();
  });
});

describe('reconnect', () => {
  const expiredCar = buildCar({ status: 'token_expired' });

  test('ends after signing in with the same Tesla account', async () => {
    const vehicles = [buildTeslaVehicle('Aurora', { isLinked: true, carId: TEST_CAR_ID })];
    const { getCurrentRoute } = await renderLinkCar({ cars: [expiredCar], vehicles, carId: TEST_CAR_ID });

    await signInWithTesla();

    expect(await screen.findByText('Aurora is reconnected')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('Previous');
  });

  test('lets an account at the limit link its car through another Tesla account', async () => {
    const vehicles = [buildTeslaVehicle('Aurora', { carId: TEST_CAR_ID }), comet];
    const cars = [expiredCar, ...buildCars(4).map((car) => ({ ...car, id: `other-${car.id}` }))];
    await renderLinkCar({ cars, vehicles, carId: TEST_CAR_ID });
    await signInWithTesla();

    await toggleVehicle('Aurora');

    expect(screen.getByRole('button', { name: 'Link 1 car' })).toBeEnabled();
  });
});

test('an account without a car gets from the gate to the tabs', async () => {
  const api = createMemoryApi();
  addTeslaRoutes(api, { cars: [], vehicles: [comet] });
  await renderApp({ api, adapters: { webBrowser } });
  await signInWithTesla();

  await pressButton('Link 1 car');

  expect(await screen.findByRole('tab', { name: 'Trips' })).toBeOnTheScreen();
});
