import { memoise } from '../records/memoise';
import { invalid } from '../records/problem';
import { keyOf } from '../workers/kinds';
import type { Worker } from '../workers/worker';
import { normaliseText, splitWords } from './text';

/** Two workers with one name are different people if they differ in any of these. */
const distinguishingFields = ['staffId', 'email', 'dateOfBirth', 'startDate', 'importKey'] as const;

export const workerIdentityFields = ['name', ...distinguishingFields] as const;

export type WorkerIdentity = Pick<Worker, 'id' | (typeof workerIdentityFields)[number]>;

type RowIdentity = Partial<WorkerIdentity> & Pick<Worker, 'name'>;

type IndexedIdentity = RowIdentity & Pick<Worker, 'id'>;

/** Bounds the comparisons that one row needs. */
const maxNamesakeCount = 100;

const maxCachedKeyCount = 1000;

const getNameKey = memoise((name) => splitWords(name).sort().join(' '), maxCachedKeyCount);
const getStaffIdKey = memoise(normaliseText, maxCachedKeyCount);

const splitName = (name: string) => normaliseText(name).split(' ');

type IdentitiesByKey = Map<string, readonly IndexedIdentity[]>;

function setIdentity(identitiesByKey: IdentitiesByKey, key: string, identity: IndexedIdentity): void {
  const others = identitiesByKey.get(key)?.filter(({ id }) => id !== identity.id);
  identitiesByKey.set(key, others ? [...others, identity] : [identity]);
}

/** Whether each word of the shorter name abbreviates, or is abbreviated by, a word of the other: `J. Maddern`. */
function isSimilarName(first: string, second: string): boolean {
  if (first === second) return true;
  const [shorter = [], longer = []] = [splitName(first), splitName(second)].sort((a, b) => a.length - b.length);
  return shorter.every((word) => longer.some((other) => other.startsWith(word) || word.startsWith(other)));
}

/** Finds the worker that a row belongs to. */
export class WorkerIndex {
  /** Keyed by both `id` and `importKey`. */
  private readonly bySourceId: IdentitiesByKey = new Map();
  private readonly byStaffId: IdentitiesByKey = new Map();
  private readonly byName: IdentitiesByKey = new Map();

  /** Adds a worker, or replaces the one with that `id`. Retains only the identifying fields. */
  setWorker(id: string, { name, staffId, email, dateOfBirth, startDate, importKey }: RowIdentity): void {
    const identity = { id, name, staffId, email, dateOfBirth, startDate, importKey };
    setIdentity(this.bySourceId, id, identity);
    if (importKey) setIdentity(this.bySourceId, importKey, identity);
    if (staffId) setIdentity(this.byStaffId, getStaffIdKey(staffId), identity);
    setIdentity(this.byName, getNameKey(name), identity);
  }

  /** Throws a `Problem` if the row contradicts a worker, or fits several. */
  findWorkerId(row: RowIdentity): string | undefined {
    const bySourceId = this.listBySourceId(row)[0];
    if (bySourceId) return bySourceId.id;

    const staffIdHolders = this.listByStaffId(row);
    if (staffIdHolders.length > 0) {
      const [match, otherMatch] = staffIdHolders.filter(({ name }) => isSimilarName(name, row.name));
      if (!match) throw invalid('staffId', `This staff ID belongs to ${staffIdHolders[0]?.name}.`);
      if (otherMatch)
        throw invalid('staffId', 'Several workers have this staff ID and a similar name. Correct their records first.');
      return match.id;
    }

    const namesakes = this.listNamesakes(row.name);
    if (namesakes.length >= maxNamesakeCount)
      throw invalid('name', `${maxNamesakeCount} workers already have this name.`);
    const candidates = namesakes.filter((worker) =>
      distinguishingFields.every((name) => !worker[name] || !row[name] || keyOf(worker[name]) === keyOf(row[name])),
    );
    if (candidates.length > 1)
      throw invalid('staffId', 'Several workers have this name. Give a staff ID to say which.');
    return candidates[0]?.id;
  }

  /** Every id that `findWorkerId` could return for `row`. */
  listCandidateIds(row: RowIdentity): string[] {
    return [...this.listBySourceId(row), ...this.listNamesakes(row.name), ...this.listByStaffId(row)].map(
      ({ id }) => id,
    );
  }

  countNamesakes(name: string): number {
    return this.listNamesakes(name).length;
  }

  private listBySourceId({ importKey }: RowIdentity): readonly IndexedIdentity[] {
    return (importKey && this.bySourceId.get(importKey)) || [];
  }

  private listByStaffId({ staffId }: RowIdentity): readonly IndexedIdentity[] {
    return (staffId && this.byStaffId.get(getStaffIdKey(staffId))) || [];
  }

  private listNamesakes(name: string): readonly IndexedIdentity[] {
    return this.byName.get(getNameKey(name)) ?? [];
  }
}
