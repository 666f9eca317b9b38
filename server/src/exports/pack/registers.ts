import { setImmediate } from 'node:timers/promises';
import type { Naming } from '@compliance/domain/exports/columns';
import type { Register } from '@compliance/domain/records/register';
import { capitalised, counted } from '@compliance/domain/records/wording';
import { aside, type Block, type Cell, heading, type Phrase, paragraph } from '../../pdf/blocks';
import { inSlices } from '../../records/slices';
import { buildSummaryRow, describeRecord, summaryHead } from '../describe';
import type { Dossier } from '../dossiers';
import { fullTitleOf } from '../names';
import { startChapter } from './chapter';
import { longTable, neighbours, startPage } from './html';
import { paths } from './layout';
import type { PackLog } from './log';
import type { Pack } from './pack';
import { type RecordBatch, readRecordBatches } from './record-batches';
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

/** Requests, prefetched batches and file copies advance only between ticks of the event loop. */
const recordsPerTick = 10;

/** Writes a section's record pages and list, and collects its chapter of the report. */
function startSection(pack: Pack, { register, pages, count }: Section, spreadsheets: Phrase[]) {
  const { name, noun } = register;
  const title = capitalised(noun.many);
  const list = longTable(pack, { name, title, head: summaryHead(register), count });
  const chapter = startChapter(register, count);
  const pagePaths = pages.map(({ path }) => path);
  let pageIndex = 0;

  function startNextPage(naming: Naming) {
    const pageTitle = pages.length > 1 ? `${title} in full, page ${pageIndex + 1}` : `${title} in full`;
    const page = startPage(pack, pagePaths[pageIndex] as string, pageTitle);
    page.add([neighbours({ text: `List of ${noun.many}`, href: paths.page(name) }, pagePaths, pageIndex)]);
    pageIndex += 1;
    const linking = { ...naming, hrefOf: pack.hrefOf };
    const summaryRows: Cell[][] = [];
    return {
      add(dossier: Dossier): void {
        const { record } = dossier;
        const summaryRow = buildSummaryRow(register, record, linking);
        const blocks = [
          heading(2, fullTitleOf(register, record), record.id),
          ...describeRecord(register.own, dossier, linking),
        ];
        page.add(blocks);
        summaryRows.push(summaryRow);
        chapter.add(record, summaryRow, blocks);
      },
      close: () => Promise.all([page.close(), list.add(summaryRows)]),
    };
  }

  async function close(): Promise<Block[]> {
    await list.close([aside(`${counted(count, noun)}.`), paragraph(spreadsheets)]);
    return chapter.blocks();
  }

  return { startNextPage, close };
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

  async function writeBatch(batch: RecordBatch, addToPage?: (dossier: Dossier) => void): Promise<void> {
    for (const records of inSlices(batch.records, recordsPerTick)) {
      for (const record of records) {
        const dossier = batch.buildDossier(record);
        log.add(register, dossier, batch);
        sheets.add(record, batch.naming);
        addToPage?.(dossier);
      }
      await setImmediate();
    }
    await Promise.all([log.flush(), sheets.flush()]);
    pack.advance(batch.records.length);
  }

  let chapter: Block[] = [];
  if (section) {
    const { startNextPage, close } = startSection(pack, section, sheets.links);
    const idsByPage = section.pages.map(({ ids }) => ids);
    for await (const batch of readRecordBatches(pack, register, idsByPage)) {
      const page = startNextPage(batch.naming);
      await writeBatch(batch, page.add);
      await page.close();
    }
    chapter = await close();
  }
  for await (const batch of readRecordBatches(pack, register, inSlices(parts))) await writeBatch(batch);
  await sheets.close();
  return { register, title, count: (section?.count ?? 0) + parts.length, spreadsheets: sheets.links, chapter };
}
