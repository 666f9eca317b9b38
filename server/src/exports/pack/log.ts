import { type ChainHead, chainStart, logChain } from '@compliance/domain/audit-log/chain';
import { sources } from '@compliance/domain/audit-log/entry';
import { wordAction, wordActor, wordChanges, wordParticulars } from '@compliance/domain/audit-log/wording';
import type { Naming } from '@compliance/domain/exports/columns';
import { asText, csvHead, csvRow, localTime } from '@compliance/domain/exports/csv';
import { above, below, oneOf } from '@compliance/domain/records/filter';
import { pick } from '@compliance/domain/records/input';
import type { Register } from '@compliance/domain/records/register';
import { capitalised } from '@compliance/domain/records/wording';
import { inBatches } from '../../records/list';
import type { Dossier } from '../dossiers';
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

export type PackLog = ReturnType<typeof startLog>;

/** The log entries of a pack's records: in words for people, and as they were sealed, with the links that prove them. */
export function startLog({ bag, order, reading: { tx, now } }: Pack) {
  const [csv, proof] = [bag.draft(paths.log, csvHead(headings)), bag.draft(paths.entries)];
  let [count, earliest] = [0, Number.MAX_SAFE_INTEGER];

  async function add(register: Register, dossiers: readonly Dossier[], naming: Naming): Promise<void> {
    const ids = dossiers.flatMap(({ history }) => history.map(({ sealed }) => sealed.id));
    const numbers = new Map(
      (await tx.find(logChain, { where: oneOf('id', ids), fields: ['seq'] })).map(({ id, seq }) => [id, seq]),
    );
    const [rows, lines]: [string[], string[]] = [[], []];
    for (const { record, history } of dossiers) {
      const about = [capitalised(register.noun.many), asText(fullTitleOf(register, record)), record.id];
      for (const { sealed, entry } of history) {
        const proven: ProvenEntry = { seq: numbers.get(sealed.id) ?? null, salt: sealed.salt, entry: sealed.body };
        earliest = Math.min(earliest, proven.seq ?? earliest);
        lines.push(`${JSON.stringify(proven)}\n`);
        const who = [asText(wordActor(entry, naming)), sealed.userId ?? '', sources[entry.source]];
        const what = [wordChanges(register.own, entry.diff, naming), wordParticulars(entry)].map((said) =>
          asText(said.join('\n')),
        );
        rows.push(
          csvRow([
            String(proven.seq ?? ''),
            localTime(entry.at, naming.timeZone),
            ...who,
            ...about,
            wordAction(entry),
            ...what,
            sealed.id,
          ]),
        );
      }
    }
    count += ids.length;
    await Promise.all([csv.write(rows.join('')), proof.write(lines.join(''))]);
  }

  /** The chain runs from the earliest of the entries to where the log ended. */
  async function close(): Promise<{ count: number; head: ChainHead }> {
    const [before] = await tx.find(logChain, {
      where: below('seq', earliest),
      sort: { field: 'seq', descending: true },
      limit: 1,
    });
    const chainAfter = before ? pick(before, ['seq', 'link']) : { seq: 0, link: chainStart };
    let head = chainAfter;
    async function* chain() {
      const query = { where: above('seq', chainAfter.seq), sort: { field: 'seq' }, fields: ['seq', 'digest', 'link'] };
      for await (const links of inBatches(tx, logChain, query)) {
        head = pick(links.at(-1) ?? head, ['seq', 'link']);
        yield Buffer.from(links.map(({ seq, digest, link }) => `${seq} ${digest} ${link}\n`).join(''));
      }
    }
    await csv.close();
    await proof.close();
    await bag.add(paths.chain, chain());
    const about: AboutPack = {
      format: packFormat,
      exportId: order.id,
      orgId: tx.orgId,
      takenAt: now,
      chainAfter,
      chainHead: head,
    };
    await bag.add(paths.about, `${JSON.stringify(about, null, 2)}\n`);
    return { count, head };
  }

  return { add, close };
}
