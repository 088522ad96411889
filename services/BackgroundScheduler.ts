/** The operating system's periodic task, which runs every 15 minutes at best. */
export interface BackgroundScheduler {
  /** Call it while the entry point loads: the system can start the app without a screen. */
  defineTask(task: () => Promise<void>): void;
  /** The setting persists across restarts. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
