import { atMost } from '@compliance/domain/records/filter';
import type { Feature } from '../feature';
import { type Job, runInEachOrganisation } from '../jobs';
import { authRoutes } from './auth-routes';
import { withdrawCodes } from './codes';
import { ownRoutes } from './own-routes';
import { signIns } from './sign-ins';

/** Nothing relies on this for safety: whatever it removes has already stopped working. */
const sweepAccounts: Job = {
  name: 'sweep-accounts',
  schedule: '17 * * * *',
  async run(services) {
    await services.store.directory.sweep(services.clock.now());
    await runInEachOrganisation(services, async (work) => {
      const expired = atMost('expiresAt', work.now);
      await withdrawCodes(work, expired);
      await work.tx.remove(signIns, expired);
    });
  },
};

export const accountsFeature: Feature = { routes: [...authRoutes, ...ownRoutes], jobs: [sweepAccounts] };
