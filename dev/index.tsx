import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/App';
import { defineBackgroundRefresh } from '@/services/backgroundRefresh';

import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();
void servicesPromise.then(defineBackgroundRefresh);

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
