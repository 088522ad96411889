export interface Clock {
  /** Epoch milliseconds. */
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
