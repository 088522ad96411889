import type { RouteMap } from '@ekimae/contract/routeMap';

import { expandRegion, findStationIdAt, getFitScale } from './mapGeometry';

function buildTarget(stationId: string, y: number) {
  const centre = { x: 100, y };
  const label = { start: { x: 120, y }, end: { x: 220, y }, radius: 8 };
  return { stationId, centre, areas: [{ start: centre, end: centre, radius: 10 }, label] };
}

const TARGETS: RouteMap['targets'] = [buildTarget('A', 100), buildTarget('B', 150)];

describe('findStationIdAt', () => {
  it('finds a station by its name as well as its marker', () => {
    expect(findStationIdAt(TARGETS, { x: 210, y: 102 }, 1)).toBe('A');
  });

  it('chooses the nearer of two stations within reach', () => {
    expect(findStationIdAt(TARGETS, { x: 100, y: 130 }, 1)).toBe('B');
  });

  it('ignores a touch far from every station', () => {
    expect(findStationIdAt(TARGETS, { x: 40, y: 100 }, 1)).toBeNull();
  });

  it('keeps the size of the touch target on screen when the map is zoomed out', () => {
    expect(findStationIdAt(TARGETS, { x: 40, y: 100 }, 0.3)).toBe('A');
  });
});

describe('getFitScale', () => {
  it('does not enlarge a map that is smaller than the screen', () => {
    expect(getFitScale({ width: 100, height: 100 }, { width: 390, height: 700 })).toBe(1);
  });
});

describe('expandRegion', () => {
  it('stops at the edges of the map', () => {
    const region = { x: 10, y: 50, width: 40, height: 40 };

    const expanded = expandRegion(region, 0.5, { width: 100, height: 100 });

    expect(expanded).toEqual({ x: 0, y: 30, width: 70, height: 70 });
  });
});
