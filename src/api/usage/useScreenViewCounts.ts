import { NavigationContainerRefContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

import { useServices } from '@/services';

import { useAccount } from '../account/hooks';

const REPORT_INTERVAL_MS = 60_000;

/**
 * Counts views by route name while the user gives usage consent, and reports them every REPORT_INTERVAL_MS and when
 * the app leaves the foreground. Counts are never stored: a withdrawal or a failed report discards them.
 */
export function useScreenViewCounts(): void {
  const { api } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const hasConsent = useAccount().data?.consent.usage;

  useEffect(() => {
    if (!hasConsent || !navigation) return;
    const viewCounts = new Map<string, number>();
    let lastRouteKey: string | undefined;

    const countView = (): void => {
      const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
      if (!route || route.key === lastRouteKey) return;
      lastRouteKey = route.key;
      viewCounts.set(route.name, (viewCounts.get(route.name) ?? 0) + 1);
    };

    const reportViews = (): void => {
      const screens = Array.from(viewCounts, ([screen, viewCount]) => ({ screen, viewCount }));
      viewCounts.clear();
      if (screens.length > 0) api.usage.reportScreenViews(screens).catch(() => undefined);
    };

    countView();
    const timer = setInterval(reportViews, REPORT_INTERVAL_MS);
    const unsubscribers = [
      navigation.addListener('ready', countView),
      navigation.addListener('state', countView),
      focusManager.subscribe((isFocused) => !isFocused && reportViews()),
    ];
    return () => {
      clearInterval(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [api, navigation, hasConsent]);
}
