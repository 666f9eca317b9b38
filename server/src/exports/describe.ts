import type { LogEntry } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor, wordChanges, wordParticulars } from '@compliance/domain/audit-log/wording';
import { holdsIds, type Naming, readable } from '@compliance/domain/exports/columns';
import type { Field, Fields } from '@compliance/domain/records/fields';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { capitalised, wordValue } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import { type Cell, type Content, facts, heading, notice, type Phrase, phrasesOf, table } from '../pdf/blocks';
import type { Dossier } from './dossiers';
import { fullTitleOf } from './names';

// A record as people read it, from its register's declaration. The pack's pages and the PDFs both show this.

export interface Linking extends Naming {
  hrefOf?(id: string): string | undefined;
}

type Named = readonly (readonly [name: string, field: Field])[];

/** A child row's first field, last date field and true flags: `First aid, expiry date 5 Oct 2026`. */
function summariseChildRow(fields: Fields, row: object, naming: Naming): string {
  const [first, ...others] = readable(fields).map(([name, field]) => ({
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
    return text ? { text, href: linking.hrefOf?.(String(value)) } : { text: 'Not shown', colour: 'quiet' };
  }
  const stepName = field.kind === 'integer' && field.names?.[Number(value)];
  return stepName ? `${value} (${stepName})` : wordValue(field, value, linking);
}

const cellsOf = (columns: Named, row: object, linking: Linking) =>
  columns.map(([name, field]) => cellOf(field, valueAt(row, name), linking));

const named = (fields: Fields, names: readonly string[]): Named =>
  names.flatMap((name) => (fields[name] ? [[name, fields[name]] as const] : []));

/** Leaves out each column that no row fills. */
function rowsUnder(title: string, columns: Named, rows: readonly object[], linking: Linking): Content[] {
  if (rows.length === 0) return [];
  const cells = rows.map((row) => cellsOf(columns, row, linking));
  const filled = columns.map((_, index) => cells.some((row) => row[index] !== ''));
  const kept = <T>(row: readonly T[]) => row.filter((_, index) => filled[index]);
  return [
    heading(3, title),
    table(
      kept(columns).map(([, { label }]) => label),
      cells.map(kept),
    ),
  ];
}

function timelineRow({ own }: Register, entry: LogEntry, naming: Naming): Cell[] {
  // A new record's values are in the log's CSV, and each later change shows the value that it replaced.
  const changes = entry.action === 'create' ? [] : wordChanges(own, entry.diff, naming);
  const said = changes.length > 0 && !('deletedAt' in entry.diff) ? changes : [wordAction(entry), ...changes];
  return [formatInstant(entry.at, naming.timeZone), wordActor(entry, naming), [...said, ...wordParticulars(entry)]];
}

/** All of a record but its title. `fields` are those that the reader may see. */
export function describeRecord(
  register: Register,
  fields: Fields,
  { record, history, parts }: Dossier,
  linking: Linking,
): Content[] {
  const [filled, children]: [[string, Cell][], Content[]] = [[], []];
  for (const [name, field] of readable(fields)) {
    const value = valueAt(record, name);
    if (field.kind === 'rows')
      children.push(...rowsUnder(field.label, readable(field.fields), value as object[], linking));
    // A box that was never ticked says nothing.
    else if (value !== false || field.blank !== false) filled.push([field.label, cellOf(field, value, linking)]);
  }
  const timeline = history.map(({ entry }) => timelineRow(register, entry, linking));
  return [
    ...(record.deletedAt
      ? [notice('warning', `Deleted on ${formatInstant(record.deletedAt, linking.timeZone)}.`)]
      : []),
    facts(filled.filter(([, cell]) => cell !== '')),
    ...parts.flatMap((part) =>
      rowsUnder(part.heading, named(part.register.fields, [...part.columns, 'deletedAt']), part.records, linking),
    ),
    ...children,
    ...(timeline.length > 0 ? [heading(3, 'Timeline'), table(['When', 'Who', 'What'], timeline)] : []),
  ];
}

const mostSummaryColumns = 4;

export function summaryColumns({ own, summary }: Register): Named {
  if (summary) return named(own, summary);
  // Text that a list is sorted by is most often the title itself.
  return readable(own)
    .filter(([, { sort, kind }]) => (sort && kind !== 'text') || kind === 'user')
    .slice(0, mostSummaryColumns);
}

export const summaryHead = (register: Register) => [
  capitalised(register.noun.one),
  ...summaryColumns(register).map(([, { label }]) => label),
];

/** A line for each record, under `summaryHead`. */
export function summaryRows(register: Register, records: readonly BaseRecord[], linking: Linking): Cell[][] {
  const columns = summaryColumns(register);
  return records.map((record) => {
    const title: Phrase = { text: fullTitleOf(register, record), href: linking.hrefOf?.(record.id) };
    return [
      record.deletedAt ? [title, { text: 'Deleted', colour: 'danger' }] : title,
      ...cellsOf(columns, record, linking),
    ];
  });
}
