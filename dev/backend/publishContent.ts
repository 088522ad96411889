import type { PublicationRequest, PublicationResult } from '@ekimae/contract/content';
import type { AxiosInstance } from 'axios';
import { stringify } from 'yaml';

interface PublishOptions {
  /** File contents, by the path that the content gives. */
  images?: Record<string, Buffer>;
  isDryRun?: boolean;
}

/** Publishes YAML text, or an object as YAML. Rejects with the server's list of problems. */
export async function publishContent(
  operator: AxiosInstance,
  content: string | object,
  { images = {}, isDryRun }: PublishOptions = {},
): Promise<PublicationResult> {
  const request: PublicationRequest = {
    yaml:
      typeof content === 'string' ? content : stringify(content, { aliasDuplicateObjects: false }),
    images: Object.fromEntries(
      Object.entries(images).map(([filePath, bytes]) => [filePath, bytes.toString('base64')]),
    ),
    isDryRun,
  };
  const { status, data } = await operator.post('/v1/content', request, { validateStatus: null });
  if (status !== 200) throw new Error(data.error.message);
  return data;
}
