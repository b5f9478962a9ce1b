import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from './viewCapture';

export const nativeViewCapture: ViewCapture = {
  // A base64 result leaves no temporary file that sign-out would have to erase.
  async capturePng(view) {
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
};
