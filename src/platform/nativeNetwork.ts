import NetInfo from '@react-native-community/netinfo';

import type { Network } from './network';

// By default NetInfo probes a third-party host; the app's own requests already show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: Network = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
