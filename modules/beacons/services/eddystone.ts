import type { BeaconId } from '@ekimae/contract/beacon';

const UID_FRAME_TYPE = 0x00;
/** Some beacons omit the two reserved bytes at the end. */
const UID_FRAME_LENGTHS = [18, 20];
const ID_START_INDEX = 2;
const ID_END_INDEX = 18;

/** Returns null for any other frame, such as the telemetry that beacons send between UID frames. */
export function parseEddystoneUid(frame: Uint8Array): BeaconId | null {
  if (frame[0] !== UID_FRAME_TYPE || !UID_FRAME_LENGTHS.includes(frame.length)) return null;
  return Array.from(frame.subarray(ID_START_INDEX, ID_END_INDEX), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
