import { and, everything, type Filter, type Position, type Sort } from '@compliance/domain/records/filter';
import type { Collection, Register } from '@compliance/domain/records/register';
import type { Query } from '../../src/ports/store';
import { buildSortKey, conditionOf, type Values } from './conditions';
import { namesOf } from './names';

/** These can reach 100,000 records. The index of each one's default sort also holds all of its short columns. */
export const isLongRegister = (collection: Collection): collection is Register =>
  ['incidents', 'complaints', 'tasks'].includes(collection.name);

export const listConjuncts = (filter: Filter = everything) => (filter.op === 'and' ? filter.parts : [filter]);

export const omitConjuncts = <Q extends Query>(query: Q, omitted: readonly Filter[]) => ({
  ...query,
  where: and(...listConjuncts(query.where).filter((filter) => !omitted.includes(filter))),
});

/** Returns the sort and cursor by id that equal these among rows whose sort value is null. */
export const getIdPaging = (sort: Sort, after: Position | undefined): { sort: Sort; after?: Position } => ({
  sort: { ...sort, field: 'id' },
  after: after && [after[1], after[1]],
});

/** Returns the condition for the rows that have a sort value and follow a position that has one. */
export const buildValueCursorCondition = (collection: Collection, sort: Sort, [value, id]: Position, values: Values) =>
  `(${buildSortKey(collection, sort.field)}, t.id) ${sort.descending ? '<' : '>'} (${values.add(value)}, ${values.add(id)})`;

function buildCursorCondition(collection: Collection, sort: Sort, [value, id]: Position, values: Values): string {
  const key = buildSortKey(collection, sort.field);
  if (value === null) {
    const amongNulls = `${key} IS NULL AND t.id ${sort.descending ? '<' : '>'} ${values.add(id)}`;
    return sort.descending ? `(${amongNulls} OR ${key} IS NOT NULL)` : amongNulls;
  }
  const amongValues = buildValueCursorCondition(collection, sort, [value, id], values);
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

/** Returns the ORDER BY and LIMIT clauses of `query`, over the alias `t`. */
export function buildPaging(collection: Collection, { sort, limit }: Query): string {
  const direction = sort?.descending ? 'DESC' : 'ASC';
  const orderClause = sort ? `ORDER BY ${buildSortKey(collection, sort.field)} ${direction}, t.id ${direction}` : '';
  return limit === undefined ? orderClause : `${orderClause} LIMIT ${Math.trunc(limit)}`;
}

/** Returns the clauses from FROM to LIMIT that apply `query` to `source`, under the alias `t`. Ignores `query.asAt`. */
export function buildScan(
  collection: Collection,
  query: Query,
  values: Values,
  source = namesOf(collection).table,
): string {
  const { where = everything, sort, after } = query;
  const conditions = [
    conditionOf(collection, where, values),
    ...(sort ? buildSortBounds(collection, where, sort, values) : []),
    ...(sort && after ? [buildCursorCondition(collection, sort, after, values)] : []),
  ];
  return `FROM ${source} t WHERE ${conditions.join(' AND ')} ${buildPaging(collection, query)}`;
}

/** Returns a source with the rows whose ctids are in the expression `tids`. OFFSET 0 leaves a TID scan as the only plan. */
export const buildTidSource = (collection: Collection, tids: string) =>
  `(SELECT * FROM ${namesOf(collection).table} WHERE ctid = ANY((SELECT ${tids})::tid[]) OFFSET 0)`;

interface BoundedScan extends Query {
  limit: number;
  /** Applied to each row that matches `where`. */
  residualFilter: Filter;
  maxRowCount: number;
}

/** Returns an expression for the ctids of a page. It is NULL if the page needs more than `maxRowCount` rows read. */
export function buildBoundedScan(collection: Collection, scan: BoundedScan, values: Values): string {
  const { residualFilter, maxRowCount } = scan;
  const limit = Math.trunc(scan.limit);
  // PostgreSQL evaluates a WITH query only as far as it is read, so the scan stops when the page is full.
  return `(
    WITH scanned AS MATERIALIZED (
      SELECT t.ctid AS tid, ${conditionOf(collection, residualFilter, values)} AS is_match
      ${buildScan(collection, { ...scan, limit: maxRowCount }, values)}
    )
    SELECT coalesce(array_agg(tid), '{}') FROM (SELECT tid FROM scanned WHERE is_match LIMIT ${limit}) page
    HAVING count(*) = ${limit} OR (SELECT count(*) FROM scanned) < ${maxRowCount}
  )`;
}
