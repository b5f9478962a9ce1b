import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from './storage';

interface NoteDraftState {
  /** The trip notes that the server has not confirmed yet, by trip id. */
  drafts: Record<string, string>;
}

export const useNoteDraftStore = create<NoteDraftState>()(
  persist((): NoteDraftState => ({ drafts: {} }), { name: 'noteDrafts', storage: storeStorage }),
);

export function setNoteDraft(tripId: string, note: string): void {
  useNoteDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [tripId]: note } }));
}

export function getNoteDraft(tripId: string): string | undefined {
  return useNoteDraftStore.getState().drafts[tripId];
}

export function removeNoteDraft(tripId: string): void {
  useNoteDraftStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([id]) => id !== tripId)),
  }));
}

export function clearNoteDrafts(): void {
  useNoteDraftStore.setState({ drafts: {} });
}
