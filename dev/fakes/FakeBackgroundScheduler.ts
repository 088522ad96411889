import type { BackgroundScheduler } from '@/services/BackgroundScheduler';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  isEnabled = false;
  private task?: () => Promise<void>;

  defineTask(task: () => Promise<void>): void {
    this.task = task;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  /** Runs the task if it is enabled, as the operating system would. */
  async runTask(): Promise<void> {
    if (this.isEnabled) await this.task?.();
  }
}
