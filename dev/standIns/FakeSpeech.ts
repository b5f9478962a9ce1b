import type { Speech } from '@/platform/speech';

/** Records each text, and keeps speaking until it is stopped. */
export class FakeSpeech implements Speech {
  readonly spokenTexts: string[] = [];
  error: Error | null = null;
  private finishSpeaking: (() => void) | null = null;

  get isSpeaking(): boolean {
    return this.finishSpeaking !== null;
  }

  async speak(text: string): Promise<void> {
    if (this.error) {
      throw this.error;
    }
    this.spokenTexts.push(text);
    await new Promise<void>((resolve) => (this.finishSpeaking = resolve));
  }

  async stop(): Promise<void> {
    this.finishSpeaking?.();
    this.finishSpeaking = null;
  }
}
