import { registers } from '@compliance/domain/registers';
import { createNamer, fullTitleOf } from '../names';
import { planFiles, writeFiles } from './files';
import { writeIndex, writeReport } from './front';
import { type PackLog, startLog } from './log';
import { getExcludedTitle } from './narrowing';
import { type Pack, type PackInput, recordsLikeOneFile } from './pack';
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

async function preparePack(input: PackInput): Promise<Pack> {
  const { reading, order, report } = input;
  const survey = await surveyRecords(reading, order);
  const filePaths: Pack['filePaths'] = new Map();
  const faults: Pack['faults'] = new Map();
  const isInPack = (id: string) => survey.pageOf.has(id) || filePaths.has(id) || faults.has(id);
  const namer = await createNamer(reading, (register, record) =>
    isInPack(record.id) ? fullTitleOf(register, record) : getExcludedTitle(order, register, record),
  );
  const totalWork = survey.recordCount + survey.documentIds.length * recordsLikeOneFile;
  let completedWork = 0;
  return {
    ...input,
    survey,
    namer,
    formatter: input.createPackFormatter({ timeZone: reading.timeZone, userNames: namer.userNames }),
    filePaths,
    faults,
    hrefOf(id) {
      const page = survey.pageOf.get(id);
      return page ? `${page.path}#${id}` : filePaths.get(id);
    },
    advance(recordCount) {
      completedWork += recordCount;
      report((completedWork / totalWork) * recordsShare);
    },
  };
}

async function writeFilesAndRegisters(pack: Pack, log: PackLog) {
  await planFiles(pack, log);
  return Promise.all([writeFiles(pack), writeRegisters(pack, log)]);
}

/** Writes a whole pack from one snapshot into `input.bag`, and finishes the bag. */
export async function buildPack(input: PackInput) {
  const pack = await preparePack(input);
  const { survey, bag, organisation, order } = pack;
  const log = startLog(pack);
  const [problems, written] = await writeFilesAndRegisters(pack, log).finally(() => pack.formatter.dispose());
  const contents = { registers: written, problems, standards: await writeStandards(pack), log: await log.getSummary() };
  await Promise.all([log.close(contents.log.head), writeReport(pack, contents)]);
  pack.report(0.95);
  await writeIndex(pack, contents);
  return {
    ...(await bag.finish({ 'Source-Organization': organisation.name, 'External-Identifier': order.id })),
    recordCount: survey.recordCount,
    fileCount: survey.documentIds.length,
    fileProblemCount: pack.faults.size,
    fileProblems: problems,
  };
}
