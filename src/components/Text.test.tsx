import { screen } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/renderScreen';

import { MaxFontScaleContext, Text } from './Text';

test.each([
  ['bodyLarge', 1.3],
  ['displayLarge', 1.2],
] as const)('%s text under a limit of 1.3 grows to %f', async (variant, expected) => {
  await renderScreen(
    <MaxFontScaleContext value={1.3}>
      <Text variant={variant}>Aurora</Text>
    </MaxFontScaleContext>,
  );

  expect(screen.getByText('Aurora')).toHaveProp('maxFontSizeMultiplier', expected);
});
