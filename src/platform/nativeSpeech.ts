import * as ExpoSpeech from 'expo-speech';

import type { Speech } from './speech';

export const nativeSpeech: Speech = {
  speak: (text) =>
    new Promise((resolve, reject) =>
      ExpoSpeech.speak(text, {
        language: 'en',
        // The app's default iOS audio session is muted by the silent switch.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    ),
  stop: () => ExpoSpeech.stop(),
};
