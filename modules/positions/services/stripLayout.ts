import type { Line } from '@ekimae/contract/network';

/** A segment of the line that runs down the strip in `lane` to the row with index `lower`. */
interface Link {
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

type LineShape = Pick<Line, 'stationIds' | 'segments'>;

/** For each row, the rows below it that it is joined to. */
function listLowerNeighbours({ stationIds, segments }: LineShape): number[][] {
  const indexes = new Map(stationIds.map((stationId, index) => [stationId, index]));
  const neighbours = stationIds.map(() => new Set<number>());
  for (const [fromId, toId] of segments) {
    const [from, to] = [indexes.get(fromId), indexes.get(toId)];
    if (from === undefined || to === undefined || from === to) continue;
    neighbours[Math.min(from, to)]?.add(Math.max(from, to));
  }
  return neighbours.map((rows) => [...rows]);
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
 * Draws the line like a commit graph. At a junction the longest route stays in its lane; a branch,
 * or the track that closes a loop, takes the next free one.
 */
export function layOutStrip(line: LineShape): StripLayout {
  const lowerNeighbours = listLowerNeighbours(line);
  const depths = listDepths(lowerNeighbours);
  let openLinks: Link[] = [];
  const rows = line.stationIds.map((stationId, row): StripRow => {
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
