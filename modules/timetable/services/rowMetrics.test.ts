import { createTimetableEntries, TEST_CALENDAR } from '@/dev/testing/railwayFixture';

import { measureRows } from './rowMetrics';
import { buildRows, listTrains } from './timetableRows';

function measureTrain(destination: string, width: number, fontScale: number) {
  const entries = createTimetableEntries('sakuragaoka', 'weekday').map((entry) => ({
    ...entry,
    destination,
  }));
  const timetable = { day: TEST_CALENDAR.days[0]!, entries };
  const trains = listTrains(
    timetable,
    { lineId: 'main', direction: 'up' },
    TEST_CALENDAR.utcOffsets,
  );
  const { arrangement, offsets } = measureRows(buildRows(trains), {
    width,
    fontScale,
    badgeLabels: ['Ltd Exp'],
  });
  return { arrangement, height: offsets[2]! - offsets[1]! };
}

describe('measureRows', () => {
  it.each([
    [358, 1, 'inline'],
    [288, 1, 'stacked'],
    [358, 2, 'column'],
  ])('arranges a row %p points wide at font scale %p as %s', (width, fontScale, expected) => {
    expect(measureTrain('Takamine', width, fontScale).arrangement).toBe(expected);
  });

  it.each(['International Exhibition Centre', '羽田空港第１・第２ターミナル'])(
    'gives %s more lines than a short name at 200%',
    (destination) => {
      const shortHeight = measureTrain('Shiomi', 288, 2).height;

      expect(measureTrain(destination, 288, 2).height).toBeGreaterThanOrEqual(shortHeight + 40);
    },
  );
});
