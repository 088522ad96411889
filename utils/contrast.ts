import { WHITE } from '@/constants/themes';

export const MIN_TEXT_CONTRAST = 4.5;

/** Pure black, because it or white reaches 4.5:1 on every colour. */
const BLACK = '#000000';

function getRelativeLuminance(colour: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(colour.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

/** The WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getRelativeLuminance(first), getRelativeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** A legible text colour on a colour that the operator chose. */
export function getTextColourOn(background: string): string {
  return getContrastRatio(WHITE, background) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}
