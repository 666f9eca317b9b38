import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { capitalised, counted, formatCount } from '@compliance/domain/records/wording';
import { aside, type Block, type Cell, type Content, heading, newPage, notice, table } from '../../pdf/blocks';
import { listSummaryColumns, summaryHead } from '../describe';
import { paths } from './layout';

/** Past these, a register's chapter summarises. */
const reportLimits = { inFull: 200, listed: 1000, charactersInFull: 2_000_000, charactersListed: 2_000_000 };

/** A register's chapter of the report, gathered as its records go by. */
export function startChapter(register: Register, count: number) {
  const { noun, name, reportedInFull } = register;
  const tallies = listSummaryColumns(register).flatMap(([field, declared]) => {
    const names =
      declared.kind === 'choice' ? declared.choices : declared.kind === 'boolean' && { true: 'Yes', false: 'No' };
    return names ? { field, label: declared.label, names, counts: new Map<string, number>() } : [];
  });
  const [listed, inFull]: [Cell[][], Content[]] = [[], []];
  let [deleted, characters] = [0, 0];
  let listedLength = 0;
  const isListable = () => count <= reportLimits.listed && listedLength <= reportLimits.charactersListed;
  const fitsInFull = () => count <= reportLimits.inFull && characters <= reportLimits.charactersInFull;

  function addRecord(record: BaseRecord, summaryRow: Cell[]): void {
    if (record.deletedAt) deleted += 1;
    for (const { field, counts } of record.deletedAt ? [] : tallies) {
      const value = String(valueAt(record, field));
      counts.set(value, (counts.get(value) ?? 0) + 1);
    }
    if (isListable()) {
      listedLength += JSON.stringify(summaryRow).length;
      listed.push(summaryRow);
    }
  }

  function addBlocks(recordBlocks: readonly Content[]): void {
    if (!fitsInFull()) return;
    characters += JSON.stringify(recordBlocks).length;
    inFull.push(...recordBlocks);
  }

  function whatIsLeftOut(): string | undefined {
    if (count > reportLimits.listed)
      return `There are more than ${counted(reportLimits.listed, noun)}, so this report gives only their totals.`;
    if (!isListable()) return `These ${noun.many} are too long to list, so this report gives only their totals.`;
    if (!reportedInFull || fitsInFull()) return undefined;
    const why =
      count > reportLimits.inFull
        ? `There are more than ${counted(reportLimits.inFull, noun)}`
        : `These ${noun.many} are too long to print`;
    return `${why}, so this report gives a line for each and not the whole record.`;
  }

  function blocks(): Block[] {
    const title = heading(1, capitalised(noun.many));
    if (count === 0) return [title, aside(`No ${noun.many} were recorded for this period.`)];
    const leftOut = whatIsLeftOut();
    return [
      ...(reportedInFull ? [newPage] : []),
      title,
      aside(
        `${counted(count, noun)}${deleted > 0 ? `, with ${formatCount(deleted)} deleted and left out of the totals` : ''}.`,
      ),
      ...(leftOut
        ? [notice('info', `${leftOut} Every one is whole in ${paths.index} and in ${paths.csv(name)}.`)]
        : []),
      ...tallies.flatMap(({ label, names, counts }): Block[] => [
        heading(3, label),
        {
          kind: 'bars',
          outOf: count - deleted,
          bars: Object.entries(names).map(([value, words]) => ({ label: words, count: counts.get(value) ?? 0 })),
        },
      ]),
      ...(isListable() ? [table(summaryHead(register), listed)] : []),
      ...(leftOut ? [] : inFull),
    ];
  }

  return { addRecord, addBlocks, blocks, needsBlocks: Boolean(reportedInFull) && fitsInFull() };
}
