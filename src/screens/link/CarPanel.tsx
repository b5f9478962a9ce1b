import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CarIllustration, type CarModel, HeroSurface } from '@/components';
import { spacing } from '@/theme';

const MAX_CAR_WIDTH = 400;
const GLOW = { x: 0.5, y: 0.62, radiusX: 0.7, radiusY: 0.55 };

/** The car on a dark surface, under an optional heading. */
export function CarPanel({ model, children }: PropsWithChildren<{ model: CarModel }>): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <HeroSurface shape="panel" glow={GLOW} style={styles.panel}>
      {children}
      <CarIllustration model={model} width={Math.min(MAX_CAR_WIDTH, width * 0.86)} style={styles.car} />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  car: { alignSelf: 'center' },
});
