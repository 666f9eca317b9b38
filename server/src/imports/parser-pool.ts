import { Problem, unavailable } from '@compliance/domain/records/problem';
import { Tinypool } from 'tinypool';
import type { Services } from '../services';
import type { PreviewRequest, PreviewResponse, PreviewResult } from './worker';

// Files are parsed in child processes. Unlike a thread, a process returns all of its memory when it exits, and
// cannot end the server by exhausting it.

const maxHeapMegabytes = 1024;
/** Parsing allocates many short-lived strings, which Node 20's default of 16 MB collects too often. */
const semiSpaceMegabytes = 64;
const maxProcessCount = 2;
const maxQueueSize = 8;
const timeoutMs = 120_000;

/** Long enough to keep a process between one correction and the next. */
const idleTimeoutMs = 60_000;

const pools = new WeakMap<Services, Tinypool>();
const parserStarts = new WeakMap<Services, Promise<unknown>>();

function createPool(services: Services): Tinypool {
  const pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: maxProcessCount,
    idleTimeout: idleTimeoutMs,
    execArgv: [
      `--max-old-space-size=${maxHeapMegabytes}`,
      `--min-semi-space-size=${semiSpaceMegabytes}`,
      `--max-semi-space-size=${semiSpaceMegabytes}`,
    ],
    env: {},
  });
  // A process that exits outside a task would otherwise raise an unhandled error. The pool replaces it on demand.
  pool.on('error', () => {});
  pools.set(services, pool);
  return pool;
}

/** V8 aborts a process that exceeds its heap limit, which the pool reports only by this message. */
const isLimitError = ({ name, message }: Error) => name === 'AbortError' || message === 'Worker exited unexpectedly';

/** Calls the export `name` of the worker module in a child process, under a heap limit and a timeout. */
async function runTask<T>(services: Services, name: 'default' | 'preloadParser', argument: unknown): Promise<T> {
  const { importWorkerUrl = new URL('import-worker.js', import.meta.url) } = services;
  const pool = pools.get(services) ?? createPool(services);
  if (pool.queueSize >= maxQueueSize) throw unavailable();
  return pool.run(argument, { filename: importWorkerUrl.href, name, signal: AbortSignal.timeout(timeoutMs) });
}

/**
 * Starts a parser process unless one exists, and resolves once it is ready. It never rejects, because `runPreview`
 * reports the same failure.
 */
export async function startParser(services: Services, fileName: string): Promise<void> {
  if (!pools.get(services)?.threads.length) {
    const start = runTask(services, 'preloadParser', fileName).catch(() => {});
    parserStarts.set(services, start);
  }
  await parserStarts.get(services);
}

/** Parses and matches the file at `filePath`, which the server itself never holds in memory. */
export async function runPreview(
  services: Services,
  filePath: string,
  request: PreviewRequest,
): Promise<PreviewResult> {
  const response = await runTask<PreviewResponse>(services, 'default', { ...request, filePath }).catch(
    (error: Error) => {
      if (!isLimitError(error)) throw error;
      throw new Problem(413, 'This file is too complex to read. Save the sheet as CSV, or split it, and try again.');
    },
  );
  if ('preview' in response) return response.preview;
  const { status, message, extras } = response.problem;
  throw new Problem(status, message, extras);
}

export const closeParserPool = async (services: Services) => pools.get(services)?.destroy();
