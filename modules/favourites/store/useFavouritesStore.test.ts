import {
  addFavourite,
  moveFavourite,
  removeFavourite,
  showFavourite,
  useFavouritesStore,
} from './useFavouritesStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const listOrders = () =>
  useFavouritesStore.getState().favourites.map(({ stationId, order }) => `${order}:${stationId}`);

beforeEach(() => {
  useFavouritesStore.setState(useFavouritesStore.getInitialState());
  for (const id of ['a', 'b', 'c']) addFavourite({ id, name: id });
});

test('a station cannot be added twice', () => {
  const result = addFavourite({ id: 'b', name: 'b' });

  expect([result, listOrders()]).toEqual(['alreadyAdded', ['0:a', '1:b', '2:c']]);
});

test('removing a station renumbers the rest', () => {
  removeFavourite('a');

  expect(listOrders()).toEqual(['0:b', '1:c']);
});

test('moving a station renumbers the list', () => {
  moveFavourite(2, 0);

  expect(listOrders()).toEqual(['0:c', '1:a', '2:b']);
});

test('Home stays on its station when another is removed', () => {
  showFavourite('c');

  removeFavourite('a');

  expect(useFavouritesStore.getState().currentStationId).toBe('c');
});

test('Home shows the first station when its own is removed', () => {
  showFavourite('c');

  removeFavourite('c');

  expect(useFavouritesStore.getState().currentStationId).toBe('a');
});
