import type { Network } from '@/platform/network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(hasNetwork: boolean) => void>();

  constructor(private hasNetwork = true) {}

  subscribe(listener: (hasNetwork: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.hasNetwork);
    return () => void this.listeners.delete(listener);
  }

  setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.listeners.forEach((listener) => listener(hasNetwork));
  }
}
