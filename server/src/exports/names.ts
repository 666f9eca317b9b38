import { documents } from '@compliance/domain/documents/document';
import type { Naming } from '@compliance/domain/exports/columns';
import { modules } from '@compliance/domain/modules';
import { visible } from '@compliance/domain/records/access';
import { type Field, type Fields, listReadableFields } from '@compliance/domain/records/fields';
import { and, oneOf } from '@compliance/domain/records/filter';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { registers } from '@compliance/domain/registers';
import { users } from '@compliance/domain/users/user';
import type { Reading } from '../context';

/** A record's title, with whatever tells it from others of the same title. */
export const fullTitleOf = (register: Register, record: BaseRecord) =>
  register.fullTitleOf?.(record) ?? register.titleOf(record);

/** The registers into which a field's ids may point. */
function targetsOf(field: Field): readonly Register[] {
  if (field.kind === 'link') return registers.filter(({ name }) => name === field.register);
  if (field.kind === 'list') return targetsOf(field.item);
  if (field.kind === 'document') return [documents];
  return field.kind === 'id' ? modules : [];
}

/** Returns the names of the fields, child rows' included, that hold the id of a record or document. */
const listLinkFieldNames = (fields: Fields): string[] =>
  listReadableFields(fields).flatMap(([name, field]) => {
    if (field.kind === 'rows') return listLinkFieldNames(field.fields);
    return targetsOf(field).length > 0 ? name : [];
  });

/** Matches any JSON that has such a field as a key. A `Namer` would look nothing up for other JSON. */
export const getLinkKeyPattern = (fields: Fields) => new RegExp(`"(?:${listLinkFieldNames(fields).join('|')})":`);

/** Returns the non-null values of the field `name` in `rows`, with arrays flattened. */
function listValues(rows: readonly object[], name: string): unknown[] {
  const values: unknown[] = [];
  for (const row of rows) {
    const value = valueAt(row, name);
    if (Array.isArray(value)) values.push(...value);
    else if (value) values.push(value);
  }
  return values;
}

function collectIds(idsByRegister: Map<Register, Set<string>>, fields: Fields, rows: readonly object[]): void {
  for (const [name, field] of listReadableFields(fields)) {
    const targets = targetsOf(field);
    if (field.kind !== 'rows' && targets.length === 0) continue;
    const values = listValues(rows, name);
    if (values.length === 0) continue;
    if (field.kind === 'rows') collectIds(idsByRegister, field.fields, values as object[]);
    for (const target of targets) {
      const ids = idsByRegister.get(target) ?? new Set();
      for (const id of values as string[]) ids.add(id);
      idsByRegister.set(target, ids);
    }
  }
}

export interface RowNaming extends Naming {
  /** The titles of the records and documents that the rows refer to, by id. */
  titles: ReadonlyMap<string, string | undefined>;
}

export const createNaming = (
  timeZone: string,
  userNames: ReadonlyMap<string, string>,
  titles: RowNaming['titles'],
): RowNaming => ({ timeZone, titles, nameOf: (id) => userNames.get(id) ?? titles.get(id) });

export interface Namer {
  userNames: ReadonlyMap<string, string>;
  /** Loads the names of everything that the rows of `rowSets` refer to. */
  loadNaming(...rowSets: { fields: Fields; rows: readonly object[] }[]): Promise<RowNaming>;
}

type GetTitle = (register: Register, record: BaseRecord) => string | undefined;

/** Names only what the reader can see today. `getTitle` can shorten or withhold a record's name. */
export async function createNamer({ tx, viewer, timeZone }: Reading, getTitle: GetTitle = fullTitleOf): Promise<Namer> {
  const userNames = new Map((await tx.find(users, { fields: ['name'] })).map(({ id, name }) => [id, name]));
  return {
    userNames,
    async loadNaming(...rowSets) {
      const [idsByRegister, titles] = [new Map<Register, Set<string>>(), new Map<string, string | undefined>()];
      for (const { fields, rows } of rowSets) collectIds(idsByRegister, fields, rows);
      await Promise.all(
        [...idsByRegister].map(async ([register, ids]) => {
          const where = and(oneOf('id', [...ids]), visible(register, viewer));
          for (const record of await tx.find(register, { where })) titles.set(record.id, getTitle(register, record));
        }),
      );
      return createNaming(timeZone, userNames, titles);
    },
  };
}
