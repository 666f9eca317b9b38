import { setTimeout } from 'node:timers/promises';
import type { Run } from '@compliance/domain/exports/run';
import type { ApiClient } from './api-client';
import type { DemoContext } from './context';

const pollIntervalMs = 100;

/** Starts the background job at `path` and waits for it, so that the simulated clock does not advance under it. */
async function runJob(client: ApiClient, path: string, body?: object): Promise<void> {
  let run = await client.post<Run>(path, body);
  while (run.status === 'queued' || run.status === 'running') {
    await setTimeout(pollIntervalMs);
    run = await client.send<Run>('GET', `${path}/${run.id}`);
  }
  if (run.status !== 'ready') throw new Error(`POST ${path} ended with status ${run.status}`);
}

/** The auditor's visit, on the day before the demo's audit finding is raised. */
export function scheduleAudit({ timeline, clients }: DemoContext): void {
  timeline.scheduleOnDay(-31, '09:40', async () => {
    const scope = { from: timeline.getDay(-365), to: timeline.getDay(-31), modules: ['policies', 'risks'] };
    await runJob(clients.auditor, '/exports', scope);
    await runJob(clients.auditor, '/integrity-checks');
  });
}
