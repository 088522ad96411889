/** The server's time in epoch milliseconds. Present on every response, 304 included. */
export const SERVER_TIME_HEADER = 'x-server-time';
