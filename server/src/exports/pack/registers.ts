import { setImmediate } from 'node:timers/promises';
import type { Register } from '@compliance/domain/records/register';
import { capitalised, counted } from '@compliance/domain/records/wording';
import { aside, type Block, type Cell, type Phrase, paragraph } from '../../pdf/blocks';
import { inSlices } from '../../records/slices';
import { buildSummaryRow, summaryHead } from '../describe';
import { startChapter } from './chapter';
import { longTable, neighbours, writePage } from './html';
import { paths } from './layout';
import type { PackLog } from './log';
import type { Pack } from './pack';
import { type RecordBatch, readRecordBatches, splitIntoBatches } from './record-batches';
import { startSpreadsheets } from './spreadsheets';
import type { Section } from './survey';

/** What the index and the report say of a register once it is written. */
export interface Written {
  register: Register;
  /** Its name, as a link if it has pages of its own. */
  title: Phrase;
  count: number;
  spreadsheets: Phrase[];
  chapter: Block[];
}

/** Requests and prefetched batches advance only between ticks of the event loop. */
const recordsPerTick = 25;

/** Writes a section's record pages and list, and returns its chapter of the report. */
async function writeSection(
  pack: Pack,
  { register, pages, count }: Section,
  spreadsheets: Phrase[],
  writeRows: (batch: RecordBatch) => Promise<void>,
): Promise<Block[]> {
  const { name, noun } = register;
  const title = capitalised(noun.many);
  const list = longTable(pack, { name, title, head: summaryHead(register), count });
  const chapter = startChapter(register, count);
  const pagePaths = pages.map(({ path }) => path);

  function writeRecordPage(pageIndex: number, html: Uint8Array): Promise<void> {
    const pageTitle = pages.length > 1 ? `${title} in full, page ${pageIndex + 1}` : `${title} in full`;
    const links = neighbours({ text: `List of ${noun.many}`, href: paths.page(name) }, pagePaths, pageIndex);
    return writePage(pack, pagePaths[pageIndex] as string, pageTitle, [links], html);
  }

  function summariseBatch({ records, naming, blocks }: RecordBatch): Promise<void> {
    const linking = { ...naming, hrefOf: pack.hrefOf };
    const summaryRows: Cell[][] = [];
    for (const record of records) {
      const summaryRow = buildSummaryRow(register, record, linking);
      summaryRows.push(summaryRow);
      chapter.addRecord(record, summaryRow);
    }
    chapter.addBlocks(blocks);
    return list.add(summaryRows);
  }

  const requests = pages.map(({ ids, path }) => ({ ids, page: { path, includeBlocks: chapter.needsBlocks } }));
  let pageIndex = 0;
  for await (const batch of readRecordBatches(pack, register, requests)) {
    await writeRecordPage(pageIndex++, batch.html);
    await summariseBatch(batch);
    await writeRows(batch);
  }
  await list.close([aside(`${counted(count, noun)}.`), paragraph(spreadsheets)]);
  return chapter.blocks();
}

/** Reads each of a register's records once, and writes it to the CSVs, the log, the pages and the report. */
export async function writeRegister(pack: Pack, log: PackLog, register: Register): Promise<Written> {
  const section = pack.survey.sections.find((one) => one.register === register);
  const parts = pack.survey.parts.get(register) ?? [];
  const title: Phrase = section
    ? { text: capitalised(register.noun.many), href: paths.page(register.name) }
    : { text: register.partOf?.heading ?? '' };
  // Parts alone go under their own name, so that nobody takes them for the whole register.
  const name = section ? register.name : title.text.toLowerCase().replaceAll(' ', '-');
  const sheets = startSpreadsheets(pack.bag, register, name, title.text);

  async function writeRows(batch: RecordBatch): Promise<void> {
    for (const records of inSlices(batch.records, recordsPerTick)) {
      await setImmediate();
      for (const record of records) sheets.add(record, batch.naming);
    }
    await Promise.all([log.addBatch(batch), sheets.flush()]);
    pack.advance(batch.records.length);
  }

  const chapter = section ? await writeSection(pack, section, sheets.links, writeRows) : [];
  for await (const batch of readRecordBatches(pack, register, splitIntoBatches(parts))) await writeRows(batch);
  await sheets.close();
  return { register, title, count: (section?.count ?? 0) + parts.length, spreadsheets: sheets.links, chapter };
}
