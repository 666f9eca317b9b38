import { randomUUID } from 'node:crypto';
import { type Document, documents } from '@compliance/domain/documents/document';
import { ensureExtension } from '@compliance/domain/documents/extensions';
import { type DocumentInput, fileMessages, fileProblem, isAllowedType } from '@compliance/domain/documents/inputs';
import { requirePermission } from '@compliance/domain/records/access';
import { and, type Filter, is } from '@compliance/domain/records/filter';
import { invalid, notFound, Problem } from '@compliance/domain/records/problem';
import { isId } from '@compliance/domain/records/schemas';
import { fileTypeFromStream } from 'file-type';
import type { Context } from '../context';
import type { Upload } from '../http/uploads';
import type { FileKey, ReceivedFile } from '../ports/file-store';
import { findByClientId } from '../records/client-ids';
import { create, save } from '../records/save';

export const fileKeyOf = ({ orgId, storageKey }: Pick<Document, 'orgId' | 'storageKey'>): FileKey => ({
  area: 'documents',
  orgId,
  id: storageKey,
});

export const noFileFields = { uploadedAt: null, sha256: null };

export async function announceDocument(ctx: Context, input: DocumentInput): Promise<Document> {
  requirePermission(ctx.viewer, 'create', documents);
  const problem = fileProblem(input);
  if (problem) throw invalid(problem.field, problem.message);
  const mimeType = input.mimeType as Document['mimeType'];
  const sent = await findByClientId(ctx, documents, 'uploadedBy', input.clientId);
  // Housekeeping deleted it as unused. The client still has the bytes, and uploads them again.
  if (sent?.deletedAt) return save(ctx, documents, sent, { ...sent, ...noFileFields, deletedAt: null });
  return sent ?? create(ctx, documents, { ...input, mimeType, storageKey: randomUUID(), uploadedBy: ctx.viewer.id });
}

export async function loadByStorageKey(
  { tx }: Context,
  storageKey: string,
  within: Filter,
  lock = false,
): Promise<Document> {
  const where = and(is('storageKey', storageKey), within);
  const [document] = isId(storageKey) ? await tx.find(documents, { where, lock }) : [];
  if (!document) throw notFound();
  return document;
}

/** Only the one who announced a document may send its bytes, whatever has become of the record that holds it. */
export const loadAnnounced = (ctx: Context, storageKey: string, lock = false) =>
  loadByStorageKey(ctx, storageKey, is('uploadedBy', ctx.viewer.id), lock);

/** A file's type as its content shows it, whatever its name or sender claimed. */
export async function typeOfContent(file: ReceivedFile): Promise<Document['mimeType']> {
  const bytes = file.read();
  // A file that the library cannot make out is as unwelcome as one of the wrong type.
  const found = await fileTypeFromStream(bytes).catch(() => undefined);
  bytes.destroy();
  if (!found || !isAllowedType(found.mime)) throw new Problem(415, fileMessages.wrongType);
  return found.mime;
}

/** Takes a document's bytes, once. The same bytes again are answered as the first time. */
export async function acceptBytes(
  ctx: Context,
  storageKey: string,
  { file, sizeBytes, sha256 }: Upload,
  mimeType: Document['mimeType'],
): Promise<Document> {
  const before = await loadAnnounced(ctx, storageKey, true);
  if (before.sha256 === sha256) return before;
  if (before.sha256) throw new Problem(409, 'This document already has its file, which cannot be replaced.');
  if (sizeBytes !== before.sizeBytes) {
    throw invalid('sizeBytes', `The file was announced as ${before.sizeBytes} bytes, but ${sizeBytes} arrived.`);
  }
  await file.keepAs(fileKeyOf(before));
  const fileName = ensureExtension(before.fileName, mimeType);
  return save(ctx, documents, before, { ...before, fileName, mimeType, sha256, uploadedAt: ctx.now });
}
