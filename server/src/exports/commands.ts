import {
  type AuditExport,
  auditExports,
  daysKept,
  type ExportInput,
  makerFields,
  packFileName,
  receiptFields,
  type ShownExport,
  scopeFrom,
  wordPeriod,
  wordScope,
} from '@compliance/domain/exports/export';
import { examiners, shownRunFields } from '@compliance/domain/exports/run';
import { modules } from '@compliance/domain/modules';
import { visible } from '@compliance/domain/records/access';
import { withBlanks } from '@compliance/domain/records/fields';
import { and, atLeast, atMost, is, not, oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { invalid, notFound, Problem } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import { addHours, momentAt } from '@compliance/domain/time/dates';
import { users, withAccess } from '@compliance/domain/users/user';
import { logEvent } from '../audit-log/log';
import { hasLostReportAccess } from '../concerns/exclusions';
import { type Context, loadOrganisation } from '../context';
import { type Job, runInEachOrganisation } from '../jobs';
import type { FileKey } from '../ports/file-store';
import { defineRuns, loadRun } from '../runs';

export const packKeyOf = ({ orgId, id }: AuditExport): FileKey => ({ area: 'exports', orgId, id });

const modulesIn = (scope: Pick<AuditExport, 'modules'>) => modules.filter(({ name }) => scope.modules.includes(name));

const runs = defineRuns(auditExports, async ({ store, files, clock }, { run, report, finish }) => {
  // Most servers seldom make a pack, so its code and libraries wait until one does.
  const { buildPack } = await import('./pack/build');
  const takenAt = clock.now();
  const built = await store.snapshot(run.orgId, async (tx) => {
    const organisation = await loadOrganisation({ tx });
    const moment = momentAt(takenAt, organisation.timeZone);
    const [maker] = await tx.find(users, {
      where: and(is('id', run.userId), oneOf('role', examiners), withAccess(moment.today)),
    });
    if (!maker) return undefined;
    const reading = { tx, viewer: pick(maker, ['id', 'role']), ...moment };
    return { maker, ...(await buildPack({ reading, files, organisation, maker, order: run, report })) };
  });
  if (!built) return finish(async () => ({ status: 'failed' }));
  const { maker, file, ...outcome } = built;
  await finish(async (work) => {
    await file.keepAs(packKeyOf(run));
    await logEvent({ ...work, viewer: maker, source: 'user' }, 'export', auditExports.name, run.id, {
      period: wordPeriod(run),
      scope: wordScope({ ...run, chosenRecords: run.recordIds.length }),
      fingerprint: outcome.fingerprint,
      contentsFingerprint: outcome.contentsFingerprint,
    });
    return { ...outcome, takenAt, role: maker.role, expiresAt: addHours(work.now, daysKept * 24) };
  }).finally(file.discard);
});

const removeExpired: Job = {
  name: 'remove-expired-exports',
  schedule: '20 * * * *',
  async run(services) {
    await runInEachOrganisation(services, async ({ tx, now }) => {
      for (const old of await tx.find(auditExports, {
        where: and(is('status', 'ready'), atMost('expiresAt', now)),
      })) {
        await services.files.remove(packKeyOf(old));
        await tx.put(auditExports, [{ ...old, status: 'expired', fileProblems: [] }]);
      }
    });
  },
};

export const exportJobs = [...runs.jobs, removeExpired];

/** A pack copies every file in its scope, so without this limit a few small requests could fill the volume. */
export const maxStoredPacksPerUser = 50;

async function checkStoredPackLimit({ tx, viewer, now }: Context): Promise<void> {
  const where = and(is('userId', viewer.id), is('status', 'ready'), atLeast('expiresAt', now));
  const storedPacks = await tx.find(auditExports, { where, fields: ['expiresAt'] });
  if (storedPacks.length < maxStoredPacksPerUser) return;
  const nextExpiryMs = Math.min(...storedPacks.map(({ expiresAt }) => Date.parse(expiresAt ?? now)));
  throw new Problem(
    429,
    `You can make ${maxStoredPacksPerUser} exports in ${daysKept} days. Download an earlier one, or ask a colleague to make this one.`,
    { retryAfterSeconds: Math.ceil((nextExpiryMs - Date.parse(now)) / 1000) },
  );
}

export async function requestExport(ctx: Context, given: ExportInput): Promise<AuditExport> {
  const scope = scopeFrom(given);
  const counts = await Promise.all(
    modulesIn(scope).map((register) =>
      ctx.tx.count(register, { where: and(oneOf('id', scope.recordIds), visible(register, ctx.viewer)) }),
    ),
  );
  const found = counts.reduce((sum, count) => sum + count, 0);
  if (found < scope.recordIds.length) throw invalid('recordIds', unknownId('A chosen record'));
  await checkStoredPackLimit(ctx);
  return runs.start(ctx, scope);
}

const statusOf = ({ status, expiresAt }: AuditExport, { now }: Context) =>
  expiresAt && expiresAt <= now ? 'expired' : status;

export const presentExport = (ctx: Context, made: AuditExport): ShownExport => ({
  ...pick(made, [...shownRunFields, 'from', 'to', 'modules', 'standardIds']),
  ...withBlanks(receiptFields, made),
  ...(made.userId === ctx.viewer.id && withBlanks(makerFields, made)),
  status: statusOf(made, ctx),
  chosenRecords: made.recordIds.length,
  fileName: packFileName(made),
});

/** Whether something that its maker could see when it was made is hidden from them now. */
async function sightHasNarrowed(ctx: Context, made: AuditExport): Promise<boolean> {
  const { tx, viewer } = ctx;
  const { role, takenAt } = made;
  if (role !== viewer.role || !takenAt) return true;
  for (const register of modules) {
    const seen = visible(register, viewer);
    const hidden = await tx.find(register, { where: and(not(seen), atLeast('updatedAt', takenAt)), fields: [] });
    const wereSeen = and(
      oneOf(
        'id',
        hidden.map(({ id }) => id),
      ),
      seen,
    );
    if (hidden.length > 0 && (await tx.count(register, { where: wereSeen, asAt: takenAt })) > 0) return true;
  }
  return hasLostReportAccess(ctx, takenAt);
}

/** The export, if this user may download it now. */
export async function loadToDownload(ctx: Context, id: string): Promise<AuditExport> {
  const made = await loadRun(ctx, auditExports, id);
  if (made.userId !== ctx.viewer.id) throw notFound();
  const status = statusOf(made, ctx);
  if (status === 'expired') throw new Problem(410, `This export was removed after ${daysKept} days. Create a new one.`);
  if (status !== 'ready') throw new Problem(409, 'This export is not ready.');
  if (await sightHasNarrowed(ctx, made)) {
    throw new Problem(403, 'What you can see has changed since this export was made. Create a new one.');
  }
  return made;
}
