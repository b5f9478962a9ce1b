import type { ReactElement } from 'react';

import { AccountRoot } from './root/AccountRoot';
import { AppProviders } from './root/AppProviders';
import { useStartup } from './root/useStartup';
import type { Services } from './services';

export function App({ services }: { services: Services }): ReactElement | null {
  const isReady = useStartup(services);
  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <AccountRoot />
    </AppProviders>
  );
}
