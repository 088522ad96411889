import { addRelease, cancelRelease, describeCatalog, EMPTY_CATALOG } from './catalog';

const NOW_MS = Date.parse('2027-01-11T14:00:00+09:00');

/** Imports releases named `r0`, `r1` and so on, each given as `[startDate, endDate]`. */
function buildCatalog(...ranges) {
  return ranges.reduce((catalog, [startDate, endDate = '2027-12-31'], index) => {
    const summary = { id: `r${index}`, startDate, endDate, timeZone: 'Asia/Tokyo' };
    return addRelease(catalog, { summary, chunkCount: 1 }, NOW_MS);
  }, EMPTY_CATALOG);
}

const listTimelineIds = ({ timeline }) => timeline.map(({ releaseId }) => releaseId);

test.each([
  ['a correction replaces the active release', ['2026-04-01', '2026-03-01'], ['r1']],
  [
    'a release that starts today keeps the previous one',
    ['2026-04-01', '2027-01-11'],
    ['r0', 'r1'],
  ],
  ['so does its correction', ['2026-04-01', '2027-01-11', '2027-01-11'], ['r0', 'r2']],
  ['a release that started last week does not', ['2026-04-01', '2027-01-04'], ['r1']],
  [
    'a scheduled release replaces one of the same date',
    ['2026-04-01', '2027-02-01', '2027-02-01'],
    ['r0', 'r2'],
  ],
  [
    'releases can be scheduled in any order',
    ['2027-03-01', '2027-02-01', '2026-04-01'],
    ['r2', 'r1', 'r0'],
  ],
])('on the timeline, %s', (_description, startDates, expectedIds) => {
  expect(listTimelineIds(buildCatalog(...startDates.map((date) => [date])))).toEqual(expectedIds);
});

test('the active release is kept however many later ones are replaced', () => {
  const catalog = buildCatalog(['2026-04-01'], ...Array(9).fill(['2027-02-01']));

  expect(catalog.releases.map(({ summary }) => summary.id)).toContain('r0');
});

test('a fourth scheduled release is refused', () => {
  const ranges = ['02', '03', '04', '05'].map((month) => [`2027-${month}-01`]);

  expect(() => buildCatalog(...ranges)).toThrow('3 releases are already scheduled');
});

test('the active release cannot be cancelled', () => {
  const catalog = buildCatalog(['2026-04-01']);

  expect(() => cancelRelease(catalog, 'r0', NOW_MS)).toThrow('"r0" is active');
});

test.each([
  ['15 days before the end', [['2026-04-01', '2027-01-26']], []],
  ['14 days before the end', [['2026-04-01', '2027-01-25']], ['runs out on 2027-01-25']],
  ['after the end', [['2026-04-01', '2027-01-10']], ['ran out on 2027-01-10']],
  ['with a successor', [['2026-04-01', '2027-01-15'], ['2027-01-16']], []],
  [
    'with a gap',
    [['2026-04-01', '2027-01-15'], ['2027-01-20']],
    ['covers 2027-01-16 to 2027-01-19'],
  ],
  ['before the first start', [['2027-01-20']], ['covers 2027-01-11 to 2027-01-19']],
])('the coverage warnings %s', (_description, ranges, expected) => {
  const { warnings } = describeCatalog(buildCatalog(...ranges), NOW_MS);

  expect(warnings).toEqual(expected.map((text) => expect.stringContaining(text)));
});
