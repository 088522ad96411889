import { secondsInHour, secondsInMinute } from 'date-fns/constants';

/** A GTFS time as seconds from the start of the service day. Null unless it is `H:MM[:SS]`. */
export function parseFeedTime(text: string): number | null {
  const match = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/.exec(text);
  if (!match) return null;
  return (
    Number(match[1]) * secondsInHour + Number(match[2]) * secondsInMinute + Number(match[3] ?? 0)
  );
}

/** `HH:MM:SS`, in which the hours can exceed 23. */
export function formatFeedTime(seconds: number): string {
  return [seconds / secondsInHour, (seconds / secondsInMinute) % 60, seconds % secondsInMinute]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}
