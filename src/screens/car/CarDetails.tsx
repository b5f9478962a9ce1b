import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import type { CarStatus } from '@/api/cars/useCarStatus';
import { ApiError, isOfflineError } from '@/api/errors';
import { EmptyState, ErrorState } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { CarLinkBanner } from '@/screens/link/CarLinkBanner';

import { CarTiles } from './CarTiles';
import { TileSkeletons } from './TileSkeletons';

interface CarDetailsProps {
  car: Car;
  status: CarStatus;
  onRetry: () => void;
}

/** Everything under or beside the hero. */
export function CarDetails({ car, status, onRetry }: CarDetailsProps): ReactElement {
  const { t } = useTranslation('car');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { snapshot, error, isLoading, source } = status;
  const isLinkExpired = car.status === 'token_expired';
  const isErrorReportedElsewhere =
    (snapshot !== undefined && isOfflineError(error)) || (isLinkExpired && isLinkExpiredError(error));

  return (
    <>
      <CarLinkBanner car={car} />
      {error && !isErrorReportedElsewhere && (
        <ErrorState
          title={t(snapshot ? 'refreshError' : 'loadError', { name: car.name })}
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      )}
      {isLoading && <TileSkeletons />}
      {snapshot?.state === 'unknown' && !isLinkExpired && (
        <EmptyState
          icon="hourglass-outline"
          title={t('waiting.title', { name: car.name })}
          message={t('waiting.message')}
          action={{
            label: t('waiting.checkSetup'),
            onPress: () => navigation.navigate('CarSettings', { carId: car.id }),
          }}
        />
      )}
      {snapshot && snapshot.state !== 'unknown' && <CarTiles car={car} snapshot={snapshot} source={source} />}
    </>
  );
}

function isLinkExpiredError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 403;
}
