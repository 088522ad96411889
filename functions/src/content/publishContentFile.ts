import type { PublicationRequest, PublicationResult } from '@ekimae/contract/content';

import type { Backend } from '../backend';
import { ContentDraft } from './ContentDraft';
import { parseContentFile } from './contentFile';
import { serializeContent } from './ContentStore';
import { writeImages } from './images';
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
  return backend.content.update(async (published) => {
    const draft = new ContentDraft(published, { backend, network, isDryRun, file, uploads });
    await draft.applyFile();
    file.rejectProblems(draft.problems);
    const data = serializeContent(draft.content);
    const isChanged = draft.changes.some(
      ({ added, changed, removed }) => added.length + changed.length + removed.length > 0,
    );
    const result = { isChanged, sections: draft.changes, notes: draft.notes };
    if (isDryRun || !isChanged) return { result };
    // Riders cannot reach an image until the content, which is written last, refers to it.
    await writeImages(backend.firestore, draft.imagesByFileName);
    return { data, result };
  });
}
