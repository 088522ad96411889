import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { expoImageExporter } from './expoImageExporter';

const mockFiles = new Map();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(directory, name) {
      this.uri = `${directory}/${name}`;
    }
    create({ overwrite }) {
      if (mockFiles.has(this.uri) && !overwrite) throw new Error('The file exists.');
    }
    write(bytes) {
      mockFiles.set(this.uri, bytes);
    }
  },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PNG = Uint8Array.of(1, 2, 3);

beforeEach(() => jest.resetAllMocks());

test('saving asks for write-only access and adds the written file to the library', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await expoImageExporter.saveToPhotos('a.png', PNG);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(mockFiles.get(Asset.create.mock.calls[0][0])).toBe(PNG);
});

test('saving without permission adds nothing', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoImageExporter.saveToPhotos('a.png', PNG)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('the same image can be shared twice, as a PNG', async () => {
  await expoImageExporter.share('b.png', PNG);
  await expoImageExporter.share('b.png', PNG);

  expect(shareAsync).toHaveBeenNthCalledWith(2, 'file:///cache/b.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
