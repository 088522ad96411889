import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { REPOSITORY_ROOT } from './paths';

const GOLD = '#FFD700';
const CHARCOAL = '#2C2C2E';
const WHITE = '#FFFFFF';

interface IconOptions {
  sizePx: number;
  /** The share of the image's width that the mark's 100-unit box takes. */
  scale: number;
  colour: string;
  /** Without these, the board's rows are transparent, as monochrome icons require. */
  rowColours?: [time: string, destination: string];
  backgroundColour?: string;
}

const ICONS: Record<string, IconOptions> = {
  icon: {
    sizePx: 1024,
    scale: 0.76,
    colour: CHARCOAL,
    rowColours: [GOLD, WHITE],
    backgroundColour: GOLD,
  },
  'adaptive-icon': { sizePx: 1024, scale: 0.48, colour: CHARCOAL, rowColours: [GOLD, WHITE] },
  'monochrome-icon': { sizePx: 1024, scale: 0.48, colour: WHITE },
  'notification-icon': { sizePx: 96, scale: 0.96, colour: WHITE },
  splash: { sizePx: 1024, scale: 0.7, colour: CHARCOAL, rowColours: [GOLD, WHITE] },
  'splash-dark': { sizePx: 1024, scale: 0.7, colour: GOLD },
};

function drawRows(timeColour: string, destinationColour: string): string {
  return `<g stroke-width="8" stroke-linecap="round">
    <path d="M25 24h10M25 40h10" stroke="${timeColour}"/>
    <path d="M49 24h26M49 40h16" stroke="${destinationColour}"/>
  </g>`;
}

/** The mark is a departure board that points at a station on a line. */
function drawIcon({ scale, colour, rowColours, backgroundColour = 'none' }: IconOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${backgroundColour}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <mask id="rows">
        <rect width="100" height="100" fill="white"/>${rowColours ? '' : drawRows('black', 'black')}
      </mask>
      <path mask="url(#rows)" fill="${colour}" d="M23 8h54a13 13 0 0 1 13 13v22a13 13 0 0 1-13 13H59
        l-7 7.5a2.8 2.8 0 0 1-4 0L41 56H23a13 13 0 0 1-13-13V21A13 13 0 0 1 23 8z"/>
      ${rowColours ? drawRows(...rowColours) : ''}
      <g stroke="${colour}" stroke-width="7" stroke-linecap="round">
        <path d="M13.5 82H40M60 82h26.5"/>
        <circle cx="50" cy="82" r="10" fill="${rowColours?.[1] ?? 'none'}"/>
      </g>
    </g>
  </svg>`;
}

for (const [name, options] of Object.entries(ICONS)) {
  const image = new Resvg(drawIcon(options), {
    fitTo: { mode: 'width', value: options.sizePx },
    font: { loadSystemFonts: false },
  }).render();
  writeFileSync(path.join(REPOSITORY_ROOT, 'assets/images', `${name}.png`), image.asPng());
}
