import { parseFileOption, parseTimeOption } from './devOptions';

test.each(['2027-01-12T14:07+09:00', '2027-01-12T14:07:00+09:00', '2027-01-12T05:07Z'])(
  '--time accepts %s',
  (value) => {
    expect(parseTimeOption(value)).toBe(Date.parse('2027-01-12T05:07:00Z'));
  },
);

test.each(['2027-01-12T14:07', '14:07', '2027-02-30T14:07Z'])('--time refuses %s', (value) => {
  expect(() => parseTimeOption(value)).toThrow('Expected an ISO time with an offset');
});

test('a file option names the path that does not exist', () => {
  expect(() => parseFileOption('missing.zip')).toThrow(/No file at .*missing\.zip/);
});
