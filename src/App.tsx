import type { ReactElement } from 'react';

import { AccountRoot } from './root/AccountRoot';
import { AppProviders } from './root/AppProviders';
import { DemoRoot } from './root/DemoRoot';
import { useStartup } from './root/useStartup';
import { useCheckLinks } from './screens/checks/checkLinks';
import type { Services } from './services';
import { useDemoModeStore } from './store/demoMode';

export function App({ services }: { services: Services }): ReactElement | null {
  const isReady = useStartup(services);
  const isDemoActive = useDemoModeStore((state) => state.isActive);
  useCheckLinks();
  if (!isReady) {
    return null;
  }
  return <AppProviders services={services}>{isDemoActive ? <DemoRoot /> : <AccountRoot />}</AppProviders>;
}
