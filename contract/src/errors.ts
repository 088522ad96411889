import { z } from 'zod';

/** The body of every failed response. Clients branch on `code`; `message` is for staff and logs. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
