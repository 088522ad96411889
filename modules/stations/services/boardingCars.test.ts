import { findBoardingCars, getBoardingAdvice } from './boardingCars';

const CAR = { platform: '1', car: 1, nearLift: false, nearEscalator: false, nearStairs: false };

describe('findBoardingCars', () => {
  test('collects the cars of the given platform only', () => {
    const platformCars = [
      { ...CAR, nearLift: true, nearStairs: true },
      { ...CAR, car: 2, nearStairs: true },
      { ...CAR, platform: '2', nearEscalator: true },
    ];

    expect(findBoardingCars(platformCars, '1')).toEqual({
      lift: [1],
      escalator: [],
      stairs: [1, 2],
    });
  });

  test.each(['1', '9', null])('gives null when platform %s has no access listed', (platform) => {
    expect(findBoardingCars([CAR], platform)).toBeNull();
  });
});

describe('getBoardingAdvice', () => {
  test('recommends the lift, and lists the other ways', () => {
    expect(getBoardingAdvice({ lift: [4], escalator: [6], stairs: [2, 8] })).toEqual({
      cars: [4],
      headline: 'Board car 4 for the lift',
      alternatives: 'Escalator: car 6 · Stairs: cars 2 and 8',
    });
  });

  test('recommends the escalator where there is no lift', () => {
    const { headline } = getBoardingAdvice({ lift: [], escalator: [2, 5, 8], stairs: [1] });

    expect(headline).toBe('Board car 2, 5 or 8 for the escalator');
  });
});
