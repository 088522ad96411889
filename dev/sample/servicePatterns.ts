import type { Direction } from '@ekimae/contract/primitives';

import type { SampleTrainTypeId } from './lines';

/** Trains of one type on one line. Each is a GTFS route. */
export interface ServicePattern {
  lineId: string;
  trainTypeId: SampleTrainTypeId;
  carCount: number;
  /** The stops in the order of `down` travel. Every station of the line when absent. */
  stopIds?: string[];
  /** The station at which `minutes`, `peakMinutes` and `hours` apply. */
  timingStationId: string;
  /** Minutes past each hour. */
  minutes: Record<Direction, number[]>;
  /** Additional trains in the weekday peak hours. */
  peakMinutes?: number[];
  /** The first and last hour. Hour 24 is after midnight. */
  hours: [first: number, last: number];
}

export const PEAK_HOURS = [7, 8, 17, 18];

export const SERVICE_PATTERNS: ServicePattern[] = [
  {
    lineId: 'main',
    trainTypeId: 'local',
    carCount: 8,
    timingStationId: 'sakuragaoka',
    minutes: { up: [13, 33, 53], down: [9, 29, 49] },
    peakMinutes: [3, 43],
    hours: [5, 24],
  },
  {
    lineId: 'main',
    trainTypeId: 'rapid',
    carCount: 8,
    timingStationId: 'sakuragaoka',
    stopIds: [
      'shiomi',
      'aobadai',
      'midori-park',
      'sakuragaoka',
      'tsurumaki',
      'nishihara',
      'kawabe',
    ],
    minutes: { up: [1, 21], down: [15, 45] },
    hours: [6, 22],
  },
  {
    lineId: 'main',
    trainTypeId: 'express',
    carCount: 10,
    timingStationId: 'sakuragaoka',
    stopIds: [
      'minato-central',
      'honmachi',
      'shiomi',
      'aobadai',
      'sakuragaoka',
      'tsurumaki',
      'kawabe',
      'yunohara',
      'takinoue',
      'takamine',
    ],
    minutes: { up: [6, 26, 46], down: [0, 36] },
    hours: [6, 23],
  },
  {
    lineId: 'main',
    trainTypeId: 'limited',
    carCount: 7,
    timingStationId: 'sakuragaoka',
    stopIds: ['minato-central', 'shiomi', 'sakuragaoka', 'kawabe', 'yunohara', 'takamine'],
    minutes: { up: [17, 41], down: [24, 54] },
    hours: [6, 22],
  },
  {
    lineId: 'airport',
    trainTypeId: 'local',
    carCount: 6,
    timingStationId: 'tenjinbashi',
    minutes: { up: [4, 24, 44], down: [11, 31, 51] },
    peakMinutes: [48],
    hours: [5, 24],
  },
  {
    lineId: 'airport',
    trainTypeId: 'rapid',
    carCount: 8,
    timingStationId: 'tenjinbashi',
    stopIds: ['shiomi', 'tenjinbashi', 'exhibition-centre', 'shin-minato', 'airport'],
    minutes: { up: [16, 36, 56], down: [5, 22, 39] },
    hours: [6, 22],
  },
  {
    lineId: 'hill',
    trainTypeId: 'local',
    carCount: 6,
    timingStationId: 'hoshigaoka',
    minutes: { up: [2, 17, 32, 47], down: [10, 25, 40, 55] },
    peakMinutes: [21, 51],
    hours: [5, 24],
  },
  {
    lineId: 'bay',
    trainTypeId: 'local',
    carCount: 4,
    timingStationId: 'minato-central',
    minutes: { up: [5, 20, 35, 50], down: [12, 27, 42, 57] },
    hours: [5, 24],
  },
  {
    lineId: 'bay',
    trainTypeId: 'rapid',
    carCount: 4,
    timingStationId: 'minato-central',
    stopIds: ['misaki', 'uoichiba', 'minato-central', 'tenjinbashi', 'stadium', 'higashiura'],
    minutes: { up: [28, 58], down: [19, 49] },
    peakMinutes: [38],
    hours: [7, 21],
  },
];

export function getRouteId({ lineId, trainTypeId }: ServicePattern): string {
  return `${lineId}-${trainTypeId}`;
}
