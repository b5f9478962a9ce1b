import { getCalendars, getLocales } from 'expo-localization';
import { useEffect } from 'react';

import { useIsOffline } from '@/store/connection';
import { getDefaultUnits } from '@/utils/units';

import type { Account, AccountUpdate } from './api';
import { useAccount, useUpdateAccount } from './hooks';

/** A region can also be a numeric area such as 419, which is no energy zone. */
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

export function getDeviceUnits(): Account['units'] {
  return getDefaultUnits(getLocales()[0].regionCode);
}

function getDeviceDefaults(): AccountUpdate {
  const { regionCode } = getLocales()[0];
  return {
    timezone: getCalendars()[0].timeZone,
    units: getDeviceUnits(),
    energyZone: regionCode?.match(COUNTRY_CODE_PATTERN)?.[0],
  };
}

/** Gives an account that has not passed Consent the device's time zone, units and region; again after an outage. */
export function useDeviceDefaults(): void {
  const isNewAccount = useAccount().data?.isConsentReviewed === false;
  const isOffline = useIsOffline();
  const { mutate: updateAccount } = useUpdateAccount();

  useEffect(() => {
    if (isNewAccount && !isOffline) {
      updateAccount(getDeviceDefaults());
    }
  }, [isNewAccount, isOffline, updateAccount]);
}
