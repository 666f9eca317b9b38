import { createHash } from 'node:crypto';
import { Problem } from '@compliance/domain/records/problem';
import type { ReceivedFile } from '../ports/file-store';
import type { Exchange } from './route';

export interface Upload {
  file: ReceivedFile;
  sizeBytes: number;
  sha256: string;
}

/**
 * Streams the request's body to the file store, refusing it as soon as it passes the limit, and hands
 * it to `use`. Whatever `use` does not keep is removed.
 */
export async function withUpload<T>(
  { services, request, bytes }: Pick<Exchange, 'services' | 'request' | 'bytes'>,
  limit: { maxBytes: number; message: string },
  use: (upload: Upload) => Promise<T>,
): Promise<T> {
  const tooLarge = () => new Problem(413, limit.message);
  if (Number(request.headers['content-length']) > limit.maxBytes) throw tooLarge();

  const hash = createHash('sha256');
  let sizeBytes = 0;
  async function* measured() {
    try {
      // The socket must outlive a refusal, or the sender would never hear it.
      for await (const chunk of bytes.iterator({ destroyOnReturn: false })) {
        sizeBytes += chunk.length;
        if (sizeBytes > limit.maxBytes) throw tooLarge();
        hash.update(chunk);
        yield chunk;
      }
    } catch (error) {
      throw bytes.errored ? new Problem(400, 'The upload was cut short. Send it again.') : error;
    } finally {
      bytes.resume();
    }
  }

  const file = await services.files.receive(measured());
  try {
    return await use({ file, sizeBytes, sha256: hash.digest('hex') });
  } finally {
    await file.discard();
  }
}
