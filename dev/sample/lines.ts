export const SAMPLE_RAILWAY_NAME = 'Minato Railway';
export const SAMPLE_TIME_ZONE = 'Asia/Tokyo';

export const SAMPLE_TRAIN_TYPES = {
  local: { name: 'Local', shortName: 'Local', colour: '#5A5A5E' },
  rapid: { name: 'Rapid', shortName: 'Rapid', colour: '#1F5FBF' },
  express: { name: 'Express', shortName: 'Express', colour: '#C7322B' },
  limited: { name: 'Limited Express', shortName: 'Ltd Exp', colour: '#7A3FC0' },
};
export type SampleTrainTypeId = keyof typeof SAMPLE_TRAIN_TYPES;

export interface SampleLine {
  id: string;
  name: string;
  code: string;
  colour: string;
  /** The length of the longest train, and so of each platform. */
  maxCarCount: number;
  alightAlertSupported: boolean;
  /** In the order of `down` travel. */
  stationIds: string[];
}

export const SAMPLE_LINES: SampleLine[] = [
  {
    id: 'main',
    name: 'Main Line',
    code: 'M',
    colour: '#0B7A75',
    maxCarCount: 10,
    alightAlertSupported: true,
    stationIds: [
      'minato-central',
      'honmachi',
      'shiomi',
      'kitahama',
      'aobadai',
      'midori-park',
      'wakaba',
      'sakuragaoka',
      'fujimidai',
      'tsurumaki',
      'nishihara',
      'kawabe',
      'ayukawa',
      'yunohara',
      'momijidani',
      'takinoue',
      'shirakaba',
      'takamine',
    ],
  },
  {
    id: 'airport',
    name: 'Airport Line',
    code: 'A',
    colour: '#1F5FBF',
    maxCarCount: 8,
    alightAlertSupported: false,
    stationIds: [
      'shiomi',
      'shinkawa',
      'tenjinbashi',
      'hamadera',
      'exhibition-centre',
      'nagisa',
      'shin-minato',
      'sorami',
      'cargo-terminal',
      'airport',
    ],
  },
  {
    id: 'hill',
    name: 'Hill Line',
    code: 'H',
    colour: '#B0347E',
    maxCarCount: 6,
    alightAlertSupported: false,
    stationIds: [
      'aobadai',
      'gakuen-mae',
      'hibarigaoka',
      'koyodai',
      'tsutsujino',
      'hoshigaoka',
      'kurumizawa',
      'botanical-garden',
      'sugiyama',
      'oiwake',
      'inaricho',
      'kawabe',
    ],
  },
  {
    id: 'bay',
    name: 'Bay Line',
    code: 'B',
    colour: '#C25E00',
    maxCarCount: 4,
    alightAlertSupported: false,
    stationIds: [
      'misaki',
      'shirahama',
      'isohara',
      'matsubara',
      'funakoshi',
      'uoichiba',
      'kaigan-dori',
      'minato-central',
      'akarenga',
      'tenjinbashi',
      'kotobuki',
      'stadium',
      'asahimachi',
      'kamomedai',
      'higashiura',
    ],
  },
];

export function getSampleLine(lineId: string): SampleLine {
  const line = SAMPLE_LINES.find(({ id }) => id === lineId);
  if (!line) throw new Error(`The sample network has no line with id "${lineId}".`);
  return line;
}
