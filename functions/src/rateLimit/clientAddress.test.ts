import { getClientAddress } from './clientAddress';

test.each([
  ['ignores entries that the client forged', '10.0.0.1, 203.0.113.7', '203.0.113.7'],
  ['groups an IPv6 subscriber by /64', '2001:db8:0:1::abcd', '2001:db8:0:1::/64'],
  ['unwraps an IPv4-mapped address', '::ffff:203.0.113.7', '203.0.113.7'],
  ['groups everything that is not an address', 'nonsense', 'unknown'],
])('getClientAddress %s', (_title, forwardedFor, expected) => {
  const request = { headers: { 'x-forwarded-for': forwardedFor }, ip: undefined };

  expect(getClientAddress(request)).toBe(expected);
});

test('getClientAddress uses the peer address when there is no proxy', () => {
  expect(getClientAddress({ headers: {}, ip: '127.0.0.1' })).toBe('127.0.0.1');
});
