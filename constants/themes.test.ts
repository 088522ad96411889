import fc from 'fast-check';

import { getContrastRatio, getTextColourOn, MIN_TEXT_CONTRAST } from '@/utils/contrast';

import { getTheme, THEME_PRESETS } from './themes';

const SURFACES = ['background', 'card', 'accentSoft'];
const TEXT_BACKGROUNDS = {
  text: [...SURFACES, 'fill', 'raised', 'dangerSoft', 'successSoft'],
  textMuted: [...SURFACES, 'fill', 'dangerSoft', 'successSoft'],
  accentText: SURFACES,
  danger: [...SURFACES, 'dangerSoft'],
  success: [...SURFACES, 'successSoft'],
  onHeader: ['header'],
  onAccent: ['accent'],
  onWarning: ['warning'],
  onCritical: ['critical'],
  onInfo: ['info'],
  onNeutral: ['neutral'],
  onPaper: ['paper'],
};
const BOARD_TEXT_BACKGROUNDS = {
  text: ['background', 'fill'],
  textMuted: ['background', 'fill'],
  highlight: ['background', 'fill'],
  danger: ['background'],
  success: ['successSoft'],
};

function findLowContrastPairs(colours, textBackgrounds) {
  return Object.entries(textBackgrounds).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((name) => getContrastRatio(colours[text], colours[name]) < MIN_TEXT_CONTRAST)
      .map((name) => `${text} on ${name}`),
  );
}

const palettes = THEME_PRESETS.flatMap(({ name }, themeId) =>
  ['light', 'dark'].map((scheme) => [name, scheme, getTheme(themeId, scheme)]),
);

test.each(palettes)(
  '%s %s has 4.5:1 contrast for every text and background pair',
  (_name, _scheme, theme) => {
    expect([
      ...findLowContrastPairs(theme.colours, TEXT_BACKGROUNDS),
      ...findLowContrastPairs(theme.board, BOARD_TEXT_BACKGROUNDS),
      ...findLowContrastPairs(theme.staleBoard, BOARD_TEXT_BACKGROUNDS),
    ]).toEqual([]);
  },
);

test('each of the 12 palettes has its own background', () => {
  expect(new Set(palettes.map(([, , theme]) => theme.colours.background)).size).toBe(12);
});

test('black on white has a contrast ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('text on any line colour has 4.5:1 contrast', () => {
  const colours = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(colours, (colour) => {
      expect(getContrastRatio(getTextColourOn(colour), colour)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
