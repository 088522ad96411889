import { lightFormat } from 'date-fns/lightFormat';

/** `HH:mm` times. `start` is included and `end` is not; `end` before `start` spans midnight. */
export interface QuietHours {
  start: string;
  end: string;
}

export const DEFAULT_QUIET_HOURS: QuietHours = { start: '23:00', end: '06:00' };

export function isInQuietHours({ start, end }: QuietHours, time: string): boolean {
  return start <= end ? start <= time && time < end : start <= time || time < end;
}

/** Quiet hours protect the rider's sleep, so they use the phone's time zone, not the railway's. */
export function isQuietTime(quietHours: QuietHours | null, instantMs: number): boolean {
  return quietHours !== null && isInQuietHours(quietHours, lightFormat(instantMs, 'HH:mm'));
}

export function formatQuietHours({ start, end }: QuietHours): string {
  return `${start}–${end}`;
}
