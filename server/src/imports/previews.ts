import { getImportableRegister } from '@compliance/domain/imports/registers';
import {
  defaultSettings,
  type ImportSettings,
  mergeSettings,
  type SettingsChanges,
} from '@compliance/domain/imports/settings';
import { Problem } from '@compliance/domain/records/problem';
import { addHours } from '@compliance/domain/time/dates';
import type { Context, Reading } from '../context';
import type { Exchange } from '../http/route';
import type { ReceivedFile } from '../ports/file-store';
import { newId } from '../records/ids';
import { getImportState } from './commit';
import { loadExistingRecords, loadIdsByExportedId, loadImportContext } from './load-context';
import { runPreview } from './parser-pool';
import { getFileKey, loadImport, readFile, readStream, removeFiles, retentionHours, writeFile } from './storage';
import { type Import, imports } from './tables';
import type { Preview, PreviewRequest } from './worker';

type Session = Pick<Exchange, 'asUser' | 'services'>;

async function loadPreviewInputs(reading: Reading, registerName: string, isExport: boolean) {
  const register = getImportableRegister(registerName);
  const [context, existingRecords, idsByExportedId] = await Promise.all([
    loadImportContext(reading, register),
    loadExistingRecords(reading, register, isExport),
    isExport ? loadIdsByExportedId(reading, register) : undefined,
  ]);
  return { orgId: reading.tx.orgId, context: { ...context, idsByExportedId }, existingRecords };
}

type PreviewSource = Pick<PreviewRequest, 'registerName' | 'fileBytes' | 'settings'>;

/** An export refers to records by id, so their ids are loaded only once the file has proved to be one. */
async function parseFile(
  session: Session,
  source: PreviewSource,
  isExport = false,
): Promise<Preview & Pick<PreviewRequest, 'orgId' | 'context'>> {
  const inputs = await session.asUser((ctx) => loadPreviewInputs(ctx, source.registerName, isExport));
  const preview = await runPreview(session.services, { ...source, ...inputs });
  if (preview === 'needsRecordIds') return parseFile(session, source, true);
  return { ...preview, orgId: inputs.orgId, context: inputs.context };
}

/** Builds a preview and stores its file. No transaction is open while the parser process runs. */
async function generatePreview(
  session: Session,
  registerName: string,
  fileBytes: Uint8Array,
  settings: ImportSettings,
) {
  const { services } = session;
  const { orgId, context, summary, batches, bytes } = await parseFile(session, { registerName, fileBytes, settings });
  const previewId = newId();
  await writeFile(services.files, orgId, previewId, bytes);
  return {
    orgId,
    userId: context.userId,
    expiresAt: addHours(context.now, retentionHours),
    settings,
    previewId,
    summary,
    batches,
  };
}

export async function createImport(
  session: Session,
  register: string,
  fileName: string,
  file: ReceivedFile,
): Promise<Import> {
  const preview = await generatePreview(session, register, await readStream(file.read()), defaultSettings);
  const created: Import = { id: newId(), register, fileName, commitId: null, savedCount: null, ...preview };
  try {
    await file.keepAs(getFileKey(created.orgId, created.id));
    await session.asUser(({ tx }) => tx.put(imports, [created]));
  } catch (error) {
    await removeFiles(session.services.files, created.orgId, [created.id, created.previewId]);
    throw error;
  }
  return created;
}

async function loadEditableImport(ctx: Context, id: string): Promise<Import> {
  const stored = await loadImport(ctx, id, { lock: true });
  const { status } = await getImportState(ctx, stored);
  if (status !== 'preview') throw new Problem(409, 'This import has been started, so it can no longer be changed.');
  return stored;
}

/** Applies the user's overrides, and replaces the preview. */
export async function updateImport(session: Session, id: string, changes: SettingsChanges): Promise<Import> {
  const {
    asUser,
    services: { files },
  } = session;
  const before = await asUser((ctx) => loadEditableImport(ctx, id));
  const settings = mergeSettings(before.settings, changes, before.summary.sheet);
  const preview = await generatePreview(session, before.register, await readFile(files, before.orgId, id), settings);
  const after = { ...before, ...preview, commitId: null };
  try {
    await asUser(async (ctx) => {
      const { previewId } = await loadEditableImport(ctx, id);
      if (previewId !== before.previewId)
        throw new Problem(409, 'This import was changed at the same time. Try again.');
      await ctx.tx.put(imports, [after]);
    });
  } catch (error) {
    await removeFiles(files, after.orgId, [after.previewId]);
    throw error;
  }
  await removeFiles(files, before.orgId, [before.previewId]);
  return after;
}
