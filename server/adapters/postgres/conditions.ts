import type { Field } from '@compliance/domain/records/fields';
import { type Filter, notDeleted, type Scalar } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import { restrictedMark } from '@compliance/domain/records/words';
import type { Instant } from '@compliance/domain/time/dates';
import pg from 'pg';
import { columnOf, namesOf } from './names';

/** Collects a statement's values, and answers the placeholder of each. */
export class Values {
  readonly list: unknown[] = [];

  add(value: unknown): string {
    return `$${this.list.push(value)}`;
  }
}

/**
 * Returns `operands` as SQL literals if they are all declared choices of `field`. Choices are skewed, so with parameters
 * PostgreSQL would plan a prepared statement again on every run.
 */
function buildChoiceLiterals(field: Field | undefined, operands: readonly Scalar[]): string | undefined {
  if (field?.kind !== 'choice') return undefined;
  const choices = Object.keys(field.choices).filter((choice) => operands.includes(choice));
  return choices.length === operands.length ? choices.map(pg.escapeLiteral).join() : undefined;
}

/** Whether `filter` omits only a few rows, by a sparse relation. */
export const isExclusion = (filter: Filter): filter is { op: 'not'; part: Filter & { op: 'related'; sparse: true } } =>
  filter.op === 'not' && filter.part.op === 'related' && filter.part.sparse === true;

export const omitsFewRows = (filter: Filter) => filter === notDeleted || isExclusion(filter);

export const isRange = (filter: Filter): filter is Filter & { field: string } =>
  ['<', '<=', '>', '>='].includes(filter.op);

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

/**
 * Returns a condition that `column` is none of the few keys of `subquery`. PostgreSQL hashes an IN subquery once, but
 * rescans a near-empty table for each row of a NOT EXISTS. It estimates that nearly all rows pass an IS NOT NULL, which
 * is true here, and that only half pass a NOT IN.
 */
const buildExclusion = (column: string, subquery: string) =>
  `CASE WHEN ${column} IS NOT NULL AND ${column} IN (${subquery}) THEN NULL ELSE true END IS NOT NULL`;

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
      if (isExclusion(filter)) {
        return buildExclusion(column(filter.part.field), selectRelatedKeys(filter.part, values, `${alias}r`));
      }
      // These two are never unknown, and the planner makes more of a plain NOT.
      return ['null', 'related'].includes(filter.part.op)
        ? `(NOT ${of(filter.part)})`
        : `((${of(filter.part)}) IS NOT TRUE)`;
    case 'null':
      return `${column(filter.field)} IS NULL`;
    case 'noRows':
      return `${column(filter.field)} = '[]'`;
    case '=': {
      const literal = buildChoiceLiterals(collection.fields[filter.field], [filter.value]);
      return `${getEqualityKey(filter.field)} = ${literal ?? values.add(filter.value)}`;
    }
    case 'in': {
      const literals = buildChoiceLiterals(collection.fields[filter.field], filter.values);
      return `${getEqualityKey(filter.field)} ${literals ? `IN (${literals})` : `= ANY(${values.add(filter.values)})`}`;
    }
    case 'contains':
      // The first condition lets a partial index skip the empty lists.
      return `(${column(filter.field)} <> '{}' AND ${values.add(filter.value)} = ANY(${column(filter.field)}))`;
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

/** Returns a SELECT on the register's current rows, and one with the same columns on its past versions. */
function listVersionSelects(collection: Collection): [current: string, past: string] {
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
  `(SELECT * FROM (${select}) versions WHERE updated_at <= ${placeholder} AND held_until > ${placeholder})`;

/** Returns a source with the register's versions that held at `asAt` and have since been replaced. */
export function buildPastSource(collection: Collection, asAt: Instant, values: Values): string {
  const [, pastSelect] = listVersionSelects(collection);
  return filterVersions(pastSelect, values.add(asAt));
}

/** The collection's rows today, or a register's as they stood at an instant. */
export function sourceOf(collection: Collection, asAt: Instant | undefined, values: Values): string {
  if (!asAt) return namesOf(collection).table;
  return filterVersions(listVersionSelects(collection).join(' UNION ALL '), values.add(asAt));
}
