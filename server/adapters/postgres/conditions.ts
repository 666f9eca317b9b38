import type { Filter } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import { restrictedMark } from '@compliance/domain/records/words';
import type { Instant } from '@compliance/domain/time/dates';
import { columnOf, namesOf } from './names';

/** Collects a statement's values, and answers the placeholder of each. */
export class Values {
  readonly list: unknown[] = [];

  add(value: unknown): string {
    return `$${this.list.push(value)}`;
  }
}

/** Words hold only letters, marks and digits, so quoting them is enough. */
export const textQuery = ({ words, restrictedToo }: Filter & { op: 'words' }) =>
  words.map((word) => (restrictedToo ? `('${word}':* | '${restrictedMark}${word}':*)` : `'${word}':*`)).join(' & ');

function selectRelatedKeys(
  { collection, on, where, asAt }: Filter & { op: 'related' },
  values: Values,
  alias: string,
): string {
  const source = sourceOf(collection, asAt, values);
  return `SELECT ${alias}.${columnOf(collection, on)} FROM ${source} ${alias} WHERE ${conditionOf(collection, where, values, alias)}`;
}

export function buildSortKey(collection: Collection, field: string, alias = 't'): string {
  const column = `${alias}.${columnOf(collection, field)}`;
  return collection.fields[field]?.kind === 'text' ? `${column} COLLATE reading` : column;
}

/** No index can find the matches of such a filter, so listing them reads the whole collection. */
const isDisjunctionWithSubquery = (filter: Filter) =>
  filter.op === 'or' && filter.parts.some(({ op }) => op === 'related');

/** A filter as SQL, over the collection's rows under the alias `t`. */
export function conditionOf(collection: Collection, filter: Filter, values: Values, alias = 't'): string {
  const of = (part: Filter) => conditionOf(collection, part, values, alias);
  const column = (field: string) => `${alias}.${columnOf(collection, field)}`;
  // Equality is the same in every deterministic collation. Naming the sort's collation lets it use the sort's index.
  const getEqualityKey = (field: string) =>
    collection.fields[field]?.sort ? buildSortKey(collection, field, alias) : column(field);
  switch (filter.op) {
    case 'and':
      return `(${filter.parts.map(of).join(' AND ') || 'true'})`;
    case 'or':
      return `(${filter.parts.map(of).join(' OR ') || 'false'})`;
    case 'not':
      if (filter.part.op === 'related' && filter.part.sparse) {
        // PostgreSQL hashes this subquery once. For NOT EXISTS on a near-empty table, it rescans for each outer row.
        return `((${column(filter.part.field)} IN (${selectRelatedKeys(filter.part, values, `${alias}r`)})) IS NOT TRUE)`;
      }
      // These two are never unknown, and the planner makes more of a plain NOT.
      return ['null', 'related'].includes(filter.part.op)
        ? `(NOT ${of(filter.part)})`
        : `((${of(filter.part)}) IS NOT TRUE)`;
    case 'null':
      return `${column(filter.field)} IS NULL`;
    case '=':
      return `${getEqualityKey(filter.field)} = ${values.add(filter.value)}`;
    case 'in':
      return `${getEqualityKey(filter.field)} = ANY(${values.add(filter.values)})`;
    case 'contains':
      return `${values.add(filter.value)} = ANY(${column(filter.field)})`;
    case 'words':
      return namesOf(collection).searched ? `${alias}.words @@ ${values.add(textQuery(filter))}::tsquery` : 'false';
    case 'related': {
      const [other, inner] = [filter.collection, `${alias}r`];
      const joined = `${inner}.${columnOf(other, filter.on)} = ${column(filter.field)}`;
      const where = conditionOf(other, filter.where, values, inner);
      // OFFSET 0 forces a lookup for each outer row. Otherwise PostgreSQL also plans, and may build, a hash of all matches.
      const fence = isDisjunctionWithSubquery(filter.where) ? ' OFFSET 0' : '';
      return `EXISTS (SELECT FROM ${sourceOf(other, filter.asAt, values)} ${inner} WHERE ${joined} AND ${where}${fence})`;
    }
    default:
      return `${column(filter.field)} ${filter.op} ${values.add(filter.value)}`;
  }
}

export const matchVersionAt = (placeholder: string) => `updated_at <= ${placeholder} AND held_until > ${placeholder}`;

/** Returns a SELECT on the register's current rows, and one with the same columns on its past versions. */
function listVersionSelects(collection: Collection): string[] {
  const { table, searched } = namesOf(collection);
  const fields = Object.entries(collection.fields);
  const columns = fields.map(([name, { personal }]) => ({ name: columnOf(collection, name), personal }));
  if (searched) columns.push({ name: 'words', personal: columns.some(({ personal }) => personal) });
  // A past version holds nothing personal, so it shows today's.
  const past = columns.map(({ name, personal }) =>
    personal ? `(SELECT l.${name} FROM ${table} l WHERE l.id = p.id) AS ${name}` : name,
  );
  return [
    `SELECT ${columns.map(({ name }) => name)}, 'infinity'::timestamptz AS held_until FROM ${table}`,
    `SELECT ${past}, held_until FROM ${table}_past p`,
  ];
}

const filterVersions = (select: string, placeholder: string) =>
  `(SELECT * FROM (${select}) versions WHERE ${matchVersionAt(placeholder)})`;

/** Returns the two disjoint parts of `sourceOf(collection, asAt)`. */
export function listVersionSources(collection: Collection, asAt: Instant, values: Values): string[] {
  const placeholder = values.add(asAt);
  return listVersionSelects(collection).map((select) => filterVersions(select, placeholder));
}

/** The collection's rows today, or a register's as they stood at an instant. */
export function sourceOf(collection: Collection, asAt: Instant | undefined, values: Values): string {
  if (!asAt) return namesOf(collection).table;
  return filterVersions(listVersionSelects(collection).join(' UNION ALL '), values.add(asAt));
}
