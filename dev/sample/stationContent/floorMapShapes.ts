import { ACCESS_ICON_PATHS } from '@/modules/stations/services/accessIconPaths';
import type { AccessKind } from '@/modules/stations/services/boardingCars';

export const MAP_WIDTH = 360;
export const MAP_HEIGHT = 290;

export const MAP_COLOURS = {
  text: '#1C1C1E',
  mutedText: '#636366',
  floor: '#F0F0F3',
  wall: '#B4B4B9',
  paidArea: '#D6EDEB',
  gate: '#0B7A75',
  shop: '#FFE2B8',
  service: '#D9E4F5',
  exit: '#FFD700',
  white: '#FFFFFF',
};

export type Box = [x: number, y: number, width: number, height: number];

export function drawText(x: number, y: number, text: string, fill = MAP_COLOURS.text, size = 11) {
  return `<text x="${x}" y="${y + size * 0.36}" font-size="${size}" fill="${fill}">${text}</text>`;
}

export function drawBox([x, y, width, height]: Box, fill: string, radius = 6): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawRoom(box: Box, fill: string, ...labelLines: string[]): string {
  const [x, y, width, height] = box;
  const firstLineY = y + height / 2 - (labelLines.length - 1) * 6.5;
  const labels = labelLines.map((line, row) =>
    drawText(x + width / 2, firstLineY + row * 13, line),
  );
  return drawBox(box, fill) + labels.join('');
}

export function drawOutline(path: string): string {
  return `<path d="${path}" fill="${MAP_COLOURS.floor}" stroke="${MAP_COLOURS.wall}" stroke-width="2" stroke-linejoin="round"/>`;
}

export function drawLine(path: string, stroke: string, width: number, dashes = 'none'): string {
  return `<path d="${path}" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

export function drawAccessIcon(kind: AccessKind, x: number, y: number): string {
  const tile = drawBox([x - 12, y - 12, 24, 24], kind === 'lift' ? '#1F5FBF' : '#5A5A5E');
  return `${tile}<path d="${ACCESS_ICON_PATHS[kind]}" transform="translate(${x - 9} ${y - 9}) scale(0.75)" fill="none" stroke="${MAP_COLOURS.white}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawMap(shapes: string[]): string {
  const background = drawBox([0, 0, MAP_WIDTH, MAP_HEIGHT], MAP_COLOURS.white, 0);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${MAP_HEIGHT}" text-anchor="middle">${background}${shapes.join('')}</svg>`;
}
