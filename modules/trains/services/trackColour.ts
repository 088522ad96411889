import type { Theme } from '@/constants/themes';
import { getContrastRatio } from '@/utils/contrast';

/** Lower on white, where a yellow line that reached 3:1 would no longer be yellow. */
const MIN_TRACK_CONTRAST = { light: 1.5, dark: 3 };
const MIX_RATIOS = [0, 0.1, 0.2, 0.3, 0.4, 0.5];

function mixColours(first: string, second: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (colour: string) => parseInt(colour.slice(offset, offset + 2), 16);
    return Math.round(readChannel(first) * (1 - ratio) + readChannel(second) * ratio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** A line's colour, moved toward the text colour as far as it takes to stand out from a card. */
export function getTrackColour(lineColour: string, { colours, scheme }: Theme): string {
  const candidates = MIX_RATIOS.map((ratio) => mixColours(lineColour, colours.text, ratio));
  const isVisible = (colour: string) =>
    getContrastRatio(colour, colours.card) >= MIN_TRACK_CONTRAST[scheme];
  return candidates.find(isVisible) ?? colours.outline;
}
