import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from './storage';

/** One active session for each car of an account. */
const MAX_CHARGE_COUNT = 5;

interface AutoStartState {
  /** The sessions whose Live Activity must not start by itself again, because the user may have dismissed it. */
  chargeIds: string[];
  recordAutoStart(chargeId: string): void;
}

export const useAutoStartStore = create<AutoStartState>()(
  persist(
    (set) => ({
      chargeIds: [],
      recordAutoStart: (chargeId) =>
        set(({ chargeIds }) => ({ chargeIds: [...new Set([chargeId, ...chargeIds])].slice(0, MAX_CHARGE_COUNT) })),
    }),
    { name: 'liveActivityAutoStart', storage: storeStorage },
  ),
);
