import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { exitWithReason } from './exit';
import { openParts } from './parts';
import { readSettings } from './settings';
import { describeFailure } from './src/failure';
import { createMetricsServer } from './src/http/metrics';
import { buildServer } from './src/server';

/** Work still in flight after this is abandoned: clients retry, and another server takes over the jobs. */
const shutdownTimeoutMs = 20_000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { host, port, tls, trustedProxies, phoneApps, requestsPerMinute, metrics, drainMs } = settings;
  const parts = await openParts(settings);
  // This file runs from server/dist.
  const webAppDir = fileURLToPath(new URL('../../app/dist', import.meta.url));
  const options = { tls, trustedProxies, phoneApps, requestsPerMinute, webAppDir, logTo: process.stdout };
  const server = await buildServer({ ...parts, ...options });
  const log = server.http.log.child({}, { level: 'info' });

  // Node's default handler prints the error's message, which can quote a record.
  process.on('uncaughtException', (error) => {
    log.fatal({ failure: describeFailure(error) }, 'The server crashed');
    process.exit(1);
  });

  if (metrics) await createMetricsServer(server.http, parts).listen(metrics);
  const address = await server.http.listen({ host, port });
  const jobs = await server.startJobs();
  const stopSignalReceived = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info(`Serving ${settings.publicUrl} on ${address}`);

  await stopSignalReceived;
  const stopServer = async () => {
    await Promise.all([server.drainRequests(drainMs), jobs.stop()]);
    await parts.store.close();
    return 'Stopped';
  };
  log.info(await Promise.race([stopServer(), setTimeout(drainMs + shutdownTimeoutMs, 'Stopped with work in flight')]));
}

serve().then(() => process.exit(), exitWithReason);
