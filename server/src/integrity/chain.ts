import {
  type ChainHead,
  type ChainLink,
  chainStart,
  indexedFields,
  logChain,
  type SealedEntry,
  sealedLog,
} from '@compliance/domain/audit-log/chain';
import { not, oneOf, related } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import { formatCount } from '@compliance/domain/records/wording';
import { registers } from '@compliance/domain/registers';
import { digestOf, linkAfter } from '../audit-log/log';
import type { Reader } from '../ports/store';
import { groupRows } from '../records/group-rows';
import { inBatches } from '../records/list';
import { loadBatchesAhead } from '../records/load-batches';
import { type Examination, readEntry, subjectOf } from './examination';

function problemWithEntry(sealed: SealedEntry, { digest }: ChainLink): string | undefined {
  if (digestOf(sealed) !== digest) return 'Its text is not what was sealed at this place in the chain.';
  const entry = readEntry(sealed);
  if (!entry) return 'Its text cannot be read.';
  const moved = indexedFields
    .filter((name) => entry[name] !== sealed[name])
    .map((name) => sealedLog.fields[name]?.label);
  return moved.length > 0 ? `It is filed under other values than its text gives for: ${moved.join(', ')}.` : undefined;
}

function checkLink({ found }: Examination, before: ChainHead, { seq, digest, link }: ChainLink): void {
  const skipped = seq - before.seq - 1;
  if (skipped > 0) {
    const others = skipped > 1 ? `, with the ${formatCount(skipped - 1)} after it` : '';
    found({ seq: before.seq + 1, problem: `It has been removed from the chain${others}.` });
  } else if (linkAfter(before.link, digest) !== link) {
    found({ seq, problem: 'Its link does not follow from the entry before it.' });
  }
}

const batchSize = 250;

/** Returns the `create` entries whose record no longer exists, which a scan of the records cannot find. */
async function findOrphanedEntries(tx: Reader, entries: readonly SealedEntry[]): Promise<SealedEntry[]> {
  const getCreations = groupRows(
    entries.filter(({ action }) => action === 'create'),
    ({ entity }) => entity,
  );
  const findInRegister = async (register: Register) => {
    const creations = getCreations(register.name);
    if (creations.length === 0) return [];
    const recordIds = creations.map(({ entityId }) => entityId);
    const records = await tx.find(register, { where: oneOf('id', recordIds), fields: [] });
    const existingIds = new Set(records.map(({ id }) => id));
    return creations.filter(({ entityId }) => !existingIds.has(entityId));
  };
  return (await Promise.all(registers.map(findInRegister))).flat();
}

async function loadBatch(tx: Reader, links: readonly ChainLink[]) {
  const entryIds = links.map(({ id }) => id);
  const entries = await tx.find(sealedLog, { where: oneOf('id', entryIds) });
  return { links, entries, orphanedEntries: await findOrphanedEntries(tx, entries) };
}

/** Recomputes every digest and link, and returns the chain's last link. */
export async function checkChain(examination: Examination): Promise<ChainHead> {
  const { tx, found, advance } = examination;
  let head: ChainHead = { seq: 0, link: chainStart };
  let linkedEntryCount = 0;
  const query = { sort: { field: 'seq' }, fields: ['seq', 'digest', 'link'], limit: batchSize };
  const batches = loadBatchesAhead(tx, logChain, query, (links) => loadBatch(tx, links));
  for await (const { links, entries, orphanedEntries } of batches) {
    const entriesById = new Map(entries.map((sealed) => [sealed.id, sealed]));
    for (const link of links) {
      checkLink(examination, head, link);
      const sealed = entriesById.get(link.id);
      const problem = sealed ? problemWithEntry(sealed, link) : 'It has been removed from the log.';
      if (problem) found({ seq: link.seq, ...(sealed && subjectOf(sealed)), problem });
      head = { seq: link.seq, link: link.link };
    }
    for (const sealed of orphanedEntries) {
      found({ ...subjectOf(sealed), problem: 'It is in the log but has been removed from its register.' });
    }
    linkedEntryCount += entries.length;
    advance(links.length);
  }

  const recorded = await tx.queries.chainHead();
  if (recorded?.seq !== head.seq || recorded.link !== head.link) {
    found({
      seq: head.seq,
      problem: `The chain ends here, which is not its recorded end at entry ${formatCount(recorded?.seq ?? 0)}.`,
    });
  }
  if ((await tx.count(sealedLog)) !== linkedEntryCount) {
    for await (const strays of inBatches(tx, sealedLog, { where: not(related('id', logChain, 'id')) })) {
      for (const stray of strays)
        found({ ...subjectOf(stray), problem: 'It has a log entry that is not in the chain.' });
    }
  }
  return head;
}
