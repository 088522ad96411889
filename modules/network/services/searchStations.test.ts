import { createStationSearch } from './searchStations';

const createStation = (name, fields = {}) => ({
  name,
  reading: '',
  translations: [],
  stationCodes: [],
  ...fields,
});

const searchStations = createStationSearch([
  createStation('瓦町', {
    reading: 'かわらまち',
    translations: ['Kawaramachi'],
    stationCodes: ['K02'],
  }),
  createStation('三条', { reading: 'さんじょう' }),
  createStation('Saint-Étienne'),
  createStation('East Minato'),
  createStation('Minato Central'),
]);
const findNames = (query) => searchStations(query).map(({ name }) => name);

test.each([
  ['hiragana', 'かわらまち', '瓦町'],
  ['katakana', 'カワラ', '瓦町'],
  ['half-width katakana with a voicing mark', 'ｻﾝｼﾞｮｳ', '三条'],
  ['kanji', '瓦', '瓦町'],
  ['a translation in full-width capitals', 'ＫＡＷＡＲＡ', '瓦町'],
  ['a station code', 'k-02', '瓦町'],
  ['a name without its accent and hyphen', 'saint etienne', 'Saint-Étienne'],
])('finds a station by %s', (_kind, query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test('lists a prefix match before a match inside a name', () => {
  expect(findNames('minato')).toEqual(['Minato Central', 'East Minato']);
});

test('punctuation alone matches nothing', () => {
  expect(findNames('-')).toEqual([]);
});
