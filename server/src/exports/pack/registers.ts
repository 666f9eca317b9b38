import type { Register } from '@compliance/domain/records/register';
import { capitalised, counted } from '@compliance/domain/records/wording';
import { aside, type Block, heading, type Phrase, paragraph } from '../../pdf/blocks';
import { describeRecord, summaryHead, summaryRows } from '../describe';
import { dossiersOf } from '../dossiers';
import { fullTitleOf } from '../names';
import { startChapter } from './chapter';
import { longTable, neighbours, writePage } from './html';
import { paths } from './layout';
import type { PackLog } from './log';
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

/** Returns the next batch of records, once it is in the CSVs and the log. */
type Take = () => ReturnType<typeof dossiersOf>;

async function writePages(
  pack: Pack,
  { register, pages, count }: Section,
  take: Take,
  spreadsheets: Phrase[],
): Promise<Block[]> {
  const { name, noun } = register;
  const title = capitalised(noun.many);
  const list = longTable(pack, { name, title, head: summaryHead(register), count });
  const chapter = startChapter(register, count);
  const pagePaths = pages.map(({ path }) => path);

  for (const [index, { path }] of pages.entries()) {
    const { dossiers, naming } = await take();
    const linking = { ...naming, hrefOf: pack.hrefOf };
    const records = dossiers.map(({ record }) => record);
    const rows = summaryRows(register, records, linking);
    const inFull = dossiers.flatMap((dossier) => [
      heading(2, fullTitleOf(register, dossier.record), dossier.record.id),
      ...describeRecord(register, register.own, dossier, linking),
    ]);
    const way = neighbours({ text: `List of ${noun.many}`, href: paths.page(name) }, pagePaths, index);
    await writePage(pack, path, pages.length > 1 ? `${title} in full, page ${index + 1}` : `${title} in full`, [
      way,
      ...inFull,
    ]);
    await list.add(rows);
    chapter.add(records, rows, inFull);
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

  const batches = [...(section?.pages.map(({ ids }) => ids) ?? []), ...inSlices(parts)];
  const readNext = () => {
    const batch = recordsWithIds(pack, register, batches.shift() ?? []).then((records) =>
      dossiersOf(pack.reading, pack.namer, register, records),
    );
    // Prevents an unhandled rejection before `take` awaits this promise.
    batch.catch(() => {});
    return batch;
  };
  let next = readNext();
  const take: Take = async () => {
    const batch = await next;
    // The database reads one batch while the one before is written.
    if (batches.length > 0) next = readNext();
    const records = batch.dossiers.map(({ record }) => record);
    await Promise.all([log.add(register, batch.dossiers, batch.naming), sheets.add(records, batch.naming)]);
    pack.advance(records.length);
    return batch;
  };

  const chapter = section ? await writePages(pack, section, take, sheets.links) : [];
  for (const _ of inSlices(parts)) await take();
  await sheets.close();
  return { register, title, count: (section?.count ?? 0) + parts.length, spreadsheets: sheets.links, chapter };
}
