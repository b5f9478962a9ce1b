import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Car } from '@/api/cars/api';
import { hasErrorCode } from '@/api/errors';
import { useTeslaVehicles } from '@/api/tesla/hooks';
import { Banner, Screen, Skeleton, SkeletonGroup } from '@/components';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { radius, spacing } from '@/theme';

import { StepHeading } from './StepHeading';
import { useLinkErrorMessage } from './useLinkErrorMessage';
import { VehiclePicker } from './VehiclePicker';

interface ChooseCarsStepProps {
  header: ReactNode;
  accountId: string;
  onBack(): void;
  onSignInAgain(): void;
  onLinked(cars: Car[]): void;
}

export function ChooseCarsStep(props: ChooseCarsStepProps): ReactElement {
  const { t } = useTranslation(['link', 'common']);
  const getErrorMessage = useLinkErrorMessage();
  const { data, error, isFetching, refetch } = useTeslaVehicles(props.accountId);
  const isExpired = hasErrorCode(error, 'link_expired');
  useAndroidBack(props.onBack);

  if (data && !isExpired) {
    return <VehiclePicker {...props} vehicles={data} onRefresh={() => refetch({ throwOnError: true })} />;
  }
  const errorAction = isExpired
    ? { label: t('choose.signInAgain'), onPress: props.onSignInAgain }
    : { label: t('common:actions.retry'), onPress: () => void refetch(), loading: isFetching };
  return (
    <Screen header={props.header}>
      <StepHeading title={t('choose.title')} />
      {error ? (
        <Banner tone="error" title={t('choose.loadFailed')} message={getErrorMessage(error)} action={errorAction} />
      ) : (
        <SkeletonGroup style={styles.skeletons}>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} height={70} borderRadius={radius.large} />
          ))}
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.sm },
});
