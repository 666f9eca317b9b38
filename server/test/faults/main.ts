import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { Cluster } from '../deployment/cluster';
import { Deployment } from '../deployment/deployment';
import { waitUntil } from '../wait';
import { checks } from './checks';
import { faultKinds, planFaults } from './faults';
import { mountVolume } from './volume';
import { Workload } from './workload';

// Injects faults into two production-built servers under load, then checks what they stored. See docs/reliability.md.

const { values: options } = parseArgs({
  options: { count: { type: 'string', default: '12' }, seed: { type: 'string', default: '1' } },
});
const faults = planFaults(Number(options.count), Number(options.seed));

const healthyIntervalMs = 1000;
const cleanupSteps = [];

const formatSeconds = (durationMs) => `${(durationMs / 1000).toFixed(1)} s`;

async function startSystem() {
  const volume = await mountVolume(64 + 6 * faults.length);
  cleanupSteps.push(() => volume.unmount());
  const cluster = await Cluster.create();
  cleanupSteps.push(() => cluster.destroy());
  const DATABASE_URL = await cluster.createDatabase('compliance');
  const deployment = await Deployment.create({ DATABASE_URL, FILES_DIR: volume.directory });
  cleanupSteps.push(
    () => deployment.destroy(),
    () => cluster.unfreeze(),
  );
  await deployment.startServers(2);
  const provider = await deployment.createProvider();
  return { volume, cluster, deployment, provider, mailServer: deployment.mailServer, workload: new Workload(provider) };
}

async function cleanUp() {
  while (cleanupSteps.length > 0) await cleanupSteps.pop()();
}

/** Waits until both servers are ready and another upload has been acknowledged. */
async function waitForRecovery({ deployment, workload }) {
  const uploadCount = workload.acknowledged.uploads.length;
  for (const server of deployment.servers) {
    if (!server.isRunning) throw new Error(`A server exited: ${JSON.stringify(server.logEntries.at(-1))}`);
    await waitUntil(async () => (await fetch(`${server.url}/health/ready`)).ok);
  }
  await waitUntil(() => workload.acknowledged.uploads.length > uploadCount);
}

/** Returns the time from the end of the repair to recovery, in milliseconds. */
async function runFault(system, { kind, serverIndex, durationMs }) {
  const targets = { ...system, server: system.deployment.servers[serverIndex] };
  await kind.inject(targets);
  await setTimeout(durationMs);
  await kind.repair(targets);
  const repairedAt = performance.now();
  await waitForRecovery(system);
  return performance.now() - repairedAt;
}

function printStatistics({ workload, mailServer }, results) {
  for (const kind of faultKinds) {
    const recoveryTimes = results.filter((result) => result.kind === kind).map(({ recoveryMs }) => recoveryMs);
    const slowestRecovery = formatSeconds(Math.max(0, ...recoveryTimes));
    console.log(`${kind.name}: ${recoveryTimes.length} faults, slowest recovery ${slowestRecovery}`);
  }
  for (const [kind, writes] of Object.entries(workload.acknowledged))
    console.log(`Acknowledged ${kind}: ${writes.length}`);
  console.log(`Responses by status: ${JSON.stringify(workload.statusCounts)}`);
  const messageCount = new Set(mailServer.messages.map(({ messageId }) => messageId)).size;
  console.log(`E-mails: ${messageCount}, repeated deliveries: ${mailServer.messages.length - messageCount}`);
}

async function runChecks(system) {
  let failedCount = 0;
  for (const [name, findViolations] of Object.entries(checks)) {
    const violations = await findViolations(system);
    console.log(violations.length === 0 ? `ok: ${name}` : `FAILED (${violations.length} violations): ${name}`);
    for (const violation of violations.slice(0, 10)) console.log(`  ${violation}`);
    if (violations.length > 0) failedCount += 1;
  }
  console.log(`${Object.keys(checks).length - failedCount} passed, ${failedCount} failed`);
  return failedCount;
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => cleanUp().finally(() => process.exit(1)));

try {
  const system = await startSystem();
  system.workload.start();
  await waitForRecovery(system);
  const results = [];
  for (const [index, fault] of faults.entries()) {
    await setTimeout(healthyIntervalMs);
    const recoveryMs = await runFault(system, fault);
    results.push({ kind: fault.kind, recoveryMs });
    const description = `${fault.kind.name} for ${formatSeconds(fault.durationMs)}`;
    console.log(`${index + 1}/${faults.length} ${description}, recovered in ${formatSeconds(recoveryMs)}`);
  }
  await system.workload.stop();
  await system.deployment.waitForEmptyQueue({ timeoutMs: 600_000, intervalMs: 1000 });
  printStatistics(system, results);
  process.exitCode = (await runChecks(system)) === 0 ? 0 : 1;
} finally {
  await cleanUp();
}
