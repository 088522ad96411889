import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Appearance, Text } from 'react-native';

import { TestApp } from '@/dev/testing/TestApp';
import { useNowMs } from '@/hooks/useNow';
import { addFavourite, useFavouritesStore } from '@/modules/favourites/store/useFavouritesStore';
import { createStatusQuery, STATUS_KEY } from '@/modules/status/services/statusQuery';
import { syncSystemAppearance } from '@/services/native/syncSystemAppearance';
import { selectSchemePreference } from '@/store/useAppearanceStore';
import { useToastStore } from '@/store/useToastStore';

import { AppProviders } from './components/AppProviders';

async function renderInApp(children, app = new TestApp()) {
  render(<AppProviders services={app.services}>{children}</AppProviders>);
  await app.advanceTime(100);
  return app;
}

const getFavouriteIds = () =>
  useFavouritesStore.getState().favourites.map(({ stationId }) => stationId);

describe('the error boundary', () => {
  const error = new Error('Render failure');
  let isFailing;
  function FailingScreen() {
    if (isFailing) throw error;
    return <Text>Recovered</Text>;
  }

  beforeEach(() => {
    isFailing = true;
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => console.error.mockRestore());

  test('reports a render error', async () => {
    const app = await renderInApp(<FailingScreen />);

    expect(app.services.crashReporter.reports).toEqual([{ error, context: 'Rendering' }]);
  });

  test('lets the rider retry', async () => {
    const app = await renderInApp(<FailingScreen />);
    isFailing = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await app.advanceTime(100);

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});

test('a clock tick re-renders only the component that shows time', async () => {
  const renderCounts = { clock: 0, parent: 0 };
  const countRender = (name) => (renderCounts[name] += 1);
  function ClockLabel() {
    countRender('clock');
    return <Text>{useNowMs()}</Text>;
  }
  function Parent() {
    countRender('parent');
    return <ClockLabel />;
  }
  const app = await renderInApp(<Parent />);

  await app.advanceTime(5_000);

  expect(renderCounts).toEqual({ clock: 2, parent: 1 });
});

test('the response to a cancelled request is not stored', async () => {
  const app = await renderInApp(null);
  const { cache, queryClient } = app.services;
  void queryClient.prefetchQuery(createStatusQuery(app.services));

  await queryClient.cancelQueries({ queryKey: STATUS_KEY });
  await app.advanceTime(100);

  expect(cache.has(STATUS_KEY)).toBe(false);
});

test("the system's own views follow the rider's light or dark choice", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  const unsubscribe = syncSystemAppearance();

  selectSchemePreference('dark');
  selectSchemePreference('system');
  unsubscribe();

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

describe('stored favourites', () => {
  test('format version 1 opens whole and in order', async () => {
    await AsyncStorage.setItem(
      'state:favourites',
      '{"version":1,"state":{"currentStationId":"b","favourites":[{"stationId":"b","order":0,"name":"B","lineId":"main"},{"stationId":"a","order":1,"name":"A","lineId":null}]}}',
    );

    await new TestApp().services.loadStorage();

    expect(getFavouriteIds()).toEqual(['b', 'a']);
  });

  test('a full disk is handled by clearing the cache and writing again', async () => {
    const app = await renderInApp(null);
    await app.services.cache.write(['large'], { value: 'x', fetchedAtMs: 0 });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    addFavourite({ id: 'a', name: 'A' });
    await app.advanceTime(100);

    expect(await AsyncStorage.getAllKeys()).toEqual(['state:favourites']);
  });

  test('the rider is told when the second write fails too', async () => {
    const app = await renderInApp(null);
    AsyncStorage.setItem
      .mockRejectedValueOnce(new Error('Disk full'))
      .mockRejectedValueOnce(new Error('Disk full'));

    addFavourite({ id: 'a', name: 'A' });
    await app.advanceTime(100);

    expect(useToastStore.getState().toast.message).toContain("couldn't be saved");
  });
});
