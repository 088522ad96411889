/** Why a realtime message could not be fetched or used. Staff see `message` in the feed's health. */
export class FeedError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
