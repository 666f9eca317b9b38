import { and, everything, type Filter, type Sort } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import type { Query } from '../../src/ports/store';
import { conditionOf, omitsFewRows, type Values } from './conditions';
import { buildBoundedScan, buildScan, buildTidSource, isLongRegister, listConjuncts, omitConjuncts } from './scans';
import { buildWordMatches, isExactInIndex } from './word-index';

// The word index takes time in proportion to all of a search's matches, however short the page. A scan in the list's
// order takes time in inverse proportion. One statement samples the table and runs the cheaper of the two.
//
// Each plan is an expression for a superset of the result's ctids. It is NULL if the next plan must run instead.

/** A query, and apart from its `where`, the conjuncts that the word index can narrow. */
type Search = Query & { filters: readonly Filter[] };

const newestFirst: Sort = { field: 'id', descending: true };

const minSampleSize = 128;

/** The ratio of a scan's break-even length to the size of its sample. */
const samplingRatio = 32;

/** A scan that cannot stop early is cheaper than the index only for a word this common, in a list this short. */
const fullScanLimits = { minMatchRatio: 0.03, maxRowCount: 10_000 };

/** For each row of an unsorted result: a scan's break-even length, and how many matches the index returns. */
const unsortedRatios = { scannedRows: 8, indexMatches: 1.2 };

/** Returns a condition that the newest `sampleSize` rows are the whole table, or that `minMatchRatio` of them match. */
function buildSampleCondition(
  collection: Collection,
  { filters, sampleSize, minMatchRatio }: Pick<Search, 'filters'> & { sampleSize: number; minMatchRatio: number },
  values: Values,
): string {
  const minMatchCount = Math.max(Math.round(minMatchRatio * sampleSize), 1);
  const scan = buildScan(collection, { sort: newestFirst, limit: sampleSize }, values);
  return `(
    SELECT count(*) < ${sampleSize} OR count(*) FILTER (WHERE is_match) >= ${minMatchCount}
    FROM (SELECT ${conditionOf(collection, and(...filters), values)} AS is_match ${scan}) sample
  )`;
}

function buildFullScanPlan(collection: Collection, { where = everything, filters }: Search, values: Values): string {
  const { minMatchRatio, maxRowCount } = fullScanLimits;
  const isCommon = buildSampleCondition(collection, { filters, sampleSize: minSampleSize, minMatchRatio }, values);
  const isShort = `NOT EXISTS (SELECT ${buildScan(collection, { where }, values)} OFFSET ${maxRowCount})`;
  const scan = buildScan(collection, { where: and(where, ...filters) }, values);
  return `CASE WHEN ${isCommon} AND ${isShort} THEN array(SELECT t.ctid ${scan}) END`;
}

/** `breakEvenRowCount` is the length at which a scan costs the same as the index. */
function buildBoundedScanPlan(
  collection: Collection,
  search: Search & { limit: number; breakEvenRowCount: number },
  values: Values,
): string {
  const { filters, limit, breakEvenRowCount } = search;
  const sampleSize = Math.max(Math.ceil(breakEvenRowCount / samplingRatio), minSampleSize);
  const sample = { filters, sampleSize, minMatchRatio: limit / breakEvenRowCount };
  // A sample is inexact, and a scan that is abandoned near its end wastes the most.
  const maxRowCount = Math.max(Math.ceil(2 * breakEvenRowCount), limit);
  const scan = buildBoundedScan(collection, { ...search, residualFilter: and(...filters), maxRowCount }, values);
  return `CASE WHEN ${buildSampleCondition(collection, sample, values)} THEN ${scan} END`;
}

function buildLimitedIndexPlan(collection: Collection, search: Search & { limit: number }, values: Values): string {
  const { filters, where = everything, limit } = search;
  const maxCount = Math.ceil(limit * unsortedRatios.indexMatches);
  const source = buildTidSource(collection, 'matches.tids');
  const scan = buildScan(collection, { where: and(where, ...filters) }, values, source);
  // OFFSET 0 keeps PostgreSQL from calling the function at each use of `tids`.
  return `(
    SELECT tids FROM (SELECT ${buildWordMatches(collection, { filters, maxCount }, values)} AS tids OFFSET 0) matches
    WHERE cardinality(tids) < ${maxCount} OR (SELECT count(*) ${scan}) >= ${Math.trunc(limit)}
  )`;
}

/** Returns the plans to try before reading all of the index's matches. */
function listCheaperPlans(collection: Collection, search: Search, values: Values): string[] {
  const { where, sort, limit } = search;
  const hasSortIndex = !sort || sort.field === 'id' || collection.fields[sort.field]?.sort;
  if (limit === undefined || !hasSortIndex) return [buildFullScanPlan(collection, search, values)];
  if (!sort && listConjuncts(where).every(omitsFewRows)) {
    const breakEvenRowCount = limit * unsortedRatios.scannedRows;
    return [
      buildBoundedScanPlan(collection, { ...search, sort: newestFirst, limit, breakEvenRowCount }, values),
      buildLimitedIndexPlan(collection, { ...search, limit }, values),
    ];
  }
  // A scan reads `limit / matchRatio` rows, and the index reads each of `rowCount * matchRatio` matches twice.
  const assumedRowCount = isLongRegister(collection) ? 100_000 : 10_000;
  const breakEvenRowCount = Math.sqrt(2 * assumedRowCount * limit);
  return [buildBoundedScanPlan(collection, { ...search, limit, breakEvenRowCount }, values)];
}

/** `buildScan` for a query whose conjuncts include `filters`, which the word index can narrow. */
export function buildSearchScan(collection: Collection, query: Query, filters: Filter[], values: Values): string {
  const plans = [
    ...listCheaperPlans(collection, { ...omitConjuncts(query, filters), filters }, values),
    buildWordMatches(collection, { filters }, values),
  ];
  const appliedFilters = filters.every((filter) => isExactInIndex(collection, filter)) ? filters : [];
  const source = buildTidSource(collection, `coalesce(${plans})`);
  return buildScan(collection, omitConjuncts(query, appliedFilters), values, source);
}
