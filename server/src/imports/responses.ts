import type { ImportResponse, RowPage } from '@compliance/domain/imports/import';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import { pick } from '@compliance/domain/records/input';
import type { Reading } from '../context';
import type { FileStore } from '../ports/file-store';
import { type PageRequest, readRowPage, sumViewCounts } from './batches';
import { getImportState } from './commit';
import { readFile } from './storage';
import type { Import } from './tables';

export const defaultPageSize = 100;

/** A saved import has no batches and no preview file. */
const readPreviewFile = async (files: FileStore, { orgId, previewId, batches }: Import) =>
  batches.length === 0 ? new Uint8Array() : readFile(files, orgId, previewId);

/** Adds the blank value of each field that a row does not set, and removes internal fields. */
function presentRows({ register }: Import, page: RowPage): RowPage {
  const fields = Object.entries(getImportableRegister(register).own).filter(([, { internal }]) => !internal);
  const presentRecord = (record: Record<string, unknown>) =>
    Object.fromEntries(fields.map(([name, { blank }]) => [name, name in record ? record[name] : blank]));
  return { ...page, rows: page.rows.map((row) => ({ ...row, record: presentRecord(row.record) })) };
}

export async function getRowPage(files: FileStore, stored: Import, request: PageRequest): Promise<RowPage> {
  return presentRows(stored, readRowPage(await readPreviewFile(files, stored), stored.batches, request));
}

export async function presentImport(reading: Reading, files: FileStore, stored: Import): Promise<ImportResponse> {
  const state = await getImportState(reading, stored);
  // A running commit removes the preview file when it ends, and its progress is polled, so it lists no rows.
  const batches = state.status === 'preview' ? stored.batches : [];
  const bytes = await readPreviewFile(files, { ...stored, batches });
  const readFirstPage = (view: PageRequest['view']) =>
    readRowPage(bytes, batches, { view, offset: 0, limit: defaultPageSize });
  return {
    ...state,
    ...stored.summary,
    settings: stored.settings,
    viewCounts: sumViewCounts(batches),
    ...pick(presentRows(stored, readFirstPage('records')), ['rows', 'nextCursor']),
    leftOut: readFirstPage('leftOut').rows.map((row) => pick(row, ['line', 'columnLetter', 'reason', 'cells'])),
  };
}
