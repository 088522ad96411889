import { createHash } from 'node:crypto';

export interface Disruption {
  isCancelled: boolean;
  /** The delay at the first stop. */
  delaySeconds: number;
  /** How much of the delay the train makes up at each later stop. */
  recoverySeconds: number;
}

export type TripOverride = { delayMin: number } | { isCancelled: true };

const ON_TIME: Disruption = { isCancelled: false, delaySeconds: 0, recoverySeconds: 0 };
const CANCELLED_SHARE = 0.01;
const DELAYED_SHARE = 0.25;
const MIN_DELAY_SECONDS = 30;
const MAX_DELAY_SECONDS = 7 * 60;
const RECOVERY_SECONDS = 4;

export function toDisruption(override: TripOverride): Disruption {
  return 'delayMin' in override
    ? { ...ON_TIME, delaySeconds: override.delayMin * 60 }
    : { ...ON_TIME, isCancelled: true };
}

/** The same for one `seed` on every call. Most trains are on time, and most delays are short. */
export function getRandomDisruption(seed: string, isCancellable: boolean): Disruption {
  const digest = createHash('sha256').update(seed).digest();
  const outcome = digest.readUInt16BE(0) / 2 ** 16;
  const severity = digest.readUInt16BE(2) / 2 ** 16;
  if (outcome < CANCELLED_SHARE && isCancellable) return { ...ON_TIME, isCancelled: true };
  if (outcome >= DELAYED_SHARE) return ON_TIME;
  const delaySeconds = MIN_DELAY_SECONDS + severity ** 2 * (MAX_DELAY_SECONDS - MIN_DELAY_SECONDS);
  return { ...ON_TIME, delaySeconds: Math.round(delaySeconds), recoverySeconds: RECOVERY_SECONDS };
}
