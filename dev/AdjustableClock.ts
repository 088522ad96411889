import type { Clock } from '@ekimae/contract/clock';

/** A clock that can be set, and that either runs on from there or stays still. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;
  private frozenAtMs: number | null = null;

  getNowMs(): number {
    return this.frozenAtMs ?? Date.now() + this.offsetMs;
  }

  runFrom(instantMs: number): void {
    this.frozenAtMs = null;
    this.offsetMs = instantMs - Date.now();
  }

  freezeAt(instantMs: number): void {
    this.frozenAtMs = instantMs;
  }

  advanceBy(durationMs: number): void {
    if (this.frozenAtMs === null) this.offsetMs += durationMs;
    else this.frozenAtMs += durationMs;
  }
}
