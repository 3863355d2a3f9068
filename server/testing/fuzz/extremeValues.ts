const UNKNOWN_ID = '7f3c1f0e-5b1a-4c57-9d52-0a1b2c3d4e5f';

/** One byte, four bytes, a character that NFKC expands into 18, and one that JSON escapes into six bytes. */
export const FILL_CHARACTERS = ['a', '𠮷', 'ﷺ', '\u0001'];

export const NUMBERS = [
  0,
  -1,
  1,
  0.5,
  5e-324,
  -5e-324,
  1e-160,
  85,
  -180,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  1e21,
  1.7e308,
  -1.7e308,
];

export const STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00',
  '\u200b',
  '\u0301',
  '\r\n',
  "'",
  '"',
  '\\',
  '%_',
  '{a,"b}',
  "a:* & !(b | ')",
  '$1',
  '../..',
  '__proto__',
  'constructor',
  'NaN',
  'İß',
  '１２３',
  '👍🏽',
  '长'.repeat(100),
  '9'.repeat(40),
  'a'.repeat(5000),
];

const INSTANTS = [
  '0000-01-01T00:00:00Z',
  '1969-12-31T23:59:59Z',
  '1970-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '2027-03-02T19:00:00+23:59',
  '2027-03-02T19:00:00-23:59',
  '2027-03-01T23:59:60Z',
  `2027-03-02T11:00:00.${'0'.repeat(200)}1Z`,
  '2027-03-02T11:00Z',
  '2027-03-02T11:00:00',
  '2999-12-31T23:59:59.9999999Z',
  '2999-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59Z',
];

/** By JSON Schema format. */
export const FORMATTED_STRINGS = {
  uuid: [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), UNKNOWN_ID.replaceAll('-', ''), '00000000-0000-0000-0000-000000000000'],
  date: [
    '0000-01-01',
    '1969-12-31',
    '1970-01-01',
    '2027-02-28',
    '2027-02-29',
    '2027-03-01',
    '2028-02-29',
    '2999-12-31',
    '9999-12-31',
  ],
  'date-time': INSTANTS,
  time: ['00:00', '23:59', '24:00', '12:60', '12:00:00'],
};

export const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  'text',
  '\0',
  '\ud800',
  [],
  [null],
  ['a', 'b'],
  {},
  { length: 1e9 },
  { toString: null, valueOf: null },
];

/** Every shape of pagination key, with extreme members. */
export const CURSORS = [
  ...INSTANTS.flatMap((instant) => [
    [instant, UNKNOWN_ID],
    [1, instant, UNKNOWN_ID],
  ]),
  ...NUMBERS.flatMap((number) => [
    [number, UNKNOWN_ID],
    [number, '2027-03-01T00:00:00Z', UNKNOWN_ID],
    ['relevance', 0, number, UNKNOWN_ID],
    ['relevance', number, 0, UNKNOWN_ID],
  ]),
  ...WRONG_TYPES.map((value) => [value, value]),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
