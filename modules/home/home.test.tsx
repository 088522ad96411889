import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Dimensions } from 'react-native';

import { createErrorResponse, FakeResponse, neverRespond } from '@/dev/testing/FakeRiderApi';
import { createDeparture, createStatus, TEST_NETWORK } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const TEN_STATION_IDS = TEST_NETWORK.stations.slice(0, 10).map(({ id }) => id);

async function openHome(app = new TestApp(), favourites = ['sakuragaoka']) {
  await app.open('/', { favourites });
  await app.advanceTime(500);
  return app;
}

async function pressControl(app, name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(500);
}

const getUpRows = () =>
  screen
    .getAllByRole('button', { name: /to Minato Central/ })
    .map((row) => row.props.accessibilityLabel);
const getRequestPaths = (app) => app.server.requests.map(({ path }) => path);

describe('departures', () => {
  test('shows the next three trains of a direction', async () => {
    await openHome();

    expect(getUpRows()).toEqual([
      '14:10 Local to Minato Central, in 2 minutes, platform 1',
      '14:20 Local to Minato Central, in 12 minutes, platform 1',
      '14:30 Local to Minato Central, in 22 minutes, platform 1',
    ]);
  });

  test.each(['Board', 'Normal service'])(
    'a clock tick does not re-render the %s button',
    async (name) => {
      const app = await openHome();
      const { props } = screen.getByRole('button', { name });

      await app.advanceTime(5_000);

      expect(screen.getByRole('button', { name }).props).toBe(props);
    },
  );

  test("counts down by the server's time when the phone is 4 minutes fast", async () => {
    const app = new TestApp({ time: '2027-01-11T14:07:30+09:00', clockSkewMs: 4 * MINUTE_MS });

    await openHome(app);
    await app.advanceTime(1_000);

    expect(getUpRows()[0]).toContain('14:10 Local to Minato Central, in 2 minutes');
  });

  test('shows no countdown on a suspended line', async () => {
    const app = new TestApp();
    app.statuses = [createStatus({ state: 'suspended', cause: 'Flooding' })];

    await openHome(app);

    expect(screen.getByText('Main Line suspended · Flooding')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/in \d+ minute/)).toBeNull();
  });

  test('greys a board whose feed stopped 6 minutes ago, and never calls it live', async () => {
    const app = new TestApp();
    app.server.on('GET', '/v1/boards', () => ({
      releaseId: TEST_NETWORK.releaseId,
      observedAt: '2027-01-11T14:01:00+09:00',
      boards: [{ stationId: 'sakuragaoka', departures: app.departures }],
    }));

    await openHome(app);

    expect(screen.getByTestId('greyed-board')).toHaveTextContent(
      /Last updated 14:01 \(6 min ago\)/,
    );
    expect(screen.queryByText('Live')).toBeNull();
  });

  test('reloads the network when a board comes from another release', async () => {
    const app = await openHome();
    const stations = TEST_NETWORK.stations.filter(({ id }) => id !== 'sakuragaoka');
    app.server.on('GET', '/v1/network', () => ({
      ...TEST_NETWORK,
      releaseId: 'release-2',
      stations,
    }));
    app.server.on('GET', '/v1/boards', () => ({
      releaseId: 'release-2',
      observedAt: null,
      boards: [],
    }));

    await app.advanceTime(31_000);

    expect(screen.getByText(/no longer in the timetable/)).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('state:favourites')).toContain('sakuragaoka');
  });
});

describe('at 200% text', () => {
  beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } }));

  test('no time or destination is limited to a number of lines', async () => {
    await openHome();

    const texts = screen.getAllByText(/^(\d\d:\d\d|Minato Central|Takamine)$/);

    expect(new Set(texts.map((text) => text.props.numberOfLines))).toEqual(new Set([undefined]));
  });

  test('the tray starts closed, so that it does not cover the trains', async () => {
    await openHome();

    expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  test('reopens on the station last seen', async () => {
    const app = await openHome(new TestApp(), ['sakuragaoka', 'kawabe']);
    await pressControl(app, 'Station 1 of 2');

    await app.restart();

    expect(screen.getByRole('heading', { name: 'Kawabe' })).toBeOnTheScreen();
  });

  test("remembers an interchange's line", async () => {
    const app = await openHome(new TestApp(), ['shiomi']);
    await pressControl(app, 'Airport Line', 'radio');

    await app.restart();

    expect(screen.getByText('Towards Airport')).toBeOnTheScreen();
  });

  test('keeps the tray closed', async () => {
    const app = await openHome();
    await pressControl(app, 'Close menu');

    await app.restart();

    expect(screen.queryByRole('button', { name: 'Timetable' })).toBeNull();
  });

  test('shows departures from storage before the first request is sent', async () => {
    const app = await openHome();
    await app.jumpTime(DAY_MS);
    const rowCounts = [];
    const countRows = () => {
      rowCounts.push(screen.queryAllByLabelText(/to Minato Central/).length);
      return neverRespond();
    };
    app.kill();
    app.server.on('GET', /./, countRows);

    await app.open('/');

    expect(rowCounts[0]).toBe(3);
  });

  test('shows the last good board with its true age after a 5xx and no signal', async () => {
    const app = new TestApp();
    app.departures = [createDeparture('14:20', { delayMin: 4 })];
    await openHome(app);
    app.server.on('GET', '/v1/boards', () => createErrorResponse(503, 'unavailable'));
    await app.advanceTime(35_000);
    await app.setOnline(false);
    await app.jumpTime(6 * MINUTE_MS);

    await app.restart();

    expect(getUpRows()[0]).toBe('14:24 Local to Minato Central, 4 minutes late, platform 1');
    expect(screen.getByText('Last updated 14:07 (6 min ago)')).toBeOnTheScreen();
  });

  test("shows Saturday's scheduled trains after five days with no signal", async () => {
    const app = await openHome();
    await app.setOnline(false);
    await app.jumpTime(5 * DAY_MS);

    await app.restart();

    expect(getUpRows().map((label) => label.slice(0, 5))).toEqual(['14:20', '14:40', '15:00']);
    expect(screen.getAllByText('Scheduled')).toHaveLength(2);
  });

  test('keeps the favourites and reloads when every cache row is corrupt', async () => {
    const app = await openHome();
    const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'));
    await AsyncStorage.multiSet(cacheKeys.map((key) => [key, '{"version":1,"val']));

    await app.restart();
    await app.advanceTime(500);

    expect(getUpRows()).toHaveLength(3);
  });
});

describe('a failed refresh', () => {
  test.each([
    ['a 5xx', () => createErrorResponse(500, 'internal')],
    ['a timeout', neverRespond],
    [
      "a captive portal's page",
      () => new FakeResponse(200, '<html>', { 'x-server-time': undefined }),
    ],
  ])('keeps the trains and shows their age after %s', async (_name, handler) => {
    const app = await openHome();
    app.server.on('GET', '/v1/boards', handler);

    await app.advanceTime(55_000);

    expect(getUpRows()).toHaveLength(3);
    expect(screen.getByText(/Last updated 14:07/)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  afterEach(() => act(() => focusManager.setFocused(undefined)));

  test('ten favourites cost two requests per refresh', async () => {
    const app = await openHome(new TestApp(), TEN_STATION_IDS);
    app.server.requests.length = 0;

    await app.advanceTime(31_000);

    expect(getRequestPaths(app).sort()).toEqual(['/v1/boards', '/v1/status']);
  });

  test('none is sent for Home while another screen covers it', async () => {
    const app = await openHome();
    await pressControl(app, 'Edit my stations');
    app.server.requests.length = 0;

    await app.advanceTime(65_000);

    expect(getRequestPaths(app)).toEqual([]);
  });

  test('none is sent in the background', async () => {
    const app = await openHome();
    act(() => focusManager.setFocused(false));
    app.server.requests.length = 0;

    await app.advanceTime(65_000);

    expect(getRequestPaths(app)).toEqual([]);
  });
});

describe('favourites', () => {
  test('a station found by its reading in katakana is added and shown on Home', async () => {
    const app = await openHome(new TestApp(), ['kawabe']);
    await pressControl(app, 'Add station');
    fireEvent.changeText(screen.getByLabelText('Search stations'), 'サクラ');

    await pressControl(app, 'Sakuragaoka, Main Line');

    expect(screen.getByRole('heading', { name: 'Sakuragaoka' })).toBeOnTheScreen();
  });

  test('undo puts a removed station back at its position', async () => {
    const app = new TestApp();
    await app.open('/favourites', { favourites: ['kawabe', 'shiomi', 'wakaba'] });
    await pressControl(app, 'Shiomi, position 2');
    await pressControl(app, 'Remove');

    await pressControl(app, 'Undo');

    expect(screen.getByRole('button', { name: 'Shiomi, position 2' })).toBeOnTheScreen();
  });
});

test("Nearby outings opens the operator's site in the browser", async () => {
  const app = await openHome(new TestApp(), []);

  await pressControl(app, 'Nearby outings');

  expect(openBrowserAsync).toHaveBeenCalledWith(TEST_NETWORK.outingsUrl);
});

describe('links', () => {
  test.each([
    ['/no/such/page', "This link doesn't go anywhere"],
    ['/stations/nowhere/board', 'Station not found'],
    ['/status', 'Airport Line'],
  ])('%s shows "%s"', async (url, text) => {
    await new TestApp().open(url);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
