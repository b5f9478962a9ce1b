import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

import { collectPendingAlerts } from './delivery';
import type { PushPermission } from './Push';

interface PushPermissionControl {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  requestPermission(): void;
}

export function usePushPermission(): PushPermissionControl {
  const services = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => services.push.getPermission(),
    // The user can change it in the system's settings while the app is in the background.
    staleTime: 0,
    meta: { persist: false },
  });
  const { mutate } = useMutation({
    mutationFn: async () => {
      const nextPermission = await services.push.register();
      await refetch();
      if (nextPermission === 'granted') await collectPendingAlerts(services);
    },
  });
  return { permission, requestPermission: () => mutate() };
}
