import type { LayoutImage, StationDetail } from '@ekimae/contract/stationDetail';
import { fireEvent, screen } from '@testing-library/react-native';

import { FakeResponse } from '@/dev/testing/FakeRiderApi';
import { TEST_NETWORK } from '@/dev/testing/railwayFixture';
import { createStationDetail } from '@/dev/testing/stationFixture';
import { TestApp } from '@/dev/testing/TestApp';
import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';

const DETAIL_URL = '/stations/sakuragaoka';
const LAYOUT_URL = `${DETAIL_URL}/layout`;
const FLOOR_MAP_PATH = /\/floor-maps\//;

function createLayoutImage(level: string, name: string): LayoutImage {
  const url = `/v1/stations/sakuragaoka/floor-maps/${level}.png`;
  return { level, name, url, width: 400, height: 300 };
}

const createCars = (platform: string, liftCar: number) =>
  [1, 2, 3, 4].map((car) => ({
    platform,
    car,
    nearLift: car === liftCar,
    nearEscalator: false,
    nearStairs: car === 1,
  }));

const SHOP = { stationId: 'sakuragaoka', hours: '07:00–20:00', floor: '2F' };

const DETAIL: Partial<StationDetail> = {
  facilities: [{ kind: 'lockers', note: 'South exit' }],
  shops: [
    { ...SHOP, id: '1', name: 'Bookshop', category: 'retail', floor: '3F' },
    { ...SHOP, id: '2', name: 'Bakery', category: 'food' },
  ],
  platforms: [
    { platform: '1', lineId: 'main', direction: 'up', towards: 'Minato Central', frontCar: 1 },
    { platform: '2', lineId: 'main', direction: 'down', towards: 'Takamine', frontCar: 4 },
  ],
  platformCars: [...createCars('1', 2), ...createCars('2', 3)],
  layoutImages: [createLayoutImage('2F', 'Concourse'), createLayoutImage('1F', 'Platforms')],
};

function createApp(detail = DETAIL): TestApp {
  const app = new TestApp();
  app.server.on('GET', '/v1/stations/sakuragaoka', () =>
    createStationDetail('sakuragaoka', detail),
  );
  app.server.on('GET', FLOOR_MAP_PATH, () => new Uint8Array([1, 2, 3]).buffer);
  return app;
}

async function pressControl(app: TestApp, role: string, name: string): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(100);
}

const getFavouriteIds = () => useFavouritesStore.getState().favourites.map((f) => f.stationId);

describe('Station detail', () => {
  test('shows the departures, facilities and map', async () => {
    await createApp().open(DETAIL_URL);

    expect(screen.getByLabelText(/^14:10 Local to Minato Central/)).toBeTruthy();
    expect(screen.getByText('Coin lockers')).toBeTruthy();
    expect(screen.getByLabelText('Map of the area around Sakuragaoka')).toBeTruthy();
  });

  test('groups shops by category, with their floor and hours', async () => {
    await createApp().open(DETAIL_URL);

    const texts = screen.getAllByText(/^(Food and|Shopping|Services|Bakery|Bookshop|\dF)/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      ...['Food and drink', 'Bakery', '2F · 07:00–20:00'],
      ...['Shopping', 'Bookshop', '3F · 07:00–20:00'],
    ]);
  });

  test('says what is not available at a station with no content', async () => {
    await createApp({}).open(DETAIL_URL);

    expect(screen.getByText("Facility details aren't available here")).toBeTruthy();
    expect(screen.getByText('No shops are listed at this station')).toBeTruthy();
  });

  test('adds the station to the favourites', async () => {
    const app = createApp();
    await app.open(DETAIL_URL);

    await pressControl(app, 'button', 'Add to my stations');

    expect(getFavouriteIds()).toEqual(['sakuragaoka']);
  });

  test('puts a removed favourite back in its position on Undo', async () => {
    const app = createApp();
    await app.open(DETAIL_URL, { favourites: ['sakuragaoka', 'wakaba'] });
    await pressControl(app, 'button', 'Remove from my stations');

    await pressControl(app, 'button', 'Undo');

    expect(getFavouriteIds()).toEqual(['sakuragaoka', 'wakaba']);
  });

  test('refuses an eleventh favourite with the limit message', async () => {
    const app = createApp();
    const stationIds = TEST_NETWORK.stations.map(({ id }) => id);
    const favourites = stationIds.filter((id) => id !== 'sakuragaoka').slice(0, 10);
    await app.open(DETAIL_URL, { favourites });

    await pressControl(app, 'button', 'Add to my stations');

    expect(screen.getByText('You can keep up to 10 stations')).toBeTruthy();
    expect(getFavouriteIds()).toEqual(favourites);
  });
});

describe('Station layout', () => {
  test("gives the chosen platform's direction and best car", async () => {
    const app = createApp();
    await app.open(LAYOUT_URL);

    await pressControl(app, 'radio', 'Platform 2');

    expect(
      screen.getByLabelText('Main Line, Towards Takamine, car 4 is at the front'),
    ).toBeTruthy();
    expect(screen.getByText('Board car 3 for the lift')).toBeTruthy();
  });

  test("opens on the link's platform", async () => {
    await createApp().open(`${LAYOUT_URL}?platform=2`);

    expect(screen.getByRole('radio', { name: 'Platform 2' })).toBeChecked();
  });

  test('opens the chosen level full screen, with zoom buttons', async () => {
    const app = createApp();
    await app.open(LAYOUT_URL);
    await pressControl(app, 'radio', '1F');

    await pressControl(app, 'button', 'Show map full screen');

    expect(screen.getByLabelText('Map of 1F Platforms')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeTruthy();
  });

  test('says so when the station has no layout', async () => {
    await createApp({}).open(LAYOUT_URL);

    expect(screen.getByText('Layout not available')).toBeTruthy();
  });

  test('works offline for a favourite whose layout was never opened', async () => {
    const app = createApp();
    await app.open('/', { favourites: ['sakuragaoka'] });
    await app.setOnline(false);

    await app.restart(LAYOUT_URL);

    expect(screen.getByText('Board car 2 for the lift')).toBeTruthy();
    expect(screen.getByLabelText('Map of 2F Concourse')).toBeTruthy();
  });

  test('works offline on every level of another station that was opened once', async () => {
    const app = createApp();
    await app.open(LAYOUT_URL);
    await app.setOnline(false);
    await app.restart(LAYOUT_URL);

    await pressControl(app, 'radio', '1F');

    expect(screen.getByLabelText('Map of 1F Platforms')).toBeTruthy();
  });

  test('shows the map from the server when the disk is full', async () => {
    const app = createApp();
    app.services.imageStore.isDiskFull = true;

    await app.open(LAYOUT_URL);

    const { source } = screen.getByLabelText('Map of 2F Concourse').props;
    expect(JSON.stringify(source)).toContain('http://rider-api.test/v1/stations/sakuragaoka/');
  });

  test("does not store a captive portal's page as a map", async () => {
    const app = createApp();
    const portalPage = new FakeResponse(200, '<html>', { 'x-server-time': undefined });
    app.server.on('GET', FLOOR_MAP_PATH, () => portalPage);

    await app.open(LAYOUT_URL);
    await app.advanceTime(2_000);

    expect(app.services.imageStore.list()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeTruthy();
  });
});

describe('the alighting alert on Station detail', () => {
  test('is offered on a line that supports it', async () => {
    await new TestApp().open('/stations/sakuragaoka');

    expect(screen.getByRole('button', { name: /^Set an alighting alert/ })).toBeOnTheScreen();
  });

  test('gives way to an explanation on other lines', async () => {
    await new TestApp().open('/stations/airport');

    expect(screen.queryByRole('button', { name: /^Set an alighting alert/ })).toBeNull();
    expect(screen.getByText(/available on selected limited expresses/)).toBeOnTheScreen();
  });
});
