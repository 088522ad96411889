import { on } from 'node:events';
import path from 'node:path/posix';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';

import { MAX_FEED_ZIP_BYTES } from '@ekimae/contract/releases';
import { type Entry, fromBuffer, type Options, type ZipFile } from 'yauzl';

import { createFeedError, createFeedLimitError } from './feedError';
import type { FeedRow } from './FeedRow';
import { readCsv } from './readCsv';
import { HttpError } from '../http/HttpError';

const END_RECORD = { signature: 'PK\x05\x06', byteCount: 22, commentLengthOffset: 20 };
const MAX_ENTRY_COUNT = 1000;
export const MAX_TABLE_BYTES = 250 * 1024 * 1024;

/** A GTFS zip. Files are streamed, and only those that are asked for are expanded. */
export class Feed {
  constructor(
    private readonly zipFile: ZipFile,
    private readonly entriesByName: ReadonlyMap<string, Entry>,
  ) {}

  hasTable(fileName: string): boolean {
    return Boolean(this.entriesByName.get(fileName)?.uncompressedSize);
  }

  /** Rejects if the file or one of `requiredColumns` is missing, or if `onRow` throws. */
  async readTable(
    fileName: string,
    requiredColumns: readonly string[],
    onRow: (row: FeedRow) => void,
  ): Promise<void> {
    const entry = this.entriesByName.get(fileName);
    if (!entry?.uncompressedSize) {
      throw createFeedError(`The required file ${fileName} is ${entry ? 'empty' : 'missing'}.`);
    }
    // yauzl fails a stream that outgrows the declared size.
    if (entry.uncompressedSize > MAX_TABLE_BYTES) {
      const subject = `${fileName} expands to ${entry.uncompressedSize} bytes`;
      throw createFeedLimitError(subject, MAX_TABLE_BYTES);
    }
    await readCsv(fileName, this.streamText(fileName, entry), requiredColumns, onRow);
  }

  /** Like `readTable`, but a missing file has no rows. */
  async readOptionalTable(...args: Parameters<Feed['readTable']>): Promise<void> {
    if (this.hasTable(args[0])) await this.readTable(...args);
  }

  private async *streamText(fileName: string, entry: Entry): AsyncGenerator<string> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let checksum = 0;
    try {
      if (entry.isEncrypted()) throw new Error('it is protected by a password');
      const openReadStream = promisify<Entry, Readable>(this.zipFile.openReadStream);
      for await (const bytes of await openReadStream.call(this.zipFile, entry)) {
        checksum = crc32(bytes, checksum);
        yield decoder.decode(bytes, { stream: true });
      }
      if (checksum !== entry.crc32) throw new Error('its checksum does not match');
      yield `${decoder.decode()}\n`;
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
        ? createFeedError(`${fileName} is not UTF-8. Save it as UTF-8, which GTFS requires.`)
        : createFeedError(`${fileName} cannot be extracted from the zip: ${message}.`);
    }
  }
}

export async function openFeed(zip: Buffer): Promise<Feed> {
  if (zip.length > MAX_FEED_ZIP_BYTES) {
    throw createFeedLimitError(`The zip has ${zip.length} bytes`, MAX_FEED_ZIP_BYTES);
  }
  try {
    const zipFile = await promisify<Buffer, Options, ZipFile>(fromBuffer)(trimTrailingBytes(zip), {
      lazyEntries: true,
    });
    return new Feed(zipFile, selectFeedEntries(await listEntries(zipFile)));
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw createFeedError(`The feed is not a readable zip file: ${(error as Error).message}`);
  }
}

/** Some download portals append an HTML page to the zip, which yauzl refuses. */
function trimTrailingBytes(zip: Buffer): Buffer {
  const offset = zip.lastIndexOf(END_RECORD.signature);
  if (offset < 0 || offset + END_RECORD.byteCount > zip.length) return zip;
  const commentLength = zip.readUInt16LE(offset + END_RECORD.commentLengthOffset);
  return zip.subarray(0, offset + END_RECORD.byteCount + commentLength);
}

async function listEntries(zipFile: ZipFile): Promise<Entry[]> {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw createFeedLimitError(`The zip has ${zipFile.entryCount} entries`, MAX_ENTRY_COUNT);
  }
  const entries: Entry[] = [];
  const events = on(zipFile, 'entry', { close: ['end'] });
  zipFile.readEntry();
  for await (const [entry] of events) {
    entries.push(entry);
    zipFile.readEntry();
  }
  return entries;
}

/** The files beside stops.txt, by lower-case name. An archiver may have added a directory. */
function selectFeedEntries(entries: Entry[]): Map<string, Entry> {
  const getName = (entry: Entry) => path.basename(entry.fileName).toLowerCase();
  const files = entries.filter((entry) => !/(^|\/)(__MACOSX\/|\._)|\/$/.test(entry.fileName));
  const directories = files
    .filter((entry) => getName(entry) === 'stops.txt')
    .map((entry) => path.dirname(entry.fileName));
  if (directories.length === 0) {
    const names = files.slice(0, 10).map((entry) => entry.fileName);
    throw createFeedError(
      `The required file stops.txt is missing. The zip contains: ${names.join(', ') || 'nothing'}.`,
    );
  }
  if (directories.length > 1 && !directories.includes('.')) {
    throw createFeedError(`The zip contains more than one feed, in ${directories.join(' and ')}.`);
  }
  const directory = directories.length === 1 ? directories[0] : '.';
  return new Map(
    files
      .filter((entry) => path.dirname(entry.fileName) === directory)
      .map((entry) => [getName(entry), entry]),
  );
}
