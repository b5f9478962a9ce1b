import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { storeStorage } from './storage';

interface SelectedCarState {
  carId: string | null;
  selectCar(carId: string | null): void;
}

export const useSelectedCarStore = create<SelectedCarState>()(
  persist((set) => ({ carId: null, selectCar: (carId) => set({ carId }) }), {
    name: 'selectedCar',
    storage: storeStorage,
  }),
);
