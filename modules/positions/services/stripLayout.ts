import type { Strip } from './strip';

/** A segment of the line that runs down the strip in `lane` to the row with index `lower`. */
interface OpenLink {
  lower: number;
  lane: number;
}

/** One station of the strip. Lanes are the columns of track, numbered from the left. */
export interface StripRow {
  stationId: string;
  /** The lane of the station's dot. Tracks that end here are never to the left of it. */
  lane: number;
  /** Tracks that come down to this station. */
  incomingLanes: number[];
  /** Tracks that go down from this station. */
  outgoingLanes: number[];
  /** Tracks of another branch, which pass beside this station. */
  passingLanes: number[];
}

export interface StripLayout {
  rows: StripRow[];
  laneCount: number;
}

/** For each row, the number of stations on the longest way down from it. */
function listDepths(lowerNeighbours: number[][]): number[] {
  const depths = lowerNeighbours.map(() => 0);
  for (let row = depths.length - 1; row >= 0; row--) {
    depths[row] = 1 + Math.max(0, ...(lowerNeighbours[row] ?? []).map((next) => depths[next] ?? 0));
  }
  return depths;
}

function findFreeLane(occupiedLanes: number[], firstLane: number): number {
  let lane = firstLane;
  while (occupiedLanes.includes(lane)) lane++;
  return lane;
}

/**
 * Draws the line like a commit graph. At a junction the longest route stays in its lane, and a
 * branch takes the next free one.
 */
export function layOutStrip({ stationIds, links }: Strip): StripLayout {
  const lowerNeighbours = stationIds.map((_, row) =>
    links.filter(({ upper }) => upper === row).map(({ lower }) => lower),
  );
  const depths = listDepths(lowerNeighbours);
  let openLinks: OpenLink[] = [];
  const rows = stationIds.map((stationId, row): StripRow => {
    const incomingLanes = openLinks
      .filter((link) => link.lower === row)
      .map((link) => link.lane)
      .sort((a, b) => a - b);
    openLinks = openLinks.filter((link) => link.lower !== row);
    const passingLanes = openLinks.map((link) => link.lane);
    const lane =
      incomingLanes.length > 0 ? Math.min(...incomingLanes) : findFreeLane(passingLanes, 0);
    const outgoingLanes: number[] = [];
    const longestFirst = (lowerNeighbours[row] ?? []).sort(
      (a, b) => (depths[b] ?? 0) - (depths[a] ?? 0) || a - b,
    );
    for (const lower of longestFirst) {
      const linkLane = findFreeLane([...passingLanes, ...outgoingLanes], lane);
      outgoingLanes.push(linkLane);
      openLinks.push({ lower, lane: linkLane });
    }
    return { stationId, lane, incomingLanes, outgoingLanes, passingLanes };
  });
  const lanes = rows.flatMap((row) => [row.lane, ...row.outgoingLanes]);
  return { rows, laneCount: Math.max(0, ...lanes) + 1 };
}
