import { Readable } from 'node:stream';
import { and, atMost, is } from '@compliance/domain/records/filter';
import { notFound, Problem } from '@compliance/domain/records/problem';
import { isId } from '@compliance/domain/records/schemas';
import type { Reading } from '../context';
import { type Job, runInEachOrganisation } from '../jobs';
import type { FileKey, FileStore } from '../ports/file-store';
import { type Import, importCommits, imports } from './tables';

/** How long an import is kept after its last change. */
export const retentionHours = 24;

export const getFileKey = (orgId: string, id: string): FileKey => ({ area: 'imports', orgId, id });

export async function writeFile(files: FileStore, orgId: string, id: string, bytes: Uint8Array): Promise<void> {
  const file = await files.receive(Readable.from([bytes]));
  await file.keepAs(getFileKey(orgId, id)).finally(file.discard);
}

const createMissingFileError = () => new Problem(410, 'This file is no longer on the server. Choose it again.');

export async function readFile(files: FileStore, orgId: string, id: string): Promise<Buffer> {
  const file = await files.open(getFileKey(orgId, id));
  if (!file) throw createMissingFileError();
  // Makes one copy of the bytes, where `buffer` of `node:stream/consumers` makes two.
  return Buffer.concat(await file.bytes.toArray());
}

export async function getFilePath(files: FileStore, orgId: string, id: string): Promise<string> {
  const path = await files.findPath(getFileKey(orgId, id));
  if (!path) throw createMissingFileError();
  return path;
}

export async function removeFiles(files: FileStore, orgId: string, ids: readonly string[]): Promise<void> {
  await Promise.all(ids.map((id) => files.remove(getFileKey(orgId, id))));
}

/** An import is visible only to the user who uploaded it. */
export async function loadImport({ tx, viewer, now }: Reading, id: string, { lock = false } = {}): Promise<Import> {
  const [stored] = isId(id) ? await tx.find(imports, { where: and(is('id', id), is('userId', viewer.id)), lock }) : [];
  if (!stored || stored.expiresAt <= now) throw notFound();
  return stored;
}

export const removeExpiredImports: Job = {
  name: 'remove-expired-imports',
  schedule: '25 * * * *',
  async run(services) {
    await runInEachOrganisation(services, async ({ tx, now }) => {
      for (const { id, previewId } of await tx.find(imports, {
        where: atMost('expiresAt', now),
        fields: ['previewId'],
      })) {
        await removeFiles(services.files, tx.orgId, [id, previewId]);
        await Promise.all([tx.remove(importCommits, is('importId', id)), tx.remove(imports, is('id', id))]);
      }
    });
  },
};
