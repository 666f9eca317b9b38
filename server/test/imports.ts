import { readFileSync } from 'node:fs';
import { defaultSettings } from '@compliance/domain/imports/settings';
import { organisations } from '@compliance/domain/organisation/organisation';
import { withBlanks } from '@compliance/domain/records/fields';
import { momentAt } from '@compliance/domain/time/dates';
import { utils, write } from '@e965/xlsx';
import { parse } from 'csv-parse/sync';
import { DateTime } from 'luxon';
import { readBatch } from '../src/imports/batches';
import { createPreview } from '../src/imports/worker';

export const readFixture = (fileName) => readFileSync(new URL(`../src/imports/fixtures/${fileName}`, import.meta.url));

export const buildRisksCsv = (rowCount) =>
  ['Risk,Likelihood,Consequence', ...Array.from({ length: rowCount }, (_, index) => `Hazard number ${index},2,3`)].join(
    '\n',
  );

/** Returns supertest's request. */
export const postImport = (user, register, content, fileName = `${register}.csv`) =>
  user.post('/imports').query({ register, fileName }).type('application/octet-stream').send(Buffer.from(content));

/** Uploads a file, leaves out its invalid rows, commits it, and returns the final state. */
export async function importFile(user, register, content, fileName) {
  const { body } = await postImport(user, register, content, fileName).expect(201);
  if (body.counts.invalid > 0) await user.patch(`/imports/${body.id}`, { excludeInvalidRows: true }).expect(200);
  return user.create(`/imports/${body.id}/commit`);
}

const createUser = (id, name, role) => ({ id, name, role, email: `${id}@example.org`, hasAccess: true });

const testContext = {
  ...withBlanks(organisations.own, {}),
  ...momentAt('2027-01-07T01:00:00.000Z', 'Australia/Sydney'),
  userId: 'casey',
  users: [
    createUser('dana', 'Dana Whitlock', 'admin'),
    createUser('casey', 'Casey Marangos', 'compliance'),
    createUser('sam', 'Sam Okoro', 'staff'),
  ],
  links: {
    obligations: [{ value: 'risk-management', label: '2.2 Risk management', aliases: ['2.2', 'Risk management'] }],
  },
};

/** Previews a file in this thread, without a server. `rows` are the data rows, and `ignored` the other lines. */
export async function previewFile(registerName, content, settings = {}, existingRecords = []) {
  const { summary, bytes, batches } = await createPreview(Buffer.from(content), {
    orgId: 'organisation',
    registerName,
    settings: { ...defaultSettings, ...settings },
    context: testContext,
    existingRecords,
    storedWorkers: [],
  });
  const lines = batches.flatMap((batch) => readBatch(bytes, batch));
  return {
    ...summary,
    rows: lines.filter(({ status }) => status !== 'ignored'),
    ignored: lines.filter(({ status }) => status === 'ignored'),
  };
}

const baseColumns = {
  incidents: { Date: '5/3/2026', Description: 'A fall', Reportable: 'No' },
  complaints: { Received: '5/3/2026', Summary: 'A late shift' },
  risks: { Risk: 'Fire', Likelihood: '1', Consequence: '2' },
  tasks: { Task: 'Fire drill', Due: '5/3/2027' },
  obligations: { Module: 'Core', Requirement: 'Keep records' },
  improvements: { Improvement: 'A new roster', Source: 'Feedback', Action: 'Write it' },
  workers: { Name: 'Lee Voss', Role: 'Driver' },
};

/** Previews one valid row with `columns` added or replaced. */
export async function previewRow(register, columns, settings) {
  const cells = { ...baseColumns[register], ...columns };
  const csv = [Object.keys(cells), Object.values(cells)].map((row) => row.map((text) => `"${text}"`).join()).join('\n');
  return (await previewFile(register, csv, settings)).rows[0];
}

const excelEpoch = DateTime.utc(1899, 12, 30);

const parseAnyFormat = (text, formats) =>
  formats
    .map((format) => DateTime.fromFormat(text, format, { zone: 'utc', locale: 'en-US' }))
    .find(({ isValid }) => isValid);

/** The cell that an Australian Excel makes of typed text. */
function createTypedCell(text) {
  const date = parseAnyFormat(text, ['d/M/yy', 'yyyy-MM-dd', 'd-MMM-yy', 'd MMMM yyyy', 'd MMM yyyy', 'd/M/yy H:mm']);
  if (date) return { t: 'n', v: date.diff(excelEpoch, 'days').days, z: date.hour ? 'm/d/yy h:mm' : 'm/d/yy' };
  const time = parseAnyFormat(text, ['H:mm', 'H:mm:ss', 'h:mm a']);
  if (time) return { t: 'n', v: (time.hour * 60 + time.minute) / 1440, z: 'h:mm AM/PM' };
  if (/^(true|false)$/i.test(text)) return { t: 'b', v: /true/i.test(text) };
  if (/^\d+$/.test(text))
    return { t: 'n', v: Number(text), z: text.startsWith('0') ? '0'.repeat(text.length) : 'General' };
  return text === '' ? undefined : text;
}

/** `sheets` maps each name to `{ rows, merges }`, with merges as ranges such as `A1:A2`. */
export function buildWorkbook(sheets, { bookType = 'xlsx', date1904 = false } = {}) {
  const workbook = { ...utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, { rows, merges = [] }] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) }, name);
  }
  return write(workbook, { type: 'buffer', bookType, compression: true, bookSST: true });
}

/** A CSV file as Excel would save it in a workbook, with date, time, number and boolean cells. */
export function convertToWorkbook(csv) {
  const delimiter = /[\t|]|;(?=;;)/.exec(csv)?.[0] ?? ',';
  const rows = parse(csv, { delimiter, bom: true, relax_column_count: true, record_delimiter: ['\r\n', '\n'] });
  return buildWorkbook({ Register: { rows: rows.map((cells) => cells.map(createTypedCell)) } });
}
