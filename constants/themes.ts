export type ColourScheme = 'light' | 'dark';

const INK = '#1C1C1E';
export const WHITE = '#FFFFFF';

interface PresetColours {
  background: string;
  card: string;
  header: string;
  onHeader: string;
  accent: string;
  onAccent: string;
  /** The accent as text or an icon on `background`, `card` or `accentSoft`. */
  accentText: string;
  accentSoft: string;
}

interface ThemePreset extends Record<ColourScheme, PresetColours> {
  name: string;
  /** The two halves of the preview circle. */
  swatch: [string, string];
}

/** A stored `themeId` is an index into this list: append only. */
export const THEME_PRESETS: readonly [ThemePreset, ...ThemePreset[]] = [
  {
    name: 'Amber',
    swatch: ['#FFD700', '#FF8C00'],
    light: {
      background: '#F8F8F8',
      card: WHITE,
      header: '#FFD700',
      onHeader: INK,
      accent: '#FF8C00',
      onAccent: INK,
      accentText: '#A85400',
      accentSoft: '#FFF1DC',
    },
    dark: {
      background: '#1C1C1E',
      card: '#2C2C2E',
      header: '#2C2C2E',
      onHeader: WHITE,
      accent: '#FF8C00',
      onAccent: INK,
      accentText: '#FFB04D',
      accentSoft: '#43341F',
    },
  },
  {
    name: 'Ocean',
    swatch: ['#0038A8', '#6FA3FF'],
    light: {
      background: '#EDF3FC',
      card: WHITE,
      header: '#0038A8',
      onHeader: WHITE,
      accent: '#1F5FD1',
      onAccent: WHITE,
      accentText: '#1750B5',
      accentSoft: '#E0EBFD',
    },
    dark: {
      background: '#0E1726',
      card: '#1B283D',
      header: '#14305F',
      onHeader: WHITE,
      accent: '#6FA3FF',
      onAccent: INK,
      accentText: '#9CC0FF',
      accentSoft: '#213759',
    },
  },
  {
    name: 'Forest',
    swatch: ['#1F6B45', '#7CCB92'],
    light: {
      background: '#EEF5EF',
      card: WHITE,
      header: '#1B5E3C',
      onHeader: WHITE,
      accent: '#24794D',
      onAccent: WHITE,
      accentText: '#1B6540',
      accentSoft: '#DFF0E4',
    },
    dark: {
      background: '#101A14',
      card: '#1E2C23',
      header: '#193D2A',
      onHeader: WHITE,
      accent: '#7CCB92',
      onAccent: INK,
      accentText: '#92D9A6',
      accentSoft: '#253D2D',
    },
  },
  {
    name: 'Sakura',
    swatch: ['#F7C6D4', '#C2406B'],
    light: {
      background: '#FDF3F5',
      card: WHITE,
      header: '#F7C6D4',
      onHeader: INK,
      accent: '#C2406B',
      onAccent: WHITE,
      accentText: '#A62C55',
      accentSoft: '#FCE6EC',
    },
    dark: {
      background: '#21151A',
      card: '#33232A',
      header: '#4A2433',
      onHeader: WHITE,
      accent: '#F48FB1',
      onAccent: INK,
      accentText: '#F8A9C3',
      accentSoft: '#4B2B38',
    },
  },
  {
    name: 'Wisteria',
    swatch: ['#4F3494', '#B79CFF'],
    light: {
      background: '#F4F1FB',
      card: WHITE,
      header: '#4F3494',
      onHeader: WHITE,
      accent: '#6B49C4',
      onAccent: WHITE,
      accentText: '#5C3BB2',
      accentSoft: '#ECE5FC',
    },
    dark: {
      background: '#181424',
      card: '#28223A',
      header: '#33265C',
      onHeader: WHITE,
      accent: '#B79CFF',
      onAccent: INK,
      accentText: '#C8B4FF',
      accentSoft: '#392F59',
    },
  },
  {
    name: 'Graphite',
    swatch: ['#2C2C2E', '#AEAEB2'],
    light: {
      background: '#EFEFF1',
      card: WHITE,
      header: '#2C2C2E',
      onHeader: WHITE,
      accent: '#48484C',
      onAccent: WHITE,
      accentText: '#3A3A3E',
      accentSoft: '#E9E9EC',
    },
    dark: {
      background: '#000000',
      card: '#1C1C1E',
      header: '#1C1C1E',
      onHeader: WHITE,
      accent: '#D1D1D6',
      onAccent: INK,
      accentText: '#E5E5EA',
      accentSoft: '#323235',
    },
  },
];

/** Solid fills that mean the same in every theme. */
const SIGNAL_COLOURS = {
  warning: '#FFD700',
  onWarning: INK,
  critical: '#C4281F',
  onCritical: WHITE,
  info: '#1F5FBF',
  onInfo: WHITE,
  neutral: '#5B5B60',
  onNeutral: WHITE,
  live: '#2FB457',
  /** Behind certificates, floor maps and line badges, which are drawn for white. */
  paper: WHITE,
  onPaper: INK,
  scrim: 'rgba(0, 0, 0, 0.5)',
};

const SCHEME_COLOURS = {
  light: {
    text: INK,
    textMuted: '#5E5E63',
    border: '#E3E3E6',
    /** The edge of a control, and inactive graphics. */
    outline: '#8A8A8F',
    /** A track or placeholder on `background` or `card`. */
    fill: '#E6E6E8',
    /** The selected segment on `fill`. */
    raised: WHITE,
    danger: '#BB251C',
    dangerSoft: '#FDE9E7',
    success: '#1A6E36',
    successSoft: '#E0F3E5',
    shadow: '0px 2px 8px rgba(0, 0, 0, 0.09)',
  },
  dark: {
    text: WHITE,
    textMuted: '#B8B8BD',
    border: '#444447',
    outline: '#8A8A8F',
    fill: '#38383B',
    raised: '#5B5B60',
    danger: '#FF9A91',
    dangerSoft: '#472523',
    success: '#92E0A8',
    successSoft: '#1F3D2A',
    shadow: '0px 2px 8px rgba(0, 0, 0, 0.3)',
  },
};

const BOARD_COLOURS = {
  background: '#2C2C2E',
  text: WHITE,
  textMuted: SCHEME_COLOURS.dark.textMuted,
  highlight: '#FFB04D',
  danger: SCHEME_COLOURS.dark.danger,
  success: SCHEME_COLOURS.dark.success,
  successSoft: SCHEME_COLOURS.dark.successSoft,
  divider: '#444447',
  fill: '#3E3E41',
};
export type BoardColours = typeof BOARD_COLOURS;

function createGreyBoard(
  background: string,
  text: string,
  divider: string,
  fill: string,
): BoardColours {
  const texts = { text, textMuted: text, highlight: text, danger: text, success: text };
  return { background, ...texts, successSoft: fill, divider, fill };
}

const STALE_BOARD_COLOURS = {
  light: createGreyBoard('#E3E3E4', '#545458', '#CFCFD2', '#F4F4F5'),
  dark: createGreyBoard('#3A3A3C', '#B8B8BD', '#4E4E52', '#2C2C2E'),
};

function createTheme(preset: ThemePreset, scheme: ColourScheme) {
  return {
    scheme,
    colours: { ...SIGNAL_COLOURS, ...SCHEME_COLOURS[scheme], ...preset[scheme] },
    board: BOARD_COLOURS,
    staleBoard: STALE_BOARD_COLOURS[scheme],
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type Colours = Theme['colours'];

function createThemePair(preset: ThemePreset): Record<ColourScheme, Theme> {
  return { light: createTheme(preset, 'light'), dark: createTheme(preset, 'dark') };
}

const THEME_PAIRS = THEME_PRESETS.map(createThemePair);
const DEFAULT_THEME_PAIR = createThemePair(THEME_PRESETS[0]);

/** Returns the same object for the same arguments. */
export function getTheme(themeId: number, scheme: ColourScheme): Theme {
  return (THEME_PAIRS[themeId] ?? DEFAULT_THEME_PAIR)[scheme];
}
