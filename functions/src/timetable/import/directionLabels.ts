import { sumBy } from '@ekimae/contract/collections';

import type { LineGraph } from './LineGraph';
import type { Pattern } from './patterns';
import type { StationDetails } from './stations';

/** A terminus that fewer of a direction's trains reach does not describe the direction. */
const MIN_TRAIN_SHARE = 0.2;
const MAX_NAME_COUNT = 2;

interface OnwardPath {
  stations: StationDetails[];
  runCount: number;
}

/**
 * Names where `patterns`, which share a line and direction, go from `origin`: the farthest terminus
 * that a fair share of trains reaches, or one for each branch. Null if none departs from there.
 */
export function labelDirection(
  origin: StationDetails,
  patterns: readonly Pattern[],
  graph: LineGraph,
  countLines: (station: StationDetails) => number,
): string | null {
  const hopCounts = graph.measureHops(origin);
  const paths = patterns.flatMap(({ stations, departureFlags, runCount }) =>
    stations.flatMap((station, index): OnwardPath[] => {
      if (station !== origin || !departureFlags[index]) return [];
      const onward = stations.slice(index + 1);
      const isCircular = graph.hasLoop || onward.at(-1) === origin;
      return [
        { stations: isCircular ? trimPath(onward, hopCounts, countLines) : onward, runCount },
      ];
    }),
  );
  if (paths.length === 0) return null;

  const termini = [...new Set(paths.map((path) => path.stations.at(-1)!))]
    .map((station) => ({
      station,
      runCount: sumBy(paths, (path) => (path.stations.includes(station) ? path.runCount : 0)),
    }))
    .sort((left, right) => right.runCount - left.runCount);
  const minRunCount = MIN_TRAIN_SHARE * sumBy(paths, (path) => path.runCount);
  const common = termini
    .filter(({ runCount }, index) => index === 0 || runCount >= minRunCount)
    .map(({ station }) => station);
  const farthest = common.filter(
    (station) => !common.some((other) => paths.some((path) => isBefore(path, station, other))),
  );
  return (farthest.length > 0 ? farthest : common)
    .slice(0, MAX_NAME_COUNT)
    .map(({ name }) => name)
    .sort()
    .join(' / ');
}

/**
 * Ends a path at the station that describes it. That is its terminus, unless the train takes the
 * long way round a loop, where the terminus would mislead: then it is an interchange on the way.
 */
function trimPath(
  stations: StationDetails[],
  hopCounts: ReadonlyMap<StationDetails, number>,
  countLines: (station: StationDetails) => number,
): StationDetails[] {
  const isShortestWay = (station: StationDetails, index: number) => index < hopCounts.get(station)!;
  const terminus = stations.at(-1)!;
  const terminusIndex = stations.indexOf(terminus);
  if (isShortestWay(terminus, terminusIndex)) return stations.slice(0, terminusIndex + 1);

  // The far side of a loop is as close either way, so only its near half is eligible.
  const directCount = stations.findIndex((station, index) => !isShortestWay(station, index));
  const eligible = stations.slice(0, Math.max(Math.ceil(directCount / 2), 1));
  const maxLineCount = Math.max(...eligible.map(countLines));
  const viaIndex = eligible.findLastIndex((station) => countLines(station) === maxLineCount);
  return stations.slice(0, viaIndex + 1);
}

function isBefore({ stations }: OnwardPath, first: StationDetails, second: StationDetails) {
  return stations.includes(first) && stations.indexOf(first) < stations.indexOf(second);
}
