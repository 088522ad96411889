import { randomBytes } from 'node:crypto';

import { MAX_IMAGE_BYTES } from '@ekimae/contract/content';
import { millisecondsInHour } from 'date-fns/constants';

import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { publishContent } from '@/dev/backend/publishContent';
import { importFeed } from '@/dev/testing/buildFeed';
import { renderTestImage } from '@/dev/testing/renderTestImage';

const TIME = '2027-01-11T14:07:00+09:00';
let server: DirectBackend;

beforeEach(async () => {
  server = await startDirectBackend({ time: TIME });
  await importFeed(server);
});
afterEach(() => server.stop());

const publish = (content: string | object, options?: Parameters<typeof publishContent>[2]) =>
  publishContent(server.operator, content, options);

function createShop(id: string, overrides = {}) {
  const details = { category: 'food', hours: '07:00–20:00', floor: '1F' };
  return { id, stationId: 'A', name: `Shop ${id}`, ...details, ...overrides };
}

const createMapContent = (...paths: string[]) => ({
  stations: [{ id: 'A', floorMaps: paths.map((image, index) => ({ level: index + 1, image })) }],
});

async function getShopNames(): Promise<string[]> {
  const { data } = await server.rider.get('/v1/stations/A');
  return data.shops.map(({ name }: { name: string }) => name);
}

const getContentDocument = () => server.backend.firestore.doc('content/published').get();
const listImages = () => server.backend.firestore.collection('images').listDocuments();

describe('applying a file', () => {
  test('replaces the items that it names and keeps the others', async () => {
    await publish({ shops: [createShop('1'), createShop('2')] });

    await publish({ shops: [createShop('2', { name: 'Renamed' }), createShop('3')] });

    expect(await getShopNames()).toEqual(['Shop 1', 'Renamed', 'Shop 3']);
  });

  test('removes an item that is given by its id alone', async () => {
    await publish({ shops: [createShop('1'), createShop('2')] });

    await publish({ shops: [{ id: '1', remove: true }] });

    expect(await getShopNames()).toEqual(['Shop 2']);
  });

  test('reports what happened to each item', async () => {
    await publish({ shops: [createShop('1'), createShop('2'), createShop('3')] });
    const shops = [createShop('1'), createShop('2', { floor: '2F' }), { id: '3', remove: true }];

    const { sections } = await publish({ shops: [...shops, createShop('4')] });

    expect(sections).toEqual([
      { key: 'shops', added: ['4'], changed: ['2'], removed: ['3'], unchanged: ['1'] },
    ]);
  });

  test('writes nothing the second time', async () => {
    const content = { ...createMapContent('a.png'), shops: [{ id: '1', remove: true }] };
    const options = { images: { 'a.png': renderTestImage() } };
    await publish(content, options);
    const { updateTime } = await getContentDocument();

    const { isChanged } = await publish(content, options);

    expect(isChanged).toBe(false);
    expect((await getContentDocument()).updateTime).toEqual(updateTime);
  });

  test('reports the changes of a dry run and writes nothing', async () => {
    const images = { 'a.png': renderTestImage() };

    const { sections } = await publish(createMapContent('a.png'), { images, isDryRun: true });

    expect(sections[0]?.added).toEqual(['A']);
    expect([(await getContentDocument()).exists, await listImages()]).toEqual([false, []]);
  });

  test('writes nothing when one item is invalid', async () => {
    const shops = [createShop('1'), createShop('2', { stationId: 'Z' })];
    const images = { 'a.png': renderTestImage() };

    await expect(publish({ ...createMapContent('a.png'), shops }, { images })).rejects.toThrow();

    expect([(await getContentDocument()).exists, await listImages()]).toEqual([false, []]);
  });

  test('keeps the items of every file that is published at the same time', async () => {
    await Promise.all(['1', '2', '3'].map((id) => publish({ shops: [createShop(id)] })));

    expect((await getShopNames()).sort()).toEqual(['Shop 1', 'Shop 2', 'Shop 3']);
  });

  test('stores images that together exceed the size of one commit', async () => {
    const paths = ['1.png', '2.png', '3.png', '4.png', '5.png'];
    const images = Object.fromEntries(
      paths.map((path) => [path, Buffer.concat([renderTestImage(), randomBytes(950_000)])]),
    );

    await publish(createMapContent(...paths), { images });

    expect(await listImages()).toHaveLength(5);
  });

  test('reads an unquoted numeric id as it was typed', async () => {
    const yaml =
      'shops: [{ id: 007, stationId: A, name: No, category: food, hours: 7:00, floor: 1 }]';

    await publish(yaml);

    const [shop] = (await server.rider.get('/v1/stations/A')).data.shops;
    expect(shop).toMatchObject({ id: '007', name: 'No', hours: '7:00', floor: '1' });
  });
});

describe('a replaced image', () => {
  beforeEach(async () => {
    const images = { 'kept.png': renderTestImage({ width: 8 }), 'map.png': renderTestImage() };
    await publish(createMapContent('kept.png', 'map.png'), { images });
    images['map.png'] = renderTestImage({ width: 9 });
    await publish(createMapContent('kept.png', 'map.png'), { images });
  });

  test('is kept while a concurrent publication could be using it', async () => {
    expect(await listImages()).toHaveLength(3);
  });

  test('is deleted by a later publication, which keeps the images in use', async () => {
    server.clock.advanceBy(2 * millisecondsInHour);

    await publish({ shops: [createShop('1')] });

    const { layoutImages } = (await server.rider.get('/v1/stations/A')).data;
    const expectedIds = layoutImages.map(({ url }: { url: string }) => url.split('/').at(-1));
    expect((await listImages()).map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  });
});

describe('problems', () => {
  test('are all listed with their lines, whether of form or of reference', async () => {
    const yaml = [
      'stations:',
      '  - id: A',
      '    hasForecort: true',
      '  - id: Station B',
      '  - id: C',
      '    floorMaps: [{ level: 1F, image: missing.png }]',
      '  - id: C',
      'shop: []',
    ].join('\n');

    const error = await publish(yaml).catch((reason: Error) => reason);

    expect((error as Error).message.split('\n')).toEqual([
      'content.yaml line 3: stations.0.hasForecort: Unknown key',
      'content.yaml line 4: stations.1.id: The timetable has no station "Station B". The id of Station B is "B"',
      expect.stringMatching(/^content.yaml line 6: .*There is no file "missing.png"/),
      'content.yaml line 7: stations.3: "C" is listed twice',
      expect.stringMatching(/^content.yaml line 8: shop: Unknown key. .* stations, shops/),
    ]);
  });

  test.each([
    ['an empty file', '# nothing yet\n', 'Expected one of the top-level keys'],
    ['a list at the top level', '- id: A\n', 'Expected one of the top-level keys'],
    ['a section that is not a list', 'stations:\n  id: A\n', 'line 1: stations: Expected a list'],
    ['an item that is not a map', 'stations:\n  - A\n', 'line 2: stations.0:'],
    ['a removal without an id', 'shops:\n  - remove: true\n', 'shops.0.id: A value is required'],
  ])('name the cause for %s', async (_description, yaml, expectedMessage) => {
    await expect(publish(yaml)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['is not an image', Buffer.from('text'), 'is not a PNG, JPEG or WebP image'],
    ['is an SVG', Buffer.from('<svg width="4" height="4"></svg>'), 'is not a PNG, JPEG or WebP'],
    ['is too large', Buffer.alloc(MAX_IMAGE_BYTES + 1), `the limit is ${MAX_IMAGE_BYTES}`],
    ['is too wide', renderTestImage({ width: 5000, height: 1 }), 'is 5000 by 1 pixels'],
  ])('include an image that %s', async (_description, bytes, expectedMessage) => {
    const publication = publish(createMapContent('a.png'), { images: { 'a.png': bytes } });

    await expect(publication).rejects.toThrow(expectedMessage);
  });
});

test('Firestore reads do not grow with the number of riders', async () => {
  await publish({ shops: [createShop('1')] });
  await getShopNames();
  const getAll = jest.spyOn(server.backend.firestore, 'getAll');

  await Promise.all(Array.from({ length: 50 }, getShopNames));

  // On a slow machine, the content and the timetable can each fall due for a check meanwhile.
  expect(getAll.mock.calls.length).toBeLessThan(10);
  getAll.mockRestore();
});
