import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { Clock } from '@ekimae/contract/clock';

/** A running clock whose offset is in a file, because the Functions emulator has many processes. */
export class SharedClock implements Clock {
  constructor(private readonly offsetFile: string) {}

  getNowMs(): number {
    return Date.now() + Number(readFileSync(this.offsetFile, 'utf8'));
  }

  runFrom(instantMs: number): void {
    // The rename is atomic, so no reader sees an empty file.
    writeFileSync(`${this.offsetFile}.new`, String(instantMs - Date.now()));
    renameSync(`${this.offsetFile}.new`, this.offsetFile);
  }

  advanceBy(durationMs: number): void {
    this.runFrom(this.getNowMs() + durationMs);
  }
}
