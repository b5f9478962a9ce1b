import type { BackgroundTask } from '@/platform/backgroundTask';

export class FakeBackgroundTask implements BackgroundTask {
  isRegistered = false;
  private runTask?: () => Promise<void>;

  define(run: () => Promise<void>): void {
    this.runTask = run;
  }

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  /** Runs the task as the system would. */
  async run(): Promise<void> {
    await this.runTask?.();
  }
}
