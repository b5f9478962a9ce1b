import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import type { TeslaAuthorization, TeslaAuthorizationResult } from '@/api/tesla/api';
import { useCompleteAuthorization, useStartAuthorization } from '@/api/tesla/hooks';
import { showToast } from '@/components';
import { triggerHaptic } from '@/utils/haptics';

import { AuthorizationStep } from './AuthorizationStep';
import { ChooseCarsStep } from './ChooseCarsStep';
import { IntroStep } from './IntroStep';
import { useLinkErrorMessage } from './useLinkErrorMessage';

type Step =
  | { name: 'intro'; errorMessage?: string }
  | { name: 'authorization'; authorization: TeslaAuthorization }
  | { name: 'choose'; accountId: string };

interface LinkFlowProps {
  carToReconnect?: Car;
  /** `onBack` is undefined on the first step. */
  renderHeader(onBack?: () => void): ReactNode;
  /** Shown under the first step's main button. */
  introActions?: ReactNode;
  onDone?(): void;
}

export function LinkFlow({ carToReconnect, renderHeader, introActions, onDone }: LinkFlowProps): ReactElement {
  const { t } = useTranslation('link');
  const getErrorMessage = useLinkErrorMessage();
  const [step, setStep] = useState<Step>({ name: 'intro' });
  const start = useStartAuthorization();
  const complete = useCompleteAuthorization();

  const showIntro = () => setStep({ name: 'intro' });
  const showError = (error: Error) => setStep({ name: 'intro', errorMessage: getErrorMessage(error) });

  function finishFlow(message: string): void {
    triggerHaptic('success');
    showToast(message);
    onDone?.();
  }

  function startAuthorization(): void {
    showIntro();
    start.mutate(undefined, {
      onSuccess: (authorization) => setStep({ name: 'authorization', authorization }),
      onError: showError,
    });
  }

  function completeAuthorization(result: TeslaAuthorizationResult): void {
    showIntro();
    complete.mutate(result, {
      onSuccess: ({ id, carIds }) =>
        carToReconnect && carIds.includes(carToReconnect.id)
          ? finishFlow(t('reconnected', { name: carToReconnect.name }))
          : setStep({ name: 'choose', accountId: id }),
      onError: showError,
    });
  }

  switch (step.name) {
    case 'intro':
      return (
        <IntroStep
          header={renderHeader()}
          carToReconnect={carToReconnect}
          errorMessage={step.errorMessage}
          isLoading={start.isPending || complete.isPending}
          actions={introActions}
          onContinue={startAuthorization}
        />
      );
    case 'authorization':
      return (
        <AuthorizationStep
          authorization={step.authorization}
          onGrant={completeAuthorization}
          onDeny={() => setStep({ name: 'intro', errorMessage: t('authorization.denied') })}
          onRetry={startAuthorization}
          onClose={showIntro}
        />
      );
    case 'choose':
      return (
        <ChooseCarsStep
          header={renderHeader(showIntro)}
          accountId={step.accountId}
          onBack={showIntro}
          onSignInAgain={startAuthorization}
          onLinked={(cars) => finishFlow(t('linked', { count: cars.length, name: cars[0]?.name }))}
        />
      );
  }
}
