import type { ImportState } from '@compliance/domain/imports/import';
import { getImportableRegister } from '@compliance/domain/imports/registers';
import { and, is, oneOf } from '@compliance/domain/records/filter';
import { forbidden, Problem } from '@compliance/domain/records/problem';
import { counted } from '@compliance/domain/records/wording';
import { addHours } from '@compliance/domain/time/dates';
import { managers } from '@compliance/domain/users/roles';
import { users, withAccess } from '@compliance/domain/users/user';
import { asSystem, type Context, type Reading, type Work } from '../context';
import { defineRuns, loadRun, type ReportProgress } from '../runs';
import type { Services } from '../services';
import { saveRows } from './save-rows';
import { loadImport, readFile, removeFiles, retentionHours } from './storage';
import { type Import, type ImportCommit, importCommits, imports } from './tables';

/** Saves every record and marks the import saved, in the one transaction of `work`. It is idempotent. */
async function saveImport(
  { files }: Services,
  work: Work,
  { userId, importId }: ImportCommit,
  reportProgress: ReportProgress,
): Promise<Import> {
  const { tx, today } = work;
  // Serialises the organisation's imports, and nothing else, so that each deduplicates against the last.
  await tx.lock('imports');
  const [viewer] = await tx.find(users, { where: and(is('id', userId), oneOf('role', managers), withAccess(today)) });
  if (!viewer) throw forbidden();
  const stored = await loadImport({ ...work, viewer }, importId);
  if (stored.savedCount !== null) return stored;

  const previewBytes = await readFile(files, stored.orgId, stored.previewId);
  const register = getImportableRegister(stored.register);
  const savedCount = await saveRows(
    { ...work, viewer, source: 'import' },
    register,
    stored,
    previewBytes,
    reportProgress,
  );
  await tx.put(imports, [{ ...stored, savedCount, batches: [] }]);
  return stored;
}

const commitRuns = defineRuns(importCommits, async (services, { run, report, finish }) => {
  try {
    const { id, previewId } = await asSystem(services, run.orgId, (work) => saveImport(services, work, run, report));
    await removeFiles(services.files, run.orgId, [id, previewId]);
  } catch (error) {
    // A rejection would recur, so only other errors are retried.
    if (!(error instanceof Problem) || error.status >= 500) throw error;
    return finish(async () => ({ status: 'failed', failure: error.message }));
  }
  await finish(async () => ({}));
});

export const commitJobs = commitRuns.jobs;

export async function getImportState(
  reading: Reading,
  { id, register, fileName, commitId, savedCount }: Import,
): Promise<ImportState> {
  const state = { id, register, fileName, savedCount, progress: 0, failure: null };
  if (savedCount !== null) return { ...state, status: 'saved', progress: 100 };
  if (!commitId) return { ...state, status: 'preview' };
  const run = await loadRun(reading, importCommits, commitId);
  if (run.status !== 'failed') return { ...state, status: 'saving', progress: run.progress };
  return {
    ...state,
    status: 'preview',
    failure: `Nothing was imported. ${run.failure ?? 'Something went wrong on the server. Try again.'}`,
  };
}

/** Enqueues the commit, unless it is already running or finished. */
export async function startCommit(ctx: Context, id: string): Promise<void> {
  const stored = await loadImport(ctx, id, { lock: true });
  if ((await getImportState(ctx, stored)).status !== 'preview') return;
  const invalidCount = stored.summary.counts.invalid;
  if (invalidCount > 0) {
    const rows = counted(invalidCount, { one: 'row needs', many: 'rows need' });
    throw new Problem(409, `Nothing was imported: ${rows} attention. Correct or leave out each one first.`, {
      code: 'invalid_rows',
    });
  }
  const run = await commitRuns.start(ctx, { importId: id });
  await ctx.tx.put(imports, [{ ...stored, commitId: run.id, expiresAt: addHours(ctx.now, retentionHours) }]);
}
