import { render } from '@testing-library/react-native';

import { App } from '@/App';
import { SESSION_TOKEN_KEY } from '@/services/sessionToken';

import { TEST_TOKEN } from '../api/fixtures/auth';
import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';

/** Launches the whole app against the in-memory API. Slower than renderScreen: use it for flows across screens. */
export async function renderApp({
  isSignedIn = true,
  ...options
}: TestServicesOptions & { isSignedIn?: boolean } = {}): Promise<TestServices> {
  const testServices = createTestServices(options);
  if (isSignedIn) {
    await testServices.services.secureStorage.setItem(SESSION_TOKEN_KEY, TEST_TOKEN);
  }
  await render(<App services={testServices.services} />);
  return testServices;
}
