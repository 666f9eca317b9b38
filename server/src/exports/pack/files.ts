import { type Document, documents } from '@compliance/domain/documents/document';
import type { FileFault, FileProblem } from '@compliance/domain/exports/export';
import { fileKeyOf } from '../../documents/commands';
import { type DocumentFile, readDocumentFiles } from '../../documents/read-files';
import { startFileIndex } from './file-index';
import { filePath } from './layout';
import type { PackLog } from './log';
import { inSlices, type Pack, recordsLikeOneFile, recordsWithIds } from './pack';
import { readRecordBatches } from './record-batches';

const maxListedProblemCount = 200;

/** Returns the reason why the document has no file to copy, if it has none. */
async function findAbsenceReason({ files }: Pack, document: Document): Promise<FileFault | undefined> {
  if (!document.uploadedAt) return 'awaited';
  return (await files.findPath(fileKeyOf(document))) ? undefined : 'missing';
}

/** Assigns a path to each stored file, so that pages can link to it before it is copied, and logs each document. */
export async function planFiles(pack: Pack, log: PackLog): Promise<void> {
  let fileNumber = 0;
  for await (const batch of readRecordBatches(pack, documents, inSlices(pack.survey.documentIds))) {
    const faults = await Promise.all(batch.records.map((document) => findAbsenceReason(pack, document)));
    for (const [index, document] of batch.records.entries()) {
      const fault = faults[index];
      fileNumber += 1;
      if (fault) pack.faults.set(document.id, fault);
      else pack.filePaths.set(document.id, filePath(fileNumber, document));
      log.add(documents, batch.buildDossier(document), batch);
    }
    await log.flush();
  }
}

/** An altered file is copied as it was found. */
async function copyFile({ bag, filePaths, faults }: Pack, { document, content }: DocumentFile): Promise<void> {
  const path = filePaths.get(document.id);
  if (!path) return;
  // Pages already link to the file. The next attempt reports it as missing.
  if (!content) throw new Error(`The file of document ${document.id} was removed from storage during the export.`);
  const sha256 = await bag.add(path, content, { store: true });
  if (sha256 !== document.sha256) faults.set(document.id, 'altered');
}

/** Copies each planned file, checks it against the hash taken at upload, and writes the file index. */
export async function writeFiles(pack: Pack): Promise<FileProblem[]> {
  const fileIndex = startFileIndex(pack);
  const problems: FileProblem[] = [];
  for (const ids of inSlices(pack.survey.documentIds)) {
    const batch = await recordsWithIds(pack, documents, ids);
    for await (const file of readDocumentFiles(pack.files, batch)) {
      await copyFile(pack, file);
      const { id: documentId, fileName } = file.document;
      const fault = pack.faults.get(documentId);
      if (fault && problems.length < maxListedProblemCount) problems.push({ documentId, fileName, fault });
      pack.advance(recordsLikeOneFile);
    }
    await fileIndex.add(batch);
  }
  await fileIndex.close();
  return problems;
}
