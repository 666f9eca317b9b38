import { createHash } from 'node:crypto';
import { isUint8Array } from 'node:util/types';
import { documents } from '@compliance/domain/documents/document';
import { and, isNot, notDeleted } from '@compliance/domain/records/filter';
import { fileKeyOf } from '../documents/commands';
import { type FileContent, readFiles } from '../documents/read-files';
import { inBatches } from '../records/list';
import type { Examination } from './examination';

/** A deleted document is an unused upload, whose file housekeeping can remove at any time. */
export const arrived = and(isNot('uploadedAt', null), notDeleted);

/** A file takes about as long to check as this many entries. */
export const entriesLikeOneFile = 50;

export async function sha256Of(bytes: FileContent): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of isUint8Array(bytes) ? [bytes] : bytes) hash.update(chunk);
  return hash.digest('hex');
}

export async function checkFiles({ tx, files, found, advance }: Examination): Promise<void> {
  for await (const batch of inBatches(tx, documents, { where: arrived })) {
    for await (const { item: document, content } of readFiles(files, batch, fileKeyOf)) {
      const subject = { register: documents.name, recordId: document.id };
      if (!content) found({ ...subject, problem: 'Its file is missing from storage.' });
      else if ((await sha256Of(content)) !== document.sha256)
        found({ ...subject, problem: 'Its file no longer matches its SHA-256.' });
      advance(entriesLikeOneFile);
    }
  }
}
