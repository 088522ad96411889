import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const UNKNOWN_ADDRESS = 'unknown';

/**
 * The key under which a client is rate limited. Google's front end appends the peer's address to
 * `X-Forwarded-For`, so only the last entry is trusted. One subscriber controls a whole IPv6 /64.
 */
export function getClientAddress(request: Pick<Request, 'headers' | 'ip'>): string {
  const forwardedFor = request.headers['x-forwarded-for']?.toString();
  const text = forwardedFor?.split(',').at(-1)?.trim() ?? request.ip;
  if (!text || !ipaddr.isValid(text)) return UNKNOWN_ADDRESS;
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  return `${address.toNormalizedString().split(':', 4).join(':')}::/64`;
}
