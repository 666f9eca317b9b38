import { type ChainHead, chainStart, logChain } from '@compliance/domain/audit-log/chain';
import { sources } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor, wordParticulars } from '@compliance/domain/audit-log/wording';
import { asText, csvHead, csvRow, localTime } from '@compliance/domain/exports/csv';
import { below } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import type { Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { inBatches } from '../../records/list';
import { prefetchItems } from '../../records/prefetch';
import type { Dossier } from '../dossiers';
import { fullTitleOf } from '../names';
import { createDraft } from './draft';
import { type AboutPack, type ProvenEntry, packFormat, paths } from './layout';
import type { Pack } from './pack';
import type { RecordBatch } from './record-batches';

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

/** Writes the chain from the entry `firstSeq` to the end of the log. Returns the link before it, and the last link. */
async function writeChain({ bag, reading: { tx } }: Pack, firstSeq: number) {
  const [previous] = await tx.find(logChain, {
    where: below('seq', firstSeq),
    sort: { field: 'seq', descending: true },
    limit: 1,
  });
  const chainAfter: ChainHead = previous ? pick(previous, ['seq', 'link']) : { seq: 0, link: chainStart };
  let chainHead = chainAfter;
  const chain = createDraft(bag, paths.chain);
  const batches = inBatches(tx, logChain, {
    sort: { field: 'seq' },
    after: previous && [previous.seq, previous.id],
    fields: ['seq', 'digest', 'link'],
    limit: chainBatchSize,
  });
  for await (const links of prefetchItems(batches)) {
    chainHead = pick(links.at(-1) ?? chainHead, ['seq', 'link']);
    chain.append(links.map(({ seq, digest, link }) => `${seq} ${digest} ${link}\n`).join(''));
    await chain.flush();
  }
  await chain.close();
  return { chainAfter, chainHead };
}

export type PackLog = ReturnType<typeof startLog>;

/** The log entries of a pack's records: in words for people, and as they were sealed, with the links that prove them. */
export function startLog(pack: Pack) {
  const { bag, order, reading } = pack;
  const [csv, proof] = [createDraft(bag, paths.log, csvHead(headings)), createDraft(bag, paths.entries)];
  let [count, firstSeq] = [0, Number.MAX_SAFE_INTEGER];

  function add(register: Register, { record, history }: Dossier, { naming, seqByEntryId }: RecordBatch): void {
    const registerName = capitalised(register.noun.many);
    const title = asText(fullTitleOf(register, record));
    for (const { sealed, entry, changeLines } of history) {
      const seq = seqByEntryId.get(sealed.id) ?? null;
      firstSeq = Math.min(firstSeq, seq ?? firstSeq);
      proof.append(`${JSON.stringify({ seq, salt: sealed.salt, entry: sealed.body } satisfies ProvenEntry)}\n`);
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
      csv.append(csvRow(cells));
    }
    count += history.length;
  }

  const flush = () => Promise.all([csv.flush(), proof.flush()]);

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
    await bag.addFile(paths.about, Buffer.from(`${JSON.stringify(about, null, 2)}\n`));
    return { count, head: about.chainHead };
  }

  return { add, flush, close };
}
