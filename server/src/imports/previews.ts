import { getImportableRegister } from '@compliance/domain/imports/registers';
import { defaultSettings, mergeSettings, type SettingsChanges } from '@compliance/domain/imports/settings';
import { Problem } from '@compliance/domain/records/problem';
import { addHours } from '@compliance/domain/time/dates';
import type { Context, Reading } from '../context';
import type { Exchange } from '../http/route';
import type { ReceivedFile } from '../ports/file-store';
import { newId } from '../records/ids';
import { getImportState } from './commit';
import { loadExistingRecords, loadIdsByExportedId, loadImportContext, loadWorkers } from './load-context';
import { runPreview, startParser } from './parser-pool';
import { getFileKey, getFilePath, loadImport, removeFiles, retentionHours, writeFile } from './storage';
import { type Import, imports } from './tables';
import type { Preview, PreviewRequest, RequiredInputs } from './worker';

type Session = Pick<Exchange, 'asUser' | 'services'>;

async function loadPreviewInputs(reading: Reading, registerName: string, { isExport, workerIds }: RequiredInputs) {
  const register = getImportableRegister(registerName);
  const [context, existingRecords, storedWorkers, idsByExportedId] = await Promise.all([
    loadImportContext(reading, register),
    loadExistingRecords(reading, register, isExport),
    loadWorkers(reading, workerIds),
    isExport ? loadIdsByExportedId(reading, register) : undefined,
  ]);
  return { orgId: reading.tx.orgId, context: { ...context, idsByExportedId }, existingRecords, storedWorkers };
}

type PreviewSource = Pick<Import, 'register' | 'fileName' | 'settings'> & { filePath: string };

async function parseFile(
  session: Session,
  source: PreviewSource,
  requiredInputs: RequiredInputs = { isExport: false, workerIds: [] },
): Promise<Preview & Pick<PreviewRequest, 'orgId' | 'context'>> {
  const { register: registerName, fileName, filePath, settings } = source;
  const [inputs] = await Promise.all([
    session.asUser((ctx) => loadPreviewInputs(ctx, registerName, requiredInputs)),
    startParser(session.services, fileName),
  ]);
  const result = await runPreview(session.services, filePath, { registerName, settings, ...inputs });
  if ('requiredInputs' in result) return parseFile(session, source, result.requiredInputs);
  return { ...result, orgId: inputs.orgId, context: inputs.context };
}

/** Builds a preview and stores its file. No transaction is open while the parser process runs. */
async function generatePreview(session: Session, source: PreviewSource) {
  const { services } = session;
  const { orgId, context, summary, batches, bytes } = await parseFile(session, source);
  const previewId = newId();
  await writeFile(services.files, orgId, previewId, bytes);
  return {
    orgId,
    userId: context.userId,
    expiresAt: addHours(context.now, retentionHours),
    settings: source.settings,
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
  const preview = await generatePreview(session, {
    register,
    fileName,
    filePath: file.path,
    settings: defaultSettings,
  });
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
  const filePath = await getFilePath(files, before.orgId, id);
  const preview = await generatePreview(session, { ...before, filePath, settings });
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
