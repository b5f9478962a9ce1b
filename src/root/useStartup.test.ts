import { renderHook, waitFor } from '@testing-library/react-native';
import { useFonts } from 'expo-font';

import { createTestServices } from '@dev/testing/createTestServices';

import { useStartup } from './useStartup';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

test('the app starts when a font fails to load', async () => {
  jest.mocked(useFonts).mockReturnValue([false, new Error('Cannot load ionicons')]);
  const { services } = createTestServices();

  const { result } = await renderHook(() => useStartup(services));

  await waitFor(() => expect(result.current).toBe(true));
});
