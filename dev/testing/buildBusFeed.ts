import { buildFeed, type TestFeed } from './buildFeed';

const METRES_PER_DEGREE = 111_195;

export interface TestBusStop {
  id: string;
  /** The straight line due north from station `A` of `buildFeed`. */
  metres: number;
  bay?: string;
}

/**
 * A bus feed around station `A` of `buildFeed`, with the route `11` and the distant stop `far`. By
 * default, one bus leaves each of `stops` at 15:00 every day.
 */
export function buildBusFeed(stops: TestBusStop[], feed: TestFeed = {}): Buffer {
  return buildFeed({
    trips: stops.map(({ id }) => ({ id, calls: [`${id} 15:00`, 'far 15:30'] })),
    ...feed,
    tables: {
      'stops.txt': [...stops, { id: 'far', metres: 9000 }].map((stop: TestBusStop) => ({
        stop_id: stop.id,
        stop_name: `Stop ${stop.id}`,
        stop_lat: 35 + stop.metres / METRES_PER_DEGREE,
        stop_lon: 139,
        platform_code: stop.bay,
      })),
      'routes.txt': [{ route_id: 'L1', route_short_name: '11', route_type: 3 }],
      ...feed.tables,
    },
  });
}
