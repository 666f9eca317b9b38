import { type AuditExport, auditExports, daysKept, wordPeriod, wordScope } from '@compliance/domain/exports/export';
import { examiners } from '@compliance/domain/exports/run';
import { and, atMost, is, oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { addHours, type Instant, momentAt, wallClockOf } from '@compliance/domain/time/dates';
import { users, withAccess } from '@compliance/domain/users/user';
import { logEvent } from '../audit-log/log';
import { loadOrganisation } from '../context';
import { type Job, runInEachOrganisation } from '../jobs';
import type { Bag } from '../ports/bag';
import type { FileKey } from '../ports/file-store';
import type { Reader } from '../ports/store';
import { defineRuns } from '../runs';

export const getPackKey = ({ orgId, id }: AuditExport): FileKey => ({ area: 'exports', orgId, id });

/** Returns what a pack is built from, or undefined if the user who requested it may no longer export. */
async function loadPackContext(tx: Reader, { userId }: AuditExport, takenAt: Instant) {
  const organisation = await loadOrganisation({ tx });
  const moment = momentAt(takenAt, organisation.timeZone);
  const [maker] = await tx.find(users, {
    where: and(is('id', userId), oneOf('role', examiners), withAccess(moment.today)),
  });
  return maker && { organisation, maker, reading: { tx, viewer: pick(maker, ['id', 'role']), ...moment } };
}

export const exportRuns = defineRuns(auditExports, async (services, { run, report, finish }) => {
  // Most servers seldom build a pack, so its code and libraries are loaded on first use.
  const [{ buildPack }, { ZippedBag }, { createLocalFormatter }] = await Promise.all([
    import('./pack/build'),
    import('./bag/zipped-bag'),
    import('./formatter/formatter'),
  ]);
  const { store, files, clock, createBag = (wallClock) => new ZippedBag(files, wallClock) } = services;
  const { createPackFormatter = createLocalFormatter } = services;
  const takenAt = clock.now();
  let bag: Bag | undefined;
  try {
    const result = await store.snapshot(run.orgId, async (tx) => {
      const context = await loadPackContext(tx, run, takenAt);
      if (!context) return undefined;
      bag = createBag(wallClockOf(takenAt, context.organisation.timeZone));
      const outcome = await buildPack({ ...context, files, bag, createPackFormatter, order: run, report });
      return { bag, maker: context.maker, outcome };
    });
    await finish(async (work) => {
      if (!result) return { status: 'failed' };
      const { maker, outcome } = result;
      await result.bag.keepAs(getPackKey(run));
      await logEvent({ ...work, viewer: maker, source: 'user' }, 'export', auditExports.name, run.id, {
        period: wordPeriod(run),
        scope: wordScope({ ...run, chosenRecords: run.recordIds.length }),
        fingerprint: outcome.fingerprint,
        contentsFingerprint: outcome.contentsFingerprint,
      });
      return { ...outcome, takenAt, role: maker.role, expiresAt: addHours(work.now, daysKept * 24) };
    });
  } finally {
    await bag?.dispose();
  }
});

const removeExpired: Job = {
  name: 'remove-expired-exports',
  schedule: '20 * * * *',
  async run(services) {
    await runInEachOrganisation(services, async ({ tx, now }) => {
      for (const old of await tx.find(auditExports, {
        where: and(is('status', 'ready'), atMost('expiresAt', now)),
      })) {
        await services.files.remove(getPackKey(old));
        await tx.put(auditExports, [{ ...old, status: 'expired', fileProblems: [] }]);
      }
    });
  },
};

export const exportJobs = [...exportRuns.jobs, removeExpired];
