import { wordAction, wordActor, wordParticulars } from '@compliance/domain/audit-log/wording';
import { holdsIds, type Naming } from '@compliance/domain/exports/columns';
import { type Field, type FieldEntries, type Fields, listReadableFields } from '@compliance/domain/records/fields';
import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { capitalised, getRecordWording, wordValue } from '@compliance/domain/records/wording';
import { dayOf } from '@compliance/domain/time/dates';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import { checklistFields } from '@compliance/domain/workers/onboarding';
import { type Cell, type Content, facts, heading, notice, type Phrase, phrasesOf, table } from '../pdf/blocks';
import type { Dossier, HistoryItem } from './dossiers';
import { fullTitleOf } from './names';
import { listScreeningCells, listScreeningFacts, listScreeningHeadings } from './screening-status';

// A record as people read it, from its register's declaration. The pack's pages and the PDFs both show this.

export interface Linking extends Naming {
  hrefOf?(id: string): string | undefined;
}

/** A child row's first field, last date field and true flags: `First aid, expiry date 5 Oct 2026`. */
function summariseChildRow(fields: Fields, row: object, naming: Naming): string {
  const [first, ...others] = listReadableFields(fields).map(([name, field]) => ({
    field,
    value: valueAt(row, name),
    label: field.label.toLowerCase(),
  }));
  const lastDate = others.findLast(({ field }) => field.kind === 'date');
  return [
    first && wordValue(first.field, first.value, naming),
    lastDate?.value && `${lastDate.label} ${wordValue(lastDate.field, lastDate.value, naming)}`,
    ...others.filter(({ value }) => value === true).map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(', ');
}

function cellOf(field: Field, value: unknown, linking: Linking): Cell {
  if (value === null || value === undefined) return '';
  if (field.kind === 'list') {
    const items = value as unknown[];
    return items.length > 0 ? items.flatMap((item) => phrasesOf(cellOf(field.item, item, linking))) : '';
  }
  if (field.kind === 'rows') return (value as object[]).map((row) => summariseChildRow(field.fields, row, linking));
  if (holdsIds(field)) {
    const text = linking.nameOf(String(value));
    if (!text) return { text: 'Not shown', colour: 'quiet' };
    return { text, href: field.kind === 'user' ? undefined : linking.hrefOf?.(String(value)) };
  }
  // The checklist on screen also shows only the day. An imported item has no time, and is stored as midnight.
  if (field === checklistFields.doneAt) return formatDay(dayOf(String(value), linking.timeZone));
  const stepName = field.kind === 'integer' && field.names?.[Number(value)];
  return stepName ? `${value} (${stepName})` : wordValue(field, value, linking);
}

function cellsOf(columns: FieldEntries, row: object, linking: Linking): Cell[] {
  const rowLinking = getRecordWording(linking, row);
  return columns.map(([name, field]) => cellOf(field, valueAt(row, name), rowLinking));
}

const pickFieldEntries = (fields: Fields, names: readonly string[]): FieldEntries =>
  names.filter((name) => name in fields).map((name) => [name, fields[name] as Field]);

/** Returns a heading and a table, without the columns that are empty in every row. */
function describeRows(title: string, columns: FieldEntries, rows: readonly object[], linking: Linking): Content[] {
  if (rows.length === 0) return [];
  const cells = rows.map((row) => cellsOf(columns, row, linking));
  const isFilled = columns.map((_, index) => cells.some((row) => row[index] !== ''));
  const omitEmptyColumns = <T>(row: readonly T[]) => row.filter((_, index) => isFilled[index]);
  const head = omitEmptyColumns(columns).map(([, { label }]) => label);
  return [heading(3, title), table(head, cells.map(omitEmptyColumns))];
}

function buildTimelineRow({ entry, changeLines }: HistoryItem, naming: Naming): Cell[] {
  // A new record's values are in the log's CSV, and each later change shows the value that it replaced.
  const changes = entry.action === 'create' ? [] : changeLines;
  const lines = changes.length > 0 && !('deletedAt' in entry.diff) ? changes : [wordAction(entry), ...changes];
  return [formatInstant(entry.at, naming.timeZone), wordActor(entry, naming), [...lines, ...wordParticulars(entry)]];
}

/** All of a record but its title. `fields` are those that the reader may see. */
export function describeRecord(fields: Fields, { record, history, parts }: Dossier, linking: Linking): Content[] {
  const factRows = listScreeningFacts(record);
  const childTables: Content[] = [];
  const recordLinking = getRecordWording(linking, record);
  for (const [name, field] of listReadableFields(fields)) {
    const value = valueAt(record, name);
    const isUnsetFlag = value === false && field.blank === false;
    if (value === null || value === '' || isUnsetFlag) continue;
    if (field.kind === 'rows') {
      childTables.push(
        ...describeRows(field.label, listReadableFields(field.fields), value as object[], recordLinking),
      );
    } else {
      const cell = cellOf(field, value, recordLinking);
      if (cell !== '') factRows.push([field.label, cell]);
    }
  }

  const blocks: Content[] = [];
  if (record.deletedAt)
    blocks.push(notice('warning', `Deleted on ${formatInstant(record.deletedAt, linking.timeZone)}.`));
  blocks.push(facts(factRows));
  for (const { part, records } of parts) {
    const columns = pickFieldEntries(part.register.fields, [...part.columns, 'deletedAt']);
    blocks.push(...describeRows(part.heading, columns, records, linking));
  }
  blocks.push(...childTables);
  const timeline = history.map((item) => buildTimelineRow(item, linking));
  if (timeline.length > 0) blocks.push(heading(3, 'Timeline'), table(['When', 'Who', 'What'], timeline));
  return blocks;
}

const maxSummaryColumnCount = 4;

export const listSummaryColumns = memoiseByIdentity(({ own, summary }: Register): FieldEntries => {
  if (summary) return pickFieldEntries(own, summary);
  // Text that a list is sorted by is most often the title itself.
  return listReadableFields(own)
    .filter(([, { sort, kind }]) => (sort && kind !== 'text') || kind === 'user')
    .slice(0, maxSummaryColumnCount);
});

export const summaryHead = (register: Register) => [
  capitalised(register.noun.one),
  ...listScreeningHeadings(register),
  ...listSummaryColumns(register).map(([, { label }]) => label),
];

/** Returns the record's row under `summaryHead`. */
export function buildSummaryRow(register: Register, record: BaseRecord, linking: Linking): Cell[] {
  const title: Phrase = { text: fullTitleOf(register, record), href: linking.hrefOf?.(record.id) };
  return [
    record.deletedAt ? [title, { text: 'Deleted', colour: 'danger' }] : title,
    ...listScreeningCells(record),
    ...cellsOf(listSummaryColumns(register), record, linking),
  ];
}
