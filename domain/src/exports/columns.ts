import { type Field, type Fields, listReadableFields } from '../records/fields';
import { type Register, valueAt } from '../records/register';
import { asText, csvHead, csvRow, localTime } from './csv';

export interface Naming {
  timeZone: string;
  /** The name of a user, document or record, where the reader may know it. */
  nameOf(id: string): string | undefined;
}

export interface Column {
  /** The field's label. People's spreadsheets and the import rely on it. */
  heading: string;
  cellOf(row: object, naming: Naming): string;
}

type Write = (value: unknown, naming: Naming) => string;

/** Whether its values are ids, for which a reader needs names. */
export const holdsIds = (field: Field): boolean =>
  field.kind === 'list' ? holdsIds(field.item) : ['user', 'document', 'link', 'id'].includes(field.kind);

const unnamed = 'Not shown';

function writerFor(field: Field): Write {
  switch (field.kind) {
    case 'text':
    case 'date':
      return (value) => value as string;
    case 'integer':
      return String;
    case 'instant':
      return (value, { timeZone }) => localTime(value as string, timeZone);
    case 'boolean':
      return (value) => (value ? 'Yes' : 'No');
    case 'choice':
      return (value) => field.choices[value as string] ?? String(value);
    case 'list': {
      const write = writerFor(field.item);
      return (value, naming) => (value as unknown[]).map((item) => write(item, naming)).join('; ');
    }
    case 'rows':
      return (value) => String((value as unknown[]).length);
    case 'json':
      return (value) => JSON.stringify(value);
    default:
      return (value, { nameOf }) => nameOf(value as string) ?? unnamed;
  }
}

function column(heading: string, name: string, write: Write): Column {
  return {
    heading,
    cellOf(row, naming) {
      const value = valueAt(row, name);
      return value === null || value === undefined || value === '' ? '' : write(value, naming);
    },
  };
}

function columnsFor([name, field]: [string, Field]): Column[] {
  const write = writerFor(field);
  if (field.kind === 'rows') return [column(`${field.label} (count)`, name, write)];
  if (['date', 'instant', 'integer', 'boolean'].includes(field.kind)) return [column(field.label, name, write)];
  const words = column(field.label, name, (value, naming) => asText(write(value, naming)));
  const ids = column(`${field.label} ID`, name, (value) =>
    asText(Array.isArray(value) ? value.join('; ') : String(value)),
  );
  return holdsIds(field) ? [words, ids] : [words];
}

export const columnsOf = (fields: Fields): Column[] => listReadableFields(fields).flatMap(columnsFor);

/** A register's own fields, and then those that every record has. */
export const registerColumns = ({ own, fields }: Register): Column[] => [
  ...columnsOf(own),
  ...Object.entries(fields)
    .filter(([name]) => ['createdAt', 'updatedAt', 'deletedAt'].includes(name))
    .flatMap(columnsFor),
  column('Record ID', 'id', String),
];

export const headingsOf = (columns: readonly Column[]) => columns.map(({ heading }) => heading);

export const cellsOf = (columns: readonly Column[], row: object, naming: Naming) =>
  columns.map(({ cellOf }) => cellOf(row, naming));

export const csvHeadOf = (columns: readonly Column[]) => csvHead(headingsOf(columns));

export const formatCsvRow = (columns: readonly Column[], row: object, naming: Naming) =>
  csvRow(cellsOf(columns, row, naming));
