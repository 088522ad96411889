import type { PlatformCar } from '@ekimae/contract/stationDetail';

/** The numbers of the cars that stop nearest each way off a platform, ascending. */
export interface BoardingCars {
  lift: number[];
  escalator: number[];
  stairs: number[];
}

export type AccessKind = keyof BoardingCars;

/** In the order of recommendation: step-free access first. */
export const ACCESS_KINDS: readonly AccessKind[] = ['lift', 'escalator', 'stairs'];

/** Null when no lift, escalator or stairs is published for `platform`. */
export function findBoardingCars(
  platformCars: readonly PlatformCar[],
  platform: string | null,
): BoardingCars | null {
  const cars = platformCars.filter((car) => car.platform === platform);
  const boardingCars = {
    lift: cars.filter((car) => car.nearLift).map(({ car }) => car),
    escalator: cars.filter((car) => car.nearEscalator).map(({ car }) => car),
    stairs: cars.filter((car) => car.nearStairs).map(({ car }) => car),
  };
  return ACCESS_KINDS.some((kind) => boardingCars[kind].length > 0) ? boardingCars : null;
}

/** `car 4`, `cars 2 and 8`, or with `or`, `car 2, 5 or 8`. */
function formatCars(cars: readonly number[], conjunction: 'and' | 'or' = 'and'): string {
  if (cars.length === 1) return `car ${cars[0]}`;
  const noun = conjunction === 'and' ? 'cars' : 'car';
  return `${noun} ${cars.slice(0, -1).join(', ')} ${conjunction} ${cars.at(-1)}`;
}

const ACCESS_LABELS: Record<AccessKind, string> = {
  lift: 'Lift',
  escalator: 'Escalator',
  stairs: 'Stairs',
};

/** Such as `Lift: car 4 · Stairs: cars 2 and 8`. Kinds with no car are left out. */
export function describeBoardingCars(boardingCars: BoardingCars, kinds = ACCESS_KINDS): string {
  return kinds
    .filter((kind) => boardingCars[kind].length > 0)
    .map((kind) => `${ACCESS_LABELS[kind]}: ${formatCars(boardingCars[kind])}`)
    .join(' · ');
}

export interface BoardingAdvice {
  /** The cars that `headline` names. */
  cars: number[];
  /** Such as `Board car 4 for the lift`. */
  headline: string;
  /** The other ways off the platform. Empty when there is none. */
  alternatives: string;
}

export function getBoardingAdvice(boardingCars: BoardingCars): BoardingAdvice {
  const bestKind = ACCESS_KINDS.find((kind) => boardingCars[kind].length > 0) ?? 'stairs';
  const cars = boardingCars[bestKind];
  const otherKinds = ACCESS_KINDS.filter((kind) => kind !== bestKind);
  return {
    cars,
    headline: `Board ${formatCars(cars, 'or')} for the ${bestKind}`,
    alternatives: describeBoardingCars(boardingCars, otherKinds),
  };
}
