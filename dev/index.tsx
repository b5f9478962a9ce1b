import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/App';

import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
