import type { ChargeActivityProps } from '@/widgets/props';
import type { ExternalSurfaces } from '@/widgets/surfaces';

/** Draws no widget, and keeps the running charge activities in memory. */
export function createMemorySurfaces({ isPermitted = true } = {}): ExternalSurfaces {
  const activities = new Map<string, ChargeActivityProps>();
  const storeActivity = async (props: ChargeActivityProps) => void activities.set(props.sessionId, props);
  return {
    widgets: { show: async () => undefined, redraw: () => undefined },
    chargeActivities: {
      requestPermission: async () => isPermitted,
      listRunning: async () => [...activities.values()].filter(({ isActive }) => isActive),
      start: storeActivity,
      update: storeActivity,
      finish: storeActivity,
      remove: async (sessionId) => void activities.delete(sessionId),
      removeAll: async () => activities.clear(),
    },
  };
}
