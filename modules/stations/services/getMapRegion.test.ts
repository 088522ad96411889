import { getMapRegion } from './getMapRegion';

test('shows the streets around a single point', () => {
  const region = getMapRegion([{ lat: 35, lon: 139 }]);

  expect(region).toEqual({ lat: 35, lon: 139, latSpan: 0.003, lonSpan: 0.003 });
});

test('centres several points with a margin', () => {
  const region = getMapRegion([
    { lat: 35, lon: -122 },
    { lat: 37, lon: -121 },
  ]);

  expect(region).toEqual({ lat: 36, lon: -121.5, latSpan: 3, lonSpan: 1.5 });
});
