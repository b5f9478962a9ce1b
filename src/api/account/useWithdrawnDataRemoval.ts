import { useEffect, useRef } from 'react';

import { useServices } from '@/services';
import { clearNoteDrafts } from '@/store/noteDrafts';

import { queryKeys } from '../queryKeys';
import { useAccount } from './hooks';

const STORED_CATEGORIES = ['location', 'trips', 'diagnostics'] as const;

/** Removes this device's copies when a consent category is turned off, here or on another device. */
export function useWithdrawnDataRemoval(): void {
  const { files, queryClient } = useServices();
  const consent = useAccount().data?.consent;
  const previousConsentRef = useRef(consent);

  useEffect(() => {
    const previousConsent = previousConsentRef.current;
    previousConsentRef.current = consent;
    const withdrawn = STORED_CATEGORIES.filter((category) => previousConsent?.[category] && !consent?.[category]);
    if (!consent || withdrawn.length === 0) return;

    // An invalidated query would keep its data, in the offline copy too, until its screen opens again.
    for (const queryKey of [queryKeys.logbooks, queryKeys.snapshots, queryKeys.checks]) {
      void queryClient.resetQueries({ queryKey });
    }
    files.clearSharedFiles();
    if (withdrawn.includes('trips')) clearNoteDrafts();
  }, [consent, files, queryClient]);
}
