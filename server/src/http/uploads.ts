import { createHash } from 'node:crypto';
import { Problem } from '@compliance/domain/records/problem';
import type { ReceivedFile } from '../ports/file-store';
import type { Exchange } from './route';

export interface Upload {
  file: ReceivedFile;
  sizeBytes: number;
  sha256: string;
}

interface BodyLimit {
  maxBytes: number;
  message: string;
}

/** Yields the request body, and throws a 413 with `message` as soon as it exceeds `maxBytes`. */
export async function* limitBody(
  { request, bytes }: Pick<Exchange, 'request' | 'bytes'>,
  { maxBytes, message }: BodyLimit,
): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes) throw new Problem(413, message);
  let sizeBytes = 0;
  try {
    // The socket must stay open, or the client would not receive the error response.
    for await (const chunk of bytes.iterator({ destroyOnReturn: false })) {
      sizeBytes += chunk.length;
      if (sizeBytes > maxBytes) throw new Problem(413, message);
      yield chunk;
    }
  } catch (error) {
    throw bytes.errored ? new Problem(400, 'The upload was cut short. Send it again.') : error;
  } finally {
    bytes.resume();
  }
}

/**
 * Streams the request's body to the file store, refusing it as soon as it passes the limit, and hands
 * it to `use`. Whatever `use` does not keep is removed.
 */
export async function withUpload<T>(
  { services, request, bytes }: Pick<Exchange, 'services' | 'request' | 'bytes'>,
  limit: BodyLimit,
  use: (upload: Upload) => Promise<T>,
): Promise<T> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* measureBody() {
    for await (const chunk of limitBody({ request, bytes }, limit)) {
      sizeBytes += chunk.length;
      hash.update(chunk);
      yield chunk;
    }
  }

  const file = await services.files.receive(measureBody());
  try {
    return await use({ file, sizeBytes, sha256: hash.digest('hex') });
  } finally {
    await file.discard();
  }
}
