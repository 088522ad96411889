import type { Capsule, Point } from '@ekimae/contract/routeMap';
import { estimateTextWidth } from '@ekimae/contract/textWidth';

import { createText, type Drawing, mergeDrawings } from './drawing';
import { getClearance, getDirection, movePoint } from './geometry';

export const LABEL_SIDES = ['right', 'left', 'above', 'below'] as const;
export type LabelSide = (typeof LABEL_SIDES)[number];

const FONT_SIZE = 14;
const LINE_HEIGHT = 16;
const MARKER_GAP = 3;
/** A wider name is preferably set on two lines. */
const PREFERRED_MAX_WIDTH = 130;
const OTHER_SIDE_COST = 20;
const WEDGE_DISTANCE = 60;
const ORIGIN = { x: 0, y: 0 };

interface Placement {
  side: LabelSide;
  /** Points from the marker to the label. */
  x: number;
  y: number;
  cost: number;
  rotationDegrees?: number;
  minDistance?: number;
}

const PLACEMENTS: Placement[] = [
  { side: 'right', x: 1, y: 0, cost: 0 },
  { side: 'left', x: -1, y: 0, cost: 0.5 },
  { side: 'above', x: 0, y: -1, cost: 1 },
  { side: 'below', x: 0, y: 1, cost: 1.2 },
  { side: 'right', x: 1, y: -1, cost: 1.5 },
  { side: 'right', x: 1, y: 1, cost: 1.7 },
  { side: 'left', x: -1, y: -1, cost: 2 },
  { side: 'left', x: -1, y: 1, cost: 2 },
  { side: 'above', x: 1, y: -1, cost: 6, rotationDegrees: -45 },
  { side: 'below', x: -1, y: 1, cost: 7, rotationDegrees: -45 },
  // In the wedge between a horizontal and a diagonal track, at a junction with no free side.
  { side: 'right', x: 1, y: -0.45, cost: 12, minDistance: WEDGE_DISTANCE },
  { side: 'right', x: 1, y: 0.45, cost: 12, minDistance: WEDGE_DISTANCE },
  { side: 'left', x: -1, y: -0.45, cost: 12, minDistance: WEDGE_DISTANCE },
  { side: 'left', x: -1, y: 0.45, cost: 12, minDistance: WEDGE_DISTANCE },
];

export interface LabelRequest {
  name: string;
  isBold: boolean;
  centre: Point;
  markerAreas: Capsule[];
  preferredSide?: LabelSide;
}

export interface LabelCandidate extends Drawing {
  /** How much less readable this is than the ideal placement, collisions aside. */
  cost: number;
}

/** Splits `name` at the space, hyphen, slash or bracket that best balances two lines. */
function wrapName(name: string): string[] | undefined {
  const getWidth = (rows: string[]) => Math.max(...rows.map((row) => estimateTextWidth(row, 1)));
  return [...name.matchAll(/(?<=[ /・-])(?=.)|(?<=\S)(?=[(（])/g)]
    .map(({ index }) => [name.slice(0, index).trim(), name.slice(index).trim()])
    .sort((a, b) => getWidth(a) - getWidth(b))[0];
}

function drawRows(rows: string[], origin: Point, placement: Placement, isBold: boolean): Drawing {
  const { rotationDegrees = 0 } = placement;
  const radians = (rotationDegrees * Math.PI) / 180;
  const baseline = { x: Math.cos(radians), y: Math.sin(radians) };
  const anchor = placement.x === 0 ? 'middle' : placement.x > 0 ? 'start' : 'end';
  const firstRowOffset = ((placement.y - 1) / 2) * (rows.length - 1) * LINE_HEIGHT;
  const drawings = rows.map((row, index): Drawing => {
    const point = { x: origin.x, y: origin.y + firstRowOffset + index * LINE_HEIGHT };
    const width = estimateTextWidth(row, FONT_SIZE);
    const middle = movePoint(point, baseline, (placement.x * width) / 2);
    const halfLength = Math.max(0, width / 2 - LINE_HEIGHT / 4);
    const [start, end] = [
      movePoint(middle, baseline, -halfLength),
      movePoint(middle, baseline, halfLength),
    ];
    return {
      shapes: [],
      texts: [createText(row, point, { fontSize: FONT_SIZE, isBold, anchor, rotationDegrees })],
      areas: [{ start, end, radius: LINE_HEIGHT / 2 }],
    };
  });
  return mergeDrawings(drawings);
}

/** Moves the label away from the station until it clears the marker. */
function drawLabel(rows: string[], placement: Placement, request: LabelRequest): Drawing {
  const direction = getDirection(ORIGIN, placement);
  for (let distance = placement.minDistance ?? LINE_HEIGHT; ; distance += 2) {
    const origin = movePoint(request.centre, direction, distance);
    const label = drawRows(rows, origin, placement, request.isBold);
    const isClear = label.areas.every((area) =>
      request.markerAreas.every((marker) => getClearance(area, marker) >= MARKER_GAP),
    );
    if (isClear) return label;
  }
}

export function createLabelCandidates(request: LabelRequest): LabelCandidate[] {
  const wrappedRows = wrapName(request.name);
  const isWide = estimateTextWidth(request.name, FONT_SIZE) > PREFERRED_MAX_WIDTH;
  return PLACEMENTS.flatMap((placement) => {
    const isOtherSide = request.preferredSide && request.preferredSide !== placement.side;
    const cost = placement.cost + (isOtherSide ? OTHER_SIDE_COST : 0);
    const candidates = [{ ...drawLabel([request.name], placement, request), cost }];
    if (wrappedRows && !placement.rotationDegrees) {
      const wrappedCost = cost + (isWide ? -1 : 1.5);
      candidates.push({ ...drawLabel(wrappedRows, placement, request), cost: wrappedCost });
    }
    return candidates;
  });
}
