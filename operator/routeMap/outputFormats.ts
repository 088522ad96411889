import type { RouteMap, RouteMapShape, RouteMapText } from '@ekimae/contract/routeMap';
import escapeHtml from 'escape-html';

import { MARKER_FILL, MARKER_INK, roundLength } from './drawing';

function formatShape({ d, fill, stroke, strokeWidth, opacity = 1 }: RouteMapShape): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`;
}

function formatText(item: RouteMapText): string {
  const transform = `translate(${item.x} ${item.y}) rotate(${item.rotationDegrees})`;
  const font = `font-size="${item.fontSize}" font-weight="${item.isBold ? 700 : 500}"`;
  return `<text transform="${transform}" ${font} fill="${item.fill}" text-anchor="${item.anchor}">${escapeHtml(item.text)}</text>`;
}

/** The map in light appearance, as a file that a browser opens. */
export function formatPreviewSvg({ width, height, shapes, texts }: RouteMap): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" color="${MARKER_INK}"`,
    ' font-family="Inter, sans-serif" stroke-linecap="round" stroke-linejoin="round">',
    `<rect width="${width}" height="${height}" fill="${MARKER_FILL}"/>`,
    ...shapes.map(formatShape),
    ...texts.map(formatText),
    '</svg>',
  ].join('\n');
}

/** The bundled asset. Full-precision coordinates would double its size. */
export function formatRouteMapAsset(routeMap: RouteMap): string {
  const json = JSON.stringify(routeMap, (_key, value: unknown) =>
    typeof value === 'number' ? roundLength(value) : value,
  );
  return `${json}\n`;
}
