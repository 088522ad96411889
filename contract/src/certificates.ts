import { z } from 'zod';

import { dateSchema, instantSchema } from './primitives';

/** Certificates are available for today and this many earlier service dates. */
export const CERTIFICATE_HISTORY_DAY_COUNT = 35;

export const CERTIFICATE_IMAGE_SIZE = { width: 1200, height: 760 };

const delayCertificateSchema = z.object({
  lineId: z.string(),
  date: dateSchema,
  /** `HH:mm-HH:mm`. */
  timeBand: z.string(),
  /** The longest delay in the band. */
  delayMin: z.number(),
  issuedAt: instantSchema,
  /** The PNG's path in riderApi. It changes when the certificate is corrected. */
  imageUrl: z.string(),
});
export type DelayCertificate = z.infer<typeof delayCertificateSchema>;

export const certificatesResponseSchema = z.object({
  /** The current service date. */
  date: dateSchema,
  timeBands: z.array(z.string()),
  /** The bands, up to `date`, for which staff can still issue a certificate on time. */
  openBands: z.array(z.object({ date: dateSchema, timeBand: z.string() })),
  certificates: z.array(delayCertificateSchema),
});
export type CertificatesResponse = z.infer<typeof certificatesResponseSchema>;

/** `07:00–10:00`, with an en dash. */
export function formatTimeBand(timeBand: string): string {
  return timeBand.replace('-', '–');
}
