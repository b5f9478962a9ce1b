/** The app's one periodic task. The system runs it every 15 minutes at best. */
export interface BackgroundTask {
  /** Call it at startup, outside React: the system can launch the task without rendering the app. */
  define(run: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}
