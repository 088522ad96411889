import { errorResponseSchema } from '@ekimae/contract/errors';
import { SERVER_TIME_HEADER } from '@ekimae/contract/headers';
import { AxiosError } from 'axios';

/**
 * A failed request. `code` is the server's error code, or one of the client's: `unreachable`,
 * `timeout` and `invalid_response` (such as a captive portal's page).
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status, when the API itself answered. */
    readonly status?: number,
    /** The `Retry-After` header. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  /** Whether the same request can succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function toApiError({ code, message, response }: AxiosError): ApiError {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'unreachable', message);
  }
  const error = errorResponseSchema.safeParse(response.data).data?.error;
  if (!error) {
    // The API's refusal of an image request arrives as bytes, so only its status is readable.
    const status = response.headers[SERVER_TIME_HEADER] ? response.status : undefined;
    return new ApiError('invalid_response', message, status);
  }
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  return new ApiError(error.code, error.message, response.status, retryAfterSeconds);
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}
