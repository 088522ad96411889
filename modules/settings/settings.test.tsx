import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getTheme } from '@/constants/themes';
import { createErrorResponse } from '@/dev/testing/FakeRiderApi';
import { TestApp } from '@/dev/testing/TestApp';

import { useWallpaperStore } from './store/useWallpaperStore';

let app: TestApp;

beforeEach(() => {
  app = new TestApp();
});

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(500);
}

describe('Settings', () => {
  test('the Bluetooth row opens the guidance while Bluetooth is off', async () => {
    app.services.beaconScanner.setStatus('poweredOff');
    await app.open('/settings');

    await pressControl('Bluetooth, Off');

    expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
  });

  test('a theme applies at once', async () => {
    await app.open('/settings');

    await pressControl('Ocean', 'radio');

    expect(screen.getByText('Settings')).toHaveStyle({
      color: getTheme(1, 'light').colours.onHeader,
    });
  });

  test('the dark scheme applies at once', async () => {
    await app.open('/settings');

    await pressControl('Dark', 'radio');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: getTheme(0, 'dark').colours.text });
  });

  test('the theme survives a restart', async () => {
    await app.open('/settings');
    await pressControl('Sakura', 'radio');

    await app.restart('/settings');

    expect(screen.getByRole('radio', { name: 'Sakura' })).toBeChecked();
  });

  test("About names the data's publisher", async () => {
    await app.open('/settings');

    expect(screen.getByText('Minato Railway')).toBeOnTheScreen();
  });

  test('appearance can be changed when the lines cannot be loaded', async () => {
    app.server.on('GET', '/v1/network', () => createErrorResponse(404, 'no_timetable'));

    await app.open('/settings');

    expect(screen.getByText("Couldn't load the lines")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Forest' })).toBeOnTheScreen();
  });
});

describe('wallpaper', () => {
  const queryWallpaper = () => screen.queryByTestId('wallpaper', { includeHiddenElements: true });
  const getFileName = () => useWallpaperStore.getState().fileName;
  const listStoredFileNames = () => [...app.services.photoLibrary.wallpapers.keys()];
  const getStoredWallpaper = () => app.services.photoLibrary.wallpapers.get(getFileName());

  async function openCropView() {
    await pressControl(/^(Choose a|Change) photo$/);
    const layout = { x: 0, y: 0, width: 390, height: 600 };
    fireEvent(screen.getByTestId('crop-view'), 'layout', { nativeEvent: { layout } });
    await app.advanceTime(500);
  }

  async function setWallpaper() {
    await openCropView();
    await pressControl('Set wallpaper');
    return getFileName();
  }

  beforeEach(() => app.open('/settings/wallpaper'));

  test("is cropped to the screen's ratio and stored at 1600 px", async () => {
    await setWallpaper();

    const { width, height } = Dimensions.get('window');
    const { outputSize } = getStoredWallpaper();
    expect(outputSize.height).toBe(1600);
    expect(outputSize.width / outputSize.height).toBeCloseTo(width / height);
  });

  test('the zoom and move buttons change the crop', async () => {
    await openCropView();

    await pressControl('Zoom in');
    await pressControl('Move photo down');
    await pressControl('Move photo down');
    await pressControl('Set wallpaper');

    expect(getStoredWallpaper().crop).toMatchObject({
      originY: 0,
      height: expect.closeTo(1920, -1),
    });
  });

  test('is hidden on Home while the tray is open', async () => {
    await setWallpaper();

    await app.restart('/');

    expect(queryWallpaper()).not.toBeOnTheScreen();
  });

  test('shows on Home after a restart, once the tray is closed', async () => {
    await setWallpaper();
    await app.restart('/');

    await pressControl('Close menu');

    expect(queryWallpaper()).toBeOnTheScreen();
  });

  test('replacing it deletes the previous file', async () => {
    await setWallpaper();

    const fileName = await setWallpaper();

    expect(listStoredFileNames()).toEqual([fileName]);
  });

  test('removing it deletes its file', async () => {
    await setWallpaper();

    await pressControl('Remove wallpaper');
    await pressControl('Remove');

    expect([getFileName(), listStoredFileNames()]).toEqual([null, []]);
  });

  test('a cancelled pick keeps it and shows no error', async () => {
    const fileName = await setWallpaper();
    app.services.photoLibrary.setOutcome('cancelled');

    await pressControl('Change photo');

    expect(getFileName()).toBe(fileName);
    expect(screen.queryByText(/^Couldn't/)).not.toBeOnTheScreen();
  });

  test('leaving the crop view keeps it', async () => {
    const fileName = await setWallpaper();
    await openCropView();

    await pressControl('Back');

    expect(listStoredFileNames()).toEqual([fileName]);
    expect(screen.getByText('Change photo')).toBeOnTheScreen();
  });

  test('an unreadable file keeps it and says so', async () => {
    const fileName = await setWallpaper();
    app.services.photoLibrary.setOutcome('unreadable');

    await pressControl('Change photo');

    expect(getFileName()).toBe(fileName);
    expect(screen.getByText("Couldn't open that photo")).toBeOnTheScreen();
  });

  test('a full disk keeps it and leaves the crop view open', async () => {
    const fileName = await setWallpaper();
    app.services.photoLibrary.setOutcome('diskFull');

    await setWallpaper();

    expect([getFileName(), listStoredFileNames()]).toEqual([fileName, [fileName]]);
    expect(screen.getByText("Couldn't save the wallpaper")).toBeOnTheScreen();
  });

  test('a failure to store the new file name keeps it', async () => {
    const fileName = await setWallpaper();
    const diskFull = new Error('Disk full');
    AsyncStorage.setItem.mockRejectedValueOnce(diskFull).mockRejectedValueOnce(diskFull);

    await setWallpaper();

    expect([getFileName(), listStoredFileNames()]).toEqual([fileName, [fileName]]);
  });
});
