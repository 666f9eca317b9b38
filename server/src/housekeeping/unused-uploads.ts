import { type Document, documents, unusedUploadRetentionDays } from '@compliance/domain/documents/document';
import { documentHolders } from '@compliance/domain/documents/holders';
import { and, below, type Filter, isNot, not, notDeleted, related } from '@compliance/domain/records/filter';
import { addHours } from '@compliance/domain/time/dates';
import type { Work } from '../context';
import { fileKeyOf, noFileFields } from '../documents/commands';
import type { FileStore } from '../ports/file-store';
import { saveAll } from '../records/save';

/** Exceeds the duration of any request, integrity check or backup that read the document before its deletion. */
const gracePeriodDays = 7;

const batchSize = 1000;

const isReferenced = related('id', documentHolders, 'documentId');

async function updateDocuments(work: Work, where: Filter, changes: Partial<Document>, reason: string) {
  const matches = await work.tx.find(documents, { where, limit: batchSize, lock: true });
  const updates = matches.map((before) => ({ before, after: { ...before, ...changes }, particulars: { reason } }));
  return saveAll(work, documents, updates);
}

/**
 * Soft-deletes each uploaded document that no record has ever referenced, and removes its file `gracePeriodDays` later.
 * Both steps are logged. A document that was announced but has no bytes is kept, because a phone can still send them.
 */
export async function clearUnusedUploads(work: Work, files: FileStore): Promise<void> {
  const retentionCutoff = addHours(work.now, -24 * unusedUploadRetentionDays);
  const graceCutoff = addHours(work.now, -24 * gracePeriodDays);
  const reason = `No record named it within ${unusedUploadRetentionDays} days`;

  // A request can reference a document while the previous run is deleting it.
  const deletedInRace = and(not(notDeleted), isReferenced);
  await updateDocuments(work, deletedInRace, { deletedAt: null }, 'A record named it as it was being deleted');

  const expired = and(notDeleted, below('uploadedAt', retentionCutoff), not(isReferenced));
  await updateDocuments(work, expired, { deletedAt: work.now }, reason);

  const removable = and(below('deletedAt', graceCutoff), isNot('uploadedAt', null), not(isReferenced));
  for (const document of await updateDocuments(work, removable, noFileFields, reason)) {
    await files.remove(fileKeyOf(document));
  }
}
