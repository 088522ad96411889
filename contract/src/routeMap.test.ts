import { buildLine, buildNetwork } from '@/dev/testing/buildNetwork';

import { getNetworkFingerprint } from './routeMap';

const LINES = [buildLine('Main', 'A B C'), buildLine('Hill', 'B D')];
const FINGERPRINT = getNetworkFingerprint(buildNetwork(LINES));

describe('getNetworkFingerprint', () => {
  it('ignores the order of stations, lines and travel', () => {
    const network = buildNetwork([buildLine('Hill', 'D B'), buildLine('Main', 'C B A')]);

    expect(getNetworkFingerprint(network)).toBe(FINGERPRINT);
  });

  it.each([
    ['renamed', buildNetwork(LINES, { A: { name: 'Central' } })],
    ['renumbered', buildNetwork(LINES, { A: { stationCodes: ['M01'] } })],
    ['added', buildNetwork([buildLine('Main', 'A B C E'), buildLine('Hill', 'B D')])],
    ['reconnected', buildNetwork([buildLine('Main', 'A B C'), buildLine('Hill', 'C D')])],
  ])('changes when a station is %s', (_change, network) => {
    expect(getNetworkFingerprint(network)).not.toBe(FINGERPRINT);
  });
});
