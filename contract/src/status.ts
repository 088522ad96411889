import { z } from 'zod';

import { instantSchema } from './primitives';

export const SERVICE_STATES = ['normal', 'delayed', 'suspended', 'partial'] as const;

export const serviceStatusSchema = z.object({
  lineId: z.string(),
  /** `unknown` stands for a state that a later server added. */
  state: z.enum([...SERVICE_STATES, 'unknown']).catch('unknown'),
  cause: z.string(),
  updatedAt: instantSchema,
  /** Identifies one change. Publishing the same state and cause again keeps it. */
  messageId: z.string(),
});
export type ServiceStatus = z.infer<typeof serviceStatusSchema>;
export type ServiceState = ServiceStatus['state'];

export const statusResponseSchema = z.object({
  /** When the server last read the statuses from its database, rounded down to 10 s. */
  observedAt: instantSchema,
  /** A line with no published status is absent. */
  statuses: z.array(serviceStatusSchema),
});
export type StatusResponse = z.infer<typeof statusResponseSchema>;

export const MAX_CAUSE_LENGTH = 200;

/** The body of `PUT /v1/lines/{id}/status`. */
export const statusInputSchema = z.object({
  state: z.enum(SERVICE_STATES),
  cause: z.string().trim().max(MAX_CAUSE_LENGTH).default(''),
});
export type StatusInput = z.infer<typeof statusInputSchema>;

export interface StatusPublication {
  status: ServiceStatus;
  /** False when the line already had this state and cause. */
  isChanged: boolean;
}
