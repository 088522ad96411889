import { act, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Text } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from '@/constants/googleMapStyles';

import { fileImageStore } from './fileImageStore';
import { GoogleMap } from './GoogleMap';

// The library's own components run; only the module that they load at import is native.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// At import, the library asks whether the iOS build has Google's view, as one with a key does.
jest.mock('react-native-maps', () => {
  const { UIManager } = jest.requireActual('react-native');
  jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
  return jest.requireActual('react-native-maps');
});

describe('GoogleMap', () => {
  const region = { lat: 35, lon: 139, latSpan: 0.01, lonSpan: 0.02 };

  test('shows the region on Google Maps, and leaves gestures to the screen', () => {
    render(<GoogleMap region={region} markers={[]} isDark={false} />);

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      provider: 'google',
      region: { latitude: 35, longitude: 139, latitudeDelta: 0.01, longitudeDelta: 0.02 },
      customMapStyle: LIGHT_MAP_STYLE,
      scrollEnabled: false,
    });
  });

  test('follows a change to the dark appearance', () => {
    render(<GoogleMap region={region} markers={[]} isDark={false} />);

    screen.rerender(<GoogleMap region={region} markers={[]} isDark />);

    expect(screen.UNSAFE_getByType(MapView).props.customMapStyle).toBe(DARK_MAP_STYLE);
  });

  test('centres each pin on its coordinates', () => {
    const markers = [{ id: 'a', lat: 35.001, lon: 139.002, pin: <Text>A</Text> }];
    render(<GoogleMap region={region} markers={markers} isDark={false} />);

    act(() => screen.root.props.onMapReady());

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: { latitude: 35.001, longitude: 139.002 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });
});

describe('fileImageStore', () => {
  const bytes = new Uint8Array([1, 2, 3]);

  afterEach(() => {
    jest.restoreAllMocks();
    const directory = new Directory(Paths.document, 'images');
    if (directory.exists) directory.delete();
  });

  test('is empty on a fresh install', () => {
    expect([fileImageStore.list(), fileImageStore.findUri('a.png')]).toEqual([[], null]);
  });

  test('saves the bytes in the document directory', async () => {
    const uri = await fileImageStore.save('a.png', bytes);

    expect(uri.startsWith(Paths.document.uri)).toBe(true);
    expect(fileImageStore.findUri('a.png')).toBe(uri);
    expect(await new File(uri).bytes()).toEqual(bytes);
  });

  test('lists a file that was saved twice once, with its size', async () => {
    await fileImageStore.save('a.png', bytes);

    await fileImageStore.save('a.png', bytes);

    expect(fileImageStore.list()).toMatchObject([{ fileName: 'a.png', byteCount: 3 }]);
  });

  test('removes a file', async () => {
    await fileImageStore.save('a.png', bytes);

    fileImageStore.remove('a.png');

    expect(fileImageStore.findUri('a.png')).toBeNull();
  });

  test('keeps nothing of a write that fails half way', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
      this.create();
      throw new Error('No space left on device');
    });

    await expect(fileImageStore.save('a.png', bytes)).rejects.toThrow('No space');

    expect(fileImageStore.findUri('a.png')).toBeNull();
  });
});
