import { may, visible } from '@compliance/domain/records/access';
import { and, type Filter, is, notDeleted } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import { searchFor } from '@compliance/domain/records/words';
import { buildPatterns } from '@compliance/domain/search/excerpt';
import {
  buildHit,
  getHitFieldNames,
  maxHitsPerRegister,
  parseReferences,
  type SearchResults,
  searchableRegisters,
} from '@compliance/domain/search/search';
import { seesRestricted } from '@compliance/domain/users/roles';
import type { Reading } from '../context';

const findNewest = ({ tx, viewer }: Reading, register: Register, filter: Filter) =>
  tx.find(register, {
    where: and(filter, notDeleted, visible(register, viewer)),
    sort: { field: 'id', descending: true },
    fields: getHitFieldNames(register),
    // The extra row shows whether the register has more matches.
    limit: maxHitsPerRegister + 1,
  });

/** Queries every register concurrently, so that the statements share a batch. */
export async function searchRecords(reading: Reading, query: string): Promise<SearchResults> {
  const { viewer } = reading;
  const wordFilter = searchFor(query, seesRestricted(viewer));
  if (wordFilter.op !== 'words') return { items: [], more: [] };
  const references = parseReferences(query);
  const patterns = buildPatterns(wordFilter.words);

  async function searchRegister(register: Register) {
    const reference = references.find((candidate) => candidate.register === register)?.reference;
    const [[exactMatch], wordMatches] = await Promise.all([
      reference ? findNewest(reading, register, is('reference', reference)) : [],
      findNewest(reading, register, wordFilter),
    ]);
    const records = exactMatch ? [exactMatch, ...wordMatches.filter(({ id }) => id !== exactMatch.id)] : wordMatches;
    const hits = records
      .slice(0, maxHitsPerRegister)
      .map((record) => buildHit(register, record, { patterns, viewer, exact: record === exactMatch }));
    return { register, hits, hasMore: records.length > hits.length };
  }

  const readableRegisters = searchableRegisters.filter((register) => may(viewer, 'read', register));
  const groups = await Promise.all(readableRegisters.map(searchRegister));
  return {
    items: groups.flatMap(({ hits }) => hits).sort((a, b) => Number(b.exact) - Number(a.exact)),
    more: groups.filter(({ hasMore }) => hasMore).map(({ register }) => register.name),
  };
}
