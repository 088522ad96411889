import type { Direction } from '@ekimae/contract/primitives';

import type { LineSettings } from './networkFile';
import type { Pattern } from './patterns';
import type { StationDetails } from './stations';
import { listAdjacentPairs, sumBy } from '../../collections';

/** 1 is down, -1 is up, and 0 is unknown. */
type Sign = number;

export interface OrientedPattern extends Pattern {
  direction: Direction;
  /** `stations` in the order of `down` travel. */
  downStations: StationDetails[];
}

export interface Orientation {
  patterns: OrientedPattern[];
  /** Whether the network file's `stations` run against its `upDirectionId`. */
  isStationListReversed: boolean;
}

/**
 * Gives each pattern of a line its direction. With `upDirectionId`, `direction_id` decides alone.
 * Otherwise the order of stops decides where `direction_id` is missing or plainly wrong: feeds give
 * every trip the same value, number a line's routes oppositely, or mislabel single trips.
 */
export function orientPatterns(
  patterns: readonly Pattern[],
  { upDirectionId, stations: listedIds }: Pick<LineSettings, 'upDirectionId' | 'stations'>,
): Orientation {
  const getFeedSign = ({ directionId }: Pattern): Sign =>
    directionId === null ? 0 : directionId === Number(upDirectionId ?? 1) ? -1 : 1;
  const travels = alignPatterns(patterns, listedIds ?? [], getFeedSign);
  const isOpposed =
    sumBy(travels, ({ pattern, sign }) => pattern.trips.length * sign * getFeedSign(pattern)) < 0;
  // When most trips disagree, the operator's list outranks the feed, and the feed our own guess.
  const feedFactor = isOpposed && listedIds ? -1 : 1;
  const travelFactor = isOpposed && !listedIds ? -1 : 1;
  const hasBothFeedSigns = [1, -1].every((sign) => patterns.map(getFeedSign).includes(sign));
  const minOverridingStepCount = hasBothFeedSigns ? 2 : 1;

  return {
    isStationListReversed: feedFactor < 0 && upDirectionId !== undefined,
    patterns: travels.map(({ pattern, sign, unanimousStepCount }) => {
      const feedSign = feedFactor * getFeedSign(pattern);
      const travelSign = travelFactor * sign;
      const isCertain = upDirectionId === undefined && unanimousStepCount >= minOverridingStepCount;
      return {
        ...pattern,
        direction: (isCertain ? travelSign : feedSign || travelSign) > 0 ? 'down' : 'up',
        downStations: travelSign > 0 ? pattern.stations : pattern.stations.toReversed(),
      };
    }),
  };
}

interface Travel {
  pattern: Pattern;
  /** Which way the pattern runs, relative to the station list or else to the longest pattern. */
  sign: Sign;
  /** How many steps between stations show that, or 0 if any step says otherwise. */
  unanimousStepCount: number;
}

function alignPatterns(
  patterns: readonly Pattern[],
  listedIds: readonly string[],
  getFeedSign: (pattern: Pattern) => Sign,
): Travel[] {
  const order = new StationOrder();
  order.add(listedIds);
  const listIds = (pattern: Pattern) => pattern.stations.map(({ id }) => id);
  const remaining = [...patterns];
  const signs = new Map<Pattern, Sign>();
  const compare = (pattern: Pattern) => Math.sign(sumBy(order.listSteps(listIds(pattern)), Number));

  while (remaining.length > 0) {
    // A pattern that overlaps the known ones goes first, so that no two guesses can conflict.
    const pattern = remaining.splice(Math.max(remaining.findIndex(compare), 0), 1)[0]!;
    const sign = compare(pattern) || getFeedSign(pattern) || 1;
    order.add(sign > 0 ? listIds(pattern) : listIds(pattern).reverse());
    signs.set(pattern, sign);
  }
  return patterns.map((pattern) => {
    const sign = signs.get(pattern)!;
    const steps = order.listSteps(listIds(pattern));
    const isUnanimous = steps.every((step) => step === sign);
    return { pattern, sign, unanimousStepCount: isUnanimous ? steps.length : 0 };
  });
}

/** Sequences of stations that all run the same way. */
class StationOrder {
  private readonly sequences: Map<string, number>[] = [];
  private readonly knownIds = new Set<string>();

  add(stationIds: readonly string[]): void {
    if (stationIds.every((id) => this.knownIds.has(id))) return;
    for (const id of stationIds) this.knownIds.add(id);
    // A station that a loop passes twice has no single index.
    const onceOnly = stationIds.filter(
      (id) => stationIds.indexOf(id) === stationIds.lastIndexOf(id),
    );
    this.sequences.push(new Map(onceOnly.map((id, index) => [id, index])));
  }

  /** The sign of each step that `stationIds` take along a known sequence. */
  listSteps(stationIds: readonly string[]): Sign[] {
    return this.sequences.flatMap((indexes) => {
      const sharedIndexes = stationIds.flatMap((id) => indexes.get(id) ?? []);
      return listAdjacentPairs(sharedIndexes).flatMap(([from, to]) => Math.sign(to - from) || []);
    });
  }
}
