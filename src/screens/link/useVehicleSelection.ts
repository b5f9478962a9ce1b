import { useState } from 'react';

import type { TeslaVehicle, TeslaVehicleList } from '@/api/tesla/api';
import { triggerHaptic } from '@/utils/haptics';

interface VehicleSelection {
  selectedVins: string[];
  /** The account's cars once the selection is linked. */
  totalCount: number;
  /** True after a selection was refused, until the next change. */
  isLimitExceeded: boolean;
  toggleVehicle(vehicle: TeslaVehicle): void;
}

export function isSelectable(vehicle: TeslaVehicle): boolean {
  return vehicle.isLinkable && !vehicle.isLinked;
}

export function useVehicleSelection({ items, maxCarCount }: TeslaVehicleList, linkedCount: number): VehicleSelection {
  const selectableVehicles = items.filter(isSelectable);
  // An only car starts selected.
  const [vins, setVins] = useState(() =>
    selectableVehicles.length === 1 && linkedCount < maxCarCount ? selectableVehicles.map(({ vin }) => vin) : [],
  );
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);

  const selectedVehicles = selectableVehicles.filter(({ vin }) => vins.includes(vin));
  const totalCount = linkedCount + selectedVehicles.filter(({ carId }) => carId === null).length;

  function toggleVehicle({ vin, carId }: TeslaVehicle): void {
    const isSelected = vins.includes(vin);
    const isRefused = !isSelected && carId === null && totalCount >= maxCarCount;
    triggerHaptic(isRefused ? 'warning' : 'selection');
    setIsLimitExceeded(isRefused);
    if (!isRefused) {
      setVins(isSelected ? vins.filter((selectedVin) => selectedVin !== vin) : [...vins, vin]);
    }
  }

  return { selectedVins: selectedVehicles.map(({ vin }) => vin), totalCount, isLimitExceeded, toggleVehicle };
}
