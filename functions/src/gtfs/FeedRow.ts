import { dateSchema } from '@ekimae/contract/primitives';

import { createValueError } from './feedError';
import { parseFeedTime } from './feedTime';
import type { HttpError } from '../http/HttpError';

const MAX_TEXT_LENGTH = 1000;
const MAX_INTEGER = 2 ** 32 - 1;

/** One row of a GTFS file. A getter throws an error that names the file, row and value. */
export class FeedRow {
  constructor(
    readonly fileName: string,
    readonly rowNumber: number,
    private readonly columnIndexes: ReadonlyMap<string, number>,
    private readonly fields: readonly string[],
  ) {}

  createError(column: string, problem: string): HttpError {
    const { fileName, rowNumber } = this;
    return createValueError({ fileName, rowNumber, column, value: this.getField(column) }, problem);
  }

  /** Trimmed, and empty if the file has no such column. */
  getText(column: string): string {
    const text = this.getField(column);
    if (text.length <= MAX_TEXT_LENGTH) return text;
    throw this.createError(column, `is longer than the limit of ${MAX_TEXT_LENGTH} characters`);
  }

  getRequiredText(column: string): string {
    const text = this.getText(column);
    if (text) return text;
    throw this.createError(column, 'must not be empty');
  }

  /** Text that riders see, on one line and without control characters. */
  getDisplayText(column: string): string {
    return this.getText(column)
      .replace(/\s*\p{Cc}[\s\p{Cc}]*/gu, ' ')
      .trim();
  }

  /** A required id that `existing` does not have yet. */
  getUniqueId(column: string, existing: { has(id: string): boolean }): string {
    const id = this.getRequiredText(column);
    if (existing.has(id)) throw this.createError(column, 'is already used by an earlier row');
    return id;
  }

  /** The element of `targets` whose key is in `column`. */
  getReference<Target>(
    column: string,
    targets: ReadonlyMap<string, Target>,
    targetFileName: string,
  ): Target {
    const target = targets.get(this.getField(column));
    if (target === undefined) throw this.createError(column, `is not in ${targetFileName}`);
    return target;
  }

  /** A non-negative integer. An empty field gives `fallback`, and is an error without one. */
  getInteger(column: string, fallback?: number): number {
    const text = this.getField(column);
    if (!text && fallback !== undefined) return fallback;
    const value = text ? Number(text) : NaN;
    if (Number.isInteger(value) && value >= 0 && value <= MAX_INTEGER) return value;
    throw this.createError(column, 'is not a non-negative integer');
  }

  /** Like `getInteger`, for an enumeration. */
  getChoice(column: string, choices: readonly number[], fallback?: number): number {
    const text = this.getField(column);
    if (!text && fallback !== undefined) return fallback;
    if (text && choices.includes(Number(text))) return Number(text);
    throw this.createError(column, `is not one of ${choices.join(', ')}`);
  }

  getCoordinate(column: string, maxDegrees: number): number {
    const degrees = Number(this.getRequiredText(column));
    if (Math.abs(degrees) <= maxDegrees) return degrees;
    throw this.createError(column, `is not a number from -${maxDegrees} to ${maxDegrees}`);
  }

  /** A GTFS time as seconds from the start of the service day, or null for an empty field. */
  getSeconds(column: string): number | null {
    const text = this.getField(column);
    if (!text) return null;
    const seconds = parseFeedTime(text);
    if (seconds === null) throw this.createError(column, 'is not a time as HH:MM:SS');
    return seconds;
  }

  getRequiredSeconds(column: string): number {
    const seconds = this.getSeconds(column);
    if (seconds === null) throw this.createError(column, 'must not be empty');
    return seconds;
  }

  /** A GTFS date as `YYYY-MM-DD`. */
  getDate(column: string): string {
    const date = this.getField(column).replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    if (dateSchema.safeParse(date).success) return date;
    throw this.createError(column, 'is not a date as YYYYMMDD');
  }

  private getField(column: string): string {
    const index = this.columnIndexes.get(column);
    return index === undefined ? '' : trimField(this.fields[index] ?? '');
  }
}

/** The CSV parser keeps the quotation marks of a value that follows a space, as in `1, "Mita"`. */
export function trimField(field: string): string {
  return field.startsWith(' "') ? field.trim().replace(/^"(.*)"$/, '$1') : field.trim();
}
