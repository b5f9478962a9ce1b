import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { type ComponentType, createElement, isValidElement, type ReactElement } from 'react';

import { getAccountQueryOptions } from '@/api/account/hooks';
import { getCarsQueryOptions } from '@/api/cars/hooks';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { RootStackParamList } from '@/navigation/types';
import { AppProviders } from '@/root/AppProviders';
import { startSession } from '@/services/session';
import { fontAssets } from '@/theme';

import { TEST_TOKEN } from '../api/fixtures/auth';
import { createTestServices, type TestServices, type TestServicesOptions } from './createTestServices';

const Stack = createNativeStackNavigator();

interface RenderScreenOptions extends TestServicesOptions {
  /** The screen's route parameters. */
  params?: object;
  /** Routes that the screen may open. They render nothing; `getCurrentRoute` reports them. */
  routes?: string[];
}

interface RenderedScreen extends TestServices {
  /** `name` is 'Screen' at first, and 'Previous' after the screen goes back. */
  getCurrentRoute(): { name: string; params?: object } | undefined;
}

function EmptyScreen(): null {
  return null;
}

/**
 * Renders one screen with all providers, signed in, against the in-memory API. As in the app, the fonts, the account
 * and the cars are loaded first. Pass a component instead of an element if it takes `route` and `navigation` props.
 */
export async function renderScreen<Props extends object>(
  content: ReactElement | ComponentType<Props>,
  { params, routes = [], ...options }: RenderScreenOptions = {},
): Promise<RenderedScreen> {
  const testServices = createTestServices(options);
  const { services } = testServices;
  await loadAsync(fontAssets);
  await startSession(services, TEST_TOKEN);
  await services.queryClient.prefetchQuery(getAccountQueryOptions(services.api));
  await services.queryClient.prefetchQuery(getCarsQueryOptions(services.api));

  const navigation = createNavigationContainerRef<RootStackParamList>();
  await render(
    <AppProviders services={services}>
      <NavigationRoot ref={navigation} initialState={{ routes: [{ name: 'Previous' }, { name: 'Screen', params }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Screen">
            {(props) => (isValidElement(content) ? content : createElement(content as ComponentType<object>, props))}
          </Stack.Screen>
          {['Previous', ...routes].map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationRoot>
    </AppProviders>,
  );
  return { ...testServices, getCurrentRoute: () => navigation.getCurrentRoute() };
}
