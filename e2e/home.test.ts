import { setUpBrowserTests } from './support/setUpBrowserTests';

const openApp = setUpBrowserTests();

const THREE_STATION_IDS = ['sakuragaoka', 'shiomi', 'kawabe'];
const TEN_STATION_IDS = [
  ...THREE_STATION_IDS,
  'minato-central',
  'honmachi',
  'kitahama',
  'aobadai',
  'wakaba',
  'yunohara',
  'takamine',
];

function getStoredFavouriteIds(phone) {
  return phone.page.evaluate(() =>
    JSON.parse(localStorage.getItem('state:favourites')).state.favourites.map(
      ({ stationId }) => stationId,
    ),
  );
}

test('acceptance check 1: a fresh install shows "Add a station" and no stations', async () => {
  const phone = await openApp({ path: '/' });

  expect(await phone.page.getByRole('button', { name: 'Add a station' }).isVisible()).toBe(true);
  expect(await phone.page.getByTestId('board').count()).toBe(0);
});

test('a station found by its reading shows live departures on Home', async () => {
  const phone = await openApp({ path: '/' });
  await phone.tap('Add a station');
  await phone.page.getByLabel('Search stations').fill('さくらが');

  await phone.tap('Sakuragaoka, Main Line');

  await phone.getByText('Live').waitFor();
  expect(await phone.page.getByRole('button', { name: /^\d\d:\d\d .+ to / }).count()).toBe(6);
});

test('acceptance check 2: an eleventh station is blocked with a message', async () => {
  const phone = await openApp({ path: '/favourites/add', favourites: TEN_STATION_IDS });

  await phone.tap('Midori Park');

  await phone.getByText('You can keep up to 10 stations').waitFor();
  expect(await getStoredFavouriteIds(phone)).toEqual(TEN_STATION_IDS);
});

test('acceptance check 3: two left swipes show the third station and the third dot', async () => {
  const phone = await openApp({ path: '/', favourites: THREE_STATION_IDS });
  const pager = phone.page.getByTestId('station-pager');

  await phone.swipe(pager, 'left');
  await phone.page.getByLabel('Station 2 of 3').waitFor();
  await phone.swipe(pager, 'left');

  await phone.page.getByLabel('Station 3 of 3').waitFor();
  const { x } = await phone.page
    .getByRole('heading', { name: 'Kawabe', exact: true })
    .boundingBox();
  expect(Math.round(x)).toBe(32);
});

test('a left swipe removes a favourite', async () => {
  const phone = await openApp({ path: '/favourites', favourites: THREE_STATION_IDS });

  await phone.swipe(phone.page.getByLabel('Shiomi, position 2'), 'left');

  await phone.getByText('Shiomi removed').waitFor();
  expect(await getStoredFavouriteIds(phone)).toEqual(['sakuragaoka', 'kawabe']);
});

test('dragging a handle reorders the favourites', async () => {
  const phone = await openApp({ path: '/favourites', favourites: THREE_STATION_IDS });
  // The browser would otherwise take a vertical drag for its own scrolling.
  await phone.page.addStyleTag({
    content:
      '[data-testid^="drag-handle"] * , [data-testid^="drag-handle"] { touch-action: none !important }',
  });

  await phone.drag(phone.page.getByTestId('drag-handle-sakuragaoka'), { deltaY: 150, holdMs: 400 });

  await phone.page.getByLabel('Sakuragaoka, position 3').waitFor();
  expect(await getStoredFavouriteIds(phone)).toEqual(['shiomi', 'kawabe', 'sakuragaoka']);
});

test('acceptance check 8: a date 40 days ago cannot be chosen', async () => {
  const phone = await openApp({ path: '/' });
  await phone.tap('Delay certificate');

  await phone.tap('Choose a date');

  const calendar = phone.page.getByLabel('Calendar');
  expect(await calendar.getByLabel('Wednesday 2 December').isDisabled()).toBe(true);
  expect(await calendar.getByLabel('Monday 7 December').isDisabled()).toBe(false);
});

test('acceptance check 5: after 6 minutes offline the board is greyed and shows its age', async () => {
  const phone = await openApp({ path: '/stations/sakuragaoka/board' });
  await phone.getByText('Live · updated 14:07').waitFor();

  await phone.setOffline(true);
  await phone.advanceTime(6 * 60_000);

  await phone.getByText('Last updated 14:07 (6 min ago)').waitFor();
  expect(await phone.page.getByTestId('greyed-board').count()).toBeGreaterThan(0);
  expect(await phone.page.getByTestId('board').count()).toBe(0);
});
