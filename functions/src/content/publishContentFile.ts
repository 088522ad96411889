import type { PublicationRequest, PublicationResult } from '@ekimae/contract/content';

import type { Backend } from '../backend';
import { ContentDraft } from './ContentDraft';
import { parseContentFile } from './contentFile';
import { serializeContent } from './ContentStore';
import { deleteUnusedImages, writeImages } from './images';
import type { PublishedContent } from './PublishedContent';
import { CONTENT_SECTIONS } from './sections';

export async function publishContentFile(
  backend: Backend,
  { fileName, yaml, images, isDryRun }: Required<PublicationRequest>,
): Promise<PublicationResult> {
  const file = parseContentFile(fileName, yaml, CONTENT_SECTIONS);
  const { network } = await backend.releases.getActive();
  const uploads = new Map(
    Object.entries(images).map(([filePath, base64]) => [filePath, Buffer.from(base64, 'base64')]),
  );
  const { content, ...publication } = await backend.content.update(async (published) => {
    const draft = new ContentDraft(published, { backend, network, isDryRun, file, uploads });
    await draft.applyFile();
    file.rejectProblems(draft.problems);
    const data = serializeContent(draft.content);
    const isChanged = draft.changes.some(
      ({ added, changed, removed }) => added.length + changed.length + removed.length > 0,
    );
    const result = {
      isChanged,
      sections: draft.changes,
      notes: draft.notes,
      content: draft.content,
    };
    if (isDryRun || !isChanged) return { result };
    // Riders cannot reach an image until the content, which is written last, refers to it.
    await writeImages(backend, draft.imagesByFileName);
    return { data, result };
  });
  if (!isDryRun) {
    // The publication has succeeded by now, and the next one deletes whatever remains.
    await deleteUnusedImages(backend, listImageFileNames(content)).catch((error: unknown) =>
      backend.logger.warn('Deleting unused images failed', error),
    );
  }
  return publication;
}

function listImageFileNames(content: PublishedContent): Set<string> {
  const images = CONTENT_SECTIONS.flatMap((section) =>
    [...content.getItems(section).values()].flatMap((item) => section.listImages?.(item) ?? []),
  );
  return new Set(images.map(({ fileName }) => fileName));
}
