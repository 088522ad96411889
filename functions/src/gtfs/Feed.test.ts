import { MAX_FEED_ZIP_BYTES } from '@ekimae/contract/releases';
import { strToU8, zipSync } from 'fflate';

import { zipFiles } from '@/dev/testing/buildFeed';

import { MAX_TABLE_BYTES, openFeed } from './Feed';
import { MAX_ROW_COUNT } from './readCsv';

const CLEAN_TEXT = 'stop_id,stop_name\n007,瓦町\nB,"Hill, Upper"\n';
const CLEAN_ROWS = [
  ['007', '瓦町'],
  ['B', 'Hill, Upper'],
];

async function readStopRows(zip) {
  const feed = await openFeed(zip);
  const rows = [];
  await feed.readTable('stops.txt', ['stop_id', 'stop_name'], (row) => {
    rows.push([row.getRequiredText('stop_id'), row.getText('stop_name')]);
  });
  return rows;
}

const zipStops = (content) => zipFiles({ 'stops.txt': content });

describe('a zip', () => {
  test.each([
    ['an enclosing directory', zipFiles({ 'export/gtfs/stops.txt': CLEAN_TEXT })],
    ['capitals in file names', zipFiles({ 'Stops.TXT': CLEAN_TEXT })],
    ['an old copy in a directory', zipFiles({ 'old/stops.txt': 'x', 'stops.txt': CLEAN_TEXT })],
    ['an HTML page appended', Buffer.concat([zipStops(CLEAN_TEXT), Buffer.from('<html></html>')])],
    [
      '__MACOSX entries',
      zipFiles({ '__MACOSX/a/stops.txt': '\0', 'a/._stops.txt': '\0', 'a/stops.txt': CLEAN_TEXT }),
    ],
  ])('with %s gives the clean rows', async (_description, zip) => {
    expect(await readStopRows(zip)).toEqual(CLEAN_ROWS);
  });

  test.each([
    ['is not a zip', Buffer.from(CLEAN_TEXT), 'not a readable zip file'],
    ['is truncated', zipStops(CLEAN_TEXT).subarray(0, 60), 'not a readable zip file'],
    ['holds another zip', zipFiles({ 'gtfs.zip': 'x' }), 'is missing. The zip contains: gtfs.zip'],
    ['holds two feeds', zipFiles({ 'a/stops.txt': 'x', 'b/stops.txt': 'x' }), 'feed, in a and b'],
    ['is too large', Buffer.alloc(MAX_FEED_ZIP_BYTES + 1), `the limit is ${MAX_FEED_ZIP_BYTES}`],
  ])('that %s is refused with the cause', async (_description, zip, expected) => {
    await expect(readStopRows(zip)).rejects.toThrow(expected);
  });

  test('with a damaged byte is refused', async () => {
    const zip = Buffer.from(zipSync({ 'stops.txt': strToU8(CLEAN_TEXT) }, { level: 0 }));
    zip.write('8', zip.indexOf('007'));

    await expect(readStopRows(zip)).rejects.toThrow('stops.txt cannot be extracted from the zip');
  });

  test('whose file would expand past the limit is refused unread', async () => {
    const zip = zipStops(CLEAN_TEXT);
    const expandedSizeOffset = zip.indexOf('PK\x01\x02') + 24;
    zip.writeUInt32LE(MAX_TABLE_BYTES + 1, expandedSizeOffset);

    await expect(readStopRows(zip)).rejects.toThrow(`the limit is ${MAX_TABLE_BYTES}`);
  });
});

describe('a file', () => {
  test.each([
    ['a BOM', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
    ['no final line break', CLEAN_TEXT.trimEnd()],
    ['blank rows', `\n${CLEAN_TEXT.replaceAll('\n', '\n \n,\n')}`],
    ['a quoted header', CLEAN_TEXT.replace('stop_id,stop_name', '\uFEFF"stop_id","stop_name"')],
    ['spaces and capitals in its header', CLEAN_TEXT.replace(/.*/, ' Stop_ID , Stop Name')],
    ['spaces around values', 'stop_id,stop_name\n 007 , 瓦町 \nB,"Hill, Upper" \n'],
    ['spaces before quoted values', 'stop_id, "stop_name"\n007, "瓦町"\nB,"Hill, Upper"\n'],
    ['trailing commas', CLEAN_TEXT.replaceAll('\n', ',,\n')],
    ['other columns, in another order', 'x,stop_name,stop_id\n1,瓦町,007\n2,"Hill, Upper",B\n'],
  ])('with %s gives the clean rows', async (_description, text) => {
    expect(await readStopRows(zipStops(text))).toEqual(CLEAN_ROWS);
  });

  test('keeps characters and quoted values that span stream chunks', async () => {
    const expected = Array.from({ length: 20_000 }, (_, index) => [`${index}`, `瓦町,\n${index}`]);
    const text = `stop_id,stop_name\r\n${expected.map(([id, name]) => `${id},"${name}"\r\n`).join('')}`;

    const rows = await readStopRows(zipStops(text));

    expect(JSON.stringify(rows)).toBe(JSON.stringify(expected));
  });

  test.each([
    ['no content', '', 'The required file stops.txt is empty.'],
    ['a missing column', 'stop_id\nA\n', 'stops.txt: the required column stop_name is missing'],
    ['a repeated column', 'stop_id,stop_name,stop_id\n', 'column stop_id appears twice'],
    ['semicolons', 'stop_id;stop_name\nA;B\n', 'fields must be separated by commas'],
    ['CR line endings', 'stop_id,stop_name,x\rA,B,1\r', 'rows must end with LF or CRLF'],
    ['Shift_JIS', Buffer.from('stop_id,stop_name\nA,\x8a\xa2', 'latin1'), 'stops.txt is not UTF-8'],
    ['an unquoted comma', `${CLEAN_TEXT}\nC,Bay, East\n`, 'row 5: "C,Bay, East" has 3 fields'],
    ['an unclosed quote', `${CLEAN_TEXT}C,"Bay\nD,Cove\n`, 'row 4: a quotation mark is unclosed'],
    [
      'an early unclosed quote',
      `${CLEAN_TEXT}C,"${'x,y\n'.repeat(1e6)}`,
      'row 4: a quotation mark',
    ],
    ['an empty id', `${CLEAN_TEXT},Bay\n`, 'stops.txt row 4: stop_id "" must not be empty.'],
    ['too many rows', CLEAN_TEXT + '\n'.repeat(MAX_ROW_COUNT), `the limit is ${MAX_ROW_COUNT}`],
  ])('with %s is refused with the cause', async (_description, content, expected) => {
    await expect(readStopRows(zipStops(content))).rejects.toThrow(expected);
  });
});
