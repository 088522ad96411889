import fc from 'fast-check';

import { clampCrop, fitSize, getStoredSize } from './wallpaperGeometry';

describe('fitSize', () => {
  test("keeps the screen's aspect ratio inside the bounds", () => {
    const size = fitSize({ width: 400, height: 800 }, { width: 350, height: 500 });

    expect(size).toEqual({ width: 250, height: 500 });
  });
});

describe('clampCrop', () => {
  test('gives whole pixels inside the photo for any gesture result', () => {
    const edge = fc.integer({ min: 1, max: 8064 });
    const coordinate = fc.double({ min: -500, max: 9000, noNaN: true });
    const crops = fc.record({
      originX: coordinate,
      originY: coordinate,
      width: coordinate,
      height: coordinate,
    });

    fc.assert(
      fc.property(crops, fc.record({ width: edge, height: edge }), (input, photo) => {
        const crop = clampCrop(input, photo);

        expect(Object.values(crop).every((value) => Number.isInteger(value) && value >= 0)).toBe(
          true,
        );
        expect(crop.originX + crop.width).toBeLessThanOrEqual(photo.width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(photo.height);
      }),
      { seed: 1 },
    );
  });
});

describe('getStoredSize', () => {
  test('limits the longer edge to 1600 px', () => {
    expect(getStoredSize({ width: 3726, height: 8064 })).toEqual({ width: 739, height: 1600 });
  });

  test('does not enlarge a small crop', () => {
    expect(getStoredSize({ width: 300, height: 650 })).toEqual({ width: 300, height: 650 });
  });
});
