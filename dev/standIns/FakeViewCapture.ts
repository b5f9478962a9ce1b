import type { ViewCapture } from '@/platform/viewCapture';

export const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export class FakeViewCapture implements ViewCapture {
  /** While set, `capturePng` rejects with it. */
  error: Error | null = null;

  async capturePng(): Promise<Uint8Array<ArrayBuffer>> {
    if (this.error) throw this.error;
    return PNG_SIGNATURE;
  }
}
