import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Car } from '@/api/cars/api';
import { useCars } from '@/api/cars/hooks';
import type { TeslaVehicle, TeslaVehicleList } from '@/api/tesla/api';
import { useLinkCars } from '@/api/tesla/hooks';
import { Banner, Button, Screen, Text } from '@/components';
import { spacing } from '@/theme';

import { CarLimitBanner } from './CarLimitBanner';
import { SetupSheet } from './SetupSheet';
import { StepHeading } from './StepHeading';
import { useLinkErrorMessage } from './useLinkErrorMessage';
import { isSelectable, useVehicleSelection } from './useVehicleSelection';
import { VehicleCard } from './VehicleCard';

interface VehiclePickerProps {
  header: ReactNode;
  accountId: string;
  vehicles: TeslaVehicleList;
  onRefresh(): Promise<unknown>;
  onSignInAgain(): void;
  onLinked(cars: Car[]): void;
}

function getEmptyReason(vehicles: TeslaVehicle[]): 'noCars' | 'noneEligible' | 'allLinked' | undefined {
  if (vehicles.length === 0) return 'noCars';
  if (vehicles.some(isSelectable)) return undefined;
  return vehicles.some(({ isLinked }) => isLinked) ? 'allLinked' : 'noneEligible';
}

export function VehiclePicker({
  header,
  accountId,
  vehicles,
  onRefresh,
  onSignInAgain,
  onLinked,
}: VehiclePickerProps): ReactElement {
  const { t } = useTranslation('link');
  const getErrorMessage = useLinkErrorMessage();
  const linkedCount = useCars().data?.length ?? 0;
  const { selectedVins, totalCount, isLimitExceeded, toggleVehicle } = useVehicleSelection(vehicles, linkedCount);
  const linkCars = useLinkCars(accountId);
  const [setupVin, setSetupVin] = useState<string>();

  const { items, maxCarCount: max } = vehicles;
  const emptyReason = getEmptyReason(items);
  const setupVehicle = items.find(({ vin }) => vin === setupVin);

  const footer = emptyReason ? (
    <Button label={t('choose.otherAccount')} onPress={onSignInAgain} />
  ) : (
    <>
      {isLimitExceeded && <CarLimitBanner linkedCount={linkedCount} max={max} />}
      {linkCars.error && <Banner tone="error" message={getErrorMessage(linkCars.error)} />}
      <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
        {t(linkedCount > 0 ? 'choose.countWithLinked' : 'choose.count', { count: totalCount, max, linkedCount })}
      </Text>
      <Button
        label={t('choose.submit', { count: selectedVins.length })}
        disabled={selectedVins.length === 0}
        loading={linkCars.isPending}
        onPress={() => linkCars.mutate(selectedVins, { onSuccess: (cars) => onLinked(cars) })}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepHeading title={t('choose.title')} message={t('choose.message', { max })} />
      {emptyReason && (
        <Banner
          tone={emptyReason === 'allLinked' ? 'accent' : 'error'}
          title={t(`choose.${emptyReason}.title`)}
          message={t(`choose.${emptyReason}.message`)}
        />
      )}
      <View style={styles.cards}>
        {items.map((vehicle) => (
          <VehicleCard
            key={vehicle.vin}
            vehicle={vehicle}
            isSelected={selectedVins.includes(vehicle.vin)}
            onToggle={() => toggleVehicle(vehicle)}
            onSetUp={() => setSetupVin(vehicle.vin)}
          />
        ))}
      </View>
      {setupVehicle && (
        <SetupSheet
          name={setupVehicle.name}
          status={setupVehicle.eligibility}
          pairingUrl={setupVehicle.pairingUrl}
          onCheck={onRefresh}
          onClose={() => setSetupVin(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
