import type { Filter } from '@compliance/domain/records/filter';
import type { Collection, Register } from '@compliance/domain/records/register';
import { wordsOf } from '@compliance/domain/records/words';
import type { Query } from '../../src/ports/store';
import { textQuery, type Values } from './conditions';
import { namesOf } from './names';
import { listConjuncts } from './scans';

/** Each further word costs more index reads than it saves table reads. */
const maxEqualityWordCount = 4;

/** A row with fewer words was not truncated by `wordsOf`. A partial index on each long register has the same predicate. */
const mayBeTruncated = 'length(words) >= 8000';

/** Leaves out the `inc` of `INC-0042`, which has an index entry for every record. */
function listSelectiveWords(
  { referencePrefix = '' }: Collection & Pick<Register, 'referencePrefix'>,
  words: readonly string[],
): string[] {
  return words.filter((word) => !referencePrefix.toLowerCase().startsWith(word));
}

/** Returns a tsquery that every row which matches `filter` also matches, or '' if the word index is of no use for it. */
function buildIndexQuery(collection: Collection, filter: Filter): string {
  if (filter.op === 'words') return textQuery({ ...filter, words: listSelectiveWords(collection, filter.words) });
  if (filter.op !== '=') return '';
  const field = collection.fields[filter.field];
  if (!field?.search || field.sort) return '';
  return wordsOf({ value: field }, { value: filter.value })
    .sort((a, b) => b.length - a.length)
    .slice(0, maxEqualityWordCount)
    .map((word) => `'${word}'`)
    .join(' & ');
}

/** Returns the conjuncts that the word index can narrow: searches, and equalities on a searched text field. */
export const listIndexedFilters = (collection: Collection, { where }: Query) =>
  namesOf(collection).searched ? listConjuncts(where).filter((filter) => buildIndexQuery(collection, filter)) : [];

/** Whether the word index returns only the rows that match `filter`, so that they need no second test. */
export const isExactInIndex = (collection: Collection, filter: Filter) =>
  filter.op === 'words' && listSelectiveWords(collection, filter.words).length === filter.words.length;

/**
 * Returns an expression for the ctids of the rows that may match all of `filters`, or for at least `maxCount` of them.
 * Row-level security stops a statement from using the word index, so `find_word_matches` reads it as the owner.
 */
export function buildWordMatches(
  collection: Collection,
  { filters, maxCount }: { filters: readonly Filter[]; maxCount?: number },
  values: Values,
): string {
  const { table } = namesOf(collection);
  const query = values.add(filters.map((filter) => buildIndexQuery(collection, filter)).join(' & '));
  const tids = `find_word_matches('${table}', ${query}, ${maxCount ?? 'NULL'})`;
  const hasEquality = filters.some(({ op }) => op === '=');
  return hasEquality ? `${tids} || array(SELECT ctid FROM ${table} WHERE ${mayBeTruncated})` : tids;
}
