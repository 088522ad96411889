import { imageSize } from 'image-size';

import { startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { importFeed } from '@/dev/testing/buildFeed';
import { buildTestRelease } from '@/dev/testing/buildTestRelease';

import { drawCertificate, renderPng } from './certificateImage';

const TIME = '2027-01-11T10:30:00+09:00';
const DAY_MS = 86_400_000;
const FEED = { trips: [{ id: 't1', calls: ['A 14:00', 'B 14:10'] }] };

describe('the certificate API', () => {
  let server;
  let lineId;

  beforeEach(async () => {
    server = await startDirectBackend({ time: TIME });
    await importFeed(server, FEED);
    lineId = (await server.rider.get('/v1/network')).data.lines[0].id;
  });
  afterEach(() => server.stop());

  const publish = (fields) =>
    publishContent(server.operator, {
      certificates: [{ lineId, date: '2027-01-11', timeBand: '07:00-10:00', ...fields }],
    });
  const getCertificates = async () => (await server.rider.get('/v1/certificates')).data;
  const getImage = (url) => server.rider.get(url, { responseType: 'arraybuffer' });

  test('serves a published certificate as a PNG', async () => {
    await publish({ delayMin: 20 });

    const [{ imageUrl }] = (await getCertificates()).certificates;

    expect(imageSize((await getImage(imageUrl)).data)).toEqual({
      type: 'png',
      width: 1200,
      height: 760,
    });
  });

  test('keeps the issue time when the same certificate is published again', async () => {
    await publish({ delayMin: 20 });
    server.clock.advanceBy(60_000);

    await publish({ delayMin: 20 });

    expect((await getCertificates()).certificates).toMatchObject([
      { issuedAt: '2027-01-11T01:30:00Z' },
    ]);
  });

  test('gives a corrected certificate a new image URL', async () => {
    await publish({ delayMin: 20 });
    const [original] = (await getCertificates()).certificates;

    await publish({ delayMin: 35 });

    const [corrected] = (await getCertificates()).certificates;
    expect([corrected.delayMin, corrected.imageUrl === original.imageUrl]).toEqual([35, false]);
  });

  test('stops serving the image of a withdrawn certificate', async () => {
    await publish({ delayMin: 20 });
    const [{ imageUrl }] = (await getCertificates()).certificates;

    await publish({ remove: true });

    expect((await getImage(imageUrl)).status).toBe(404);
  });

  test.each([
    [35, 1, 200],
    [36, 0, 410],
  ])(
    'after %i days lists %i certificates and answers %i for the image',
    async (dayCount, count, status) => {
      await publish({ delayMin: 20 });
      const [{ imageUrl }] = (await getCertificates()).certificates;

      server.clock.advanceBy(dayCount * DAY_MS);

      expect((await getCertificates()).certificates).toHaveLength(count);
      expect((await getImage(imageUrl)).status).toBe(status);
    },
  );

  test.each([
    ['2027-01-11T10:59:00+09:00', { date: '2027-01-11', timeBand: '07:00-10:00' }],
    ['2027-01-11T11:00:00+09:00', { date: '2027-01-11', timeBand: '10:00-16:00' }],
    ['2027-01-12T02:30:00+09:00', { date: '2027-01-11', timeBand: '21:00-02:00' }],
  ])('at %s the earliest open band is %j', async (time, expectedBand) => {
    server.clock.freezeAt(Date.parse(time));

    expect((await getCertificates()).openBands[0]).toEqual(expectedBand);
  });

  test('accepts a date and a band as a Japanese keyboard types them', async () => {
    await publish({ date: '2027/1/11', timeBand: '７：００～１０：００', delayMin: '２０' });

    expect((await getCertificates()).certificates).toMatchObject([
      { date: '2027-01-11', timeBand: '07:00-10:00', delayMin: 20 },
    ]);
  });

  test.each([
    [{ lineId: 'nowhere' }, 'There is no line "nowhere"'],
    [{ timeBand: '07:00-09:00' }, 'There is no time band 07:00-09:00'],
    [{ timeBand: '16:00-21:00' }, 'has not started'],
  ])('rejects %j', async (fields, message) => {
    await expect(publish({ delayMin: 20, ...fields })).rejects.toThrow(message);
  });
});

describe('the certificate image', () => {
  async function drawForOperator(name) {
    const { active } = await buildTestRelease(FEED, {
      networkYaml: `name: ${JSON.stringify(name)}`,
    });
    const lineId = active.network.lines[0].id;
    return drawCertificate(
      { lineId, date: '2027-01-11', timeBand: '07:00-10:00', delayMin: 20, issuedAt: TIME },
      active,
    );
  }

  test.each([
    'Minato Railway',
    '11 January 2027, 07:00–10:00',
    '>20<',
    'Issued 11 January 2027, 10:30',
  ])('states %s', async (text) => {
    expect(await drawForOperator('Minato Railway')).toContain(text);
  });

  test('keeps markup in a name as text', async () => {
    expect(await drawForOperator('A & B </text><rect/>')).toContain(
      'A &amp; B &lt;/text&gt;&lt;rect/&gt;',
    );
  });

  test('has glyphs for Japanese, so that different names give different images', async () => {
    const [first, second] = await Promise.all(
      ['港電鉄', '山鉄道'].map(async (name) => renderPng(await drawForOperator(name))),
    );

    expect(first.equals(second)).toBe(false);
  });
});
