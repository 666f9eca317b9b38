import { limits } from '../records/fields';
import { invalid } from '../records/problem';
import { valueAt } from '../records/register';
import type { CredentialInput, WorkerInput } from '../workers/inputs';
import { keyOf, kindKeyOf } from '../workers/kinds';
import type { Occasion } from '../workers/rows';
import { changeWorker, newWorker } from '../workers/rules';
import { type Worker, workers } from '../workers/worker';
import type { Deduplicator } from './duplicates';
import { type ImportedValues, maxOtherColumnsLength } from './fields';
import { normaliseText } from './text';

export type WorkerRecord = WorkerInput & Partial<ImportedValues>;

export interface WorkerEntry {
  /** Null for a worker that the import creates. */
  before: Worker | null;
  after: Worker;
  /** The source lines that changed the worker. */
  lines: number[];
}

/** Two workers with one name are different people if they differ in any of these. */
const distinguishingFields = ['staffId', 'email', 'dateOfBirth', 'startDate', 'importKey'] as const;

/** Bounds the comparisons that one row needs. */
const maxNamesakeCount = 100;

const splitName = (name: string) => normaliseText(name).split(' ');
const getNameKey = (name: string) => `name:${splitName(name).sort().join(' ')}`;
const getStaffIdKey = (staffId: string) => `staffId:${normaliseText(staffId)}`;

/** Whether each word of the shorter name abbreviates, or is abbreviated by, a word of the other: `J. Maddern`. */
function isSimilarName(first: string, second: string): boolean {
  const [shorter = [], longer = []] = [splitName(first), splitName(second)].sort((a, b) => a.length - b.length);
  return shorter.every((word) => longer.some((other) => other.startsWith(word) || word.startsWith(other)));
}

const isSameCredential = (existing: CredentialInput, added: CredentialInput) =>
  kindKeyOf(existing.kind) === kindKeyOf(added.kind) &&
  (['number', 'issuedAt', 'expiresAt'] as const).every((name) => !added[name] || added[name] === existing[name]);

/** What `record` adds to `worker`. An import fills blanks and appends, and never overwrites. */
function getAdditions(worker: Worker, record: WorkerRecord): Partial<WorkerInput> {
  const {
    credentials = [],
    checklist = [],
    notRequired = [],
    otherColumns: _otherColumns,
    importKey: _importKey,
    ...details
  } = record;
  const changes: Partial<WorkerInput> = Object.fromEntries(
    Object.entries(details).filter(([name, value]) => value && !valueAt(worker, name)),
  );

  const newCredentials = credentials.filter(
    (added) => !worker.credentials.some((existing) => isSameCredential(existing, added)),
  );
  if (newCredentials.length > 0) changes.credentials = [...worker.credentials, ...newCredentials];

  const newKinds = notRequired.filter((kind) => !worker.coveredKinds.includes(kindKeyOf(kind)));
  if (newKinds.length > 0) changes.notRequired = [...worker.notRequired, ...newKinds];

  const items = new Map<string, (typeof checklist)[number]>(worker.checklist.map((row) => [keyOf(row.item), row]));
  const newlyDone = checklist.filter(({ item, done }) => done && !items.get(keyOf(item))?.done);
  for (const row of newlyDone) items.set(keyOf(row.item), row);
  if (newlyDone.length > 0) changes.checklist = [...items.values()];
  return changes;
}

/** `Position: Driver` for each detail that `worker` already has with another value. */
function listConflicts(
  worker: Worker,
  { name: _name, otherColumns: _otherColumns, importKey: _importKey, ...details }: WorkerRecord,
): string[] {
  return Object.entries(details).flatMap(([name, value]) => {
    const existing = valueAt(worker, name);
    const isConflict =
      typeof value === 'string' && value && existing && normaliseText(String(existing)) !== normaliseText(value);
    return isConflict ? `${workers.fields[name]?.label}: ${value}` : [];
  });
}

/** Folds rows into new and existing workers. The preview and the commit both run it, and so agree. */
export class WorkerMerger {
  private readonly entries: WorkerEntry[] = [];
  private readonly index = new Map<string, Set<WorkerEntry>>();

  constructor(
    existing: readonly Worker[],
    private readonly orgId: string,
    private readonly occasion: Occasion,
  ) {
    for (const worker of existing) this.addEntry({ before: worker, after: worker, lines: [] });
  }

  /** Returns the worker that the row belongs to. `line` is added to its `lines` only if the row changed it. */
  mergeRow(record: WorkerRecord, line: number): WorkerEntry {
    const entry = this.findEntry(record);
    if (!entry) return this.addEntry({ before: null, after: this.createWorker(record), lines: [line] });

    const additions = getAdditions(entry.after, record);
    if (Object.keys(additions).length === 0 && entry.before) return entry;
    const texts = [entry.after.otherColumns, record.otherColumns, ...listConflicts(entry.after, record)];
    const otherColumns = [...new Set(texts.flatMap((text) => text?.split('\n') ?? []))].join('\n') || null;
    const after = { ...changeWorker(entry.after, additions, this.occasion), otherColumns };
    if (after.credentials.length > limits.childRows || (otherColumns?.length ?? 0) > maxOtherColumnsLength) {
      throw invalid('name', 'This worker has more rows than one record can hold.');
    }
    entry.after = after;
    entry.lines.push(line);
    this.indexEntry(entry);
    return entry;
  }

  listChangedEntries(): WorkerEntry[] {
    return this.entries.filter(({ lines }) => lines.length > 0);
  }

  countNamesakes(name: string): number {
    return this.index.get(getNameKey(name))?.size ?? 0;
  }

  private createWorker(record: WorkerRecord): Worker {
    const { now, newId } = this.occasion;
    return {
      ...newWorker(record, [], this.occasion),
      id: newId(),
      orgId: this.orgId,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    };
  }

  private addEntry(entry: WorkerEntry): WorkerEntry {
    this.entries.push(entry);
    this.indexEntry(entry);
    return entry;
  }

  private indexEntry(entry: WorkerEntry): void {
    const { id, importKey, name, staffId } = entry.after;
    for (const key of [id, importKey, getNameKey(name), staffId && getStaffIdKey(staffId)]) {
      if (key) this.index.set(key, (this.index.get(key) ?? new Set<WorkerEntry>()).add(entry));
    }
  }

  private findEntry(record: WorkerRecord): WorkerEntry | undefined {
    const lookUp = (key: string) => [...(this.index.get(key) ?? [])];
    const [bySourceId] = lookUp(record.importKey ?? '');
    if (bySourceId) return bySourceId;

    const [byStaffId] = record.staffId ? lookUp(getStaffIdKey(record.staffId)) : [];
    if (byStaffId) {
      if (!isSimilarName(byStaffId.after.name, record.name))
        throw invalid('staffId', `This staff ID belongs to ${byStaffId.after.name}.`);
      return byStaffId;
    }

    const namesakes = lookUp(getNameKey(record.name));
    if (namesakes.length >= maxNamesakeCount)
      throw invalid('name', `${maxNamesakeCount} workers already have this name.`);
    const candidates = namesakes.filter(({ after }) =>
      distinguishingFields.every((name) => !after[name] || !record[name] || keyOf(after[name]) === keyOf(record[name])),
    );
    if (candidates.length > 1)
      throw invalid('staffId', 'Several workers have this name. Give a staff ID to say which.');
    return candidates[0];
  }
}

/** A worker's `importKey` is the "Record ID" that links the CSVs of one export. */
export function createWorkerDeduplicator(merger: WorkerMerger): Deduplicator {
  return {
    createKey: ({ draft }) => (draft.values.sourceId ?? null) as string | null,
    isImported: () => false,
    addRow({ draft, record }, line) {
      const { before, after, lines } = merger.mergeRow(record as WorkerRecord, line);
      record.name = after.name;
      const conflicts = listConflicts(after, record as WorkerRecord);
      if (conflicts.length > 0)
        draft.addNotice('name', `This worker's record keeps its own details in place of: ${conflicts.join('; ')}.`);
      if (lines.at(-1) !== line) return false;
      if (before) draft.addNotice('name', `This adds to the record that ${after.name} already has.`);
      else if (lines.length > 1 && !draft.hasColumn('credentials.kind'))
        draft.addNotice('name', `This is taken to be the same worker as in row ${lines[0]}.`);
      else if (lines.length === 1 && merger.countNamesakes(after.name) > 1)
        draft.addNotice('name', 'Another worker has this name, with other details. They are kept apart.');
      return true;
    },
    countRecords: () => merger.listChangedEntries().length,
  };
}
