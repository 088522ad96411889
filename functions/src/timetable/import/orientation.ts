import { getOrInsert, sumBy } from '@ekimae/contract/collections';
import type { Direction } from '@ekimae/contract/primitives';

import type { LineSettings } from './networkFile';
import type { Pattern } from './patterns';
import type { StationDetails } from './stations';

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
  const getOrderSign = (pattern: Pattern) => Math.sign(order.countSteps(listIds(pattern)).balance);
  const chooseSign = (pattern: Pattern) => getOrderSign(pattern) || getFeedSign(pattern) || 1;

  // Once the order has every station it cannot change, and the remaining patterns are independent.
  const stationIds = [...new Set(patterns.flatMap(listIds))];
  while (!order.hasAll(stationIds)) {
    // A pattern that overlaps the known ones goes first, so that no two guesses can conflict.
    const pattern = remaining.splice(Math.max(remaining.findIndex(getOrderSign), 0), 1)[0]!;
    const sign = chooseSign(pattern);
    order.add(sign > 0 ? listIds(pattern) : listIds(pattern).reverse());
    signs.set(pattern, sign);
  }
  return patterns.map((pattern) => {
    const sign = signs.get(pattern) ?? chooseSign(pattern);
    const { stepCount, balance } = order.countSteps(listIds(pattern));
    return { pattern, sign, unanimousStepCount: balance === sign * stepCount ? stepCount : 0 };
  });
}

/** Sequences of stations that all run the same way. */
class StationOrder {
  private readonly entriesByStationId = new Map<string, { sequence: number; index: number }[]>();
  private sequenceCount = 0;

  hasAll(stationIds: readonly string[]): boolean {
    return stationIds.every((id) => this.entriesByStationId.has(id));
  }

  add(stationIds: readonly string[]): void {
    if (this.hasAll(stationIds)) return;
    const sequence = this.sequenceCount++;
    stationIds.forEach((id, index) => {
      const entries = getOrInsert(this.entriesByStationId, id, () => []);
      // A station that a loop passes twice has no single index.
      if (stationIds.indexOf(id) === stationIds.lastIndexOf(id)) entries.push({ sequence, index });
    });
  }

  /** The steps that `stationIds` take along the known sequences, and the sum of their signs. */
  countSteps(stationIds: readonly string[]): { stepCount: number; balance: number } {
    const lastIndexesBySequence = new Map<number, number>();
    let stepCount = 0;
    let balance = 0;
    for (const id of stationIds) {
      for (const { sequence, index } of this.entriesByStationId.get(id) ?? []) {
        const sign = Math.sign(index - (lastIndexesBySequence.get(sequence) ?? index));
        stepCount += Math.abs(sign);
        balance += sign;
        lastIndexesBySequence.set(sequence, index);
      }
    }
    return { stepCount, balance };
  }
}
