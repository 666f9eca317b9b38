import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createChildDeduplicator } from '@compliance/domain/imports/child-rows';
import { createKeyDeduplicator, type Deduplicator, type ExistingRecord } from '@compliance/domain/imports/duplicates';
import type { PreviewSummary } from '@compliance/domain/imports/import';
import { createMapping, type Mapping } from '@compliance/domain/imports/mapping';
import { buildPreview } from '@compliance/domain/imports/preview';
import type { ImportContext } from '@compliance/domain/imports/profile';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import type { ImportSettings } from '@compliance/domain/imports/settings';
import type { WorkerIdentity } from '@compliance/domain/imports/worker-index';
import { createWorkerDeduplicator, WorkerMerger } from '@compliance/domain/imports/worker-merger';
import { Problem } from '@compliance/domain/records/problem';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import { type BatchIndex, createBatchWriter } from './batches';
import { isWorkbook } from './file-signatures';

// The entry point of the parser process. It has no connection to the database, and none of the server's settings.

export interface PreviewRequest {
  orgId: string;
  registerName: string;
  settings: ImportSettings;
  context: ImportContext;
  /** For the workers register, each also has the fields of a `WorkerIdentity`. */
  existingRecords: ExistingRecord[];
  /** The workers that an earlier response listed in `workerIds`. */
  storedWorkers: Worker[];
}

export interface Preview {
  summary: PreviewSummary;
  bytes: Uint8Array;
  batches: BatchIndex[];
}

/** Inputs that are costly to load, and that only the file's content shows to be needed. */
export interface RequiredInputs {
  /** The file is an export, so it needs `idsByExportedId`. */
  isExport: boolean;
  /** The stored workers that its rows add to. */
  workerIds: string[];
}

/** After `requiredInputs`, the request must be repeated with them. */
export type PreviewResult = Preview | { requiredInputs: RequiredInputs };

/** An error loses its class between processes, so a `Problem` is returned as data. */
export type PreviewResponse = { preview: PreviewResult } | { problem: Pick<Problem, 'status' | 'message' | 'extras'> };

function createDeduplicator(
  { register, profile, context }: Mapping,
  { existingRecords, storedWorkers, orgId }: PreviewRequest,
): Deduplicator {
  if (profile.childField) return createChildDeduplicator(register, existingRecords);
  if (register.name === workers.name) {
    // The preview discards the workers that it builds, so their ids need only be distinct.
    let idCount = 0;
    const merger = new WorkerMerger(orgId, { ...context, newId: () => `new:${idCount++}` });
    merger.addIdentities(existingRecords as (ExistingRecord & WorkerIdentity)[]);
    merger.addStoredWorkers(storedWorkers);
    return createWorkerDeduplicator(merger);
  }
  return createKeyDeduplicator(profile.identity, existingRecords, (text) =>
    hash('sha256', text, 'base64url').slice(0, 22),
  );
}

/** Imports only the libraries for the file's format, because the first preview waits for them to load. */
async function parseFile(bytes: Buffer, { encoding }: ImportSettings) {
  if (isWorkbook(bytes)) {
    const { readWorkbook } = await import('./workbook');
    return { sheets: await readWorkbook(bytes), encoding: null };
  }
  const { readCsv } = await import('./csv');
  return readCsv(bytes, encoding);
}

/** Loads the libraries that a file named `fileName` is likely to need. */
export async function preloadParser(fileName: string): Promise<void> {
  await (/\.xls.?$/i.test(fileName) ? import('./workbook') : import('./csv'));
}

export async function createPreview(bytes: Buffer, request: PreviewRequest): Promise<PreviewResult> {
  const { registerName, settings, context } = request;
  if (bytes.length === 0) throw new Problem(422, 'This file is empty.');
  const file = await parseFile(bytes, settings);
  const sheets = file.sheets.filter(({ rows }) => rows.length > 0);

  const mapping = createMapping(sheets, getImportableRegister(registerName), settings, context);
  const isExport = [...mapping.keysByColumn.values()].includes('sourceId');
  if (isExport && !context.idsByExportedId) return { requiredInputs: { isExport, workerIds: [] } };

  const writer = createBatchWriter();
  const deduplicator = createDeduplicator(mapping, request);
  const summary = buildPreview(mapping, file.encoding, deduplicator, writer.addRow);
  if (deduplicator.missingIds?.size) {
    const workerIds = [...request.storedWorkers.map(({ id }) => id), ...deduplicator.missingIds];
    return { requiredInputs: { isExport, workerIds } };
  }
  const sheetSummaries = sheets.map(({ name, rows }) => ({ name, rowCount: rows.length }));
  return { summary: { ...summary, sheets: sheetSummaries }, ...writer.closeFile() };
}

export default async function handlePreviewRequest(
  request: PreviewRequest & { filePath: string },
): Promise<PreviewResponse> {
  try {
    return { preview: await createPreview(await readFile(request.filePath), request) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { problem: { status: error.status, message: error.message, extras: error.extras } };
  }
}
