import type { Line } from '@ekimae/contract/network';
import type { Point } from '@ekimae/contract/routeMap';

import { createStroke, type Drawing, formatPoint } from './drawing';
import { getCentroid, getDirection, getDistance, movePoint } from './geometry';
import type { TrackEdge, TrackNode } from './trackGraph';

export const TRACK_WIDTH = 7;
export const LANE_WIDTH = 10;
const CORNER_RADIUS = 16;
/** The distance from a station over which a line moves to its lane on the next edge. */
const LANE_CHANGE_LENGTH = 14;
/** An edge whose shorter leg would be below this share of its length is drawn straight. */
const MIN_BEND_RATIO = 0.25;

export type Projection = (node: TrackNode) => Point;

/** The centre of `edge`: straight, or a horizontal or vertical leg and then a diagonal one. */
function getCentreLine(edge: TrackEdge, project: Projection): Point[] {
  const [start, end] = [project(edge.from), project(edge.to)];
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const diagonal = Math.min(Math.abs(dx), Math.abs(dy));
  const bend = { x: end.x - Math.sign(dx) * diagonal, y: end.y - Math.sign(dy) * diagonal };
  const shorterLeg = Math.min(getDistance(start, bend), getDistance(bend, end));
  return shorterLeg < getDistance(start, end) * MIN_BEND_RATIO ? [start, end] : [start, bend, end];
}

/** The centre line of `edge`, moved sideways to the lane of `line`. */
function getLane(edge: TrackEdge, line: Line, project: Projection): Point[] {
  const offset = (edge.lines.indexOf(line) - (edge.lines.length - 1) / 2) * LANE_WIDTH;
  return getCentreLine(edge, project).map((point, index, points) => {
    const tangent = getDirection(points[index - 1] ?? point, points[index + 1] ?? point);
    return movePoint(point, { x: tangent.y, y: -tangent.x }, offset);
  });
}

/** The point where the lanes of `line` meet at `node`. */
export function getLanePoint(node: TrackNode, line: Line, project: Projection): Point {
  const laneEnds = node.edges
    .filter((edge) => edge.lines.includes(line))
    .flatMap((edge) => getLane(edge, line, project).at(edge.from === node ? 0 : -1) ?? []);
  return laneEnds.length > 0 ? getCentroid(laneEnds) : project(node);
}

function formatLane(edge: TrackEdge, line: Line, project: Projection): string {
  const commands = getLane(edge, line, project).map((point, index, points) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    const formatTowards = (target: Point, distance: number) =>
      formatPoint(movePoint(point, getDirection(point, target), distance));
    if (previous && next) {
      const [entry, exit] = [previous, next].map((target) => formatTowards(target, CORNER_RADIUS));
      return `L${entry}Q${formatPoint(point)} ${exit}`;
    }
    return `L${formatTowards(previous ?? next ?? point, LANE_CHANGE_LENGTH)}`;
  });
  const [start, end] = [edge.from, edge.to].map((node) =>
    formatPoint(getLanePoint(node, line, project)),
  );
  return `M${start}${commands.join('')}L${end}`;
}

export function drawTracks(
  edges: readonly TrackEdge[],
  lines: readonly Line[],
  project: Projection,
): Drawing {
  const shapes = lines.flatMap((line) => {
    const path = edges
      .filter((edge) => edge.lines.includes(line))
      .map((edge) => formatLane(edge, line, project))
      .join('');
    // The casing keeps a pale line visible in light appearance, and a dark line in dark.
    const casing = { ...createStroke(path, 'currentColor', TRACK_WIDTH + 1.5), opacity: 0.3 };
    return path ? [casing, createStroke(path, line.colour, TRACK_WIDTH)] : [];
  });
  const areas = edges.flatMap((edge) =>
    getCentreLine(edge, project).flatMap((start, index, points) => {
      const end = points[index + 1];
      return end ? [{ start, end, radius: (edge.lines.length * LANE_WIDTH) / 2 }] : [];
    }),
  );
  return { shapes, texts: [], areas };
}
