import { create } from 'zustand';

/** `expired` is signed out by the server rather than by the user. */
export type SessionStatus = 'loading' | 'signedIn' | 'signedOut' | 'expired';

/** Changed only by src/services/session.ts. The token itself is in secure storage. */
export const useSessionStore = create<{ status: SessionStatus }>(() => ({ status: 'loading' }));
