import { secondsInDay } from 'date-fns/constants';

import { SAMPLE_LINES } from './lines';
import { getSampleStation, SAMPLE_STATIONS } from './stations';
import { createSampleTrips } from './trips';

const trips = createSampleTrips();

test('adjacent stations lie on a horizontal, vertical or diagonal line', () => {
  const skewedStationIds = SAMPLE_LINES.flatMap(({ stationIds }) =>
    stationIds.slice(1).filter((stationId, previousIndex) => {
      const from = getSampleStation(stationIds[previousIndex]!).schematic;
      const to = getSampleStation(stationId).schematic;
      const [width, height] = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
      return width !== 0 && height !== 0 && width !== height;
    }),
  );

  expect(skewedStationIds).toEqual([]);
});

test('trip ids are unique', () => {
  expect(new Set(trips.map(({ id }) => id)).size).toBe(trips.length);
});

test('every station has a weekday train after midnight', () => {
  const lateStationIds = trips
    .filter(({ dayType }) => dayType === 'weekday')
    .flatMap(({ calls }) => calls.filter((call) => call.arrivalSeconds >= secondsInDay))
    .map(({ stationId }) => stationId);

  expect(new Set(lateStationIds).size).toBe(SAMPLE_STATIONS.length);
});
