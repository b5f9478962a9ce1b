// Android resolves nativeSurfaces.android.ts instead.
import { requireNativeModule } from 'expo';

import { iosChargeActivities } from './ios/chargeActivities';
import { iosWidgets } from './ios/widgets';
import type { ExternalSurfaces, SiriCache } from './surfaces';

export const nativeSurfaces: ExternalSurfaces = {
  widgets: iosWidgets,
  chargeActivities: iosChargeActivities,
  siriCache: requireNativeModule<SiriCache>('SiriCacheModule'),
};
