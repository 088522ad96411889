import { groupBy } from '@ekimae/contract/collections';
import type { TrainType } from '@ekimae/contract/network';

import { getDefaultColour } from './lineAppearance';
import type { LineSettings, NetworkFile } from './networkFile';
import type { FeedTrip } from './railTrips';

interface TripSelector {
  routes?: string[];
  trips?: string[];
}

export type TripClassifier = (
  trip: FeedTrip,
  line: LineSettings,
) => { trainType: string | null; cars: number | null };

/** Several entries can select trips for one type. The first of them describes it. */
export function listTrainTypes(file: NetworkFile): TrainType[] {
  return [...groupBy(file.trainTypes, (entry) => entry.name)].map(([name, [entry]], index) => ({
    name,
    shortName: entry?.shortName ?? name,
    colour: entry?.colour ?? getDefaultColour(index),
  }));
}

export function createTripClassifier(file: NetworkFile): TripClassifier {
  return (trip, line) => {
    const trainType = file.trainTypes.find((entry) => isSelected(trip, entry));
    const formation = file.formations.find((entry) => isSelected(trip, entry));
    return {
      trainType: trainType?.name ?? null,
      cars: formation?.cars ?? trainType?.cars ?? line.cars ?? null,
    };
  };
}

function isSelected(trip: FeedTrip, { routes, trips }: TripSelector): boolean {
  const matchesTrip = (pattern: string) =>
    matchesWildcard(trip.id, pattern) || matchesWildcard(trip.shortName, pattern);
  return (routes?.includes(trip.route.id) ?? true) && (trips?.some(matchesTrip) ?? true);
}

/** `*` stands for any text. `path.matchesGlob` would give `/`, `?` and brackets a meaning too. */
function matchesWildcard(text: string, pattern: string): boolean {
  const [prefix = '', ...parts] = pattern.split('*');
  const suffix = parts.pop();
  if (suffix === undefined) return text === pattern;
  if (!text.startsWith(prefix)) return false;
  let offset = prefix.length;
  for (const part of parts) {
    const index = text.indexOf(part, offset);
    if (index < 0) return false;
    offset = index + part.length;
  }
  return text.slice(offset).endsWith(suffix);
}
