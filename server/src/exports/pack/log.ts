import { type ChainHead, chainStart, logChain } from '@compliance/domain/audit-log/chain';
import { csvHead } from '@compliance/domain/exports/csv';
import { below, everything, type Filter } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import type { Reader } from '../../ports/store';
import { prefetchItems } from '../../records/prefetch';
import { logCsvHeadings } from '../formatter/log-lines';
import { createDraft } from './draft';
import { type AboutPack, packFormat, paths } from './layout';
import type { Pack } from './pack';
import type { RecordBatch } from './record-batches';

const chainBatchSize = 4000;

async function findLastLink(tx: Reader, where: Filter): Promise<ChainHead> {
  const [link] = await tx.find(logChain, { where, sort: { field: 'seq', descending: true }, limit: 1 });
  return link ? pick(link, ['seq', 'link']) : { seq: 0, link: chainStart };
}

async function* readChain(tx: Reader, afterSeq: number): AsyncGenerator<string> {
  let batch = await tx.queries.readChainLines(afterSeq, chainBatchSize);
  while (batch) {
    yield batch.lines;
    batch = await tx.queries.readChainLines(batch.lastSeq, chainBatchSize);
  }
}

/** Writes the chain from the entry after `afterSeq` to the end of the log. */
async function writeChain({ bag, reading: { tx } }: Pack, afterSeq: number): Promise<void> {
  for await (const lines of prefetchItems(readChain(tx, afterSeq))) {
    // Hashes compress slowly, and only by half.
    await bag.appendToDraft(paths.chain, Buffer.from(lines), { method: 'store' });
  }
  await bag.closeDraft(paths.chain);
}

export type PackLog = ReturnType<typeof startLog>;

/** The log entries of a pack's records: in words for people, and as they were sealed, with the links that prove them. */
export function startLog(pack: Pack) {
  const { bag, order, reading } = pack;
  const csv = createDraft(bag, paths.log, csvHead(logCsvHeadings));
  let [count, firstSeq] = [0, Number.MAX_SAFE_INTEGER];

  async function addBatch({ logRows, proofLines, entryNumbers }: RecordBatch): Promise<void> {
    count += entryNumbers.length;
    for (const seq of entryNumbers) firstSeq = Math.min(firstSeq, seq ?? firstSeq);
    // Writes the header before the first rows.
    await csv.flush();
    await Promise.all([bag.appendToDraft(paths.log, logRows), bag.appendToDraft(paths.entries, proofLines)]);
  }

  const getSummary = async () => ({ count, head: await findLastLink(reading.tx, everything) });

  /** Closes the log's files, and writes the chain that proves them. */
  async function close(chainHead: ChainHead): Promise<void> {
    await csv.close();
    await bag.closeDraft(paths.entries);
    const chainAfter = await findLastLink(reading.tx, below('seq', firstSeq));
    await writeChain(pack, chainAfter.seq);
    const about: AboutPack = {
      format: packFormat,
      exportId: order.id,
      orgId: reading.tx.orgId,
      takenAt: reading.now,
      chainAfter,
      chainHead,
    };
    await bag.addFile(paths.about, Buffer.from(`${JSON.stringify(about, null, 2)}\n`));
  }

  return { addBatch, getSummary, close };
}
