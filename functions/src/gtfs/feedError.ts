import { HttpError } from '../http/HttpError';

const MAX_QUOTED_LENGTH = 160;

export function createFeedError(message: string): HttpError {
  return new HttpError(400, 'invalid_feed', message);
}

export function createFeedLimitError(subject: string, limit: number): HttpError {
  return new HttpError(413, 'feed_too_large', `${subject}; the limit is ${limit}.`);
}

/** `rowNumber` counts the header as row 1, as a spreadsheet does. */
export function createValueError(
  location: { fileName: string; rowNumber: number; column: string; value: string },
  problem: string,
): HttpError {
  const { fileName, rowNumber, column, value } = location;
  return createFeedError(
    `${fileName} row ${rowNumber}: ${column} ${quoteValue(value)} ${problem}.`,
  );
}

export function quoteValue(value: string): string {
  const isLong = value.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}...` : value);
}
