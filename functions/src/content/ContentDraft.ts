import type { SectionChanges } from '@ekimae/contract/content';

import type { ContentFile, FileItem } from './contentFile';
import type { ContentImage, ContentSection, ItemContext } from './ContentSection';
import { inspectImage } from './images';
import { PublishedContent } from './PublishedContent';
import type { YamlProblem } from '../yaml/parseStaffYaml';

interface DraftInput extends Pick<ItemContext, 'backend' | 'network' | 'isDryRun'> {
  file: ContentFile;
  /** File contents, by the path that the content file gives. */
  uploads: ReadonlyMap<string, Buffer>;
}

/** Applies a content file to a copy of the published content. It writes nothing. */
export class ContentDraft {
  readonly content: PublishedContent;
  readonly changes: SectionChanges[] = [];
  readonly problems: YamlProblem[] = [];
  readonly notes: string[] = [];
  readonly imagesByFileName = new Map<string, Buffer>();
  private readonly itemsBySection: Map<string, ReadonlyMap<string, unknown>>;

  constructor(
    published: PublishedContent,
    private readonly input: DraftInput,
  ) {
    this.itemsBySection = new Map(published.itemsBySection);
    this.content = new PublishedContent(this.itemsBySection);
  }

  async applyFile(): Promise<void> {
    const { itemsBySection } = this.input.file;
    for (const [section, fileItems] of itemsBySection) await this.applySection(section, fileItems);
    for (const [section, fileItems] of itemsBySection) {
      for (const [id, { action, path }] of fileItems) {
        if (action.type === 'remove') section.checkRemoval?.(id, this.createContext(path));
      }
    }
  }

  private async applySection(section: ContentSection, fileItems: Map<string, FileItem>) {
    const nowMs = this.input.backend.clock.getNowMs();
    const items = new Map(
      [...this.content.getItems(section)].filter(
        ([id, item]) => fileItems.has(id) || !section.isExpired?.(item, nowMs),
      ),
    );
    this.itemsBySection.set(section.key, items);
    const changes: SectionChanges = {
      key: section.key,
      added: [],
      changed: [],
      removed: [],
      unchanged: [],
    };
    for (const [id, { action, path }] of fileItems) {
      const previous = items.get(id);
      if (action.type === 'remove') items.delete(id);
      if (action.type === 'put') {
        items.set(id, await section.buildItem(action.input, this.createContext(path), previous));
      }
      changes[classifyChange(previous, items.get(id))].push(id);
    }
    this.changes.push(changes);
  }

  private createContext(itemPath: FileItem['path']): ItemContext {
    const { backend, network, isDryRun, file } = this.input;
    return {
      backend,
      network,
      isDryRun,
      hasItem: (section, id) => {
        const action = file.itemsBySection.get(section)?.get(id)?.action;
        return action ? action.type !== 'remove' : this.content.getItems(section).has(id);
      },
      getItems: (section) => this.content.getItems(section),
      reportProblem: (path, message) =>
        this.problems.push({ path: [...itemPath, ...path], message }),
      addNote: (text) => this.notes.push(text),
      addImage: (path, filePath) => this.addImage([...itemPath, ...path], filePath),
    };
  }

  private addImage(path: PropertyKey[], filePath: string): ContentImage | null {
    const bytes = this.input.uploads.get(filePath);
    if (!bytes) {
      const message = `There is no file "${filePath}". Paths are relative to the content file`;
      this.problems.push({ path, message });
      return null;
    }
    const image = inspectImage(bytes);
    if ('problem' in image) {
      this.problems.push({ path, message: `"${filePath}" ${image.problem}` });
      return null;
    }
    this.imagesByFileName.set(image.fileName, bytes);
    return image;
  }
}

/** Compares as JSON, because `previous` has been stored as JSON. */
function classifyChange(previous: unknown, next: unknown): Exclude<keyof SectionChanges, 'key'> {
  if (JSON.stringify(previous) === JSON.stringify(next)) return 'unchanged';
  if (previous === undefined) return 'added';
  return next === undefined ? 'removed' : 'changed';
}
