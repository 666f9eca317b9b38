import { everything, type Filter, type Position, type Sort } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import type { Query, Selection } from '../../src/ports/store';
import { buildSortKey, conditionOf, listVersionSources, sourceOf, type Values } from './conditions';
import { columnOf } from './names';

const lockModes = { shared: 'KEY SHARE', true: 'NO KEY UPDATE', exclusive: 'UPDATE' };

export const listConjuncts = (filter: Filter) => (filter.op === 'and' ? filter.parts : [filter]);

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

export function buildFindStatement(collection: Collection, query: Query, values: Values): string {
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
  const paging = limit === undefined ? orderClause : `${orderClause} LIMIT ${Math.trunc(limit)}`;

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
