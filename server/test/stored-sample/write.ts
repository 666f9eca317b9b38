import { copyFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deletionRequests } from '@compliance/domain/deletion-requests/deletion-request';
import { documents } from '@compliance/domain/documents/document';
import { modules } from '@compliance/domain/modules';
import { pick } from '@compliance/domain/records/input';
import { users } from '@compliance/domain/users/user';
import { version } from '../../../package.json';
import { appCode } from '../accounts';
import { Cluster } from '../deployment/cluster';
import { Deployment } from '../deployment/deployment';
import { anIncident } from '../samples';
import { waitUntil } from '../wait';
import { seedRecords } from './seed';

// Writes this version's stored sample, which server/stored-sample.long.test.ts opens in every later version.

const outputDirectory = join('server/test/fixtures', `backup-${version}`);

/** Returns the stored fields of every record, by URL path. Computed fields are omitted, since they depend on the date. */
async function readRecords(deployment, { id: orgId, admin }) {
  const recordsByPath = {};
  for (const register of [...modules, documents, users, deletionRequests]) {
    const rows = await deployment.parts.store.transaction(orgId, (tx) => tx.find(register));
    if (rows.length === 0) throw new Error(`seedRecords creates no record in the register "${register.name}".`);
    for (const { id } of rows) {
      const path = `/${register.name}/${id}`;
      recordsByPath[path] = pick(await admin.read(path), Object.keys(register.fields));
    }
  }
  return recordsByPath;
}

async function enrolAuthenticator(user) {
  const { secret } = await user.create('/me/authenticator');
  await user.create('/me/authenticator/confirm', { authenticatorCode: appCode(secret, new Date().toISOString()) });
  return secret;
}

/** Returns the path of a new audit pack on the volume. */
async function buildAuditPack(deployment, { id: orgId, admin }) {
  const tomorrow = new Date(Date.now() + 24 * 3_600_000).toISOString().slice(0, 10);
  const { id } = await admin.create('/exports', { from: '2027-01-01', to: tomorrow, modules: ['incidents'] });
  await waitUntil(async () => (await admin.read(`/exports/${id}`)).status === 'ready');
  return join(deployment.env.FILES_DIR, 'exports', orgId, id);
}

/** Makes the queued job due, and any authenticator code unused, whatever the clock of the machine that opens the sample. */
const resetTimers = (deployment) =>
  deployment.queryAsOwner(`UPDATE authenticators SET last_step = 0;
    SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => '2000-01-01')`);

async function writeSample(deployment) {
  await deployment.startServers(1);
  const provider = await deployment.createProvider();
  await seedRecords(provider);
  const authenticatorSecret = await enrolAuthenticator(provider.admin);
  const packPath = await buildAuditPack(deployment, provider);

  // Leaves an unsent e-mail and its job in the sample.
  await deployment.mailServer.stop();
  const { reference } = await provider.staff.create('/incidents', anIncident({ reportable: true }));

  const sample = {
    secretKey: deployment.env.SECRET_KEY,
    admin: { ...pick(provider.admin, ['email', 'password']), authenticatorSecret },
    unsentMailReference: reference,
    recordsByPath: await readRecords(deployment, provider),
  };
  await deployment.servers[0].stop('SIGTERM');
  await resetTimers(deployment);

  await rm(outputDirectory, { recursive: true, force: true });
  const { exitCode, output } = await deployment.runAdmin(['backup', outputDirectory]);
  if (exitCode !== 0) throw new Error(output);
  await copyFile(packPath, join(outputDirectory, 'audit-pack.zip'));
  await writeFile(join(outputDirectory, 'sample.json'), `${JSON.stringify(sample, null, 2)}\n`);
  console.log(`Wrote ${outputDirectory}`);
}

const cluster = await Cluster.create();
const deployment = await Deployment.create({
  DATABASE_URL: await cluster.createDatabase('compliance'),
  SECRET_KEY: 'this key protects only the stored sample',
});
try {
  await writeSample(deployment);
} finally {
  await deployment.destroy();
  await cluster.destroy();
}
