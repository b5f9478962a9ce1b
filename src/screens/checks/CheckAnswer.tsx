import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarCheck } from '@/api/checks/api';
import { useChecks } from '@/api/checks/hooks';
import { isOfflineError } from '@/api/errors';
import { Button, type HeroSurfaceProps, Skeleton, SkeletonGroup } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useNow } from '@/hooks/useNow';
import type { CheckRequest } from '@/store/checkRequest';
import { useConnectionStore } from '@/store/connection';
import { useSelectedCarStore } from '@/store/selectedCar';
import { radius } from '@/theme';

import { AnswerHeader } from './AnswerHeader';
import { CheckChoices } from './CheckChoices';
import { resolveCheck } from './resolveCheck';
import { SpokenText } from './SpokenText';

/** After this time without a response, the saved copy answers. Siri's intents use the same timeout. */
const RESPONSE_TIMEOUT_MS = 4_000;
const SKELETON_HEIGHT = 200;

function useHasElapsed(durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);
  return hasElapsed;
}

function getHeroVariant(car: CarCheck | undefined, isOffline: boolean): HeroSurfaceProps['variant'] {
  if (isOffline || car?.state === 'asleep') return 'asleep';
  return car?.state === 'charging' ? 'charging' : 'default';
}

export function CheckAnswer({ request }: { request: CheckRequest }): ReactElement {
  const { t } = useTranslation(['checks', 'common']);
  const { data: checks, error, isFetching, isFetchedAfterMount, refetch } = useChecks();
  const selectedCarId = useSelectedCarStore((state) => state.carId);
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const getErrorMessage = useErrorMessage();
  const hasTimedOut = useHasElapsed(RESPONSE_TIMEOUT_MS);
  const now = useNow();

  const canUseSavedCopy = checks !== undefined && (hasTimedOut || !hasNetwork);
  if (!isFetchedAfterMount && !canUseSavedCopy) {
    return (
      <SkeletonGroup>
        <Skeleton height={SKELETON_HEIGHT} borderRadius={radius.large} />
      </SkeletonGroup>
    );
  }

  if (!checks) {
    const text = !error || isOfflineError(error) ? t('messages.offline') : getErrorMessage(error);
    return (
      <>
        <SpokenText text={text} variant="asleep" shouldSpeakOnMount={request.shouldSpeak} />
        <Button variant="tonal" label={t('common:actions.retry')} loading={isFetching} onPress={() => void refetch()} />
      </>
    );
  }

  const isOffline = error !== null || !isFetchedAfterMount || !hasNetwork;
  const resolved = resolveCheck(request, { checks, selectedCarId, isOffline, now });
  const { car, topic, text } = resolved;
  return (
    <>
      {/* A new question is spoken again; a live update of the same answer is not. */}
      <SpokenText
        key={JSON.stringify(request)}
        text={text}
        shouldSpeakOnMount={request.shouldSpeak}
        variant={getHeroVariant(car, isOffline)}
        header={car && topic && <AnswerHeader car={car} topic={topic} />}
      />
      {checks.cars.length > 0 && <CheckChoices request={request} resolved={resolved} cars={checks.cars} />}
    </>
  );
}
