import type { Filter } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import type { Instant } from '@compliance/domain/time/dates';
import { matchVersionAt, textQuery, Values } from './conditions';
import { namesOf } from './names';
import type { Run } from './session';

/**
 * With more matches than this, scanning the list in its sort order fills a page sooner. It is above 1,111, the number
 * of references in 100,000 that begin with two given digits.
 */
export const maxCandidateCount = 1500;

/**
 * Returns a superset of the ids that match `search`, or undefined if there are more than `maxCandidateCount`.
 * Row-level security stops a query from using the word index, so `search_ids` reads it as the owner.
 */
export async function findCandidateIds(
  run: Run,
  collection: Collection,
  search: Filter & { op: 'words' },
  asAt?: Instant,
): Promise<string[] | undefined> {
  const { table } = namesOf(collection);
  const values = new Values();
  const query = values.add(textQuery(search));
  const limit = maxCandidateCount + 1;
  const idArrays = [`search_ids('${table}', ${query}, ${limit})`];
  // If a register has personal fields, its past versions use the current version's words.
  if (asAt && !Object.values(collection.fields).some(({ personal }) => personal)) {
    const wasCurrent = matchVersionAt(values.add(asAt));
    idArrays.push(`array(SELECT id FROM ${table}_past WHERE ${wasCurrent} AND words @@ ${query} LIMIT ${limit})`);
  }
  const [row] = await run<{ ids: string }>(`SELECT array_to_string(${idArrays.join(' || ')}, ',') AS ids`, values.list);
  const ids = row?.ids ? row.ids.split(',') : [];
  return ids.length > maxCandidateCount ? undefined : ids;
}
