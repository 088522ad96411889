import { Directory, File, Paths } from 'expo-file-system';

import type { OfflineImageStore } from '../OfflineImageStore';

const getDirectory = () => new Directory(Paths.document, 'images');

export const fileImageStore: OfflineImageStore = {
  findUri(fileName) {
    const file = new File(getDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  async save(fileName, bytes) {
    getDirectory().create({ idempotent: true });
    // A full disk can cut a write short, so the file gets its name only once it is complete.
    const partialFile = new File(Paths.cache, `${fileName}.partial`);
    partialFile.write(bytes);
    const file = new File(getDirectory(), fileName);
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },

  list() {
    const directory = getDirectory();
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        fileName: file.name,
        byteCount: file.size,
        savedAtMs: file.lastModified ?? 0,
      }));
  },

  remove(fileName) {
    const file = new File(getDirectory(), fileName);
    if (file.exists) file.delete();
  },
};
