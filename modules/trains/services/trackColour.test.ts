import { getTheme } from '@/constants/themes';
import { getContrastRatio } from '@/utils/contrast';

import { getTrackColour } from './trackColour';

describe('getTrackColour', () => {
  it('keeps a colour that is already visible', () => {
    expect(getTrackColour('#0b7a75', getTheme(0, 'light'))).toBe('#0b7a75');
  });

  it('lightens a navy line in dark appearance', () => {
    const theme = getTheme(0, 'dark');

    const colour = getTrackColour('#000050', theme);

    expect(getContrastRatio(colour, theme.colours.card)).toBeGreaterThanOrEqual(3);
  });
});
