import type { FileHandle } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { callbackify } from 'node:util';

const writeBufferBytes = 1024 * 1024;

/**
 * Without periodic flushes, the kernel writes a large file in bursts of up to a gigabyte, and every other `fsync` on the disk, such
 * as a commit's, waits behind them.
 */
const syncIntervalBytes = 16 * 1024 * 1024;

async function writeChunks(file: FileHandle, chunks: Buffer[]): Promise<number> {
  const byteCount = chunks.reduce((sum, { length }) => sum + length, 0);
  const { bytesWritten } = await file.writev(chunks);
  // A write is cut short when the volume fills up. `appendFile` writes the rest or rejects with the cause.
  if (bytesWritten < byteCount) await file.appendFile(Buffer.concat(chunks).subarray(bytesWritten));
  return byteCount;
}

/** Returns a stream that appends to `file`, and passes each chunk to `onWritten` once it no longer needs it. */
export function createFileWriter(file: FileHandle, onWritten?: (chunk: Uint8Array) => void): Writable {
  let unsyncedBytes = 0;
  return new Writable({
    highWaterMark: writeBufferBytes,
    writev: callbackify(async (writes: { chunk: Buffer }[]) => {
      const chunks = writes.map(({ chunk }) => chunk);
      unsyncedBytes += await writeChunks(file, chunks);
      for (const chunk of chunks) onWritten?.(chunk);
      if (unsyncedBytes < syncIntervalBytes) return;
      await file.datasync();
      unsyncedBytes = 0;
    }),
  });
}
