import { type Document, documents } from '@compliance/domain/documents/document';
import type { FileFault, FileProblem } from '@compliance/domain/exports/export';
import { fileKeyOf } from '../../documents/commands';
import { loadAhead } from '../../records/prefetch';
import { inSlices } from '../../records/slices';
import { startFileIndex } from './file-index';
import { filePath } from './layout';
import type { PackLog } from './log';
import { type Pack, recordsLikeOneFile, recordsWithIds } from './pack';
import { readRecordBatches, splitIntoBatches } from './record-batches';

const maxListedProblemCount = 200;

/** Returns the reason why the document has no file to copy, if it has none. */
async function findAbsenceReason({ files }: Pack, document: Document): Promise<FileFault | undefined> {
  if (!document.uploadedAt) return 'awaited';
  return (await files.findPath(fileKeyOf(document))) ? undefined : 'missing';
}

/** Assigns a path to each stored file, so that pages can link to it before it is copied, and logs each document. */
export async function planFiles(pack: Pack, log: PackLog): Promise<void> {
  let fileNumber = 0;
  for await (const batch of readRecordBatches(pack, documents, splitIntoBatches(pack.survey.documentIds))) {
    const faults = await Promise.all(batch.records.map((document) => findAbsenceReason(pack, document)));
    for (const [index, document] of batch.records.entries()) {
      const fault = faults[index];
      fileNumber += 1;
      if (fault) pack.faults.set(document.id, fault);
      else pack.filePaths.set(document.id, filePath(fileNumber, document));
    }
    await log.addBatch(batch);
  }
}

/**
 * Copies the planned files of these documents, and returns the documents. An altered file is copied as it was found.
 * One that has been removed since `planFiles` fails the attempt, because pages already link to it.
 */
async function copyFiles(pack: Pack, documentIds: readonly string[]): Promise<Document[]> {
  const batch = await recordsWithIds(pack, documents, documentIds);
  const plannedFiles = batch.flatMap((document) => {
    const path = pack.filePaths.get(document.id);
    return path ? { document, path } : [];
  });
  const hashes = await pack.bag.addStoredFiles(
    plannedFiles.map(({ document, path }) => ({ key: fileKeyOf(document), path })),
  );
  for (const [index, { document }] of plannedFiles.entries()) {
    if (hashes[index] !== document.sha256) pack.faults.set(document.id, 'altered');
  }
  return batch;
}

/** Copies each planned file, checks it against the hash taken at upload, and writes the file index. */
export async function writeFiles(pack: Pack): Promise<FileProblem[]> {
  const fileIndex = startFileIndex(pack);
  const problems: FileProblem[] = [];
  for await (const batch of loadAhead(inSlices(pack.survey.documentIds), 1, (ids) => copyFiles(pack, ids))) {
    for (const { id: documentId, fileName } of batch) {
      const fault = pack.faults.get(documentId);
      if (fault && problems.length < maxListedProblemCount) problems.push({ documentId, fileName, fault });
    }
    await fileIndex.add(batch);
    pack.advance(batch.length * recordsLikeOneFile);
  }
  await fileIndex.close();
  return problems;
}
