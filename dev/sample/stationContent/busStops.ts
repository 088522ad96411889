import type { SampleStation } from '../stations';

export const STATION_WITHOUT_BUS_STOPS = 'takinoue';

export interface SampleBusStop {
  id: string;
  name: string;
  bay?: string;
  lat: number;
  lon: number;
  /** As measured by staff. Without it, the server estimates the distance. */
  walkMetres?: number;
  destinations: string[];
}

type StopPlan = Pick<SampleBusStop, 'name' | 'bay' | 'walkMetres' | 'destinations'> & {
  northMetres: number;
  eastMetres: number;
};

const METRES_PER_DEGREE = 111_195;

const BAY_DESTINATIONS = [
  ['City Hospital', 'City Hall'],
  ['University', 'Sports Park'],
  ['Riverside Estate'],
  ['Shopping Centre', 'Art Museum'],
];

function planForecourt(station: SampleStation): StopPlan[] {
  return BAY_DESTINATIONS.map((destinations, index) => ({
    name: `${station.name} Station`,
    bay: String(index + 1),
    walkMetres: 40 + index * 20,
    northMetres: -50,
    eastMetres: -45 + index * 30,
    destinations,
  }));
}

function planStreetStops({ name, size, schematic }: SampleStation): StopPlan[] {
  // The side and the spread vary by station, so that no two neighbours look alike.
  const side = schematic.y % 2 === 0 ? 1 : -1;
  const spread = 1 + (schematic.y % 3) * 0.08;
  const planStop = (stopName: string, north: number, east: number, destinations: string[]) => ({
    name: stopName,
    northMetres: north * spread,
    eastMetres: east * side * spread,
    destinations,
  });
  const stops = [
    planStop('Post Office', 150, -210, ['City Hall']),
    { ...planStop(`${name} Crossing`, -70, 85, ['City Hospital', 'University']), walkMetres: 140 },
    planStop('Primary School', -170, -330, ['Riverside Estate']),
    // Beyond walking distance.
    planStop('Water Works', 380, 400, ['Sports Park']),
  ];
  if (size === 'small') return stops;
  return [...stops, planStop('Public Library', 170, 290, ['Shopping Centre', 'Art Museum'])];
}

export function createBusStops(station: SampleStation): SampleBusStop[] {
  if (station.id === STATION_WITHOUT_BUS_STOPS) return [];
  const plans = station.size === 'large' ? planForecourt(station) : planStreetStops(station);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((station.lat * Math.PI) / 180);
  return plans.map(({ northMetres, eastMetres, ...stop }, index) => ({
    ...stop,
    id: `${station.id}-bus-${index + 1}`,
    lat: station.lat + northMetres / METRES_PER_DEGREE,
    lon: station.lon + eastMetres / metresPerLonDegree,
  }));
}
