import { render } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { ThemeProvider } from './ThemeProvider';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

test.each(['light', 'dark'] as const)('the %s theme also applies to native views', async (preference) => {
  await render(<ThemeProvider preference={preference} />);

  expect(setColorScheme).toHaveBeenLastCalledWith(preference);
});

test('returning to the system theme removes the override', async () => {
  const { rerender } = await render(<ThemeProvider preference="dark" />);

  await rerender(<ThemeProvider preference="system" />);

  expect(setColorScheme).toHaveBeenLastCalledWith('auto');
});
