import { readdirSync } from 'node:fs';
import { parseInstant, wallClockOf } from '@compliance/domain/time/dates';
import { convertToWorkbook, previewFile, readFixture } from '../../test/imports';

// Invented registers in other layouts. Each NAME.expected.json lists model-labelled values of `fields` for each row.

const names = readdirSync(new URL('fixtures/layouts', import.meta.url))
  .filter((fileName) => fileName.endsWith('.csv'))
  .map((fileName) => fileName.replace('.csv', ''));

function getActualValue({ record, problems }, field) {
  const value = record[field] ?? null;
  if (field === 'problems') return problems.map((problem) => problem.field);
  if (field === 'credentials')
    return value.map(({ kind, number, issuedAt, expiresAt }) => [kind, number, issuedAt, expiresAt].join('|'));
  if (field === 'checklist') return value.filter(({ done }) => done).map(({ item }) => item);
  const isInstant = typeof value === 'string' && parseInstant(value);
  return isInstant
    ? wallClockOf(value, 'Australia/Sydney').slice(0, 16).replace('T', ' ').replace(' 00:00', '')
    : value;
}

test.each(
  names.flatMap((name) => [
    [name, 'CSV'],
    [name, 'XLSX'],
  ]),
)('%s as %s has the expected values', async (name, format) => {
  const { register, fields, rows, ignoredLines } = JSON.parse(readFixture(`layouts/${name}.expected.json`));
  const csv = readFixture(`layouts/${name}.csv`);
  const preview = await previewFile(register, format === 'CSV' ? csv : convertToWorkbook(csv));
  expect({
    ignoredLines: preview.ignored.map(({ line }) => line),
    rows: preview.rows.map((row) => Object.fromEntries(fields.map((field) => [field, getActualValue(row, field)]))),
  }).toEqual({
    ignoredLines,
    rows: rows.map((values) => Object.fromEntries(fields.map((field, index) => [field, values[index]]))),
  });
});
