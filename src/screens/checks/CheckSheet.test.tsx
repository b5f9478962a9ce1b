import { createMemoryApi } from '@dev/api';
import { addCheckRoutes, buildCarCheck, buildChecks } from '@dev/api/fixtures/checks';
import { FakeSpeech } from '@dev/standIns/FakeSpeech';
import { renderApp } from '@dev/testing/renderApp';
import { renderScreen } from '@dev/testing/renderScreen';
import { pressButton } from '@dev/testing/userActions';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { Checks } from '@/api/checks/api';
import { queryKeys } from '@/api/queryKeys';
import { type CheckRequest, openCheck } from '@/store/checkRequest';
import { useSelectedCarStore } from '@/store/selectedCar';

import { CheckSheet } from './CheckSheet';
import { VoiceShortcutsScreen } from './VoiceShortcutsScreen';

const STATUS_ANSWER = 'Aurora is parked. Two minutes ago it was at 68% and locked.';
const OFFLINE_ANSWER =
  'Joulebook is offline, so this is the last saved update from Aurora. Two minutes ago it was at 68% and locked.';
const TWO_CARS = { cars: [buildCarCheck(), buildCarCheck({ id: 'car-2', name: 'Comet' })] };

async function renderSheet(checks: Partial<Checks> = {}) {
  const api = createMemoryApi();
  addCheckRoutes(api, checks);
  const speech = new FakeSpeech();
  return { ...(await renderScreen(<CheckSheet />, { api, adapters: { speech } })), speech };
}

function sendCheckRequest(request: CheckRequest = {}) {
  return act(async () => openCheck(request));
}

describe('answers', () => {
  it.each([
    ['status', 'it was at 68% and locked.'],
    ['battery', 'it was at 68%, with 313 km of range.'],
    ['locks', 'it was locked, and all four windows were closed.'],
    ['charging', 'it was at 68%. No charge has been recorded yet.'],
    ['tires', 'all four tires were at 2.9 bar.'],
  ])('adds the age to the %s answer', async (topic, report) => {
    await renderSheet();

    await sendCheckRequest({ topic });

    expect(await screen.findByText(`Aurora is parked. Two minutes ago ${report}`)).toBeOnTheScreen();
  });

  it('answers for the selected car by default', async () => {
    useSelectedCarStore.setState({ carId: 'car-2' });
    await renderSheet(TWO_CARS);

    await sendCheckRequest();

    expect(await screen.findByText(/^Comet is parked/)).toBeOnTheScreen();
  });

  it.each(['car-2', ' comet '])('finds the car %p', async (car) => {
    await renderSheet(TWO_CARS);

    await sendCheckRequest({ car });

    expect(await screen.findByText(/^Comet is parked/)).toBeOnTheScreen();
  });

  it('names an unknown topic and offers the known ones', async () => {
    await renderSheet();
    await sendCheckRequest({ topic: 'weather' });
    expect(await screen.findByText('Joulebook has no check called “weather”. Choose one below.')).toBeOnTheScreen();

    await pressButton('Status');

    expect(screen.getByText(STATUS_ANSWER)).toBeOnTheScreen();
  });

  it('names an unknown car instead of answering for another', async () => {
    await renderSheet();
    await sendCheckRequest({ car: 'Comet' });
    expect(await screen.findByText('No linked car is called “Comet”. Choose one below.')).toBeOnTheScreen();

    await pressButton('Aurora');

    expect(screen.getByText(STATUS_ANSWER)).toBeOnTheScreen();
  });

  it.each(['no_car', 'no_subscription'] as const)("shows the server's message for %s", async (unavailableReason) => {
    await renderSheet({ unavailableReason, unavailableMessage: 'Open Joulebook.', cars: [] });

    await sendCheckRequest();

    expect(await screen.findByText('Open Joulebook.')).toBeOnTheScreen();
  });
});

describe('without the server', () => {
  it('answers from the saved copy and says so', async () => {
    const { api, services } = await renderSheet();
    services.queryClient.setQueryData(queryKeys.checks, buildChecks());
    api.failAll('offline');

    await sendCheckRequest();

    expect(await screen.findByText(OFFLINE_ANSWER)).toBeOnTheScreen();
  });

  it('answers from the saved copy when the response is slow', async () => {
    const { services } = await renderSheet();
    services.queryClient.setQueryData(queryKeys.checks, buildChecks());
    jest.spyOn(services.api.checks, 'getChecks').mockReturnValue(new Promise(() => undefined));

    await sendCheckRequest();

    expect(await screen.findByText(OFFLINE_ANSWER)).toBeOnTheScreen();
  });

  it('offers a retry when there is no saved copy', async () => {
    const { api } = await renderSheet();
    api.failAll('offline');
    await sendCheckRequest();
    expect(await screen.findByText(/has no saved answer yet/)).toBeOnTheScreen();
    api.recover();

    await pressButton('Retry');

    expect(await screen.findByText(STATUS_ANSWER)).toBeOnTheScreen();
  });
});

describe('speech', () => {
  it('is silent until the user asks for it', async () => {
    const { speech } = await renderSheet();
    await sendCheckRequest();
    await screen.findByText(STATUS_ANSWER);
    expect(speech.spokenTexts).toEqual([]);

    await pressButton('Read aloud');

    expect(speech.spokenTexts).toEqual([STATUS_ANSWER]);
  });

  it('speaks the new answer once, not the saved copy or a later update', async () => {
    const { services, speech } = await renderSheet();
    const otherChecks = buildChecks({ cars: [buildCarCheck({ name: 'Comet' })] });
    services.queryClient.setQueryData(queryKeys.checks, otherChecks);

    await sendCheckRequest({ shouldSpeak: true });
    await screen.findByText(STATUS_ANSWER);
    await act(async () => services.queryClient.setQueryData(queryKeys.checks, otherChecks));

    await screen.findByText(/^Comet is parked/);
    expect(speech.spokenTexts).toEqual([STATUS_ANSWER]);
  });

  it('stops on request', async () => {
    const { speech } = await renderSheet();
    await sendCheckRequest({ shouldSpeak: true });

    await pressButton('Stop reading');

    expect(speech.isSpeaking).toBe(false);
  });

  it('stops when the sheet closes', async () => {
    const { speech } = await renderSheet();
    await sendCheckRequest({ shouldSpeak: true });
    await screen.findByText(STATUS_ANSWER);

    await pressButton('Done');

    expect(speech.isSpeaking).toBe(false);
  });

  it('reports a failure of the speech engine', async () => {
    const { speech } = await renderSheet();
    speech.error = new Error('No voice is installed');

    await sendCheckRequest({ shouldSpeak: true });

    expect(await screen.findByText('This device couldn’t read the answer aloud.')).toBeOnTheScreen();
  });
});

describe('cold start from a link', () => {
  beforeEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue('joulebook://check?topic=status'));
  afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

  it('opens the answer', async () => {
    await renderApp();

    expect(await screen.findByText(STATUS_ANSWER)).toBeOnTheScreen();
  });

  it('asks a signed-out user to sign in', async () => {
    await renderApp({ isSignedIn: false });

    expect(await screen.findByText('Sign in to Joulebook to check your car.')).toBeOnTheScreen();
  });
});

it("speaks the answer to a phrase of the platform's assistant in Voice and shortcuts", async () => {
  const speech = new FakeSpeech();
  await renderScreen(
    <>
      <VoiceShortcutsScreen />
      <CheckSheet />
    </>,
    { adapters: { speech } },
  );

  await pressButton(Platform.OS === 'ios' ? /Check my car in Joulebook/ : /Open car status in Joulebook/);

  await waitFor(() => expect(speech.spokenTexts).toEqual([STATUS_ANSWER]));
});
