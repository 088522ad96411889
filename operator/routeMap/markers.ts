import type { Line, Station } from '@ekimae/contract/network';
import type { Capsule, Point } from '@ekimae/contract/routeMap';
import { estimateTextWidth } from '@ekimae/contract/textWidth';

import {
  createCapsuleShape,
  createText,
  type Drawing,
  formatRoundedRectangle,
  MARKER_FILL,
  MARKER_INK,
  mergeDrawings,
} from './drawing';
import { getDistance } from './geometry';
import type { TrackNode } from './trackGraph';
import { getLanePoint, LANE_WIDTH, type Projection } from './tracks';

const BADGE_SIZE = 24;
const BADGE_PITCH = 27;
const BADGE_TEXT_WIDTH = 17;
const STOP_RADIUS = 7;
const INTERCHANGE_RADIUS = 9.5;
const EXPRESS_STOP_RADIUS = 4.5;
/** A code that fits a badge: a line's letters, then a number. */
const STATION_CODE_PATTERN = /^(\p{L}{0,3})[- ]?(\d{1,3}\p{L}?)$/u;

/** A station number sign: `rows` of text on white, framed in `colour`. */
export function drawBadge(centre: Point, colour: string, rows: readonly string[]): Drawing {
  const d = formatRoundedRectangle(centre, BADGE_SIZE - 2, BADGE_SIZE - 2, 6);
  const maxFontSize = rows.length === 1 ? 12 : 8.5;
  const texts = rows.map((row, index) =>
    createText(
      row,
      { x: centre.x, y: centre.y + (index - (rows.length - 1) / 2) * 8 },
      {
        fontSize: Math.min(maxFontSize, Math.floor(BADGE_TEXT_WIDTH / estimateTextWidth(row, 1))),
        fill: MARKER_INK,
        isBold: true,
        anchor: 'middle',
      },
    ),
  );
  return {
    shapes: [{ d, fill: MARKER_FILL, stroke: colour, strokeWidth: 2.5 }],
    texts,
    areas: [{ start: centre, end: centre, radius: BADGE_SIZE / 2 + 1 }],
  };
}

function drawRing(area: Capsule, colour: string, ringWidth: number): Drawing {
  const inner = { ...area, radius: area.radius - ringWidth };
  const shapes = [createCapsuleShape(area, colour), createCapsuleShape(inner, MARKER_FILL)];
  return { shapes, texts: [], areas: [area] };
}

export function drawInterchangeRing(start: Point, end: Point): Drawing {
  return drawRing({ start, end, radius: INTERCHANGE_RADIUS }, MARKER_INK, 3);
}

/** The outline that joins the badges of an interchange. */
function drawInterchangeFrame(centre: Point, badgeCount: number): Drawing {
  const [width, height] = [badgeCount * BADGE_PITCH + 6, BADGE_PITCH + 6];
  const d = formatRoundedRectangle(centre, width, height, 10);
  const halfLength = (width - height) / 2;
  const [start, end] = [
    { ...centre, x: centre.x - halfLength },
    { ...centre, x: centre.x + halfLength },
  ];
  return {
    shapes: [{ d, fill: MARKER_FILL, stroke: MARKER_INK, strokeWidth: 2 }],
    texts: [],
    areas: [{ start, end, radius: height / 2 + 2 }],
  };
}

/** The legend's example of a numbered interchange. */
export function drawInterchangeSample(centre: Point, colours: readonly string[]): Drawing {
  const badges = colours.map((colour, index) =>
    drawBadge(getBadgeCentre(centre, index, colours.length), colour, []),
  );
  return mergeDrawings([drawInterchangeFrame(centre, colours.length), ...badges]);
}

function getBadgeCentre(centre: Point, index: number, badgeCount: number): Point {
  return { x: centre.x + (index - (badgeCount - 1) / 2) * BADGE_PITCH, y: centre.y };
}

export function getBadgeCodes(station: Station): string[] {
  return station.stationCodes.filter((code) => STATION_CODE_PATTERN.test(code));
}

function drawBadges(codes: string[], centre: Point, lines: readonly Line[]): Drawing {
  const badges = codes.map((code, index) => {
    const [, letters = '', number = ''] = STATION_CODE_PATTERN.exec(code) ?? [];
    const line = lines.find((candidate) => candidate.code === letters) ?? lines[index] ?? lines[0];
    const rows = [letters, number].filter(Boolean);
    return drawBadge(getBadgeCentre(centre, index, codes.length), line?.colour ?? MARKER_INK, rows);
  });
  const frames = lines.length > 1 ? [drawInterchangeFrame(centre, codes.length)] : [];
  return mergeDrawings([...frames, ...badges]);
}

function findFarthestPoint(points: readonly Point[], origin: Point): Point {
  return points.reduce((a, b) => (getDistance(b, origin) > getDistance(a, origin) ? b : a));
}

export function drawMarker(node: TrackNode, lines: readonly Line[], project: Projection): Drawing {
  const centre = project(node);
  const stoppingLines = lines.filter((line) => node.station.lineIds.includes(line.id));
  const stopPoints = stoppingLines.map((line) => getLanePoint(node, line, project));
  const isSkippedByAnyLine = node.edges.some((edge) =>
    edge.lines.some((line) => !stoppingLines.includes(line)),
  );
  if (isSkippedByAnyLine) {
    const dots = stopPoints.map((point) =>
      drawRing({ start: point, end: point, radius: EXPRESS_STOP_RADIUS }, MARKER_INK, 1.5),
    );
    const laneCount = Math.max(...node.edges.map((edge) => edge.lines.length));
    const bundle = { start: centre, end: centre, radius: (laneCount * LANE_WIDTH) / 2 + 2 };
    return { ...mergeDrawings(dots), areas: [bundle] };
  }
  const codes = getBadgeCodes(node.station);
  if (codes.length > 0) return drawBadges(codes, centre, stoppingLines);
  if (stoppingLines.length > 1) {
    const start = findFarthestPoint(stopPoints, centre);
    return drawInterchangeRing(start, findFarthestPoint(stopPoints, start));
  }
  const area = { start: centre, end: centre, radius: STOP_RADIUS };
  return drawRing(area, stoppingLines[0]?.colour ?? MARKER_INK, 2.5);
}
