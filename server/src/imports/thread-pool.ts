import { Problem, unavailable } from '@compliance/domain/records/problem';
import { Piscina } from 'piscina';
import type { Services } from '../services';
import type { Preview, PreviewRequest, PreviewResponse } from './worker';

const maxHeapMegabytes = 1024;
const maxThreadCount = 2;
const maxQueueSize = 8;
const timeoutMs = 120_000;

/** Long enough to keep a thread between one correction and the next. */
const idleTimeoutMs = 60_000;

const pools = new WeakMap<Services, Piscina<PreviewRequest, PreviewResponse>>();

function createPool(services: Services) {
  const { importWorkerUrl = new URL('import-worker.js', import.meta.url) } = services;
  const pool = new Piscina<PreviewRequest, PreviewResponse>({
    filename: importWorkerUrl.href,
    minThreads: 0,
    maxThreads: maxThreadCount,
    idleTimeout: idleTimeoutMs,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes },
  });
  // A thread that fails outside a task, as while it starts, would otherwise end the process. This fails its queue instead.
  pool.on('error', () => {
    if (pools.get(services) === pool) pools.delete(services);
    void pool.destroy();
  });
  pools.set(services, pool);
  return pool;
}

/** Parses and matches a file in a worker thread, under a heap limit and a timeout. */
export async function runPreview(services: Services, request: PreviewRequest): Promise<Preview> {
  const pool = pools.get(services) ?? createPool(services);
  if (pool.queueSize >= maxQueueSize) throw unavailable();
  const response = await pool
    .run(request, { signal: AbortSignal.timeout(timeoutMs) })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.name !== 'AbortError') throw error;
      throw new Problem(413, 'This file is too complex to read. Save the sheet as CSV, or split it, and try again.');
    });
  if ('preview' in response) return response.preview;
  const { status, message, extras } = response.problem;
  throw new Problem(status, message, extras);
}

export const closeThreadPool = async (services: Services) => pools.get(services)?.destroy();
