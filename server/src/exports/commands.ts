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
} from '@compliance/domain/exports/export';
import { shownRunFields } from '@compliance/domain/exports/run';
import { modules } from '@compliance/domain/modules';
import { visible } from '@compliance/domain/records/access';
import { withBlanks } from '@compliance/domain/records/fields';
import { and, atLeast, is, not, oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { invalid, notFound, Problem } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import { hasLostReportAccess } from '../concerns/exclusions';
import type { Context } from '../context';
import { loadRun } from '../runs';
import { exportRuns } from './jobs';

const modulesIn = (scope: Pick<AuditExport, 'modules'>) => modules.filter(({ name }) => scope.modules.includes(name));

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
  return exportRuns.start(ctx, scope);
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
