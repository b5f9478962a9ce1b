import { useEffect } from 'react';

import type { Alert } from '@/api/alerts/api';
import { ApiError } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { type Services, useServices } from '@/services';

import { cancelDisabledAlerts, deliverAlerts } from './delivery';
import type { PushPermission } from './Push';

function reportFailure(error: unknown): void {
  // After a failed request the alert is still pending, and the next collection repeats it.
  if (!(error instanceof ApiError)) console.warn('Failed to update a notification', error);
}

/** Returns the unsubscribe function. */
function subscribeToAlerts(services: Services): () => void {
  const { api, live, push, queryClient } = services;
  let registration: Promise<PushPermission> | undefined;

  const refetchAlerts = (): void => void queryClient.invalidateQueries({ queryKey: queryKeys.alerts });

  async function receiveAlerts(alerts: Alert[]): Promise<void> {
    if (alerts.length === 0) return;
    // The first alert asks for permission, at most once a launch.
    registration ??= push.register();
    await registration.catch(reportFailure);
    await deliverAlerts(services, alerts).catch(reportFailure);
    refetchAlerts();
  }

  function collectAlerts(): void {
    api.alerts.listPendingAlerts().then(receiveAlerts, reportFailure);
    cancelDisabledAlerts(services).catch(reportFailure);
  }

  const unsubscribers = [
    live.subscribe('alert', (alert) => void receiveAlerts([alert])),
    // The socket also connects each time the app returns to the foreground.
    live.subscribe('connect', collectAlerts),
    push.onReceive(refetchAlerts),
  ];
  collectAlerts();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Turns the server's alerts into notifications while an account is signed in. */
export function useAlertDelivery(): void {
  const services = useServices();
  useEffect(() => subscribeToAlerts(services), [services]);
}
