import type { Line, Network, Station } from '@ekimae/contract/network';
import type { Point } from '@ekimae/contract/routeMap';

import { getDistance } from './geometry';
import type { LabelSide } from './labelCandidates';

/** A link is drawn along other links when they are at most this much longer than it. */
const MAX_DETOUR_RATIO = 1.2;

export interface TrackNode {
  station: Station;
  /** Geographic at first, in degrees of latitude; the layout replaces it with grid units. */
  position: Point;
  labelSide?: LabelSide;
  edges: TrackEdge[];
}

/** The track between two adjacent stations, shared by `lines`. */
export interface TrackEdge {
  from: TrackNode;
  to: TrackNode;
  lines: Line[];
}

export interface TrackGraph {
  nodes: TrackNode[];
  edges: TrackEdge[];
}

export function getOppositeNode(edge: TrackEdge, node: TrackNode): TrackNode {
  return edge.from === node ? edge.to : edge.from;
}

function getLength({ from, to }: TrackEdge): number {
  return getDistance(from.position, to.position);
}

/** Finds edges other than `excluded` that approach `target` from `node` within `maxLength`. */
function findPath(
  node: TrackNode,
  target: TrackNode,
  maxLength: number,
  excluded: TrackEdge,
): TrackEdge[] | undefined {
  if (node === target) return [];
  for (const edge of node.edges) {
    const next = getOppositeNode(edge, node);
    const remainingLength = maxLength - getLength(edge);
    const distance = getDistance(next.position, target.position);
    const isCloser = distance < getDistance(node.position, target.position);
    if (edge === excluded || !isCloser || distance > remainingLength) continue;
    const path = findPath(next, target, remainingLength, excluded);
    if (path) return [edge, ...path];
  }
  return undefined;
}

/** A line that skips stations runs beside the line that serves them, not across the map. */
function mergeExpressEdges(edges: TrackEdge[]): TrackEdge[] {
  const longestFirst = [...edges].sort((a, b) => getLength(b) - getLength(a));
  return longestFirst.filter((edge) => {
    const path = findPath(edge.from, edge.to, getLength(edge) * MAX_DETOUR_RATIO, edge);
    if (!path) return true;
    for (const shared of path) shared.lines = [...new Set([...shared.lines, ...edge.lines])];
    for (const node of [edge.from, edge.to]) node.edges.splice(node.edges.indexOf(edge), 1);
    return false;
  });
}

export function buildTrackGraph({ stations, lines }: Network): TrackGraph {
  const longitudeScale = Math.cos(((stations[0]?.lat ?? 0) * Math.PI) / 180);
  const nodes = stations.map((station): TrackNode => {
    return { station, position: { x: station.lon * longitudeScale, y: -station.lat }, edges: [] };
  });
  const nodesById = new Map(nodes.map((node) => [node.station.id, node]));
  const edges: TrackEdge[] = [];
  for (const line of lines) {
    for (const [fromId, toId] of line.segments) {
      const [from, to] = [nodesById.get(fromId), nodesById.get(toId)];
      if (!from || !to || from === to) continue;
      let edge = from.edges.find((candidate) => getOppositeNode(candidate, from) === to);
      if (!edge) {
        edge = { from, to, lines: [] };
        for (const list of [edges, from.edges, to.edges]) list.push(edge);
      }
      if (!edge.lines.includes(line)) edge.lines.push(line);
    }
  }
  const mergedEdges = mergeExpressEdges(edges);
  for (const edge of mergedEdges) edge.lines.sort((a, b) => lines.indexOf(a) - lines.indexOf(b));
  return { nodes, edges: mergedEdges };
}
