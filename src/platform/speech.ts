export interface Speech {
  /** Resolves when `text` has been spoken or stopped, and rejects when the speech engine fails. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
