import { type ChainHead, chainStart, logChain } from '@compliance/domain/audit-log/chain';
import { sources } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor, wordParticulars } from '@compliance/domain/audit-log/wording';
import { asText, csvHead, csvRow, localTime } from '@compliance/domain/exports/csv';
import { below } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import type { Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import type { NumberedEntry } from '../../ports/queries';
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
  // Hashes compress slowly, and only by half.
  await chain.close({ store: true });
  return { chainAfter, chainHead };
}

export type PackLog = ReturnType<typeof startLog>;

/** The log entries of a pack's records: in words for people, and as they were sealed, with the links that prove them. */
export function startLog(pack: Pack) {
  const { bag, order, reading } = pack;
  const csv = createDraft(bag, paths.log, csvHead(headings));
  const provenEntries: ProvenEntry[] = [];
  let [count, firstSeq] = [0, Number.MAX_SAFE_INTEGER];

  function add(register: Register, { record, history }: Dossier<NumberedEntry>, { naming }: RecordBatch): void {
    const registerName = capitalised(register.noun.many);
    const title = asText(fullTitleOf(register, record));
    for (const { sealed, entry, changeLines } of history) {
      const { seq, salt, body } = sealed;
      firstSeq = Math.min(firstSeq, seq ?? firstSeq);
      provenEntries.push({ seq, salt, entry: body });
      const cells = [
        String(seq ?? ''),
        localTime(entry.at, naming.timeZone),
        asText(wordActor(entry, naming)),
        entry.userId ?? '',
        sources[entry.source],
        registerName,
        title,
        record.id,
        wordAction(entry),
        asText(changeLines.join('\n')),
        asText(wordParticulars(entry).join('\n')),
        entry.id,
      ];
      csv.append(csvRow(cells));
    }
    count += history.length;
  }

  const flush = () => Promise.all([csv.flush(), bag.appendJsonLines(paths.entries, provenEntries.splice(0))]);

  async function close(): Promise<{ count: number; head: ChainHead }> {
    await flush();
    await csv.close();
    await bag.closeDraft(paths.entries);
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
