import { fileURLToPath } from 'node:url';
import { exitWithReason } from './exit';
import { openParts } from './parts';
import { readSettings } from './settings';
import { buildServer } from './src/server';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const { host, port, tls, trustedProxies, phoneApps } = settings;
  const parts = await openParts(settings);
  // This file runs from server/dist.
  const webAppDir = fileURLToPath(new URL('../../app/dist', import.meta.url));
  const server = await buildServer({ ...parts, tls, trustedProxies, phoneApps, webAppDir, logTo: process.stdout });
  const jobs = await server.startJobs();
  const address = await server.http.listen({ host, port });
  console.log(JSON.stringify({ level: 30, time: Date.now(), msg: `Serving ${settings.publicUrl} on ${address}` }));

  const stop = async () => {
    await Promise.all([server.http.close(), jobs.stop()]);
    await parts.store.close();
  };
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop().catch(exitWithReason));
}

serve().catch(exitWithReason);
