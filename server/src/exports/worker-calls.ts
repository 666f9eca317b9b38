import type { MessagePort, Worker } from 'node:worker_threads';
import { listTransferables } from './byte-ownership';

type AsyncMethods<T> = Record<keyof T, (...args: never[]) => Promise<unknown>>;

interface Request<T> {
  id: number;
  method: keyof T;
  args: unknown[];
}

/** Cloning an error drops its `code`, which the server's log needs. */
type Response = { id: number } & ({ result: unknown } | { error: Error; code: unknown });

/** The worker's side: runs each request from `port` on `target`. A result's byte arrays are transferred. */
export function serveCalls<T extends AsyncMethods<T>>(port: MessagePort, target: T): void {
  port.on('message', async ({ id, method, args }: Request<T>) => {
    try {
      const result: unknown = await Reflect.apply(target[method], target, args);
      port.postMessage({ id, result } satisfies Response, listTransferables(Object.values(result ?? {})));
    } catch (thrown) {
      const error = ((thrown as Error).cause ?? thrown) as NodeJS.ErrnoException;
      port.postMessage({ id, error, code: error.code } satisfies Response);
    }
  });
}

/**
 * Returns a function that calls a method of the object that `worker` serves. Byte arrays in `args` are transferred.
 * Every call rejects once the worker has exited.
 */
export function connectToWorker<T extends AsyncMethods<T>>(worker: Worker) {
  const pendingCalls = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  let nextId = 0;
  let exitError: Error | undefined;
  const rejectPendingCalls = (error: Error) => {
    exitError ??= error;
    for (const { reject } of pendingCalls.values()) reject(exitError);
  };
  worker.on('error', rejectPendingCalls);
  worker.on('exit', (exitCode) => rejectPendingCalls(new Error(`The worker thread exited with code ${exitCode}.`)));
  worker.on('message', (response: Response) => {
    const call = pendingCalls.get(response.id);
    pendingCalls.delete(response.id);
    if ('error' in response) call?.reject(Object.assign(response.error, { code: response.code }));
    else call?.resolve(response.result);
  });

  return <M extends keyof T>(method: M, ...args: Parameters<T[M]>) =>
    new Promise<Awaited<ReturnType<T[M]>>>((resolve, reject) => {
      if (exitError) throw exitError;
      const id = nextId++;
      pendingCalls.set(id, { resolve, reject });
      worker.postMessage({ id, method, args } satisfies Request<T>, listTransferables(args));
    });
}
