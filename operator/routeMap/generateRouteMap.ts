import type { Network } from '@ekimae/contract/network';
import {
  getNetworkFingerprint,
  type Point,
  ROUTE_MAP_VERSION,
  type RouteMap,
} from '@ekimae/contract/routeMap';

import { mergeDrawings } from './drawing';
import { applyGeographicLayout } from './geographicLayout';
import { getBounds, movePoint } from './geometry';
import { placeLabels } from './labels';
import { drawLegend } from './legend';
import { drawMarker } from './markers';
import { applySchematic, type Schematic } from './schematic';
import { buildTrackGraph, type TrackGraph, type TrackNode } from './trackGraph';
import { drawTracks } from './tracks';

/** Points per grid unit. */
const GRID_SIZES = [48, 54, 60, 68, 76, 86, 96, 110];
/** How many points of grid size it is worth to avoid one such label. */
const COLLIDING_LABEL_COST = 100;
const ROTATED_LABEL_COST = 14;
const MARGIN = 32;
const LEGEND_GAP = 40;
const MIN_LEGEND_WIDTH = 320;

interface Frame {
  gridSize: number;
  origin: Point;
}

function drawNetwork(graph: TrackGraph, network: Network, { gridSize, origin }: Frame) {
  const project = (node: TrackNode) => movePoint(origin, node.position, gridSize);
  const tracks = drawTracks(graph.edges, network.lines, project);
  const markers = graph.nodes.map((node) => drawMarker(node, network.lines, project));
  const requests = graph.nodes.map((node, index) => ({
    name: node.station.name,
    isBold: node.edges.length !== 2,
    centre: project(node),
    markerAreas: markers[index]?.areas ?? [],
    preferredSide: node.labelSide,
  }));
  const labels = placeLabels(requests, tracks.areas);
  return {
    gridSize,
    drawing: mergeDrawings([tracks, ...markers, ...labels]),
    targets: graph.nodes.map((node, index) => ({
      stationId: node.station.id,
      centre: project(node),
      areas: [markers[index], labels[index]].flatMap((part) => part?.areas ?? []),
    })),
    crowdedStations: graph.nodes
      .filter((_, index) => labels[index]?.hasCollision)
      .map((node) => node.station),
  };
}

function findBestDraft(graph: TrackGraph, network: Network) {
  const drafts = [];
  for (const gridSize of GRID_SIZES) {
    const draft = drawNetwork(graph, network, { gridSize, origin: { x: 0, y: 0 } });
    const rotatedCount = draft.drawing.texts.filter((text) => text.rotationDegrees !== 0).length;
    const labelCost =
      draft.crowdedStations.length * COLLIDING_LABEL_COST + rotatedCount * ROTATED_LABEL_COST;
    drafts.push({ ...draft, cost: gridSize + labelCost });
    if (labelCost === 0) break;
  }
  return drafts.reduce((a, b) => (b.cost < a.cost ? b : a));
}

/** Draws `network`. `crowdedStations` are those whose label overlaps something at every size. */
export function generateRouteMap(network: Network, schematic?: Schematic) {
  const graph = buildTrackGraph(network);
  if (schematic) applySchematic(graph, schematic);
  else applyGeographicLayout(graph);

  const draft = findBestDraft(graph, network);
  const { left, top, right } = getBounds(draft.drawing.areas);
  const legend = drawLegend(
    network,
    { x: MARGIN, y: MARGIN },
    Math.max(MIN_LEGEND_WIDTH, right - left),
  );
  const origin = { x: MARGIN - left, y: getBounds(legend.areas).bottom + LEGEND_GAP - top };
  const { drawing, targets, crowdedStations } = drawNetwork(graph, network, {
    gridSize: draft.gridSize,
    origin,
  });
  const { shapes, texts, areas } = mergeDrawings([drawing, legend]);
  const bounds = getBounds(areas);
  const routeMap: RouteMap = {
    version: ROUTE_MAP_VERSION,
    networkFingerprint: getNetworkFingerprint(network),
    width: Math.ceil(bounds.right + MARGIN),
    height: Math.ceil(bounds.bottom + MARGIN),
    shapes,
    texts,
    targets,
  };
  return { routeMap, crowdedStations };
}
