import type { Network } from '@ekimae/contract/network';
import type { Point } from '@ekimae/contract/routeMap';
import { estimateTextWidth } from '@ekimae/contract/textWidth';

import { createCapsuleShape, createText, type Drawing, mergeDrawings } from './drawing';
import { drawBadge, drawInterchangeRing, drawInterchangeSample, getBadgeCodes } from './markers';
import { TRACK_WIDTH } from './tracks';

const TITLE_FONT_SIZE = 26;
const FONT_SIZE = 15;
const ROW_HEIGHT = 38;
const SYMBOL_WIDTH = 56;
const SYMBOL_GAP = 12;
const COLUMN_GAP = 28;

function drawCaption(text: string, start: Point, fontSize: number, isBold: boolean): Drawing {
  const end = { x: start.x + estimateTextWidth(text, fontSize), y: start.y };
  return {
    shapes: [],
    texts: [createText(text, start, { fontSize, isBold })],
    areas: [{ start, end, radius: fontSize / 2 }],
  };
}

function drawLineSymbol(centre: Point, colour: string, code: string): Drawing {
  const start = { x: centre.x - SYMBOL_WIDTH / 2, y: centre.y };
  const track = { start, end: { x: start.x + SYMBOL_WIDTH, y: start.y }, radius: TRACK_WIDTH / 2 };
  return mergeDrawings([
    { shapes: [createCapsuleShape(track, colour)], texts: [], areas: [track] },
    drawBadge(centre, colour, [code]),
  ]);
}

/** The railway's name and a key to its lines, in as many columns as fit `maxWidth`. */
export function drawLegend(network: Network, origin: Point, maxWidth: number): Drawing {
  const entries = network.lines.map(({ name, colour, code }) => ({
    name,
    drawSymbol: (centre: Point) => drawLineSymbol(centre, colour, code),
  }));
  const interchanges = network.stations.filter((station) => station.lineIds.length > 1);
  if (interchanges.length > 0) {
    const hasBadges = interchanges.some((station) => getBadgeCodes(station).length > 0);
    const colours = network.lines.slice(0, 2).map((line) => line.colour);
    entries.push({
      name: 'Interchange',
      drawSymbol: (centre) =>
        hasBadges ? drawInterchangeSample(centre, colours) : drawInterchangeRing(centre, centre),
    });
  }
  const nameWidth = Math.max(...entries.map(({ name }) => estimateTextWidth(name, FONT_SIZE)));
  const columnWidth = SYMBOL_WIDTH + SYMBOL_GAP + nameWidth + COLUMN_GAP;
  const columnCount = Math.max(1, Math.floor((maxWidth + COLUMN_GAP) / columnWidth));
  const rows = entries.flatMap(({ name, drawSymbol }, index) => {
    const x = origin.x + (index % columnCount) * columnWidth;
    const y = origin.y + TITLE_FONT_SIZE + (Math.floor(index / columnCount) + 1) * ROW_HEIGHT;
    return [
      drawSymbol({ x: x + SYMBOL_WIDTH / 2, y }),
      drawCaption(name, { x: x + SYMBOL_WIDTH + SYMBOL_GAP, y }, FONT_SIZE, false),
    ];
  });
  const titleStart = { x: origin.x, y: origin.y + TITLE_FONT_SIZE / 2 };
  return mergeDrawings([drawCaption(network.name, titleStart, TITLE_FONT_SIZE, true), ...rows]);
}
