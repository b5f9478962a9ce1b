import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { widgetsDirectory } from 'expo-widgets';

import type { WidgetCar } from '../props';

const IMAGE_MODULES: Record<WidgetCar['model'], number> = {
  S: require('../../../assets/cars/model-s-small.png'),
  3: require('../../../assets/cars/model-3-small.png'),
  X: require('../../../assets/cars/model-x-small.png'),
  Y: require('../../../assets/cars/model-y-small.png'),
  Cybertruck: require('../../../assets/cars/cybertruck-small.png'),
};

/** Copies the illustration of `model` to the App Group, where the widget extension can read it. Returns its URI. */
export async function copyCarImage(model: WidgetCar['model']): Promise<string> {
  const destination = new File(widgetsDirectory, `car-${model}.png`);
  if (!destination.exists) {
    const asset = await Asset.fromModule(IMAGE_MODULES[model]).downloadAsync();
    await new File(asset.localUri ?? asset.uri).copy(destination, { overwrite: true });
  }
  return destination.uri;
}
