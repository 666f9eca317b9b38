import { buffer } from 'node:stream/consumers';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import {
  defaultSettings,
  type ImportSettings,
  mergeSettings,
  type SettingsChanges,
} from '@compliance/domain/imports/settings';
import { Problem } from '@compliance/domain/records/problem';
import { addHours } from '@compliance/domain/time/dates';
import type { Context } from '../context';
import type { Exchange } from '../http/route';
import type { ReceivedFile } from '../ports/file-store';
import { newId } from '../records/ids';
import { getImportState } from './commit';
import { loadExistingRecords, loadImportContext } from './load-context';
import { getFileKey, loadImport, readFile, removeFiles, retentionHours, writeFile } from './storage';
import { type Import, imports } from './tables';
import { runPreview } from './thread-pool';

type Session = Pick<Exchange, 'asUser' | 'services'>;

/** Builds a preview and stores its file. No transaction is open while the worker thread runs. */
async function generatePreview(
  { asUser, services }: Session,
  registerName: string,
  fileBytes: Uint8Array,
  settings: ImportSettings,
) {
  const register = getImportableRegister(registerName);
  const [orgId, context, existingRecords] = await asUser((ctx) =>
    Promise.all([ctx.tx.orgId, loadImportContext(ctx, register), loadExistingRecords(ctx, register)]),
  );
  const { summary, batches, bytes } = await runPreview(services, {
    fileBytes,
    orgId,
    registerName,
    settings,
    context,
    existingRecords,
  });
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
  const preview = await generatePreview(session, register, await buffer(file.read()), defaultSettings);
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
