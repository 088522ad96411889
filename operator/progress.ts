const TERMINAL_INTERVAL_MS = 200;
const LOG_INTERVAL_MS = 10_000;
const ERASE_LINE = '\r\x1b[K';

export interface Output {
  write(text: string): unknown;
  isTTY?: boolean;
}

/** A terminal gets one line that updates and is erased at the end; a log gets a line every 10 s. */
export async function showProgress<Result>(
  output: Output,
  label: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const startedAtMs = performance.now();
  const writeLine = (text: string) => output.write(output.isTTY ? ERASE_LINE + text : `${text}\n`);
  writeLine(`${label}...`);
  const timer = setInterval(
    () => writeLine(`${label}... ${Math.floor((performance.now() - startedAtMs) / 1000)} s`),
    output.isTTY ? TERMINAL_INTERVAL_MS : LOG_INTERVAL_MS,
  );
  try {
    return await task();
  } finally {
    clearInterval(timer);
    if (output.isTTY) output.write(ERASE_LINE);
  }
}
