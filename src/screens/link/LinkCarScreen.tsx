import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCars } from '@/api/cars/hooks';
import { ScreenHeader, StepHeader } from '@/components';
import type { RootScreenProps } from '@/navigation/types';

import { AccountLink } from '../account/links';
import { ONBOARDING_STEP_COUNT } from '../onboarding/SignInLayout';
import { LinkFlow } from './LinkFlow';

/** Adds cars, or reconnects the car `carId`. */
export function LinkCarScreen({ route, navigation }: RootScreenProps<'LinkCar'>): ReactElement {
  const { t } = useTranslation('link');
  const carToReconnect = useCars().data?.find(({ id }) => id === route.params?.carId);
  const title = t(carToReconnect ? 'header.reconnect' : 'header.link');
  return (
    <LinkFlow
      carToReconnect={carToReconnect}
      renderHeader={(onBack) => <ScreenHeader title={title} onBack={onBack ?? navigation.goBack} />}
      onDone={navigation.goBack}
    />
  );
}

/** The last step of onboarding. The tabs replace it as soon as the account has a car. */
export function LinkCarGate(): ReactElement {
  return (
    <LinkFlow
      renderHeader={(onBack) => (
        <StepHeader step={ONBOARDING_STEP_COUNT} stepCount={ONBOARDING_STEP_COUNT} onBack={onBack} />
      )}
      introActions={<AccountLink />}
    />
  );
}
