import { Readable } from 'node:stream';

import { parse, type ParseResult } from 'papaparse';

import { createFeedError, createFeedLimitError, quoteValue } from './feedError';
import { FeedRow, trimField } from './FeedRow';

export const MAX_ROW_COUNT = 3_000_000;
/** A row this long has an unclosed quote. The parser would rescan it for every further chunk. */
const MAX_CHUNKS_PER_ROW = 8;

/** Calls `onRow` for each row of `text` after the header, skipping blank rows. */
export async function readCsv(
  fileName: string,
  text: AsyncIterable<string>,
  requiredColumns: readonly string[],
  onRow: (row: FeedRow) => void,
): Promise<void> {
  let header: { columnIndexes: Map<string, number>; fieldCount: number } | undefined;
  let rowNumber = 0;
  let chunkCountInRow = 0;

  function handleFields(fields: string[]): void {
    if (++rowNumber > MAX_ROW_COUNT) {
      throw createFeedLimitError(`${fileName} has too many rows`, MAX_ROW_COUNT);
    }
    if (fields.every(isBlank)) return;
    if (!header) {
      const columnIndexes = indexColumns(fileName, fields, requiredColumns);
      header = { columnIndexes, fieldCount: fields.length };
      return;
    }
    if (fields.length > header.fieldCount && !fields.slice(header.fieldCount).every(isBlank)) {
      throw createFeedError(
        `${fileName} row ${rowNumber}: ${quoteValue(fields.join(',').trim())} has ${fields.length} fields, but the header has ${header.fieldCount}. Quote a value that contains a comma.`,
      );
    }
    onRow(new FeedRow(fileName, rowNumber, header.columnIndexes, fields));
  }

  function handleChunk({ data, errors }: ParseResult<string[]>): void {
    // An error beyond `data` is in a row that the next chunk completes.
    const malformedIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    data.slice(0, malformedIndex).forEach(handleFields);
    chunkCountInRow = data.length > 0 ? 0 : chunkCountInRow + 1;
    if (malformedIndex !== undefined || chunkCountInRow > MAX_CHUNKS_PER_ROW) {
      throw createFeedError(
        `${fileName} row ${rowNumber + 1}: a quotation mark is unclosed or misplaced, or the row has no line break.`,
      );
    }
  }

  const input = Readable.from(text);
  try {
    await new Promise((resolve, reject) => {
      // Fields are trimmed when they are read, so `\n` also covers CRLF and a mixture of both.
      parse<string[]>(input, {
        delimiter: ',',
        newline: '\n',
        chunk: handleChunk,
        complete: resolve,
        error: reject,
      });
    });
  } finally {
    input.destroy();
  }
}

function indexColumns(fileName: string, fields: string[], requiredColumns: readonly string[]) {
  const headerText = fields.join(',').trim();
  const createHeaderError = (problem: string) =>
    createFeedError(`${fileName}: ${problem}. Its header is ${quoteValue(headerText)}.`);
  if (headerText.includes('\r')) throw createHeaderError('rows must end with LF or CRLF, not CR');
  if (fields.length === 1 && /[;\t|]/.test(headerText)) {
    throw createHeaderError('fields must be separated by commas');
  }

  const columnIndexes = new Map<string, number>();
  fields.forEach((field, index) => {
    const column = trimField(field)
      .toLowerCase()
      .replace(/[\s-]+/g, '_');
    if (columnIndexes.has(column)) throw createHeaderError(`column ${column} appears twice`);
    if (column) columnIndexes.set(column, index);
  });
  const missingColumn = requiredColumns.find((column) => !columnIndexes.has(column));
  if (missingColumn) throw createHeaderError(`the required column ${missingColumn} is missing`);
  return columnIndexes;
}

function isBlank(field: string): boolean {
  return field.trim() === '';
}
