import { freeBytes } from '../byte-ownership';

const maxBlockBytes = 0xffff;

function buildBlockHeader(byteCount: number, { isFinal = false } = {}): Buffer {
  const header = Buffer.allocUnsafe(5);
  header.writeUInt8(isFinal ? 1 : 0);
  header.writeUInt16LE(byteCount, 1);
  header.writeUInt16LE(byteCount ^ 0xffff, 3);
  return header;
}

/**
 * Yields `chunks` as a DEFLATE stream without compression (RFC 1951, 3.2.4), and frees them. zlib's level 0 does the
 * same, but in buffers that `freeBytes` cannot free.
 */
export async function* encodeStoredBlocks(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  for await (const chunk of chunks) {
    const parts: Uint8Array[] = [];
    for (let offset = 0; offset < chunk.length; offset += maxBlockBytes) {
      const block = chunk.subarray(offset, offset + maxBlockBytes);
      parts.push(buildBlockHeader(block.length), block);
    }
    const blocks = Buffer.concat(parts);
    freeBytes(chunk);
    yield blocks;
  }
  yield buildBlockHeader(0, { isFinal: true });
}
