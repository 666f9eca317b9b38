import { type Document, documents } from '@compliance/domain/documents/document';
import { type DocumentHolder, documentHolders } from '@compliance/domain/documents/holders';
import type { Naming } from '@compliance/domain/exports/columns';
import { asText, csvHead, csvRow, localTime } from '@compliance/domain/exports/csv';
import { type FileFault, type FileProblem, fileFaults, fileNoun } from '@compliance/domain/exports/export';
import { oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { counted, formatBytes } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import { type DocumentFile, readDocumentFiles } from '../../documents/read-files';
import { aside, type Cell, type Phrase, paragraph } from '../../pdf/blocks';
import { loadAhead } from '../../records/prefetch';
import { groupedBy } from '../dossiers';
import { longTable } from './html';
import { filePath, paths } from './layout';
import { loadRecordBatch, type PackLog } from './log';
import { inSlices, type Pack, recordsLikeOneFile, recordsWithIds } from './pack';

const mostProblemsListed = 200;

const headings = [
  'Path',
  'Original name',
  'Used by',
  'Used by ID',
  'Uploaded by',
  'Uploaded by ID',
  'Uploaded',
  'Size in bytes',
  'SHA-256',
  'Expiry date',
  'Problem',
  'Document ID',
];

/** Copies the document's file into the bag, and returns its fault, if any. An altered file is copied as it was found. */
async function copyFile(
  { bag, filePaths }: Pack,
  { document, content }: DocumentFile,
  path: string,
): Promise<FileFault | undefined> {
  if (!document.uploadedAt) return 'awaited';
  if (!content) return 'missing';
  const sha256 = await bag.add(path, content, { store: true });
  filePaths.set(document.id, path);
  return sha256 === document.sha256 ? undefined : 'altered';
}

/** A file's name as a link, with anything that is wrong with it. */
export function fileLink({ hrefOf, faults }: Pack, { id, fileName }: Document): Phrase[] {
  const fault = faults.get(id);
  return [
    { text: fileName, href: hrefOf(id) },
    ...(fault ? [{ text: fileFaults[fault], colour: 'danger' } as const] : []),
  ];
}

function indexRows(pack: Pack, document: Document, holders: DocumentHolder[], { nameOf, timeZone }: Naming) {
  const { id, uploadedAt, uploadedBy, sizeBytes } = document;
  const users = holders.map(({ recordId, current }) => ({
    text: `${nameOf(recordId)}${current ? '' : ' (formerly)'}`,
    href: pack.hrefOf(recordId),
  }));
  const [uploader, fault] = [nameOf(uploadedBy) ?? '', pack.faults.get(id)];
  const line = csvRow([
    pack.filePaths.get(id) ?? '',
    asText(document.fileName),
    asText(users.map(({ text }) => text).join('; ')),
    holders.map(({ recordId }) => recordId).join('; '),
    asText(uploader),
    uploadedBy,
    uploadedAt ? localTime(uploadedAt, timeZone) : '',
    String(sizeBytes),
    document.sha256 ?? '',
    document.expiresAt ?? '',
    fault ? fileFaults[fault] : '',
    id,
  ]);
  const row: Cell[] = [
    fileLink(pack, document),
    uploadedAt ? formatInstant(uploadedAt, timeZone) : '',
    uploader,
    users,
    formatBytes(sizeBytes),
  ];
  return { line, row };
}

async function loadDocumentBatch(pack: Pack, ids: readonly string[]) {
  const [batch, allHolders] = await Promise.all([
    recordsWithIds(pack, documents, ids),
    pack.reading.tx.find(documentHolders, { where: oneOf('documentId', ids) }),
  ]);
  const holders = allHolders
    .filter(({ recordId }) => pack.survey.pageOf.has(recordId))
    .sort((a, b) => (a.recordId < b.recordId ? -1 : 1));
  const [logBatch, naming] = await Promise.all([
    loadRecordBatch(pack, documents, batch),
    pack.namer(pick(documentHolders.fields, ['recordId']), holders),
  ]);
  return { batch, logBatch, naming, holdersOf: groupedBy(holders, ({ documentId }) => documentId) };
}

/** Copies each file in once, checking it against the hash taken when it arrived, and writes the file index. */
export async function writeFiles(pack: Pack, log: PackLog): Promise<FileProblem[]> {
  const { survey } = pack;
  const count = survey.documentIds.length;
  const csv = pack.bag.createDraft(paths.fileIndex, csvHead(headings));
  const list = longTable(pack, {
    name: 'files',
    title: 'Files',
    head: ['File', 'Uploaded', 'Uploaded by', 'Used by', 'Size'],
    count,
  });
  const problems: FileProblem[] = [];
  let number = 0;

  const batches = loadAhead(inSlices(survey.documentIds), 1, (ids) => loadDocumentBatch(pack, ids));
  for await (const { batch, logBatch, holdersOf, naming } of batches) {
    for await (const file of readDocumentFiles(pack.files, batch)) {
      const { document } = file;
      number += 1;
      const fault = await copyFile(pack, file, filePath(number, document));
      if (fault) pack.faults.set(document.id, fault);
      if (fault && problems.length < mostProblemsListed)
        problems.push({ documentId: document.id, fileName: document.fileName, fault });
      pack.advance(recordsLikeOneFile);
    }
    const indexed = batch.map((document) => indexRows(pack, document, holdersOf(document.id), naming));
    await csv.write(indexed.map(({ line }) => line));
    await list.add(indexed.map(({ row }) => row));
    await log.add(documents, logBatch);
  }
  await csv.close();
  await list.close([
    aside(`${counted(count, fileNoun)}.`),
    paragraph({ text: 'File index with each SHA-256 (CSV)', href: paths.fileIndex }),
  ]);
  return problems;
}
