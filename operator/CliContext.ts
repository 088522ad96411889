import type { AxiosInstance } from 'axios';

export interface CliContext {
  /** A signed-in client of operatorApi. It rejects with the server's error message. */
  getClient(): Promise<AxiosInstance>;
  /** Writes one line of the result to standard output. */
  print(line: string): void;
  /** Runs `task`, and shows `label` and the elapsed time on standard error meanwhile. */
  showProgress<Result>(label: string, task: () => Promise<Result>): Promise<Result>;
}
