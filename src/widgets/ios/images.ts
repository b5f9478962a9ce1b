import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import type { WidgetCar } from '../props';

const CAR_IMAGES: Record<WidgetCar['model'], number> = {
  S: require('../../../assets/cars/model-s-small.png'),
  3: require('../../../assets/cars/model-3-small.png'),
  X: require('../../../assets/cars/model-x-small.png'),
  Y: require('../../../assets/cars/model-y-small.png'),
  Cybertruck: require('../../../assets/cars/cybertruck-small.png'),
};

// A Live Activity does not draw an image whose resolution exceeds its own size.
const LOGO_IMAGE: number = require('../../../assets/logo-small.png');

/** Copies `image` to the App Group, where the widget extension can read it. Returns its URI, or '' on failure. */
async function copyImage(image: number, fileName: string): Promise<string> {
  try {
    const destination = new File(widgetsDirectory, fileName);
    if (!destination.exists) {
      const asset = await Asset.fromModule(image).downloadAsync();
      await new File(asset.localUri ?? asset.uri).copy(destination, { overwrite: true });
    }
    return destination.uri;
  } catch {
    // The values matter more than an image, which a layout leaves out.
    return '';
  }
}

export function copyCarImage(model: WidgetCar['model']): Promise<string> {
  return copyImage(CAR_IMAGES[model], `car-${model}.png`);
}

export function copyLogoImage(): Promise<string> {
  return copyImage(LOGO_IMAGE, 'logo.png');
}
