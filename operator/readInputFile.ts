import { readFile, stat } from 'node:fs/promises';

/** Reads a file that staff named, and refuses one over `maxBytes` without reading it. */
export async function readInputFile(path: string, maxBytes: number): Promise<Buffer> {
  const stats = await stat(path).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`${path} does not exist.`) : error;
  });
  if (stats.isDirectory()) throw new Error(`${path} is a directory; expected a file.`);
  if (stats.size > maxBytes) {
    throw new Error(`${path} has ${stats.size} bytes; the limit is ${maxBytes}.`);
  }
  return readFile(path);
}
