import type { Line } from '@ekimae/contract/network';

/** A segment of the line, as the indexes of its two rows. */
export interface StripLink {
  upper: number;
  lower: number;
}

/** A line as rows from top to bottom, in which `down` trains always move down. */
export interface Strip {
  /** The station of each row. The station that closes a loop has two. */
  stationIds: string[];
  links: StripLink[];
}

/** Unrolls each loop as railways' own diagrams do: its first station appears again at its end. */
export function createStrip(line: Pick<Line, 'stationIds' | 'segments'>): Strip {
  const stationIds: string[] = [];
  for (const stationId of line.stationIds) {
    const loopStartIds = line.segments
      .filter(([from, to]) => from === stationId && stationIds.includes(to))
      .map(([, to]) => to);
    stationIds.push(stationId, ...loopStartIds);
  }
  const links = line.segments.flatMap(([from, to]) => {
    const lower = stationIds.indexOf(to, stationIds.indexOf(from) + 1);
    const upper = stationIds.lastIndexOf(from, lower - 1);
    return lower > 0 && upper >= 0 ? [{ upper, lower }] : [];
  });
  return { stationIds, links };
}
