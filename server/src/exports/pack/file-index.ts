import type { Document } from '@compliance/domain/documents/document';
import { type DocumentHolder, documentHolders } from '@compliance/domain/documents/holders';
import type { Naming } from '@compliance/domain/exports/columns';
import { asText, csvHead, csvRow, localTime } from '@compliance/domain/exports/csv';
import { fileFaults, fileNoun } from '@compliance/domain/exports/export';
import { oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import { counted, formatBytes } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import { aside, type Cell, type Phrase, paragraph } from '../../pdf/blocks';
import { groupRows } from '../../records/group-rows';
import { createDraft } from './draft';
import { longTable } from './html';
import { paths } from './layout';
import type { Pack } from './pack';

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

/** A file's name as a link, with anything that is wrong with it. */
export function buildFileLink({ hrefOf, faults }: Pack, { id, fileName }: Document): Phrase[] {
  const fault = faults.get(id);
  return [
    { text: fileName, href: hrefOf(id) },
    ...(fault ? [{ text: fileFaults[fault], colour: 'danger' } as const] : []),
  ];
}

function buildIndexEntry(pack: Pack, document: Document, holders: DocumentHolder[], { nameOf, timeZone }: Naming) {
  const { id, uploadedAt, uploadedBy, sizeBytes } = document;
  const holderLinks = holders.map(({ recordId, current }) => ({
    text: `${nameOf(recordId)}${current ? '' : ' (formerly)'}`,
    href: pack.hrefOf(recordId),
  }));
  const [uploader, fault] = [nameOf(uploadedBy) ?? '', pack.faults.get(id)];
  const csvLine = csvRow([
    pack.filePaths.get(id) ?? '',
    asText(document.fileName),
    asText(holderLinks.map(({ text }) => text).join('; ')),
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
  const tableRow: Cell[] = [
    buildFileLink(pack, document),
    uploadedAt ? formatInstant(uploadedAt, timeZone) : '',
    uploader,
    holderLinks,
    formatBytes(sizeBytes),
  ];
  return { csvLine, tableRow };
}

/** Starts the list of files, as a CSV and as pages. Add a document only after its file has been checked. */
export function startFileIndex(pack: Pack) {
  const { bag, reading, survey, namer } = pack;
  const count = survey.documentIds.length;
  const csv = createDraft(bag, paths.fileIndex, csvHead(headings));
  const head = ['File', 'Uploaded', 'Uploaded by', 'Used by', 'Size'];
  const list = longTable(pack, { name: 'files', title: 'Files', head, count });

  return {
    async add(documents: readonly Document[]): Promise<void> {
      const documentIds = documents.map(({ id }) => id);
      const holders = (await reading.tx.find(documentHolders, { where: oneOf('documentId', documentIds) }))
        .filter(({ recordId }) => survey.pageOf.has(recordId))
        .sort((a, b) => (a.recordId < b.recordId ? -1 : 1));
      const getHolders = groupRows(holders, ({ documentId }) => documentId);
      const naming = await namer.loadNaming({ fields: pick(documentHolders.fields, ['recordId']), rows: holders });
      const entries = documents.map((document) => buildIndexEntry(pack, document, getHolders(document.id), naming));
      for (const { csvLine } of entries) csv.append(csvLine);
      await csv.flush();
      await list.add(entries.map(({ tableRow }) => tableRow));
    },
    async close(): Promise<void> {
      await csv.close();
      await list.close([
        aside(`${counted(count, fileNoun)}.`),
        paragraph({ text: 'File index with each SHA-256 (CSV)', href: paths.fileIndex }),
      ]);
    },
  };
}
