/** JSON text that `JSON.stringify` cannot produce. */
class RawJson {
  constructor(text) {
    this.text = text;
  }
}

/** `JSON.stringify`, with each `RawJson` written as it is. */
export function serialiseJson(value) {
  if (value instanceof RawJson) return value.text;
  if (Array.isArray(value)) return `[${value.map((item) => serialiseJson(item ?? null))}]`;
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  const members = Object.entries(value).filter(([, member]) => member !== undefined);
  return `{${members.map(([name, member]) => `${JSON.stringify(name)}:${serialiseJson(member)}`)}}`;
}

/** Text that can be stored, and that a parser, index, font or encoder may mishandle. */
export const awkwardTexts = [
  ' ',
  '0',
  '-',
  '..',
  'none',
  'null',
  'constructor',
  '__proto__',
  'toString',
  `'; SELECT 1; --`,
  `a:* & !b | (c <-> 'd') \\`,
  '%_\\%s%n{a,b}',
  '(?<[*+',
  '$& $1 {{7*7}}',
  '<script>alert(1)</script>',
  '=1+1',
  '../../a\\b/CON.pdf',
  'a\r\nb\tc\u0001\u001b\u007f\u0085\u2028d',
  '\u202eabc\u200b\ufeff\uffff',
  '\u200b',
  '\u0301',
  `e${'\u0301'.repeat(150)}`,
  'İıẞßǅ ﬃ ½ ℃ ㍿',
  '\ufdfa'.repeat(190),
  '👩‍👩‍👧‍👦𝒜\u{10ffff}',
  'שלום مرحبا 你好 नमस्ते',
];

export const unstorableTexts = ['\0', 'a\0b', '\ud800', 'a\udc00', '\udc00\ud800'];

export const boundaryDates = [
  '1900-01-01',
  '1969-12-31',
  '2024-02-29',
  '2026-10-04',
  '2026-12-31',
  '2027-01-06',
  '2027-01-08',
  '2027-01-31',
  '2027-04-04',
  '2999-12-31',
];

export const boundaryInstants = [
  '1900-01-01T00:00:00+14:00',
  '1970-01-01T00:00:00Z',
  '2026-10-04T02:30:00+10:00',
  '2027-01-06T23:59:59.999999999+11:00',
  '2027-01-06T09:30+08:45',
  '2038-01-19T03:14:08Z',
  '2999-12-31T23:59:59.999-14:59',
];

export const impossibleDates = [
  '2027-02-29',
  '2027-13-01',
  '2027-00-00',
  '0000-01-01',
  '9999-12-31',
  '+275760-09-14',
  '-000001-01-01T00:00:00Z',
  '2027-01-07T24:00:00Z',
  '2027-01-07T23:59:60Z',
  '2027-01-07T10:00:00+99:99',
  '2027-01-07T10:00:00',
  '٢٠٢٧-٠١-٠٧',
  'infinity',
  'Invalid Date',
];

export const extremeNumbers = [
  '-0',
  '-1',
  '0.5',
  '1e-400',
  '2147483648',
  '9007199254740991',
  '9223372036854775808',
  '1e308',
  '1e999',
  '-1e999',
  '9'.repeat(400),
];

const nestArrays = (depth) => new RawJson('['.repeat(depth) + ']'.repeat(depth));
const nestObjects = (depth) => new RawJson(`${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`);

/** Values that are wrong for almost any field. `undefined` leaves the field out. */
export const invalidValues = [
  undefined,
  null,
  true,
  '',
  [],
  [null],
  [[]],
  [{}],
  {},
  { length: 2 ** 32 },
  { '\0': 1 },
  { '\ud800': 1 },
  new RawJson('{"__proto__":{"role":"admin"}}'),
  new RawJson('{"toString":1,"valueOf":1}'),
  new RawJson('{"constructor":{"prototype":{}}}'),
  ...[5, 20_000].flatMap((depth) => [nestArrays(depth), nestObjects(depth)]),
  ...extremeNumbers.map((text) => new RawJson(text)),
  ...unstorableTexts,
  ...impossibleDates,
];

/** Percent-encoded as they are sent: NUL, a lone surrogate, broken UTF-8 and broken escapes. */
export const invalidUrlParts = ['%00', 'a%00b', '%ED%A0%80', '%C0%80', '%FF', '%', '%zz', 'a'.repeat(3000)];
