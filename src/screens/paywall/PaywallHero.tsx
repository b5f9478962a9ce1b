import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSelectedCar } from '@/api/cars/hooks';
import { CarIllustration, HeroSurface, Text } from '@/components';
import { spacing } from '@/theme';

const MAX_CAR_WIDTH = 380;
const GLOW = { x: 0.5, y: 0.72, radiusX: 0.7, radiusY: 0.42 };

export function PaywallHero({ overline, title }: { overline: string; title: string }): ReactElement {
  const { width } = useWindowDimensions();
  const model = useSelectedCar()?.model ?? 'S';
  return (
    <HeroSurface shape="header" glow={GLOW} style={styles.hero}>
      <Text variant="overline" color="textSecondary" align="center">
        {overline}
      </Text>
      <Text role="heading" variant="displaySmall" align="center">
        {title}
      </Text>
      <CarIllustration model={model} width={Math.min(MAX_CAR_WIDTH, width * 0.94)} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.lg },
});
