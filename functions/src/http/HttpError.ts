/** A failure that the client is told about as `{ error: { code, message } }`. */
export class HttpError extends Error {
  /** Sent as the `Retry-After` header. */
  readonly retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions & { retryAfterSeconds?: number },
  ) {
    super(message, options);
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}
