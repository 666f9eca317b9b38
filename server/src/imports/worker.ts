import { hash, randomUUID } from 'node:crypto';
import { createChildDeduplicator } from '@compliance/domain/imports/child-rows';
import { createKeyDeduplicator, type Deduplicator, type ExistingRecord } from '@compliance/domain/imports/duplicates';
import type { PreviewSummary } from '@compliance/domain/imports/import';
import { createMapping, type Mapping } from '@compliance/domain/imports/mapping';
import { buildPreview } from '@compliance/domain/imports/preview';
import type { ImportContext } from '@compliance/domain/imports/profile';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import type { ImportSettings } from '@compliance/domain/imports/settings';
import { createWorkerDeduplicator, WorkerMerger } from '@compliance/domain/imports/worker-merger';
import { Problem } from '@compliance/domain/records/problem';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import { type BatchIndex, createBatchWriter } from './batches';
import { isWorkbook } from './file-signatures';

// The entry point of the parser process. It has no connection to the database, and none of the server's settings.

export interface PreviewRequest {
  fileBytes: Uint8Array;
  orgId: string;
  registerName: string;
  settings: ImportSettings;
  context: ImportContext;
  /** Whole records for the workers register. */
  existingRecords: ExistingRecord[];
}

export interface Preview {
  summary: PreviewSummary;
  bytes: Uint8Array;
  batches: BatchIndex[];
}

/** `needsRecordIds` means that the file is an export, and the request must be repeated with `idsByExportedId`. */
export type PreviewResult = Preview | 'needsRecordIds';

/** An error loses its class between processes, so a `Problem` is returned as data. */
export type PreviewResponse = { preview: PreviewResult } | { problem: Pick<Problem, 'status' | 'message' | 'extras'> };

function createDeduplicator(
  { register, profile, context }: Mapping,
  { existingRecords, orgId }: PreviewRequest,
): Deduplicator {
  if (profile.childField) return createChildDeduplicator(register, existingRecords);
  if (register.name === workers.name) {
    return createWorkerDeduplicator(
      new WorkerMerger(existingRecords as Worker[], orgId, { ...context, newId: randomUUID }),
    );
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

export async function createPreview(request: PreviewRequest): Promise<PreviewResult> {
  const { fileBytes, registerName, settings, context } = request;
  const bytes = Buffer.from(fileBytes.buffer, fileBytes.byteOffset, fileBytes.byteLength);
  if (bytes.length === 0) throw new Problem(422, 'This file is empty.');
  const file = await parseFile(bytes, settings);
  const sheets = file.sheets.filter(({ rows }) => rows.length > 0);

  const mapping = createMapping(sheets, getImportableRegister(registerName), settings, context);
  const isExport = [...mapping.keysByColumn.values()].includes('sourceId');
  if (isExport && !context.idsByExportedId) return 'needsRecordIds';

  const writer = createBatchWriter();
  const summary = buildPreview(mapping, file.encoding, createDeduplicator(mapping, request), writer.addRow);
  const sheetSummaries = sheets.map(({ name, rows }) => ({ name, rowCount: rows.length }));
  return { summary: { ...summary, sheets: sheetSummaries }, ...writer.closeFile() };
}

export default async function handlePreviewRequest(request: PreviewRequest): Promise<PreviewResponse> {
  try {
    return { preview: await createPreview(request) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return { problem: { status: error.status, message: error.message, extras: error.extras } };
  }
}
