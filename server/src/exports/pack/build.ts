import { registers } from '@compliance/domain/registers';
import { wallClockOf } from '@compliance/domain/time/dates';
import { fullTitleOf, namerFor } from '../names';
import { Bag } from './bag';
import { planFiles, writeFiles } from './files';
import { writeIndex, writeReport } from './front';
import { type PackLog, startLog } from './log';
import { getExcludedTitle } from './narrowing';
import { type Commission, type Pack, recordsLikeOneFile } from './pack';
import { type Written, writeRegister } from './registers';
import { writeStandards } from './standards';
import { surveyRecords } from './survey';

/** The share of the work that comes before the log's proof, the index and the report. */
const recordsShare = 0.85;

async function writeRegisters(pack: Pack, log: PackLog): Promise<Written[]> {
  const { parts, sections } = pack.survey;
  const written: Written[] = [];
  for (const register of registers) {
    const isIncluded = parts.has(register) || sections.some((section) => section.register === register);
    if (isIncluded) written.push(await writeRegister(pack, log, register));
  }
  return written;
}

async function writeContents(pack: Pack) {
  const { survey, bag, organisation, order } = pack;
  const log = startLog(pack);
  await planFiles(pack, log);
  // Copying files mostly waits for the disk, and writing records mostly uses the CPU.
  const [problems, written] = await Promise.all([writeFiles(pack), writeRegisters(pack, log)]);
  const contents = { registers: written, problems, standards: await writeStandards(pack), log: await log.close() };
  pack.report(0.95);
  await writeReport(pack, contents);
  await writeIndex(pack, contents);
  return {
    ...(await bag.finish({ 'Source-Organization': organisation.name, 'External-Identifier': order.id })),
    fileCount: survey.documentIds.length,
    fileProblemCount: pack.faults.size,
    fileProblems: problems,
  };
}

/** Writes a whole pack from one snapshot. Its caller keeps or discards the file. */
export async function buildPack(commission: Commission) {
  const { reading, files, order, report } = commission;
  const survey = await surveyRecords(reading, order);
  const recordCount = [...survey.parts.values()].reduce((sum, ids) => sum + ids.length, survey.pageOf.size);
  const work = recordCount + survey.documentIds.length * recordsLikeOneFile;
  const [filePaths, faults]: [Pack['filePaths'], Pack['faults']] = [new Map(), new Map()];
  const isInPack = (id: string) => survey.pageOf.has(id) || filePaths.has(id) || faults.has(id);
  const namer = await namerFor(reading, (register, record) =>
    isInPack(record.id) ? fullTitleOf(register, record) : getExcludedTitle(order, register, record),
  );
  let done = 0;

  const bag = new Bag(files, wallClockOf(reading.now, reading.timeZone));
  const hrefOf = (id: string) => {
    const page = survey.pageOf.get(id);
    return page ? `${page.path}#${id}` : filePaths.get(id);
  };
  const advance = (records: number) => {
    done += records;
    report((done / work) * recordsShare);
  };
  try {
    return {
      recordCount,
      ...(await writeContents({ ...commission, bag, survey, namer, filePaths, faults, hrefOf, advance })),
    };
  } catch (error) {
    await bag.discard();
    throw error;
  }
}
