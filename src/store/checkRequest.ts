import { create } from 'zustand';

/** The parameters of joulebook://check. `topic` and `car` are unvalidated text. */
export interface CheckRequest {
  topic?: string;
  /** A car's id or name. The selected car is the default. */
  car?: string;
  shouldSpeak?: boolean;
}

/** The answer sheet is open while `request` is set. It is not a route, so it also opens above sign-in and the gates. */
export const useCheckRequestStore = create<{ request: CheckRequest | null }>(() => ({ request: null }));

export function openCheck(request: CheckRequest): void {
  useCheckRequestStore.setState({ request });
}

export function closeCheck(): void {
  useCheckRequestStore.setState({ request: null });
}
