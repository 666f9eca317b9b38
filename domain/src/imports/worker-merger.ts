import { limits } from '../records/fields';
import { pick } from '../records/input';
import { memoiseOnce } from '../records/memoise';
import { invalid } from '../records/problem';
import { valueAt } from '../records/register';
import type { CredentialInput, WorkerInput } from '../workers/inputs';
import { keyOf, kindKeyOf } from '../workers/kinds';
import type { Occasion } from '../workers/rows';
import { changeWorker, newWorker, validateNewWorker } from '../workers/rules';
import { type Worker, workers } from '../workers/worker';
import type { Deduplicator } from './duplicates';
import { type ImportedValues, maxOtherColumnsLength } from './fields';
import { normaliseText } from './text';
import { type WorkerIdentity, WorkerIndex } from './worker-index';

export type WorkerRecord = WorkerInput & Partial<ImportedValues>;

export interface WorkerEntry {
  /** Null for a worker that the import creates. */
  before: Worker | null;
  /** A new worker is built on the first call, which a preview makes only if the worker has a second row. */
  getAfter(): Worker;
  /** The source lines that changed the worker. */
  lines: number[];
}

const isSameCredential = (existing: CredentialInput, added: CredentialInput) =>
  kindKeyOf(existing.kind) === kindKeyOf(added.kind) &&
  (['number', 'issuedAt', 'expiresAt'] as const).every((name) => !added[name] || added[name] === existing[name]);

const nonDetailFields = new Set(['name', 'credentials', 'checklist', 'notRequired', 'otherColumns', 'importKey']);

/** The names of the row's non-blank single values, such as its position and start date. */
const listDetailFields = (record: WorkerRecord) =>
  Object.keys(record).filter((name) => !nonDetailFields.has(name) && valueAt(record, name));

/** What `record` adds to `worker`. An import fills blanks and appends, and never overwrites. */
function getAdditions(worker: Worker, record: WorkerRecord): Partial<WorkerInput> {
  const { credentials = [], checklist = [], notRequired = [] } = record;
  const blankFields = listDetailFields(record).filter((name) => !valueAt(worker, name));
  const changes: Partial<WorkerInput> = pick(record, blankFields as (keyof WorkerInput)[]);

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
function listConflicts(worker: Worker, record: WorkerRecord): string[] {
  return listDetailFields(record)
    .filter((name) => {
      const value = valueAt(record, name);
      const existing = valueAt(worker, name);
      if (typeof value !== 'string' || !existing || existing === value) return false;
      return normaliseText(String(existing)) !== normaliseText(value);
    })
    .map((name) => `${workers.fields[name]?.label}: ${valueAt(record, name)}`);
}

/**
 * Folds rows into new and stored workers. The preview and the commit both run it, and so agree. It needs the identity of
 * every stored worker, but the whole record only of those that rows add to.
 */
export class WorkerMerger {
  readonly index = new WorkerIndex();
  private readonly entries = new Map<string, WorkerEntry>();
  /** Each new worker starts as a copy, which is several times faster than adding the base fields to its values. */
  private readonly blankWorker: Worker;
  private readonly occasion: Occasion;

  constructor(orgId: string, occasion: Occasion) {
    this.occasion = { ...occasion, isImport: true };
    const { now } = occasion;
    const values = newWorker({ name: '' }, [], occasion);
    this.blankWorker = { id: '', orgId, createdAt: now, updatedAt: now, deletedAt: null, ...values };
  }

  addIdentities(identities: readonly WorkerIdentity[]): void {
    for (const identity of identities) this.index.setWorker(identity.id, identity);
  }

  addStoredWorkers(stored: readonly Worker[]): void {
    for (const worker of stored) {
      if (!this.entries.has(worker.id))
        this.entries.set(worker.id, { before: worker, getAfter: () => worker, lines: [] });
    }
  }

  /**
   * Returns the worker that the row belongs to, or undefined if that is a stored one which has not been added.
   * `line` is added to its `lines` only if the row changed it.
   */
  mergeRow(record: WorkerRecord, line: number): WorkerEntry | undefined {
    const id = this.index.findWorkerId(record);
    if (!id) return this.createEntry(record, line);
    const entry = this.entries.get(id);
    if (entry) this.updateEntry(entry, record, line);
    return entry;
  }

  /** Returns the changed entries, and releases all entries. Their workers remain in the index. */
  drainChangedEntries(): WorkerEntry[] {
    const changed = [...this.entries.values()].filter(({ lines }) => lines.length > 0);
    this.entries.clear();
    return changed;
  }

  private createEntry(record: WorkerRecord, line: number): WorkerEntry {
    validateNewWorker(record, this.occasion.today);
    const id = this.occasion.newId();
    const getAfter = memoiseOnce(() => changeWorker({ ...this.blankWorker, id }, record, this.occasion));
    const entry = { before: null, getAfter, lines: [line] };
    this.entries.set(id, entry);
    this.index.setWorker(id, record);
    return entry;
  }

  private updateEntry(entry: WorkerEntry, record: WorkerRecord, line: number): void {
    const worker = entry.getAfter();
    const additions = getAdditions(worker, record);
    if (Object.keys(additions).length === 0 && entry.before) return;
    const texts = [worker.otherColumns, record.otherColumns, ...listConflicts(worker, record)];
    const otherColumns = [...new Set(texts.flatMap((text) => text?.split('\n') ?? []))].join('\n') || null;
    const after = Object.assign(changeWorker(worker, additions, this.occasion), { otherColumns });
    if (after.credentials.length > limits.childRows || (otherColumns?.length ?? 0) > maxOtherColumnsLength) {
      throw invalid('name', 'This worker has more rows than one record can hold.');
    }
    entry.getAfter = () => after;
    entry.lines.push(line);
    this.index.setWorker(after.id, after);
  }
}

/** A worker's `importKey` is the "Record ID" that links the CSVs of one export. */
export function createWorkerDeduplicator(merger: WorkerMerger): Deduplicator {
  const missingIds = new Set<string>();
  return {
    missingIds,
    createKey: ({ draft }) => (draft.values.sourceId ?? null) as string | null,
    isImported: () => false,
    addRow({ draft, record }, line) {
      const entry = merger.mergeRow(record as WorkerRecord, line);
      if (!entry) {
        for (const id of merger.index.listCandidateIds(record as WorkerRecord)) missingIds.add(id);
        return false;
      }
      const { before, getAfter, lines } = entry;
      if (!before && lines.length === 1) {
        if (merger.index.countNamesakes(record.name as string) > 1)
          draft.addNotice('name', 'Another worker has this name, with other details. They are kept apart.');
        return true;
      }
      const after = getAfter();
      record.name = after.name;
      const conflicts = listConflicts(after, record as WorkerRecord);
      if (conflicts.length > 0)
        draft.addNotice('name', `This worker's record keeps its own details in place of: ${conflicts.join('; ')}.`);
      if (lines.at(-1) !== line) return false;
      if (before) draft.addNotice('name', `This adds to the record that ${after.name} already has.`);
      else if (!draft.hasColumn('credentials.kind'))
        draft.addNotice('name', `This is taken to be the same worker as in ${draft.formatLine(lines[0] ?? line)}.`);
      return true;
    },
    countRecords: () => merger.drainChangedEntries().length,
  };
}
