import { carWidget } from './android/CarWidget';
import { androidChargeActivities } from './android/chargeActivities';
import type { ExternalSurfaces } from './surfaces';

export const nativeSurfaces: ExternalSurfaces = {
  widgets: {
    show: async (props) => carWidget.updateSnapshot(props),
    redraw: () => carWidget.reload(),
  },
  chargeActivities: androidChargeActivities,
};
