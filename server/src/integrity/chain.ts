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
import { formatCount } from '@compliance/domain/records/wording';
import { registers } from '@compliance/domain/registers';
import { digestOf, linkAfter } from '../audit-log/log';
import { inBatches } from '../records/list';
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

/** Walking the records cannot find one that is gone, so each is looked for as its first entry goes by. */
async function checkStillThere({ tx, found }: Examination, entries: readonly SealedEntry[]): Promise<void> {
  for (const register of registers) {
    const ids = entries.flatMap(({ action, entity, entityId }) =>
      action === 'create' && entity === register.name ? entityId : [],
    );
    if (ids.length === 0) continue;
    const there = new Set((await tx.find(register, { where: oneOf('id', ids), fields: [] })).map(({ id }) => id));
    for (const recordId of ids.filter((id) => !there.has(id))) {
      found({ register: register.name, recordId, problem: 'It is in the log but has been removed from its register.' });
    }
  }
}

/** Recomputes every digest and link, and answers where the chain ends. */
export async function checkChain(examination: Examination): Promise<ChainHead> {
  const { tx, found, advance } = examination;
  let head: ChainHead = { seq: 0, link: chainStart };
  let chained = 0;
  for await (const links of inBatches(tx, logChain, { sort: { field: 'seq' }, limit: 500 })) {
    const entries = await tx.find(sealedLog, {
      where: oneOf(
        'id',
        links.map(({ id }) => id),
      ),
    });
    const byId = new Map(entries.map((sealed) => [sealed.id, sealed]));
    for (const link of links) {
      checkLink(examination, head, link);
      const sealed = byId.get(link.id);
      const problem = sealed ? problemWithEntry(sealed, link) : 'It has been removed from the log.';
      if (problem) found({ seq: link.seq, ...(sealed && subjectOf(sealed)), problem });
      head = { seq: link.seq, link: link.link };
    }
    await checkStillThere(examination, entries);
    chained += entries.length;
    advance(links.length);
  }

  const recorded = await tx.queries.chainHead();
  if (recorded?.seq !== head.seq || recorded.link !== head.link) {
    found({
      seq: head.seq,
      problem: `The chain ends here, which is not its recorded end at entry ${formatCount(recorded?.seq ?? 0)}.`,
    });
  }
  if ((await tx.count(sealedLog)) !== chained) {
    for await (const strays of inBatches(tx, sealedLog, { where: not(related('id', logChain, 'id')) })) {
      for (const stray of strays)
        found({ ...subjectOf(stray), problem: 'It has a log entry that is not in the chain.' });
    }
  }
  return head;
}
