import { getNearestSegmentPoint, type Point } from '@ekimae/contract/routeMap';

import {
  getCentroid,
  getDirection,
  getDistance,
  movePoint,
  scalePoint,
  subtractPoints,
} from './geometry';
import { SpatialIndex } from './SpatialIndex';
import { getOppositeNode, type TrackEdge, type TrackGraph, type TrackNode } from './trackGraph';

const NEIGHBOUR_REFRESH_INTERVAL = 25;
const OCTANT_COUNT = 8;
const OCTANT_RADIANS = Math.PI / 4;
/** How many stations on each side of an edge determine its direction. */
const SMOOTHING_RADIUS = 2;
/** In grid units, between a station and a track that does not serve it. */
const MIN_TRACK_DISTANCE = 0.95;
/** The marker of a junction is wider than that of a plain station. */
const MIN_JUNCTION_EDGE_LENGTH = 1.35;
const CENTRING_RATE = 0.02;
/** Bounds the work when one station has wrong coordinates, such as 0, 0. */
const MAX_INITIAL_EDGE_LENGTH = 50;

/** The node up to `stepCount` stations beyond `node`, stopping at a junction or terminus. */
function followChain(edge: TrackEdge, node: TrackNode, stepCount: number): TrackNode {
  const nextEdge = node.edges.length === 2 && node.edges.find((other) => other !== edge);
  if (stepCount === 0 || !nextEdge) return node;
  return followChain(nextEdge, getOppositeNode(nextEdge, node), stepCount - 1);
}

function getSmoothedDirection(edge: TrackEdge): Point {
  return getDirection(
    followChain(edge, edge.from, SMOOTHING_RADIUS).position,
    followChain(edge, edge.to, SMOOTHING_RADIUS).position,
  );
}

/** The angle at which `edge` leaves `node`, in octants from 0 to 8. */
function getLeavingAngle(edge: TrackEdge, node: TrackNode, heading: Point): number {
  const angle = Math.atan2(heading.y, heading.x) / OCTANT_RADIANS;
  const reversal = edge.from === node ? 0 : OCTANT_COUNT / 2;
  return (angle + reversal + OCTANT_COUNT) % OCTANT_COUNT;
}

/** Rounds a heading to 45°. Of two edges leaving a junction together, the worse fit turns aside. */
function roundToOctant(edge: TrackEdge, getHeading: (edge: TrackEdge) => Point): Point {
  const heading = getHeading(edge);
  const exactOctant = getLeavingAngle(edge, edge.from, heading);
  let octant = Math.round(exactOctant);
  const error = exactOctant - octant;
  for (const node of [edge.from, edge.to].filter(({ edges }) => edges.length > 2)) {
    const ownOctant = Math.round(getLeavingAngle(edge, node, heading)) % OCTANT_COUNT;
    for (const sibling of node.edges.filter((other) => other !== edge)) {
      const angle = getLeavingAngle(sibling, node, getHeading(sibling));
      const siblingError = angle - Math.round(angle);
      if (
        Math.round(angle) % OCTANT_COUNT === ownOctant &&
        Math.abs(error) > Math.abs(siblingError)
      ) {
        octant += Math.sign(error - siblingError);
      }
    }
  }
  return { x: Math.cos(octant * OCTANT_RADIANS), y: Math.sin(octant * OCTANT_RADIANS) };
}

/** Turns `edge` to `direction`, and brings its length toward its minimum and never below. */
function alignEdge({ from, to }: TrackEdge, direction: Point, contractionRate: number): void {
  const vector = subtractPoints(to.position, from.position);
  const minLength = from.edges.length > 2 || to.edges.length > 2 ? MIN_JUNCTION_EDGE_LENGTH : 1;
  const length = Math.max(minLength, vector.x * direction.x + vector.y * direction.y);
  const targetLength = length - (length - minLength) * contractionRate;
  const correction = subtractPoints(scalePoint(direction, targetLength), vector);
  from.position = movePoint(from.position, correction, -0.5);
  to.position = movePoint(to.position, correction, 0.5);
}

function separateNode(node: TrackNode, { from, to }: TrackEdge): void {
  const nearest = getNearestSegmentPoint(node.position, from.position, to.position);
  const shortfall = MIN_TRACK_DISTANCE - getDistance(nearest, node.position);
  if (shortfall <= 0) return;
  const direction = getDirection(nearest, node.position);
  node.position = movePoint(node.position, direction, shortfall / 2);
  from.position = movePoint(from.position, direction, -shortfall / 4);
  to.position = movePoint(to.position, direction, -shortfall / 4);
}

function findNearbyPairs({ nodes, edges }: TrackGraph): [TrackNode, TrackEdge][] {
  const index = new SpatialIndex<TrackEdge>(2);
  for (const edge of edges) {
    index.addItem(edge, [{ start: edge.from.position, end: edge.to.position, radius: 0 }]);
  }
  return nodes.flatMap((node) =>
    index
      .findItems([{ start: node.position, end: node.position, radius: 0 }], 2)
      .filter((edge) => !node.edges.includes(edge))
      .map((edge): [TrackNode, TrackEdge] => [node, edge]),
  );
}

/** Starting large and contracting keeps tracks from being pushed across one another. */
function scaleToShortEdges({ nodes, edges }: TrackGraph): void {
  const lengths = edges.map(({ from, to }) => getDistance(from.position, to.position));
  const shortLength = lengths.sort((a, b) => a - b)[Math.floor(lengths.length / 10)] || 0.01;
  const unitLength = Math.max(shortLength, (lengths.at(-1) ?? 0) / MAX_INITIAL_EDGE_LENGTH);
  const centroid = getCentroid(nodes.map((node) => node.position));
  for (const node of nodes) {
    node.position = scalePoint(subtractPoints(node.position, centroid), 1 / unitLength);
  }
}

/** Slides a station between two others toward the middle, along the track. */
function centreNode(node: TrackNode): void {
  const [previous, next, ...others] = node.edges.map(
    (edge) => getOppositeNode(edge, node).position,
  );
  if (!previous || !next || others.length > 0) return;
  const imbalance = getDistance(node.position, next) - getDistance(node.position, previous);
  node.position = movePoint(node.position, getDirection(previous, next), imbalance * CENTRING_RATE);
}

interface Phase {
  iterationCount: number;
  /** The share of an edge's excess length that one iteration removes. */
  contractionRate: number;
  getHeading(edge: TrackEdge): Point;
}

function relaxGraph(
  graph: TrackGraph,
  { iterationCount, contractionRate, getHeading }: Phase,
): void {
  let nearbyPairs: [TrackNode, TrackEdge][] = [];
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    if (iteration % NEIGHBOUR_REFRESH_INTERVAL === 0) nearbyPairs = findNearbyPairs(graph);
    graph.nodes.forEach(centreNode);
    for (const [node, edge] of nearbyPairs) separateNode(node, edge);
    for (const edge of graph.edges) alignEdge(edge, getHeading(edge), contractionRate);
  }
}

/**
 * Turns geographic positions into a diagram in grid units: stations evenly spaced, and tracks
 * horizontal, vertical or diagonal, each heading roughly as it does on the ground.
 */
export function applyGeographicLayout(graph: TrackGraph): void {
  scaleToShortEdges(graph);
  const headings = new Map(graph.edges.map((edge) => [edge, getSmoothedDirection(edge)]));
  const getOwnDirection = ({ from, to }: TrackEdge) => getDirection(from.position, to.position);
  // Even out the spacing, then choose each run's octant, then straighten every edge.
  relaxGraph(graph, {
    iterationCount: 1000,
    contractionRate: 0.3,
    getHeading: (edge) => headings.get(edge) ?? getOwnDirection(edge),
  });
  relaxGraph(graph, {
    iterationCount: 60,
    contractionRate: 0.02,
    getHeading: (edge) => roundToOctant(edge, getSmoothedDirection),
  });
  relaxGraph(graph, {
    iterationCount: 2000,
    contractionRate: 0.002,
    getHeading: (edge) => roundToOctant(edge, getOwnDirection),
  });
}
