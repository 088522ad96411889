/**
 * The place that a headsign names, without the Japanese suffix for "bound for". Empty if it names
 * none: some feeds put the train number there.
 */
export function parseHeadsign(headsign: string): string {
  return /^\d+$/.test(headsign) ? '' : headsign.replace(/(行き|ゆき|\s行)$/, '').trim();
}
