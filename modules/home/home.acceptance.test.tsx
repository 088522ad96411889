import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TEST_NETWORK } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';
import { useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';

async function swipeLeft(app) {
  fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [
    { state: State.BEGAN, translationX: 0, velocityX: -500 },
    { state: State.ACTIVE, translationX: -200, velocityX: -500 },
    { state: State.ACTIVE, translationX: -500, velocityX: -500 },
    { state: State.END, translationX: -500, velocityX: -500 },
  ]);
  await app.advanceTime(1_000);
}

test('acceptance check 1: a fresh install shows "Add a station" and no stations', async () => {
  await new TestApp().open('/');

  expect(screen.getByRole('button', { name: 'Add a station' })).toBeOnTheScreen();
  expect(screen.queryByTestId('board')).toBeNull();
});

test('acceptance check 2: an eleventh station is blocked with a message', async () => {
  const favourites = TEST_NETWORK.stations.slice(0, 10).map(({ id }) => id);
  await new TestApp().open('/favourites/add', { favourites });

  fireEvent.press(screen.getByRole('button', { name: /^Takamine/ }));

  expect(screen.getByText('You can keep up to 10 stations')).toBeOnTheScreen();
  expect(useFavouritesStore.getState().favourites.map(({ stationId }) => stationId)).toEqual(
    favourites,
  );
});

test('acceptance check 3: two left swipes show the third station and the third dot', async () => {
  const app = new TestApp();
  await app.open('/', { favourites: ['sakuragaoka', 'shiomi', 'kawabe'] });

  await swipeLeft(app);
  await swipeLeft(app);

  expect(screen.getByRole('heading', { name: 'Kawabe' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Station 3 of 3' })).toBeOnTheScreen();
});

test('acceptance check 5: after 6 minutes offline the board is greyed and shows its age', async () => {
  const app = new TestApp();
  await app.open('/stations/sakuragaoka/board');

  await app.setOnline(false);
  await app.jumpTime(6 * 60_000);

  expect(screen.getAllByTestId('greyed-board')).toHaveLength(2);
  expect(screen.getByText('Last updated 14:07 (6 min ago)')).toBeOnTheScreen();
});
