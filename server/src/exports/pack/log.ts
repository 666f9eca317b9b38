import { type ChainHead, chainStart, logChain } from '@compliance/domain/audit-log/chain';
import { sources } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor, wordParticulars } from '@compliance/domain/audit-log/wording';
import type { Naming } from '@compliance/domain/exports/columns';
import { asText, csvHead, csvRow, localTime } from '@compliance/domain/exports/csv';
import { below, oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { inBatches } from '../../records/list';
import { prefetchItems } from '../../records/prefetch';
import { type Dossier, dossiersOf } from '../dossiers';
import { fullTitleOf } from '../names';
import { type AboutPack, type ProvenEntry, packFormat, paths } from './layout';
import type { Pack } from './pack';

const headings = [
  'Entry number',
  'When',
  'Who',
  'Who ID',
  'Source',
  'Register',
  'Record',
  'Record ID',
  'Action',
  'Changes',
  'Particulars',
  'Entry ID',
];

const chainBatchSize = 2000;

/** A batch of one register's records, with everything that writing them needs from the database. */
export interface RecordBatch {
  dossiers: Dossier[];
  naming: Naming;
  seqByEntryId: Map<string, number>;
}

export async function loadRecordBatch(
  { reading, namer }: Pack,
  register: Register,
  records: readonly BaseRecord[],
): Promise<RecordBatch> {
  const { dossiers, naming } = await dossiersOf(reading, namer, register, records);
  const entryIds = dossiers.flatMap(({ history }) => history.map(({ sealed }) => sealed.id));
  const links = await reading.tx.find(logChain, { where: oneOf('id', entryIds), fields: ['seq'] });
  return { dossiers, naming, seqByEntryId: new Map(links.map(({ id, seq }) => [id, seq])) };
}

/** Writes the chain from the entry `firstSeq` to the end of the log. Returns the link before it, and the last link. */
async function writeChain({ bag, reading: { tx } }: Pack, firstSeq: number) {
  const [previous] = await tx.find(logChain, {
    where: below('seq', firstSeq),
    sort: { field: 'seq', descending: true },
    limit: 1,
  });
  const chainAfter: ChainHead = previous ? pick(previous, ['seq', 'link']) : { seq: 0, link: chainStart };
  let chainHead = chainAfter;
  async function* formatLinks() {
    const batches = inBatches(tx, logChain, {
      sort: { field: 'seq' },
      after: previous && [previous.seq, previous.id],
      fields: ['seq', 'digest', 'link'],
      limit: chainBatchSize,
    });
    for await (const links of prefetchItems(batches)) {
      chainHead = pick(links.at(-1) ?? chainHead, ['seq', 'link']);
      yield Buffer.from(links.map(({ seq, digest, link }) => `${seq} ${digest} ${link}\n`).join(''));
    }
  }
  await bag.add(paths.chain, formatLinks());
  return { chainAfter, chainHead };
}

export type PackLog = ReturnType<typeof startLog>;

/** The log entries of a pack's records: in words for people, and as they were sealed, with the links that prove them. */
export function startLog(pack: Pack) {
  const { bag, order, reading } = pack;
  const [csv, proof] = [bag.createDraft(paths.log, csvHead(headings)), bag.createDraft(paths.entries)];
  let [count, firstSeq] = [0, Number.MAX_SAFE_INTEGER];

  async function add(register: Register, { dossiers, naming, seqByEntryId }: RecordBatch): Promise<void> {
    const registerName = capitalised(register.noun.many);
    const csvLines: string[] = [];
    const proofLines: string[] = [];
    for (const { record, history } of dossiers) {
      const title = asText(fullTitleOf(register, record));
      for (const { sealed, entry, changeLines } of history) {
        const seq = seqByEntryId.get(sealed.id) ?? null;
        firstSeq = Math.min(firstSeq, seq ?? firstSeq);
        proofLines.push(`${JSON.stringify({ seq, salt: sealed.salt, entry: sealed.body } satisfies ProvenEntry)}\n`);
        const cells = [
          String(seq ?? ''),
          localTime(entry.at, naming.timeZone),
          asText(wordActor(entry, naming)),
          sealed.userId ?? '',
          sources[entry.source],
          registerName,
          title,
          record.id,
          wordAction(entry),
          asText(changeLines.join('\n')),
          asText(wordParticulars(entry).join('\n')),
          sealed.id,
        ];
        csvLines.push(csvRow(cells));
      }
      count += history.length;
    }
    await Promise.all([csv.write(csvLines), proof.write(proofLines)]);
  }

  async function close(): Promise<{ count: number; head: ChainHead }> {
    await csv.close();
    await proof.close();
    const about: AboutPack = {
      format: packFormat,
      exportId: order.id,
      orgId: reading.tx.orgId,
      takenAt: reading.now,
      ...(await writeChain(pack, firstSeq)),
    };
    await bag.add(paths.about, `${JSON.stringify(about, null, 2)}\n`);
    return { count, head: about.chainHead };
  }

  return { add, close };
}
