import { setImmediate } from 'node:timers/promises';
import type { Particulars } from '@compliance/domain/audit-log/entry';
import type { PreviewRow } from '@compliance/domain/imports/import';
import { formatRowTitle } from '@compliance/domain/imports/locations';
import { getColumnLetter } from '@compliance/domain/imports/text';
import { workerIdentityFields } from '@compliance/domain/imports/worker-index';
import { WorkerMerger, type WorkerRecord } from '@compliance/domain/imports/worker-merger';
import type { Concerns } from '@compliance/domain/records/concerns';
import { and, isNot, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { Problem } from '@compliance/domain/records/problem';
import { type BaseRecord, formatReference, type Register, valueAt } from '@compliance/domain/records/register';
import { summarised } from '@compliance/domain/workers/rules';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import { lockHandlers, updateConcernedHandlers } from '../concerns/handlers';
import type { Work } from '../context';
import { newId } from '../records/ids';
import { inBatches } from '../records/list';
import { type Change, newRecord, saveAll } from '../records/save';
import type { ReportProgress } from '../runs';
import { readBatch } from './batches';
import { loadWorkers } from './load-context';
import type { Import } from './tables';

type ChangeBatches = AsyncGenerator<Change<BaseRecord>[]>;

/** The number of records in one `saveAll`, and so the longest that a commit occupies the main thread. */
const saveBatchSize = 50;

/** With its credentials and checklist, a worker takes about three times as long as another record. */
const workerBatchSize = 20;

/** Several queued batches keep the database busy while the main thread answers other requests. */
const maxPendingSaveCount = 6;

function buildParticulars({ fileName, summary }: Import, lines: readonly number[]): Particulars {
  if (summary.isTransposed)
    return { file: fileName, sourceColumn: lines.map((line) => getColumnLetter(line - 1)).join(', ') };
  const [line = 0, ...otherLines] = lines;
  return { file: fileName, line, ...(otherLines.length > 0 && { otherLines: otherLines.map(String) }) };
}

async function* readReadyRows({ batches }: Import, previewBytes: Uint8Array): AsyncGenerator<PreviewRow[]> {
  for (const batch of batches) {
    const rows = readBatch(previewBytes, batch).filter(({ status }) => status === 'ready');
    for (let start = 0; start < rows.length; start += saveBatchSize) {
      // Lets other requests run between batches.
      await setImmediate();
      yield rows.slice(start, start + saveBatchSize);
    }
  }
}

async function loadImportKeys({ tx }: Work, register: Register): Promise<Set<unknown>> {
  const records = await tx.find(register, { where: and(isNot('importKey', null), notDeleted), fields: ['importKey'] });
  return new Set(records.map((record) => valueAt(record, 'importKey')));
}

/** Rows are deduplicated again, as another import may have committed since the preview. */
async function* createRecords(work: Work, register: Register, stored: Import, previewBytes: Uint8Array): ChangeBatches {
  const { tx } = work;
  const { own, referencePrefix } = register;
  const importedKeys = await loadImportKeys(work, register);
  const childFields = Object.keys(own).filter((name) => own[name]?.kind === 'rows');
  const { ready: readyCount } = stored.summary.counts;
  let nextNumber = referencePrefix && readyCount > 0 ? await tx.reserveReferences(register, readyCount) : 0;

  function createChange({ record, line }: PreviewRow): Change<BaseRecord> {
    if (referencePrefix) record.reference = formatReference(referencePrefix, nextNumber++);
    for (const name of childFields)
      record[name] = (record[name] as object[] | undefined)?.map((row) => ({ id: newId(), ...row }));
    return { before: null, after: newRecord(work, register, record), particulars: buildParticulars(stored, [line]) };
  }

  for await (const rows of readReadyRows(stored, previewBytes)) {
    yield rows.filter(({ record }) => !importedKeys.has(record.importKey)).map(createChange);
  }
}

/** Returns false if the row belongs to a stored worker that `merger` does not hold. */
function mergeRow(merger: WorkerMerger, row: PreviewRow): boolean {
  try {
    return merger.mergeRow(row.record as WorkerRecord, row.line) !== undefined;
  } catch (error) {
    throw error instanceof Problem ? new Problem(409, `${formatRowTitle(row)}: ${error.message}`) : error;
  }
}

async function mergeBatch(work: Work, merger: WorkerMerger, rows: readonly PreviewRow[]): Promise<void> {
  for (const row of rows) {
    if (mergeRow(merger, row)) continue;
    const candidateIds = rows.flatMap(({ record }) => merger.index.listCandidateIds(record as WorkerRecord));
    merger.addStoredWorkers(await loadWorkers(work, [...new Set(candidateIds)]));
    if (!mergeRow(merger, row)) throw new Error(`The worker of line ${row.line} is indexed but was not loaded`);
  }
}

async function* mergeWorkers(work: Work, stored: Import, previewBytes: Uint8Array): ChangeBatches {
  const merger = new WorkerMerger(stored.orgId, { ...work, newId });
  const query = { where: notDeleted, fields: workerIdentityFields };
  for await (const identities of inBatches(work.tx, workers, query)) merger.addIdentities(identities);

  async function* drainChanges(): ChangeBatches {
    const entries = merger.drainChangedEntries();
    while (entries.length > 0) {
      await setImmediate();
      yield entries.splice(0, workerBatchSize).map(({ before, getAfter, lines }) => ({
        before,
        after: getAfter(),
        particulars: buildParticulars(stored, lines),
      }));
    }
  }

  // If a worker has several rows, they can be anywhere in the file, so all are merged before the first is saved.
  const hasOneRowPerWorker = stored.summary.recordCount === stored.summary.counts.ready;
  for await (const rows of readReadyRows(stored, previewBytes)) {
    await mergeBatch(work, merger, rows);
    if (hasOneRowPerWorker) yield* drainChanges();
  }
  yield* drainChanges();
}

async function* appendChildRows(
  work: Work,
  register: Register,
  stored: Import,
  previewBytes: Uint8Array,
): ChangeBatches {
  const { childField = '' } = stored.summary;
  const getChildren = (record: object) => valueAt(record, childField) as { id: string }[];

  function createChange(before: BaseRecord, rows: readonly PreviewRow[]): Change<BaseRecord>[] {
    const children = new Map(getChildren(before).map((child) => [child.id, child]));
    const lines: number[] = [];
    for (const { record, line } of rows) {
      const [child] = getChildren(record);
      if (!child || children.has(child.id)) continue;
      children.set(child.id, child);
      lines.push(line);
    }
    const appended = { ...before, [childField]: [...children.values()] };
    const after = register.name === workers.name ? summarised(appended as Worker) : appended;
    return lines.length > 0 ? [{ before, after, particulars: buildParticulars(stored, lines) }] : [];
  }

  const rowsByParent = new Map<string, PreviewRow[]>();
  for await (const rows of readReadyRows(stored, previewBytes)) {
    for (const row of rows) {
      const parentId = row.record.importKey as string;
      if (!rowsByParent.has(parentId)) rowsByParent.set(parentId, []);
      rowsByParent.get(parentId)?.push(row);
    }
  }
  const parentIds = [...rowsByParent.keys()];
  for (let start = 0; start < parentIds.length; start += saveBatchSize) {
    const parents = await work.tx.find(register, {
      where: oneOf('id', parentIds.slice(start, start + saveBatchSize)),
      lock: true,
    });
    yield parents.flatMap((before) => createChange(before, rowsByParent.get(before.id) ?? []));
  }
}

function generateChanges(work: Work, register: Register, stored: Import, previewBytes: Uint8Array): ChangeBatches {
  if (stored.summary.childField) return appendChildRows(work, register, stored, previewBytes);
  return register.name === workers.name
    ? mergeWorkers(work, stored, previewBytes)
    : createRecords(work, register, stored, previewBytes);
}

const concernsUsers = ({ after }: Change<BaseRecord>) => Boolean((after as Partial<Concerns>).concernsUserIds?.length);

/** Saves the preview's ready rows in the transaction of `work`, and returns the number of records saved. */
export async function saveRows(
  work: Work,
  register: Register,
  stored: Import,
  previewBytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<number> {
  let savedCount = 0;
  let hasConcerns = false;
  const pendingSaves: Promise<unknown>[] = [];
  // Each batch is prepared while the database writes the previous ones.
  for await (const changes of generateChanges(work, register, stored, previewBytes)) {
    const currentSave = saveAll(work, register, changes);
    // Its rejection is handled when it is awaited, in a later iteration or after the loop.
    currentSave.catch(() => {});
    pendingSaves.push(currentSave);
    if (pendingSaves.length === maxPendingSaveCount) await pendingSaves.shift();
    reportProgress(savedCount / Math.max(1, stored.summary.recordCount));
    savedCount += changes.length;
    hasConcerns ||= changes.some(concernsUsers);
  }
  for (const pendingSave of pendingSaves) await pendingSave;
  if (hasConcerns) {
    // Locked last, as other writes of the organisation wait for this lock until the commit.
    await lockHandlers(work);
    await updateConcernedHandlers(work);
  }
  return savedCount;
}
