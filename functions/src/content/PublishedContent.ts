import type { ContentSection } from './ContentSection';

export type ItemsBySection = ReadonlyMap<string, ReadonlyMap<string, unknown>>;

const NO_ITEMS = new Map<string, never>();

/** Every published item at one moment. An instance is replaced only when the content changes. */
export class PublishedContent {
  constructor(readonly itemsBySection: ItemsBySection) {}

  /** The section's items by id, in the order of their first publication. */
  getItems<Item>(section: ContentSection<unknown, Item>): ReadonlyMap<string, Item> {
    return (this.itemsBySection.get(section.key) ?? NO_ITEMS) as ReadonlyMap<string, Item>;
  }
}
