import type { Request } from 'express';
import type { z } from 'zod';

import { HttpError } from './HttpError';

/** Validates a body, a query or path parameters, and answers 400 with each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join('.') || 'input'}: ${issue.message}`,
  );
  throw new HttpError(400, 'invalid_request', problems.join('\n'));
}

/** The bytes of an `application/octet-stream` body. */
export function getBinaryBody(request: Request): Buffer {
  if (Buffer.isBuffer(request.body)) return request.body;
  throw new HttpError(
    415,
    'unsupported_media_type',
    'Expected a non-empty body with Content-Type application/octet-stream.',
  );
}
