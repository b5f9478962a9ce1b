import type { ReactElement } from 'react';
import { Image, type ImageSourcePropType, type ImageStyle, type StyleProp } from 'react-native';

export type CarModel = 'S' | '3' | 'X' | 'Y' | 'Cybertruck';

/** The viewBox that all five illustrations share. */
export const CAR_VIEW_BOX = { width: 1200, height: 420 };

/** Up to this width the small image is used, because Android aliases an image that it scales down by much. */
const MAX_SMALL_WIDTH = 140;

const IMAGES: Record<CarModel, Record<'small' | 'large', ImageSourcePropType>> = {
  S: { small: require('../../assets/cars/model-s-small.png'), large: require('../../assets/cars/model-s.png') },
  3: { small: require('../../assets/cars/model-3-small.png'), large: require('../../assets/cars/model-3.png') },
  X: { small: require('../../assets/cars/model-x-small.png'), large: require('../../assets/cars/model-x.png') },
  Y: { small: require('../../assets/cars/model-y-small.png'), large: require('../../assets/cars/model-y.png') },
  Cybertruck: {
    small: require('../../assets/cars/cybertruck-small.png'),
    large: require('../../assets/cars/cybertruck.png'),
  },
};

interface CarIllustrationProps {
  model: CarModel;
  /** Includes the margins: a Model Y fills about 80% of it, a Cybertruck about 95%. */
  width: number;
  style?: StyleProp<ImageStyle>;
}

export function CarIllustration({ model, width, style }: CarIllustrationProps): ReactElement {
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      testID={`car-illustration-${model}`}
      source={IMAGES[model][width <= MAX_SMALL_WIDTH ? 'small' : 'large']}
      style={[{ width, height: (width * CAR_VIEW_BOX.height) / CAR_VIEW_BOX.width }, style]}
    />
  );
}
