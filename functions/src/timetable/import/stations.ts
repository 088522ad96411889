import { getOrInsert, groupBy, sumBy } from '@ekimae/contract/collections';
import type { Station } from '@ekimae/contract/network';

import type { NetworkFile } from './networkFile';
import { type FeedTrip, listStoppingCalls } from './railTrips';
import { getDistanceMetres } from '../../gtfs/distance';
import { createFeedLimitError } from '../../gtfs/feedError';
import type { FeedStop } from '../../gtfs/tables';
import type { TranslationLookup } from '../../gtfs/translations';

const MERGE_DISTANCE_METRES = 400;
const MAX_STATION_COUNT = 5000;
const READING_LANGUAGE = /^ja-(hrkt|hira|kana)$/i;
/** `M08`, `A-01` or `K04A`. Other values of `stop_code` are internal numbers that riders never see. */
const STATION_CODE = /^[A-Z]{1,3}-?\d{1,3}(-\d|-?[A-Z])?$/;

export type StationDetails = Omit<Station, 'lineIds' | 'directions'>;

interface StationSources {
  stops: ReadonlyMap<string, FeedStop>;
  /** The stops at which rail trips call. */
  servedStops: ReadonlySet<FeedStop>;
  getTranslations: TranslationLookup;
  /** The station ids of the active release. */
  previousStationIds: ReadonlySet<string>;
}

export function listServedStops(trips: readonly FeedTrip[]): Set<FeedStop> {
  const servedStops = new Set<FeedStop>();
  for (const trip of trips) for (const call of listStoppingCalls(trip)) servedStops.add(call.stop);
  return servedStops;
}

/** Maps every stop of a served station, its unused platforms included, to that station. */
export function buildStations(sources: StationSources): Map<FeedStop, StationDetails> {
  const { stops, servedStops, previousStationIds } = sources;
  const families = [...groupBy(stops.values(), (stop) => stop.parentId ?? stop.id)]
    .filter(([, members]) => members.some((stop) => servedStops.has(stop)))
    .map(([rootId, members]) => ({ root: stops.get(rootId)!, members }));
  if (families.length > MAX_STATION_COUNT) {
    throw createFeedLimitError(`Rail trips call at ${families.length} stations`, MAX_STATION_COUNT);
  }

  const stationsByStop = new Map<FeedStop, StationDetails>();
  const parentlessStops: FeedStop[] = [];
  for (const { root, members } of families) {
    if (members.length === 1 && members[0] === root) {
      parentlessStops.push(root);
      continue;
    }
    const station = describeStation(root, members, sources);
    for (const stop of members) stationsByStop.set(stop, station);
  }
  for (const cluster of clusterStops(parentlessStops)) {
    // Favourites and content refer to the id, so it must survive another stop joining the station.
    const root = cluster.find((stop) => previousStationIds.has(stop.id)) ?? cluster[0]!;
    const station = {
      ...describeStation(root, cluster, sources),
      lat: sumBy(cluster, (stop) => stop.lat) / cluster.length,
      lon: sumBy(cluster, (stop) => stop.lon) / cluster.length,
    };
    for (const stop of cluster) stationsByStop.set(stop, station);
  }
  return stationsByStop;
}

/** Overwrites what the feed says of each station with what the network file says. */
export function applyStationSettings(
  stations: Iterable<StationDetails>,
  settings: NetworkFile['stations'],
): void {
  const settingsById = new Map(settings.map((entry) => [entry.id, entry]));
  for (const station of stations) {
    const { name, reading, codes } = settingsById.get(station.id) ?? {};
    station.name = name ?? station.name;
    station.reading = reading ?? station.reading;
    station.stationCodes = codes ?? station.stationCodes;
  }
}

/** Groups stops of one name that are linked by steps of at most 400 m. */
function clusterStops(stops: FeedStop[]): FeedStop[][] {
  const clusters: FeedStop[][] = [];
  for (const sameNameStops of groupBy(stops, (stop) => stop.name.normalize('NFKC')).values()) {
    const remaining = new Set(sameNameStops);
    for (const seed of remaining) {
      remaining.delete(seed);
      const cluster = [seed];
      for (const member of cluster) {
        for (const candidate of remaining) {
          if (getDistanceMetres(member, candidate) > MERGE_DISTANCE_METRES) continue;
          remaining.delete(candidate);
          cluster.push(candidate);
        }
      }
      clusters.push(cluster);
    }
  }
  return clusters;
}

function describeStation(
  root: FeedStop,
  members: FeedStop[],
  { getTranslations }: StationSources,
): StationDetails {
  // A platform with a name of its own, such as "Platform 1", does not translate the station's.
  const sameNameStops = [root, ...members.filter((stop) => stop.name === root.name)];
  const textsByLanguage = new Map<string, string>();
  for (const { language, text } of sameNameStops.flatMap(getTranslations)) {
    getOrInsert(textsByLanguage, language, () => text);
  }
  const reading = [...textsByLanguage].find(([language]) => READING_LANGUAGE.test(language))?.[1];
  const codes = [root, ...members].flatMap((stop) =>
    stop.code.normalize('NFKC').split(/[/,;・\s]+/),
  );
  return {
    id: root.id,
    name: root.name,
    reading: reading ?? '',
    translations: [...new Set(textsByLanguage.values())].filter(
      (text) => text !== root.name && text !== reading,
    ),
    stationCodes: [...new Set(codes.filter((code) => STATION_CODE.test(code)))],
    lat: root.lat,
    lon: root.lon,
  };
}
