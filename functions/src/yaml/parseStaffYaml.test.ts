import { MAX_YAML_BYTES } from '@ekimae/contract/releases';
import { z } from 'zod';

import { parseStaffYaml } from './parseStaffYaml';
import {
  createYamlListSchema,
  yamlBooleanSchema,
  yamlColourSchema,
  yamlDateSchema,
  yamlNumberSchema,
  yamlTextSchema,
  yamlTimeSchema,
} from './scalars';

const schema = z
  .strictObject({
    id: yamlTextSchema,
    ids: createYamlListSchema(yamlTextSchema),
    count: yamlNumberSchema,
    isOpen: yamlBooleanSchema,
    time: yamlTimeSchema,
    date: yamlDateSchema,
    colour: yamlColourSchema,
    items: z.array(z.strictObject({ name: yamlTextSchema, time: yamlTimeSchema.optional() })),
  })
  .partial();

const parse = (text) => parseStaffYaml('staff.yaml', text, schema);

test.each([
  ['id: 007', { id: '007' }],
  ['id: 1e3', { id: '1e3' }],
  ['id: no', { id: 'no' }],
  ['id:', {}],
  ['ids: 01', { ids: ['01'] }],
  ['count: ８', { count: 8 }],
  ['isOpen: Yes', { isOpen: true }],
  ['time: 7:30', { time: '07:30' }],
  ['time: 07:30:00', { time: '07:30' }],
  ['date: 2027-01-02', { date: '2027-01-02' }],
  ['date: 2027/1/2', { date: '2027-01-02' }],
  ['date: 20270102', { date: '2027-01-02' }],
  ['colour: #1a73e8\nid: A', { colour: '#1A73E8', id: 'A' }],
  ['colour: 001100', { colour: '#001100' }],
  ['\uFEFFid: A\r\ncount: 2\r\n', { id: 'A', count: 2 }],
  ['id:\u00A0A\rcount: 2', { id: 'A', count: 2 }],
  ['id：A\nitems:\n  -\u3000name:\u3000B\u3000C', { id: 'A', items: [{ name: 'B\u3000C' }] }],
  ['# only a comment', {}],
  ['items: [&a { name: A }, { <<: *a }]', { items: [{ name: 'A' }, { name: 'A' }] }],
])('reads %j', (text, expected) => {
  expect(parse(text).value).toEqual(expected);
});

test('lists every problem with its line and value', () => {
  const text = ['date: 01/02/2027', 'color: red', 'items:', '  - time: 25:00', '  - name: B'];

  expect(() => parse(text.join('\n'))).toThrow(
    [
      'staff.yaml line 1: date: Expected a date as YYYY-MM-DD (found "01/02/2027")',
      'staff.yaml line 2: color: Unknown key',
      'staff.yaml line 4: items.0.name: A value is required',
      'staff.yaml line 4: items.0.time: Expected HH:mm (found "25:00")',
    ].join('\n'),
  );
});

test.each([
  ['a repeated key', 'id: A\nid: B', 'line 2: Map keys must be unique'],
  ['a tab as indentation', 'items:\n\t- name: A', 'line 2: Indent with spaces'],
  [
    'a full-width space as indentation',
    'items:\n  - name: A\n\u3000time: 7:00',
    'line 3: Indent with spaces',
  ],
  ['no space after a colon', 'id:A\ncount: 1', 'line 1: Expected "key: value"'],
  ['a colon in an unquoted value', 'id: A: B', 'line 1: Quote a value that contains'],
  ['a second document', 'id: A\n---\ncount: 1', 'line 2: Remove the "---"'],
  ['a list without dashes', 'items:\n  name: A', 'line 1: items: Expected a list'],
  ['undecodable bytes', 'count: 1\nid: \uFFFD', 'line 2: Not UTF-8'],
  ['an unquoted leading wildcard', 'count: 1\nid: *K', 'line 2: *K refers to no anchor'],
  ['too many bytes', '#'.repeat(MAX_YAML_BYTES + 1), `the limit is ${MAX_YAML_BYTES}`],
])('refuses a file with %s', (_description, text, expected) => {
  expect(() => parse(text)).toThrow(expected);
});

test('refuses aliases that expand without bound', () => {
  const levels = [1, 2, 3, 4, 5, 6, 7, 8].map(
    (level) => `k${level}: &k${level} [${`*k${level - 1},`.repeat(9)}]`,
  );

  expect(() => parse(['k0: &k0 x', ...levels].join('\n'))).toThrow('Excessive alias count');
});

test('gives the line of a problem that the caller finds', () => {
  const { rejectProblems } = parse('items:\n  - name: A\n  - name: B');

  expect(() => rejectProblems([{ path: ['items', 1, 'name'], message: 'Unknown' }])).toThrow(
    'staff.yaml line 3: items.1.name: Unknown',
  );
});
