import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';

/** Measures a file's content for the ZIP and for the bag's manifest. */
export class Checksums {
  crc = 0;
  sizeBytes = 0;
  private readonly hash = createHash('sha256');

  addChunk(chunk: Uint8Array): void {
    // On Node 20, crc32 returns 0 for an empty array that has no memory, such as a cloned one.
    if (chunk.length === 0) return;
    this.crc = crc32(chunk, this.crc);
    this.sizeBytes += chunk.length;
    this.hash.update(chunk);
  }

  /** Can be called once, after the last chunk. */
  finishSha256(): string {
    return this.hash.digest('hex');
  }
}
