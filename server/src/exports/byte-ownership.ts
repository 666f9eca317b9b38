import { MessageChannel } from 'node:worker_threads';

/** Returns the memory of each byte array in `values`. Omits a partial view, such as a small Buffer from the shared pool. */
export const listTransferables = (values: readonly unknown[]) =>
  values.flatMap((value) =>
    value instanceof Uint8Array && value.length > 0 && value.length === value.buffer.byteLength
      ? (value.buffer as ArrayBuffer)
      : [],
  );

const closedPort = new MessageChannel().port1;
closedPort.close();

/**
 * Frees `bytes` now, which leaves it empty. V8 otherwise starts a full garbage collection for every few megabytes of
 * dead buffers. This is `ArrayBuffer.prototype.transfer(0)`, which Node 20 lacks.
 */
export function freeBytes(bytes: Uint8Array): void {
  closedPort.postMessage(null, listTransferables([bytes]));
}
