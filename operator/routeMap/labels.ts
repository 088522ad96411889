import type { Capsule } from '@ekimae/contract/routeMap';

import { getClearance } from './geometry';
import { createLabelCandidates, type LabelCandidate, type LabelRequest } from './labelCandidates';
import { SpatialIndex } from './SpatialIndex';

const MAX_PASS_COUNT = 6;
const CELL_SIZE = 120;
const COLLISION_COST = 100;
/** A label nearer than this to another station or label could be misread as part of it. */
const COMFORTABLE_CLEARANCE = 10;
const CROWDING_COST = 4;
const UNPLACED: LabelCandidate = { shapes: [], texts: [], areas: [], cost: 0 };

interface Label {
  request: LabelRequest;
  candidates: LabelCandidate[];
  chosen: LabelCandidate;
}

function getMinClearance(areas: readonly Capsule[], others: readonly Capsule[]): number {
  return Math.min(...areas.flatMap((area) => others.map((other) => getClearance(area, other))));
}

function getProximityCost(clearance: number): number {
  if (clearance < 0) return COLLISION_COST;
  return CROWDING_COST * Math.max(0, 1 - clearance / COMFORTABLE_CLEARANCE);
}

/**
 * Chooses a placement for each request. Each label in turn takes its cheapest candidate given the
 * others, over several passes. `hasCollision` marks a label or marker that overlaps something.
 */
export function placeLabels(requests: readonly LabelRequest[], trackAreas: readonly Capsule[]) {
  const labels = requests.map((request): Label => {
    return { request, candidates: createLabelCandidates(request), chosen: UNPLACED };
  });
  const trackIndex = new SpatialIndex<Capsule>(CELL_SIZE);
  for (const area of trackAreas) trackIndex.addItem(area, [area]);
  const labelIndex = new SpatialIndex<Label>(CELL_SIZE);
  for (const label of labels) {
    const reachableAreas = label.candidates.flatMap((candidate) => candidate.areas);
    labelIndex.addItem(label, reachableAreas);
  }

  function getClearances(label: Label, { areas }: LabelCandidate) {
    const neighbours = labelIndex
      .findItems(areas, COMFORTABLE_CLEARANCE)
      .filter((other) => other !== label)
      .map(({ request, chosen }) => [...request.markerAreas, ...chosen.areas]);
    return [trackIndex.findItems(areas, COMFORTABLE_CLEARANCE), ...neighbours].map((others) =>
      getMinClearance(areas, others),
    );
  }

  function isMarkerCovered({ request }: Label): boolean {
    return labelIndex
      .findItems(request.markerAreas, 0)
      .some(
        (other) =>
          other.request !== request &&
          getMinClearance(request.markerAreas, other.request.markerAreas) < 0,
      );
  }

  function findCheapestCandidate(label: Label): LabelCandidate {
    let best = { candidate: UNPLACED, cost: Infinity };
    for (const candidate of label.candidates) {
      // Proximity only adds cost, so most candidates need no geometry.
      if (candidate.cost >= best.cost) continue;
      const cost = getClearances(label, candidate).reduce(
        (sum, clearance) => sum + getProximityCost(clearance),
        candidate.cost,
      );
      if (cost < best.cost) best = { candidate, cost };
    }
    return best.candidate;
  }

  let hasChanged = true;
  for (let pass = 0; hasChanged && pass < MAX_PASS_COUNT; pass++) {
    hasChanged = false;
    for (const label of labels) {
      const candidate = findCheapestCandidate(label);
      hasChanged ||= candidate !== label.chosen;
      label.chosen = candidate;
    }
  }
  return labels.map((label) => ({
    ...label.chosen,
    hasCollision: Math.min(...getClearances(label, label.chosen)) < 0 || isMarkerCovered(label),
  }));
}
