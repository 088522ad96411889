import { z } from 'zod';

/** An image is stored in one Firestore document, which holds 1 MiB. */
export const MAX_IMAGE_BYTES = 1_000_000;
export const MAX_IMAGE_SIDE_PIXELS = 4096;
/** In base64, this still fits in one request. */
export const MAX_TOTAL_IMAGE_BYTES = 20_000_000;

/** The body of `POST /v1/content`. */
export const publicationRequestSchema = z.object({
  /** Names the file in error messages. */
  fileName: z.string().max(255).default('content.yaml'),
  yaml: z.string(),
  /** Base64 file contents, by the path that `yaml` gives. */
  images: z.record(z.string(), z.string()).default({}),
  isDryRun: z.boolean().default(false),
});
export type PublicationRequest = z.input<typeof publicationRequestSchema>;

/** Item ids, by what the file did to them. */
export interface SectionChanges {
  key: string;
  added: string[];
  changed: string[];
  removed: string[];
  unchanged: string[];
}

export interface PublicationResult {
  isChanged: boolean;
  sections: SectionChanges[];
  notes: string[];
}
