import { type LinePlan, listRouteIds } from './lines';
import type { NetworkFile } from './networkFile';
import { isRailRoute } from './railTrips';
import type { FeedRoute } from '../../gtfs/tables';
import type { YamlProblem } from '../../yaml/parseStaffYaml';

interface FeedFacts {
  routes: ReadonlyMap<string, FeedRoute>;
  plans: readonly LinePlan[];
}

/** What the network file says that the feed, or the file itself, contradicts. */
export function* findNetworkFileProblems(
  file: NetworkFile,
  facts: FeedFacts,
): Generator<YamlProblem> {
  yield* findLineProblems(file, facts);

  for (const key of ['trainTypes', 'formations'] as const) {
    for (const [index, entry] of file[key].entries()) {
      yield* findUnknownRoutes(entry.routes ?? [], [key, index, 'routes'], facts);
    }
  }

  const stationIds = new Set(facts.plans.flatMap((plan) => plan.stations.map(({ id }) => id)));
  const listedIds = new Set<string>();
  for (const [index, { id }] of file.stations.entries()) {
    const path = ['stations', index, 'id'];
    if (!stationIds.has(id)) yield { path, message: `No rail trip stops at a station "${id}"` };
    if (listedIds.has(id)) yield { path, message: `Station "${id}" is listed twice` };
    listedIds.add(id);
  }
}

function* findLineProblems(file: NetworkFile, facts: FeedFacts): Generator<YamlProblem> {
  const lineIds = new Set<string>();
  const groupedRouteIds = new Set<string>();
  for (const [index, line] of file.lines.entries()) {
    const routesPath = ['lines', index, line.routes ? 'routes' : 'id'];
    yield* findUnknownRoutes(listRouteIds(line), routesPath, facts);
    for (const routeId of listRouteIds(line)) {
      if (groupedRouteIds.has(routeId)) {
        yield { path: routesPath, message: `Route "${routeId}" already belongs to a line` };
      }
      groupedRouteIds.add(routeId);
    }

    const plansWithId = facts.plans.filter(({ settings }) => settings.id === line.id);
    const isRouteLine = ({ settings }: LinePlan) => !file.lines.includes(settings);
    if (lineIds.has(line.id) || plansWithId.some(isRouteLine)) {
      const message = `"${line.id}" is also the id of another line, or of a route that no line lists`;
      yield { path: ['lines', index, 'id'], message };
    }
    lineIds.add(line.id);

    for (const name of line.alightAlertTrainTypes ?? []) {
      if (file.trainTypes.some((trainType) => trainType.name === name)) continue;
      const message = `"${name}" is not in trainTypes`;
      yield { path: ['lines', index, 'alightAlertTrainTypes'], message };
    }

    const plan = plansWithId.find(({ settings }) => settings === line);
    for (const message of plan && line.stations ? checkStationList(line.stations, plan) : []) {
      yield { path: ['lines', index, 'stations'], message };
    }
  }
}

function* findUnknownRoutes(routeIds: string[], path: PropertyKey[], { routes }: FeedFacts) {
  for (const routeId of routeIds) {
    const route = routes.get(routeId);
    if (route && isRailRoute(route)) continue;
    yield { path, message: `"${routeId}" is not the route_id of a rail route in routes.txt` };
  }
}

function* checkStationList(listedIds: string[], { stations, isStationListReversed }: LinePlan) {
  const servedIds = stations.map(({ id }) => id);
  for (const [index, id] of listedIds.entries()) {
    if (!servedIds.includes(id)) yield `No train of this line stops at a station "${id}"`;
    else if (listedIds.indexOf(id) < index) yield `Station "${id}" is listed twice`;
  }
  for (const id of servedIds) {
    if (!listedIds.includes(id)) yield `Trains of this line also stop at "${id}", which is missing`;
  }
  if (isStationListReversed) yield 'The list runs up. Reverse it, or change upDirectionId';
}
