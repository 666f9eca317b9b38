import { everything, type Filter, type Position, type Sort } from '@compliance/domain/records/filter';
import { countCap } from '@compliance/domain/records/listing';
import type { Collection } from '@compliance/domain/records/register';
import type { Query, Selection } from '../../src/ports/store';
import { buildSortKey, conditionOf, listVersionSources, sourceOf, type Values } from './conditions';
import { columnOf } from './names';

const lockModes = { shared: 'KEY SHARE', true: 'NO KEY UPDATE', exclusive: 'UPDATE' };

export const listConjuncts = (filter: Filter) => (filter.op === 'and' ? filter.parts : [filter]);

/**
 * Whether `where` requires a choice field both to equal a value and to be in a list without that value.
 * PostgreSQL does not detect this, and would read every row that has the value.
 */
export function hasConflictingChoices(collection: Collection, where: Filter): boolean {
  const conjuncts = listConjuncts(where);
  const equalities = conjuncts.flatMap((filter) => (filter.op === '=' ? filter : []));
  const lists = conjuncts.filter((filter) => filter.op === 'in');
  return equalities.some(
    ({ field, value }) =>
      collection.fields[field]?.kind === 'choice' &&
      lists.some((list) => list.field === field && !list.values.includes(value)),
  );
}

export interface PlannedQuery extends Query {
  /** `where` has a search with too many matches to take from the word index. */
  isCommonSearch?: boolean;
}

/**
 * The planner underestimates a search's matches, so for a capped count it would read and sort every row. It assumes that
 * a LIMIT subquery keeps a tenth of the matches, and then scans an index in order and stops early.
 */
function buildLimitClause({ limit, isCommonSearch }: PlannedQuery): string {
  if (limit === undefined) return '';
  const rowCount = Math.trunc(limit);
  return isCommonSearch && rowCount > countCap ? `LIMIT (SELECT ${rowCount})` : `LIMIT ${rowCount}`;
}

const buildSelectItems = (collection: Collection, fields: readonly string[]) =>
  fields.map((field) => `t.${columnOf(collection, field)} AS "${field}"`);

function buildCursorCondition(collection: Collection, sort: Sort, [value, id]: Position, values: Values): string {
  const key = buildSortKey(collection, sort.field);
  const operator = sort.descending ? '<' : '>';
  if (value === null) {
    const amongNulls = `${key} IS NULL AND t.id ${operator} ${values.add(id)}`;
    return sort.descending ? `(${amongNulls} OR ${key} IS NOT NULL)` : amongNulls;
  }
  const amongValues = `(${key}, t.id) ${operator} (${values.add(value)}, ${values.add(id)})`;
  const nullsFollow = !sort.descending && collection.fields[sort.field]?.blank === null;
  return nullsFollow ? `(${amongValues} OR ${key} IS NULL)` : amongValues;
}

/** Before version 17, PostgreSQL cannot bound an ordered index scan by `= ANY`, so this repeats it as a range. */
function buildSortBounds(collection: Collection, where: Filter, { field }: Sort, values: Values): string[] {
  if (collection.fields[field]?.kind !== 'choice') return [];
  return listConjuncts(where).flatMap((filter) => {
    if (filter.op !== 'in' || filter.field !== field) return [];
    const choices = `FROM unnest(${values.add(filter.values)}::text[]) choice`;
    return `${buildSortKey(collection, field)} BETWEEN (SELECT min(choice) ${choices}) AND (SELECT max(choice) ${choices})`;
  });
}

export function buildFindStatement(collection: Collection, query: PlannedQuery, values: Values): string {
  const { where = everything, asAt, sort, after, limit, fields, lock } = query;
  const fieldNames = fields ? [...new Set(['id', ...fields])] : Object.keys(collection.fields);
  const select = `SELECT ${buildSelectItems(collection, fieldNames)}`;
  const condition = [
    conditionOf(collection, where, values),
    ...(sort ? buildSortBounds(collection, where, sort, values) : []),
    ...(sort && after ? [buildCursorCondition(collection, sort, after, values)] : []),
  ].join(' AND ');
  const direction = sort?.descending ? 'DESC' : 'ASC';
  const orderClause = sort ? `ORDER BY ${buildSortKey(collection, sort.field)} ${direction}, t.id ${direction}` : '';
  const paging = `${orderClause} ${buildLimitClause(query)}`;

  if (asAt && limit !== undefined) {
    // PostgreSQL would sort the whole union. A page from each of its tables can use that table's indexes.
    const pages = listVersionSources(collection, asAt, values).map(
      (source) => `(SELECT * FROM ${source} t WHERE ${condition} ${paging})`,
    );
    return `${select} FROM (${pages.join(' UNION ALL ')}) t ${paging}`;
  }
  const lockClause = lock ? `FOR ${lockModes[`${lock}`]} OF t` : '';
  return `${select} FROM ${sourceOf(collection, asAt, values)} t WHERE ${condition} ${paging} ${lockClause}`;
}

export function buildCountStatement(
  collection: Collection,
  groupFields: readonly string[],
  { where = everything, asAt }: Selection,
  values: Values,
): string {
  const items = [...buildSelectItems(collection, groupFields), 'count(*)'];
  const source = sourceOf(collection, asAt, values);
  const groupClause = groupFields.length > 0 ? `GROUP BY ${groupFields.map((_, index) => index + 1)}` : '';
  return `SELECT ${items} FROM ${source} t WHERE ${conditionOf(collection, where, values)} ${groupClause}`;
}
