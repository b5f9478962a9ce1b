// Import this before any module that loads the native surfaces.
import { resetFakeSystem } from './fakeWidgetsModule';

jest.mock('expo-widgets', () => jest.requireActual('./fakeWidgetsModule'));
jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: async () => ({ granted: jest.requireActual('./fakeWidgetsModule').fakeSystem.isPermitted }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    readonly exists = true;
    readonly uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('');
    }
  },
}));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const siriCacheModule = { write: jest.fn(), clear: jest.fn() };
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'SiriCacheModule' ? siriCacheModule : expo.requireNativeModule(name),
  };
});

beforeEach(resetFakeSystem);
