import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { registers } from '../registers';
import { columnsOf, headingsOf, registerColumns } from './columns';
import { asText, csvRow, localTime } from './csv';

const awkward = fc.string({ unit: fc.constantFrom(...'=+-@＝\'",; \t\r\n01.e王') });

test('any text comes back from a CSV as it went in, and no cell can start a formula', () => {
  fc.assert(
    fc.property(fc.array(awkward, { minLength: 2 }), (texts) => {
      const [cells] = parse(csvRow(texts.map(asText)));
      for (const cell of cells) expect(cell).not.toMatch(/^\s*[=+\-@＝]|^[\t\r\n]/);
      expect(cells.map((cell) => cell.replace(/^'/, ''))).toEqual(texts);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('text that Excel would turn into another number or a date stays text', () => {
  for (const text of ['0412345678', '1.10', '3-4', '1e5', '4000123412341234']) expect(asText(text)).toBe(`'${text}`);
  for (const text of ['2.6', '15', 'INC-0042', '0412 345 678']) expect(asText(text)).toBe(text);
});

test('a cell that is too long for Excel goes on in the next row, still as text', () => {
  const start = 'a'.repeat(32_000);
  expect(parse(csvRow(['1', `${start}=1+1`]))).toEqual([
    ['1', start],
    ['', "'=1+1"],
  ]);
});

test('times are local, with the offset of their own moment', () => {
  expect(localTime('2027-04-03T15:30:00.000Z', 'Australia/Sydney')).toBe('2027-04-04 02:30:00+11:00');
  expect(localTime('2027-04-03T16:30:00.000Z', 'Australia/Sydney')).toBe('2027-04-04 02:30:00+10:00');
  expect(localTime('2027-07-01T00:00:00.000Z', 'Australia/Adelaide')).toBe('2027-07-01 09:30:00+09:30');
});

test.each(registers)('no two columns of $name share a heading', (register) => {
  const children = Object.values(register.own).flatMap((field) =>
    field.kind === 'rows' ? [columnsOf(field.fields)] : [],
  );
  for (const headings of [registerColumns(register), ...children].map(headingsOf))
    expect(headings).toEqual([...new Set(headings)]);
});
