import { daysKept as exportRetentionDays } from '@compliance/domain/exports/export';
import { addHours } from '@compliance/domain/time/dates';
import { asSystem } from '../context';
import type { Feature } from '../feature';
import { type Job, visitOrganisations } from '../jobs';
import { removeOldMail } from '../mail/mail';
import { removeExpiredIdempotencyKeys } from '../records/idempotency';
import { clearUnusedUploads } from './unused-uploads';

/** The code that creates a working file also removes it. These limits catch the files of a server that was killed. */
const workingFileLimits = [
  { area: 'incoming', maxAgeDays: 1 },
  { area: 'exports', maxAgeDays: exportRetentionDays + 1 },
  { area: 'imports', maxAgeDays: 30 },
] as const;

const housekeepingJob: Job = {
  name: 'housekeeping',
  schedule: '40 * * * *',
  async run(services) {
    const { store, files, clock } = services;
    for (const { area, maxAgeDays } of workingFileLimits) {
      await files.removeOlderThan(area, addHours(clock.now(), -24 * maxAgeDays));
    }
    await visitOrganisations(await store.directory.organisationIds(), async (orgId) => {
      await asSystem(services, orgId, removeOldMail);
      await asSystem(services, orgId, removeExpiredIdempotencyKeys);
      await asSystem(services, orgId, (work) => clearUnusedUploads(work, files));
      // Opening a snapshot links any log entries that a killed server committed but did not link.
      await store.snapshot(orgId, async () => {});
    });
  },
};

export const housekeepingFeature: Feature = { jobs: [housekeepingJob] };
