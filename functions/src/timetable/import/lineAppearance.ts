import { groupBy } from '@ekimae/contract/collections';
import type { Line } from '@ekimae/contract/network';

import type { LineSettings } from './networkFile';
import type { StationDetails } from './stations';
import type { FeedRoute } from '../../gtfs/tables';

/** Each has a contrast of at least 4.5 with white. */
const DEFAULT_COLOURS = [
  '#00796B',
  '#6A3FB5',
  '#B45309',
  '#1565C0',
  '#C2185B',
  '#2E7D32',
  '#C62828',
  '#546E7A',
];
const MAX_CODE_LENGTH = 2;
const WORD = /[\p{L}\p{N}]+/gu;

export type LineAppearance = Pick<Line, 'name' | 'code' | 'colour'>;

interface LineSource {
  settings: LineSettings;
  /** The first one supplies the defaults. */
  routes: FeedRoute[];
  stations: StationDetails[];
}

export function getDefaultColour(index: number): string {
  return DEFAULT_COLOURS[index % DEFAULT_COLOURS.length]!;
}

/** Each line's name, badge code and colour: from the network file, else the feed, else a default. */
export function describeLines(lines: readonly LineSource[]): LineAppearance[] {
  const linesByName = groupBy(lines, getLineName);
  const usedCodes = new Set(lines.flatMap(({ settings }) => settings.code ?? []));
  let defaultColourCount = 0;

  return lines.map((line) => {
    const { settings, routes, stations } = line;
    const name = getLineName(line);
    const shortName = routes[0]?.shortName ?? '';
    const isAmbiguous = !settings.name && linesByName.get(name)!.length > 1;
    const codes = [shortName, findCodePrefix(stations), ...listAbbreviations(name)].filter(
      (code) => code.match(WORD) && code.length <= MAX_CODE_LENGTH,
    );
    const code = settings.code ?? codes.find((item) => !usedCodes.has(item)) ?? codes[0] ?? '?';
    usedCodes.add(code);
    return {
      name: isAmbiguous
        ? `${name} (${shortName && shortName !== name ? shortName : settings.id})`
        : name,
      code,
      colour: settings.colour ?? routes[0]?.colour ?? getDefaultColour(defaultColourCount++),
    };
  });
}

/** A route without a name, or with a placeholder such as `-`, is named after its ends. */
function getLineName({ settings, routes: [route], stations }: LineSource): string {
  const routeName = [route?.longName, route?.shortName].find((name) => name?.match(WORD));
  return settings.name ?? routeName ?? `${stations[0]?.name} – ${stations.at(-1)?.name}`;
}

/** The letters that most of the stations' numbers start with, such as `A` for `A-01`. */
function findCodePrefix(stations: StationDetails[]): string {
  const prefixes = stations.flatMap((station) =>
    station.stationCodes.map((code) => code.replace(/-?\d.*/, '')),
  );
  const [commonest = []] = [...groupBy(prefixes, (prefix) => prefix).values()].sort(
    (left, right) => right.length - left.length,
  );
  return commonest.length * 2 > stations.length ? commonest[0]! : '';
}

/** The name's initial, then that with each further word's initial, then with each other letter. */
function listAbbreviations(name: string): string[] {
  const words = name.normalize('NFKC').toUpperCase().match(WORD) ?? [];
  const [initial = '', ...otherInitials] = words.map((word) => [...word][0]!);
  const otherLetters = [...words.join('')].slice(1);
  return ['', ...otherInitials, ...otherLetters].map((letter) => initial + letter);
}
