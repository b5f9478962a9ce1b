import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { detailScreens } from './screens';
import { tabs } from './tabs';
import type { RootStackParamList } from './types';

function getPaths(screens: Record<string, { path?: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).flatMap(([name, { path }]) => (path ? [[name, path]] : [])));
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['joulebook://'],
  // The default drops the link after 150 ms, which a cold start on a slow phone can exceed.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Back from a linked detail screen leads to the tabs.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPaths(tabs) }, ...getPaths(detailScreens) },
  },
};
