import type { Register } from '@compliance/domain/records/register';
import { capitalised, counted } from '@compliance/domain/records/wording';
import { aside, type Block, type Content, heading, type Phrase, paragraph } from '../../pdf/blocks';
import { loadAhead } from '../../records/prefetch';
import { describeRecord, summaryHead, summaryRows } from '../describe';
import { fullTitleOf } from '../names';
import { startChapter } from './chapter';
import { longTable, neighbours, writePage } from './html';
import { paths } from './layout';
import { loadRecordBatch, type PackLog, type RecordBatch } from './log';
import { inSlices, type Pack, recordsWithIds } from './pack';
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

/** Loading a batch takes several round trips, which overlap with writing the batches before it. */
const prefetchedBatchCount = 2;

/** Writes a section's record pages and list, and collects its chapter of the report. */
function startSection(pack: Pack, { register, pages, count }: Section, spreadsheets: Phrase[]) {
  const { name, noun } = register;
  const title = capitalised(noun.many);
  const list = longTable(pack, { name, title, head: summaryHead(register), count });
  const chapter = startChapter(register, count);
  const pagePaths = pages.map(({ path }) => path);
  let pageIndex = 0;

  async function addPage({ dossiers, naming }: RecordBatch): Promise<void> {
    const linking = { ...naming, hrefOf: pack.hrefOf };
    const records = dossiers.map(({ record }) => record);
    const rows = summaryRows(register, records, linking);
    const blocks: Content[] = [];
    for (const dossier of dossiers) {
      const { record } = dossier;
      blocks.push(
        heading(2, fullTitleOf(register, record), record.id),
        ...describeRecord(register.own, dossier, linking),
      );
    }
    chapter.add(records, rows, blocks);
    const navigation = neighbours({ text: `List of ${noun.many}`, href: paths.page(name) }, pagePaths, pageIndex);
    const pageTitle = pages.length > 1 ? `${title} in full, page ${pageIndex + 1}` : `${title} in full`;
    await writePage(pack, pagePaths[pageIndex] as string, pageTitle, [navigation, ...blocks]);
    await list.add(rows);
    pageIndex += 1;
  }

  async function close(): Promise<Block[]> {
    await list.close([aside(`${counted(count, noun)}.`), paragraph(spreadsheets)]);
    return chapter.blocks();
  }

  return { addPage, close };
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

  async function writeBatches(idBatches: Iterable<string[]>, addPage?: (batch: RecordBatch) => Promise<void>) {
    const loadBatch = async (ids: string[]) =>
      loadRecordBatch(pack, register, await recordsWithIds(pack, register, ids));
    for await (const batch of loadAhead(idBatches, prefetchedBatchCount, loadBatch)) {
      const records = batch.dossiers.map(({ record }) => record);
      await Promise.all([log.add(register, batch), sheets.add(records, batch.naming)]);
      await addPage?.(batch);
      pack.advance(records.length);
    }
  }

  let chapter: Block[] = [];
  if (section) {
    const { addPage, close } = startSection(pack, section, sheets.links);
    await writeBatches(
      section.pages.map(({ ids }) => ids),
      addPage,
    );
    chapter = await close();
  }
  await writeBatches(inSlices(parts));
  await sheets.close();
  return { register, title, count: (section?.count ?? 0) + parts.length, spreadsheets: sheets.links, chapter };
}
