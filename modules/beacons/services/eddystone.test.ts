import { beaconIdSchema, getBeaconId } from '@ekimae/contract/beacon';
import fc from 'fast-check';

import { encodeUidFrame } from '@/dev/fakes/FakeBeaconScanner';

import { parseEddystoneUid } from './eddystone';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 2_000 };
const IDENTITY = { uuid: '8b0ca750-e7a7-4e14-bd99-095477cb3e77', major: 258, minor: 65535 };
const UID_FRAME = '00e78b0ca750095477cb3e7700000102ffff';

describe('parseEddystoneUid', () => {
  test.each([
    ['18', UID_FRAME],
    ['20', `${UID_FRAME}0000`],
  ])('reads the id of a configured beacon from a frame of %s bytes', (_byteCount, hex) => {
    expect(parseEddystoneUid(Buffer.from(hex, 'hex'))).toBe(getBeaconId(IDENTITY));
  });

  test.each([
    ['an empty frame', ''],
    ['a truncated frame', UID_FRAME.slice(0, -2)],
    ['a frame of 19 bytes', `${UID_FRAME}00`],
    ['a URL frame of the same length', `10${UID_FRAME.slice(2)}`],
    ['a telemetry frame', '20000bb81800000003e800002710'],
  ])('returns null for %s', (_description, hex) => {
    expect(parseEddystoneUid(Buffer.from(hex, 'hex'))).toBeNull();
  });

  test('returns a valid id for UID frames and null for all other bytes', () => {
    const frameTypes = fc.oneof(fc.constant(0), fc.nat(255));
    const payloads = fc.uint8Array({ maxLength: 32, size: 'max' });

    fc.assert(
      fc.property(frameTypes, payloads, (frameType, payload) => {
        const isUidFrame = frameType === 0 && [17, 19].includes(payload.length);

        const beaconId = parseEddystoneUid(Uint8Array.of(frameType, ...payload));

        expect(beaconId === null).toBe(!isUidFrame);
        expect(beaconIdSchema.safeParse(beaconId).success).toBe(isUidFrame);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('recovers the id of any encoded identity', () => {
    const identities = fc.record({ uuid: fc.uuid(), major: fc.nat(65535), minor: fc.nat(65535) });

    fc.assert(
      fc.property(identities.map(getBeaconId), (beaconId) => {
        expect(parseEddystoneUid(encodeUidFrame(beaconId))).toBe(beaconId);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
