import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Render `view` at the screen's pixel density. On Android it needs `collapsable={false}`. */
  capturePng(view: ComponentRef<typeof View>): Promise<Uint8Array<ArrayBuffer>>;
}
