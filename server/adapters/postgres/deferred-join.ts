import { and, everything, type Filter, is, type Sort } from '@compliance/domain/records/filter';
import type { Collection, Register } from '@compliance/domain/records/register';
import type { Query } from '../../src/ports/store';
import { buildSortKey, conditionOf, isRange, type Values } from './conditions';
import { columnOf, namesOf } from './names';
import {
  buildBoundedScan,
  buildPaging,
  buildScan,
  buildTidSource,
  buildValueCursorCondition,
  getIdPaging,
  isLongRegister,
  listConjuncts,
  omitConjuncts,
} from './scans';

// A deferred join sorts only ids and sort keys, which a covering index supplies, and then reads the rows of the page.

type PageQuery = Query & { sort: Sort; limit: number };

/** How many rows an ordered scan may read for each row of its page, before a deferred join replaces it. */
const maxScanRatio = 20;

const isPageQuery = (query: Query): query is PageQuery => query.sort !== undefined && query.limit !== undefined;

const getDefaultSortField = ({ defaultSort }: Register) => defaultSort.replace(/^-/, '');

/** A record's dates correlate, so the covering index in the direction of `sort` reaches the page's rows early. */
const getCoveringOrder = (register: Register, sort: Sort): Sort => ({ ...sort, field: getDefaultSortField(register) });

/** Returns an expression for the ctids of the rows that `scan` selects. An index-only scan cannot return them itself. */
const buildTidLookup = (register: Register, scan: string) =>
  `array(SELECT ctid FROM ${namesOf(register).table} WHERE id = ANY(array(SELECT t.id ${scan})))`;

const listRanges = ({ where }: Query) => listConjuncts(where).filter(isRange);

/**
 * Returns an expression for the page's ctids. The matches of `clusteredFilters`, which are conjuncts of `query.where`,
 * can be adjacent in the sort order. PostgreSQL assumes that they are spread evenly, and would read every row before them.
 */
function buildClusteredPage(register: Register, query: PageQuery, clusteredFilters: Filter[], values: Values): string {
  const { where, sort, after, limit } = query;
  const boundedScan = {
    ...omitConjuncts(query, clusteredFilters),
    residualFilter: and(...clusteredFilters),
    maxRowCount: limit * maxScanRatio,
  };
  const keyColumns = [...new Set(['id', sort.field])].map((field) => columnOf(register, field));
  const coveringScan = buildScan(register, { where, sort: getCoveringOrder(register, sort) }, values);
  const topKeysScan = buildScan(register, { sort, after, limit }, values, `(SELECT ${keyColumns} ${coveringScan})`);
  return `coalesce(${buildBoundedScan(register, boundedScan, values)}, ${buildTidLookup(register, topKeysScan)})`;
}

/**
 * Returns an expression for the ctids of a page of the rows that have a sort value. The page ends no later than the last
 * of any `limit` such rows, and the covering index applies that bound several times faster than a sort would.
 */
function buildNonNullPage(register: Register, query: PageQuery, values: Values): string {
  const { where = everything, sort, after, limit } = query;
  const coveringOrder = getCoveringOrder(register, sort);
  const [key, coveringKey] = [sort, coveringOrder].map(({ field }) => buildSortKey(register, field));
  const conditions = [conditionOf(register, where, values)];
  if (after) conditions.push(buildValueCursorCondition(register, sort, after, values));
  const rows = `FROM ${namesOf(register).table} t WHERE ${conditions.join(' AND ')}`;
  const bounds = sort.descending
    ? `${coveringKey} <= (SELECT max(covering_key) FROM sample) AND ${key} >= (SELECT key FROM sample ORDER BY key LIMIT 1)`
    : `${coveringKey} >= (SELECT min(covering_key) FROM sample) AND ${key} <= (SELECT key FROM sample ORDER BY key DESC LIMIT 1)`;
  return `(
    WITH sample AS (
      SELECT ${key} AS key, ${coveringKey} AS covering_key
      ${rows} AND ${key} IS NOT NULL ${buildPaging(register, { sort: coveringOrder, limit })}
    )
    SELECT ${buildTidLookup(register, `${rows} AND ${bounds} ${buildPaging(register, { sort, limit })}`)}
  )`;
}

/** Returns an expression for the ctids of a page of the rows that have no sort value, which are in the order of their ids. */
function buildNullPage(register: Register, { where = everything, sort, after, limit }: PageQuery, values: Values) {
  const isNull = is(sort.field, null);
  const query: PageQuery = { where: and(where, isNull), ...getIdPaging(sort, after), limit };
  return buildClusteredPage(register, query, [isNull, ...listRanges(query)], values);
}

/** Returns an expression for the page's ctids, for a sort by a field that is not declared with `sort`. */
function buildUnindexedSortPage(register: Register, query: PageQuery, values: Values): string {
  const { sort, after, limit } = query;
  const hasRange = listRanges(query).some(({ field }) => field === sort.field);
  if (hasRange || register.fields[sort.field]?.blank !== null) return buildNonNullPage(register, query, values);
  const [buildFirstPart, buildLastPart] = sort.descending
    ? [buildNullPage, buildNonNullPage]
    : [buildNonNullPage, buildNullPage];
  const isCursorInLastPart = after && (sort.descending ? after[0] !== null : after[0] === null);
  if (isCursorInLastPart) return buildLastPart(register, query, values);
  const lastPart = buildLastPart(register, { ...query, after: undefined }, values);
  // OFFSET 0 keeps PostgreSQL from repeating the first part at each use of `tids`.
  return `(
    SELECT CASE WHEN cardinality(tids) = ${Math.trunc(limit)} THEN tids ELSE tids || ${lastPart} END
    FROM (SELECT ${buildFirstPart(register, query, values)} AS tids OFFSET 0) first_part
  )`;
}

/** Returns an expression for a superset of the page's ctids, or undefined if a plain scan of the sort's index is cheap. */
function buildPageTids(register: Register, query: PageQuery, values: Values): string | undefined {
  const { field: sortField } = query.sort;
  if (sortField === getDefaultSortField(register)) return undefined;
  if (!register.fields[sortField]?.sort) return buildUnindexedSortPage(register, query, values);
  const ranges = listRanges(query);
  // Each sort's index holds the dates that are themselves sorts.
  const unindexedRanges = ranges.filter(({ field }) => !register.fields[field]?.sort);
  if (unindexedRanges.length > 0) return buildClusteredPage(register, query, unindexedRanges, values);
  // The reference's index is unique, so its dates are INCLUDE columns, by which only an index-only scan can filter.
  const needsIndexOnlyScan = sortField === 'reference' && ranges.length > 0;
  return needsIndexOnlyScan ? buildTidLookup(register, buildScan(register, query, values)) : undefined;
}

/** `buildScan` for a page that no index can both filter and sort. Undefined for any other query. */
export function buildDeferredJoinScan(collection: Collection, query: Query, values: Values): string | undefined {
  // Only batch reads sort by id, and they read every row in any case.
  if (!isLongRegister(collection) || !isPageQuery(query) || query.sort.field === 'id') return undefined;
  const { sort, limit } = query;
  const tids = buildPageTids(collection, query, values);
  return tids && buildScan(collection, { sort, limit }, values, buildTidSource(collection, tids));
}
