import { memoise } from '../records/memoise';
import { invalid } from '../records/problem';
import { keyOf } from '../workers/kinds';
import type { Worker } from '../workers/worker';
import { normaliseText } from './text';

/** Two workers with one name are different people if they differ in any of these. */
const distinguishingFields = ['staffId', 'email', 'dateOfBirth', 'startDate', 'importKey'] as const;

export const workerIdentityFields = ['name', ...distinguishingFields] as const;

export type WorkerIdentity = Pick<Worker, 'id' | (typeof workerIdentityFields)[number]>;

type RowIdentity = Partial<WorkerIdentity> & Pick<Worker, 'name'>;

/** Bounds the comparisons that one row needs. */
const maxNamesakeCount = 100;

const maxCachedKeyCount = 1000;

const splitName = (name: string) => normaliseText(name).split(' ');
const getNameKey = memoise((name) => `name:${splitName(name).sort().join(' ')}`, maxCachedKeyCount);
const getStaffIdKey = memoise((staffId) => `staffId:${normaliseText(staffId)}`, maxCachedKeyCount);

const listKeys = ({ id, importKey, name, staffId }: RowIdentity) =>
  [id, importKey, getNameKey(name), staffId && getStaffIdKey(staffId)].filter(Boolean) as string[];

/** Whether each word of the shorter name abbreviates, or is abbreviated by, a word of the other: `J. Maddern`. */
function isSimilarName(first: string, second: string): boolean {
  if (first === second) return true;
  const [shorter = [], longer = []] = [splitName(first), splitName(second)].sort((a, b) => a.length - b.length);
  return shorter.every((word) => longer.some((other) => other.startsWith(word) || word.startsWith(other)));
}

/** Finds the worker that a row belongs to. */
export class WorkerIndex {
  private readonly identitiesByKey = new Map<string, WorkerIdentity[]>();

  /** Adds a worker, or replaces the one with its id. Retains only the identifying fields. */
  setWorker({ id, name, staffId, email, dateOfBirth, startDate, importKey }: WorkerIdentity): void {
    const identity = { id, name, staffId, email, dateOfBirth, startDate, importKey };
    for (const key of listKeys(identity)) {
      this.identitiesByKey.set(key, [...this.getIdentities(key).filter((other) => other.id !== id), identity]);
    }
  }

  /** Throws a `Problem` if the row contradicts a worker, or fits several. */
  findWorkerId(row: RowIdentity): string | undefined {
    const [bySourceId] = this.getIdentities(row.importKey ?? '');
    if (bySourceId) return bySourceId.id;

    const [byStaffId] = row.staffId ? this.getIdentities(getStaffIdKey(row.staffId)) : [];
    if (byStaffId) {
      if (!isSimilarName(byStaffId.name, row.name))
        throw invalid('staffId', `This staff ID belongs to ${byStaffId.name}.`);
      return byStaffId.id;
    }

    const namesakes = this.getIdentities(getNameKey(row.name));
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
    return listKeys(row).flatMap((key) => this.getIdentities(key).map(({ id }) => id));
  }

  countNamesakes(name: string): number {
    return this.getIdentities(getNameKey(name)).length;
  }

  private getIdentities(key: string): readonly WorkerIdentity[] {
    return this.identitiesByKey.get(key) ?? [];
  }
}
