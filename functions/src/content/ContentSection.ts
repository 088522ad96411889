import type { Network } from '@ekimae/contract/network';
import type { z } from 'zod';

import type { Backend } from '../backend';

/** An image that was uploaded with a content file. */
export interface ContentImage {
  /** The SHA-256 of the bytes, and the extension of their format. */
  fileName: string;
  width: number;
  height: number;
}

/** What a section can read and report while one item of a content file is applied. */
export interface ItemContext {
  backend: Backend;
  network: Network;
  isDryRun: boolean;
  /** Whether the item exists once the whole file is applied, whatever the order of the sections. */
  hasItem(section: ContentSection, id: string): boolean;
  /** A section's stored items by id, with the items that have been applied so far. */
  getItems<Item>(section: ContentSection<unknown, Item>): ReadonlyMap<string, Item>;
  /** Rejects the file. `path` is relative to the item, such as `['stampPointIds', 2]`. */
  reportProblem(path: PropertyKey[], message: string): void;
  /** Adds a line to the command's output. */
  addNote(text: string): void;
  /** Stores the upload named `filePath`, or reports a problem at `path` and returns null. */
  addImage(path: PropertyKey[], filePath: string): ContentImage | null;
}

/**
 * One top-level key of a content file, whose value is a list of items. An item replaces the stored
 * one with the same id; with `remove: true`, it needs only its id and deletes the stored one.
 */
export interface ContentSection<Input = unknown, Item = unknown> {
  key: string;
  /** Validates one item. */
  itemSchema: z.ZodType<Input>;
  /** Derives the id from one item. By default, the id is the item's `id` field. */
  idSchema?: z.ZodType<string>;
  /**
   * Checks the references of `input` and returns the JSON value to store. For unchanged input, the
   * result must equal `previous`, so carry generated values and timestamps over from it.
   */
  buildItem(input: Input, context: ItemContext, previous: Item | undefined): Item | Promise<Item>;
  /** Reports what still refers to a removed item. Runs after every section has been applied. */
  checkRemoval?(id: string, context: ItemContext): void;
  /** The images that a stored item uses. Those that no item uses are deleted. */
  listImages?(item: Item): ContentImage[];
  /** A stored item for which this is true is deleted when its section is next published. */
  isExpired?(item: Item, nowMs: number): boolean;
}
