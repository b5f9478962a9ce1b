import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';

import { isLiveActivityRunning, startLiveActivity, stopLiveActivity } from './liveActivity';

interface LiveActivityControl {
  /** Undefined until the system has answered. */
  isRunning: boolean | undefined;
  /** The last start was refused, because Live Activities or notifications are off in the system settings. */
  isDenied: boolean;
  isPending: boolean;
  error: Error | null;
  setRunning(isRunning: boolean): void;
}

/** The state and the handler of a "Show on Lock Screen" switch. */
export function useLiveActivity(sessionId: string): LiveActivityControl {
  const services = useServices();
  const { data: isRunning, refetch } = useQuery({
    queryKey: ['liveActivity', sessionId],
    queryFn: () => isLiveActivityRunning(services, sessionId),
    // The user can dismiss the activity while the app is in the background.
    staleTime: 0,
    meta: { persist: false },
  });
  const mutation = useMutation({
    mutationFn: async (shouldRun: boolean) =>
      shouldRun ? startLiveActivity(services, sessionId) : stopLiveActivity(services, sessionId),
    onSettled: () => refetch(),
  });
  return {
    isRunning,
    isDenied: mutation.data === 'denied',
    isPending: mutation.isPending,
    error: mutation.error,
    setRunning: mutation.mutate,
  };
}
