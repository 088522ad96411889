import { getOrInsert } from '@ekimae/contract/collections';
import type { Capsule } from '@ekimae/contract/routeMap';

import { getBounds } from './geometry';

/** A uniform grid that finds the items near an area without visiting all of them. */
export class SpatialIndex<Item> {
  private readonly cells = new Map<string, Item[]>();

  constructor(private readonly cellSize: number) {}

  addItem(item: Item, areas: readonly Capsule[]): void {
    for (const key of this.getCellKeys(areas, 0)) {
      getOrInsert(this.cells, key, () => []).push(item);
    }
  }

  /** Includes every item within `margin` of `areas`, and possibly others. */
  findItems(areas: readonly Capsule[], margin: number): Item[] {
    const items = this.getCellKeys(areas, margin).flatMap((key) => this.cells.get(key) ?? []);
    return [...new Set(items)];
  }

  private getCellKeys(areas: readonly Capsule[], margin: number): string[] {
    const { left, top, right, bottom } = getBounds(areas);
    const getCell = (coordinate: number) => Math.floor(coordinate / this.cellSize);
    const keys = [];
    for (let column = getCell(left - margin); column <= getCell(right + margin); column++) {
      for (let row = getCell(top - margin); row <= getCell(bottom + margin); row++) {
        keys.push(`${column},${row}`);
      }
    }
    return keys;
  }
}
