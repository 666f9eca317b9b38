import { type MessagePort, Worker } from 'node:worker_threads';
import type { Bag } from '../../ports/bag';

// Hashing, compressing and copying are a third of a pack's work. A worker thread does them while the main one formats.

export interface BagWorkerData {
  filesDir: string;
  wallClock: string;
}

interface Request {
  id: number;
  method: keyof Bag;
  args: unknown[];
}

/** Cloning an error drops its `code`, which the server's log needs. */
type Response = { id: number } & ({ result: unknown } | { error: Error; code: unknown });

/** How far the main thread may run ahead of the worker. */
const maxUnwrittenBytes = 8 * 1024 * 1024;

const typicalLineBytes = 1000;

/** The worker allocates few objects, and frequent collections free its buffers sooner. */
const resourceLimits = { maxYoungGenerationSizeMb: 3 };

/** The worker's side: runs each request from `port` on `bag`. */
export function serveBag(port: MessagePort, bag: Bag): void {
  port.on('message', async ({ id, method, args }: Request) => {
    try {
      port.postMessage({ id, result: await Reflect.apply(bag[method], bag, args) } satisfies Response);
    } catch (thrown) {
      const error = ((thrown as Error).cause ?? thrown) as NodeJS.ErrnoException;
      port.postMessage({ id, error, code: error.code } satisfies Response);
    }
  });
}

/** Returns a function that calls a method of the worker's bag. Every call rejects once the worker has exited. */
function connectToWorker(worker: Worker) {
  const pendingCalls = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  let nextId = 0;
  let exitError: Error | undefined;
  const rejectPendingCalls = (error: Error) => {
    exitError ??= error;
    for (const { reject } of pendingCalls.values()) reject(exitError);
  };
  worker.on('error', rejectPendingCalls);
  worker.on('exit', (exitCode) => rejectPendingCalls(new Error(`The bag worker exited with code ${exitCode}.`)));
  worker.on('message', (response: Response) => {
    const call = pendingCalls.get(response.id);
    pendingCalls.delete(response.id);
    if ('error' in response) call?.reject(Object.assign(response.error, { code: response.code }));
    else call?.resolve(response.result);
  });

  return <M extends keyof Bag>(method: M, args: Parameters<Bag[M]>, transferList: ArrayBuffer[] = []) =>
    new Promise<Awaited<ReturnType<Bag[M]>>>((resolve, reject) => {
      if (exitError) throw exitError;
      const id = nextId++;
      pendingCalls.set(id, { resolve, reject });
      worker.postMessage({ id, method, args } satisfies Request, transferList);
    });
}

/** Returns a bag that a new worker thread writes. The module at `workerUrl` must call `serveBag`. */
export function startBagThread(workerUrl: URL, workerData: BagWorkerData): Bag {
  const worker = new Worker(workerUrl, { workerData, resourceLimits });
  const callWorker = connectToWorker(worker);
  let allWrites = Promise.resolve();
  let unwrittenBytes = 0;

  async function trackWrite(write: Promise<void>, byteCount: number): Promise<void> {
    unwrittenBytes += byteCount;
    allWrites = Promise.all([allWrites, write]).then(() => {
      unwrittenBytes -= byteCount;
    });
    // Prevents an unhandled rejection before a later call awaits it.
    allWrites.catch(() => {});
    if (unwrittenBytes > maxUnwrittenBytes) await allWrites;
  }

  function sendBytes(method: 'addFile' | 'appendToDraft', path: string, bytes: Uint8Array): Promise<void> {
    const { buffer, length } = bytes;
    // A small Buffer is a view of a shared pool, which must be copied instead.
    const transferList = length === buffer.byteLength ? [buffer as ArrayBuffer] : [];
    return trackWrite(callWorker(method, [path, bytes], transferList), length);
  }

  return {
    addFile: (path, bytes) => sendBytes('addFile', path, bytes),
    appendToDraft: (path, bytes) => sendBytes('appendToDraft', path, bytes),
    appendJsonLines: (path, values) =>
      trackWrite(callWorker('appendJsonLines', [path, values]), values.length * typicalLineBytes),
    addStoredFiles: (storedFiles) => callWorker('addStoredFiles', [storedFiles]),
    closeDraft: (path, options) => callWorker('closeDraft', [path, options]),
    finish: (tags) => allWrites.then(() => callWorker('finish', [tags])),
    keepAs: (key) => callWorker('keepAs', [key]),
    dispose: () => callWorker('dispose', []).finally(() => worker.terminate()),
  };
}
