import { and, everything, type Filter } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import { wordsOf } from '@compliance/domain/records/words';
import type { Query } from '../../src/ports/store';
import { conditionOf, textQuery, type Values } from './conditions';
import { namesOf } from './names';
import { buildBoundedScan, buildScan, buildTidSource, isLongRegister, listConjuncts, omitConjuncts } from './scans';

// The word index takes time in proportion to all of a search's matches, however short the page. A scan in the list's
// order takes time in inverse proportion. One statement samples the table and runs the cheaper of the two.

const minSampleSize = 128;

/** The ratio of a bounded scan's maximum length to the size of its sample. */
const samplingRatio = 32;

/** For a query without a limit: the number of rows up to which a scan is cheaper than a common word's index entries. */
const maxFullScanRowCount = 10_000;

/** Each further word costs more index reads than it saves table reads. */
const maxEqualityWordCount = 4;

/** A row with fewer words was not truncated by `wordsOf`. A partial index on each table has the same predicate. */
const mayBeTruncated = 'length(words) >= 8000';

/** Returns the scan length at which both plans cost the same in a large organisation. The index reads a match twice. */
function getMaxScanRowCount(collection: Collection, limit: number): number {
  const assumedRowCount = isLongRegister(collection) ? 100_000 : 10_000;
  return Math.max(Math.ceil(Math.sqrt(2 * assumedRowCount * limit)), limit);
}

/** Returns a tsquery that every row which matches `filter` also matches, or '' if the word index is of no use for it. */
function buildTextQuery(collection: Collection, filter: Filter): string {
  if (filter.op === 'words') return textQuery(filter);
  if (filter.op !== '=') return '';
  const field = collection.fields[filter.field];
  if (!field?.search || field.sort) return '';
  const longestFirst = wordsOf({ value: field }, { value: filter.value }).sort((a, b) => b.length - a.length);
  return longestFirst
    .slice(0, maxEqualityWordCount)
    .map((word) => `'${word}'`)
    .join(' & ');
}

/** Returns a condition that the newest `sampleSize` rows are the whole table, or have `minMatchCount` matches. */
function buildSampleCondition(
  collection: Collection,
  { filter, sampleSize, minMatchCount }: { filter: Filter; sampleSize: number; minMatchCount: number },
  values: Values,
): string {
  const scan = buildScan(collection, { sort: { field: 'id', descending: true }, limit: sampleSize }, values);
  return `(
    SELECT count(*) < ${sampleSize} OR count(*) FILTER (WHERE is_match) >= ${minMatchCount}
    FROM (SELECT ${conditionOf(collection, filter, values)} AS is_match ${scan}) sample
  )`;
}

/** Returns an expression for the ctids that `query` and `filter` select. It is NULL if the word index is cheaper. */
function buildCommonWordScan(collection: Collection, query: Query, filter: Filter, values: Values): string {
  const { where = everything, limit } = query;
  if (limit === undefined) {
    const isCommon = buildSampleCondition(collection, { filter, sampleSize: minSampleSize, minMatchCount: 4 }, values);
    const isShort = `NOT EXISTS (SELECT ${buildScan(collection, { where }, values)} OFFSET ${maxFullScanRowCount})`;
    const scan = buildScan(collection, { where: and(where, filter) }, values);
    return `CASE WHEN ${isCommon} AND ${isShort} THEN array(SELECT t.ctid ${scan}) END`;
  }
  const maxRowCount = getMaxScanRowCount(collection, limit);
  const sampleSize = Math.max(Math.ceil(maxRowCount / samplingRatio), minSampleSize);
  const minMatchCount = Math.ceil((limit * sampleSize) / maxRowCount);
  const isCommon = buildSampleCondition(collection, { filter, sampleSize, minMatchCount }, values);
  const scan = buildBoundedScan(collection, { ...query, limit, residualFilter: filter, maxRowCount }, values);
  return `CASE WHEN ${isCommon} THEN ${scan} END`;
}

const listIndexedFilters = (collection: Collection, { where }: Query) =>
  listConjuncts(where).filter((filter) => buildTextQuery(collection, filter) !== '');

/** Whether `query` has a search, or an equality on a searched text field. */
export const usesWordIndex = (collection: Collection, query: Query) =>
  namesOf(collection).searched && listIndexedFilters(collection, query).length > 0;

/**
 * Returns an expression for the ctids of the rows that have the words of all `filters`. Row-level security stops a
 * statement from using the word index, so `find_word_matches` reads it as the owner.
 */
export function buildWordMatches(collection: Collection, filters: readonly Filter[], values: Values): string {
  const query = filters.map((filter) => buildTextQuery(collection, filter)).join(' & ');
  return `find_word_matches('${namesOf(collection).table}', ${values.add(query)})`;
}

/** `buildScan` for a query that `usesWordIndex`. */
export function buildWordScan(collection: Collection, query: Query, values: Values): string {
  const { table } = namesOf(collection);
  const indexedFilters = listIndexedFilters(collection, query);
  const otherQuery = omitConjuncts(query, indexedFilters);
  const scannedTids = buildCommonWordScan(collection, otherQuery, and(...indexedFilters), values);
  const matchingTids = buildWordMatches(collection, indexedFilters, values);
  if (indexedFilters.every(({ op }) => op === 'words')) {
    const source = buildTidSource(collection, `coalesce(${scannedTids}, ${matchingTids})`);
    return buildScan(collection, otherQuery, values, source);
  }
  const candidateTids = `${matchingTids} || array(SELECT ctid FROM ${table} WHERE ${mayBeTruncated})`;
  return buildScan(collection, query, values, buildTidSource(collection, `coalesce(${scannedTids}, ${candidateTids})`));
}
