import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '@/store/connection';
import { getNoteDraft, removeNoteDraft, useNoteDraftStore } from '@/store/noteDrafts';

import { ApiError } from '../errors';
import { useUpdateTrip } from './mutations';

interface NoteDraftSender {
  /** Does nothing without a draft. A draft that fails to send is kept, and `error` says why. */
  sendDraft: (tripId: string) => Promise<void>;
  error: Error | null;
  /** The note that the last request saved. */
  savedNote: string | undefined;
}

export function useNoteDraftSender(): NoteDraftSender {
  const { mutateAsync, error, data } = useUpdateTrip();
  const sendDraft = useCallback(
    async (tripId: string) => {
      const note = getNoteDraft(tripId);
      if (note === undefined) return;
      try {
        await mutateAsync({ tripId, note });
        // The user may have typed on during the request.
        if (getNoteDraft(tripId) === note) removeNoteDraft(tripId);
      } catch (sendError) {
        const isTripDeleted = sendError instanceof ApiError && sendError.status === 404;
        if (isTripDeleted) removeNoteDraft(tripId);
      }
    },
    [mutateAsync],
  );
  return { sendDraft, error, savedNote: data?.note };
}

/** Sends every draft at launch, when the connection returns, and when the app leaves or enters the foreground. */
export function useNoteDraftSync(): void {
  const { sendDraft } = useNoteDraftSender();
  const isOffline = useIsOffline();
  const { onFinishHydration, hasHydrated } = useNoteDraftStore.persist;
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated);

  useEffect(() => {
    if (isOffline || !isHydrated) return;
    const sendAllDrafts = () => Object.keys(useNoteDraftStore.getState().drafts).forEach((id) => void sendDraft(id));
    sendAllDrafts();
    const subscription = AppState.addEventListener('change', sendAllDrafts);
    return () => subscription.remove();
  }, [isOffline, isHydrated, sendDraft]);
}
