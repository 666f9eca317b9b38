import { createHash } from 'node:crypto';
import { documents } from '@compliance/domain/documents/document';
import { and, isNot, notDeleted } from '@compliance/domain/records/filter';
import { fileKeyOf } from '../documents/commands';
import { inBatches } from '../records/list';
import type { Examination } from './examination';

/** A deleted document is an unused upload, whose file housekeeping can remove at any time. */
export const arrived = and(isNot('uploadedAt', null), notDeleted);

/** A file takes about as long to check as this many entries. */
export const entriesLikeOneFile = 50;

export async function sha256Of(bytes: AsyncIterable<Buffer>): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of bytes) hash.update(chunk);
  return hash.digest('hex');
}

export async function checkFiles({ tx, files, found, advance }: Examination): Promise<void> {
  for await (const batch of inBatches(tx, documents, { where: arrived })) {
    for (const document of batch) {
      const place = { register: documents.name, recordId: document.id };
      const stored = await files.open(fileKeyOf(document));
      if (!stored) found({ ...place, problem: 'Its file is missing from storage.' });
      else if ((await sha256Of(stored.bytes)) !== document.sha256)
        found({ ...place, problem: 'Its file no longer matches its SHA-256.' });
      advance(entriesLikeOneFile);
    }
  }
}
