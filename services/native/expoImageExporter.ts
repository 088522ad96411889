import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { ImageExporter } from '../ImageExporter';

function writeTemporaryFile(fileName: string, bytes: Uint8Array): string {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

export const expoImageExporter: ImageExporter = {
  async saveToPhotos(fileName, png) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';
    await Asset.create(writeTemporaryFile(fileName, png));
    return 'saved';
  },

  share(fileName, png) {
    return shareAsync(writeTemporaryFile(fileName, png), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
};
