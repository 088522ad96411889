import { getNetworkFingerprint, type RouteMap } from '@ekimae/contract/routeMap';
import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TEST_NETWORK } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';

const CENTRE = { x: 200, y: 600 };
const ROUTE_MAP: RouteMap = {
  version: 1,
  networkFingerprint: getNetworkFingerprint(TEST_NETWORK),
  width: 800,
  height: 800,
  shapes: [],
  texts: [],
  targets: [
    { stationId: 'shiomi', centre: CENTRE, areas: [{ start: CENTRE, end: CENTRE, radius: 12 }] },
  ],
};

async function openRouteMap(routeMap: unknown): Promise<TestApp> {
  const app = new TestApp();
  Object.assign(app.services, { routeMap });
  await app.open('/route-map');
  return app;
}

test('a tap on a station opens its detail screen', async () => {
  const app = await openRouteMap(ROUTE_MAP);
  const layout = { x: 0, y: 0, width: 400, height: 600 };
  fireEvent(screen.getByTestId('route-map-viewport'), 'layout', { nativeEvent: { layout } });
  await app.advanceTime(200);

  // The map is at half size, 100 points below the top of the viewport.
  act(() => fireGestureHandler(getByGestureTestId('tap'), [{ x: 100, y: 400 }]));
  await app.advanceTime(100);

  expect(screen).toHavePathname('/stations/shiomi');
});

test('the stations by line are an alternative to the gestures', async () => {
  const app = await openRouteMap(ROUTE_MAP);

  fireEvent.press(screen.getByRole('button', { name: 'Stations by line' }));
  fireEvent.press(screen.getByRole('button', { name: /^Honmachi/ }));
  await app.advanceTime(100);

  expect(screen).toHavePathname('/stations/honmachi');
});

test('a map of another network gives way to the stations by line, with the reason', async () => {
  await openRouteMap({ ...ROUTE_MAP, networkFingerprint: 'another network' });

  expect(screen.getByText('The railway has changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Honmachi/ })).toBeOnTheScreen();
});

test('a build without a map lists the stations by line', async () => {
  await openRouteMap(null);

  expect(screen.queryByText('The railway has changed')).toBeNull();
  expect(screen.getByRole('button', { name: /^Honmachi/ })).toBeOnTheScreen();
});
