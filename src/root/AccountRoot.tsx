import type { ReactElement } from 'react';

import { useDeviceDefaults } from '@/api/account/useDeviceDefaults';
import { useWithdrawnDataRemoval } from '@/api/account/useWithdrawnDataRemoval';
import { useEntitlementUpdates } from '@/api/subscription/hooks';
import { useNoteDraftSync } from '@/api/trips/hooks';
import { useScreenViewCounts } from '@/api/usage/useScreenViewCounts';
import { linking } from '@/navigation/linking';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { SignedInNavigator } from '@/navigation/SignedInNavigator';
import { SignedOutNavigator } from '@/navigation/SignedOutNavigator';
import { useAlertDelivery } from '@/push/useAlertDelivery';
import { CheckSheet } from '@/screens/checks/CheckSheet';
import { useIsOffline } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { useExternalCacheSync } from '@/widgets/useExternalCacheSync';

import { BannerFrame } from './BannerFrame';
import { ErrorBoundary } from './ErrorBoundary';
import { OfflineBanner } from './OfflineBanner';
import { useLiveUpdates } from './useLiveUpdates';
import { useNetworkStatus } from './useNetworkStatus';

/** The app on the real server: sign-in, or the signed-in account's screens. */
export function AccountRoot(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  useNetworkStatus();
  return (
    <ErrorBoundary>
      {isSignedIn ? (
        <SignedInRoot />
      ) : (
        <NavigationRoot>
          <SignedOutNavigator />
          <CheckSheet isSignedOut />
        </NavigationRoot>
      )}
    </ErrorBoundary>
  );
}

/** Hooks that run for as long as an account is signed in belong here. */
function SignedInRoot(): ReactElement {
  const isOffline = useIsOffline();
  useLiveUpdates();
  useAlertDelivery();
  useExternalCacheSync();
  useNoteDraftSync();
  useDeviceDefaults();
  useEntitlementUpdates();
  useWithdrawnDataRemoval();
  return (
    <NavigationRoot linking={linking}>
      <BannerFrame banner={isOffline ? <OfflineBanner /> : null}>
        <SignedInNavigator />
      </BannerFrame>
      <CheckSheet />
      <ScreenViewCounter />
    </NavigationRoot>
  );
}

/** Must be inside the navigation container. */
function ScreenViewCounter(): null {
  useScreenViewCounts();
  return null;
}
