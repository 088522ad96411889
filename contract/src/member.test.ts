import { codeSchema, createRegistrationSchema } from './member';

const schema = createRegistrationSchema(Date.parse('2027-01-11T05:07:00Z'));
const VALID_INPUT = {
  email: 'rider@example.com',
  password: 'platform9',
  nickname: 'Rider',
  birthYear: '1990',
  consent: true,
};

describe('the registration schema', () => {
  test.each([
    ['email', ' Rider@Example.COM ', 'rider@example.com'],
    ['email', 'ｒｉｄｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'rider@example.com'],
    ['password', ' platform9 ', ' platform9 '],
    ['nickname', '🚃'.repeat(20), '🚃'.repeat(20)],
    ['birthYear', '１９９０', 1990],
    ['birthYear', 2027, 2027],
  ])('reads %s %j as %j', (field, value, expected) => {
    expect(schema.parse({ ...VALID_INPUT, [field]: value })).toHaveProperty(field, expected);
  });

  test.each([
    ['email', '', 'Enter your e-mail address'],
    ['email', 'rider@', 'Enter an address like name@example.com'],
    ['password', 'short12', 'Use at least 8 characters'],
    ['password', '12345678', 'Include at least one letter'],
    ['password', 'platform', 'Include at least one digit'],
    ['nickname', '   ', 'Enter a nickname'],
    ['nickname', 'あ'.repeat(21), 'Use at most 20 characters'],
    ['nickname', 'two\nlines', 'Keep your nickname on one line'],
    ['birthYear', '', 'Enter a year from 1900 to 2027'],
    ['birthYear', '2028', 'Enter a year from 1900 to 2027'],
    ['birthYear', 1990.5, 'Enter a year from 1900 to 2027'],
    ['consent', false, 'Agree to the terms to register'],
  ])('refuses %s %j', (field, value, message) => {
    const result = schema.safeParse({ ...VALID_INPUT, [field]: value });

    expect(result.error?.issues[0]).toMatchObject({ path: [field], message });
  });
});

test.each(['０１２３４５', ' 012 345 '])('the code schema reads %j as 012345', (text) => {
  expect(codeSchema.parse(text)).toBe('012345');
});
