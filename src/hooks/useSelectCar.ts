import { useEffect } from 'react';

import { useSelectedCarStore } from '@/store/selectedCar';

/** Selects `carId` once it is known. A link can name another car's record, whose updates are cached under that car. */
export function useSelectCar(carId: string | undefined): void {
  const selectCar = useSelectedCarStore((state) => state.selectCar);
  useEffect(() => {
    if (carId) selectCar(carId);
  }, [carId, selectCar]);
}
