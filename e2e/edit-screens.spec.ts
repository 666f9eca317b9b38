import { approvedPolicy } from '../server/test/policies';
import { aComplaint, anIncident } from '../server/test/samples';
import { aClearance, aWorker } from '../server/test/workers';
import { checkScreen, expect, signIn, test } from './support';

/** Forms that differ from their register's form for a new record, each with a function that returns its path. */
const pathFactories = {
  'incident-edit': async ({ admin }) => `/incidents/${(await admin.create('/incidents', anIncident())).id}/edit`,
  'complaint-edit': async ({ admin }) => `/complaints/${(await admin.create('/complaints', aComplaint())).id}/edit`,
  'policy-new-version': async (provider) => `/policies/${(await approvedPolicy(provider)).id}/new-version`,
  'credential-edit': async ({ admin }) => {
    const worker = await admin.create('/workers', aWorker({ credentials: [aClearance()] }));
    return `/workers/${worker.id}/credentials/${worker.credentials[0].id}`;
  },
  'hand-in': async ({ admin }) => {
    const worker = await admin.create('/workers', aWorker({ userId: admin.id }));
    return `/workers/${worker.id}/hand-ins/new`;
  },
};

for (const [screenName, createPath] of Object.entries(pathFactories)) {
  test(`the ${screenName} form passes the accessibility checks`, async ({ page, provider }) => {
    await signIn(page, provider.admin, await createPath(provider));
    await expect(page.getByRole('textbox').first()).toBeVisible();
    await checkScreen(page, screenName);
  });
}
