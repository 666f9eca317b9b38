import { type SealedEntry, sealedLog, unseal } from '@compliance/domain/audit-log/chain';
import { changeActions, type LogEntry } from '@compliance/domain/audit-log/entry';
import { listDiffSides, wordChanges } from '@compliance/domain/audit-log/wording';
import type { Naming } from '@compliance/domain/exports/columns';
import { visible } from '@compliance/domain/records/access';
import { and, everything, oneOf } from '@compliance/domain/records/filter';
import { type BaseRecord, type PartOf, type Register, valueAt } from '@compliance/domain/records/register';
import { registers } from '@compliance/domain/registers';
import { seesRestricted } from '@compliance/domain/users/roles';
import type { Reading } from '../context';
import type { Reader } from '../ports/store';
import type { Namer } from './names';

export interface PartRegister extends PartOf {
  register: Register;
}

export interface HistoryItem {
  sealed: SealedEntry;
  entry: LogEntry;
  /** The entry's diff in words, which both the timeline and the log's CSV show. */
  changeLines: string[];
}

/** A record with its history and its parts from other registers. */
export interface Dossier {
  record: BaseRecord;
  /** Oldest first. */
  history: HistoryItem[];
  parts: { part: PartRegister; records: BaseRecord[] }[];
}

export function groupedBy<T>(rows: readonly T[], keyOf: (row: T) => unknown): (key: unknown) => T[] {
  const groups = new Map<unknown, T[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return (key) => groups.get(key) ?? [];
}

/** The registers that hold parts of this one's records. */
export const partRegistersOf = ({ name }: Register): PartRegister[] =>
  registers.flatMap((register) => (register.partOf?.whole === name ? { ...register.partOf, register } : []));

/** Each record's changes, oldest first. */
export async function historiesOf(tx: Reader, register: Register, ids: readonly string[]) {
  // Asked by record alone, so that the planner has only the right index to choose.
  const entries = await tx.find(sealedLog, { where: oneOf('entityId', ids) });
  const changes = entries.filter(({ entity, action }) => entity === register.name && action in changeActions);
  changes.sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
  return groupedBy(changes, ({ entityId }) => entityId);
}

/** For records that the reader can see. Staff get no history. */
export async function dossiersOf(
  { tx, viewer, asAt }: Reading,
  namer: Namer,
  register: Register,
  records: readonly BaseRecord[],
): Promise<{ dossiers: Dossier[]; naming: Naming }> {
  const ids = records.map(({ id }) => id);
  const findParts = async (part: PartRegister) => {
    const where = and(oneOf(part.field, ids), part.only ?? everything, visible(part.register, viewer));
    const all = (await tx.find(part.register, { where, asAt })).sort((a, b) => (a.id < b.id ? -1 : 1));
    return { part, of: groupedBy(all, (row) => valueAt(row, part.field)), naming: await namer(part.register.own, all) };
  };
  const [historyOf, found] = await Promise.all([
    historiesOf(tx, register, seesRestricted(viewer) ? ids : []),
    Promise.all(partRegistersOf(register).map(findParts)),
  ]);
  const histories = records.map(({ id }) =>
    historyOf(id)
      .filter(({ at }) => !asAt || at <= asAt)
      .map((sealed) => ({ sealed, entry: unseal(sealed) })),
  );
  const namedRows: object[] = [...records];
  for (const history of histories) {
    // Each value of a `create` entry is either still in the record, or the `from` of a later entry.
    for (const { entry } of history) if (entry.action !== 'create') namedRows.push(...listDiffSides(entry.diff));
  }
  const own = await namer(register.own, namedRows);
  const nameOf = (id: string) => own.nameOf(id) ?? found.map(({ naming }) => naming.nameOf(id)).find(Boolean);
  const naming = { timeZone: own.timeZone, nameOf };
  const dossiers = records.map((record, index) => ({
    record,
    history: (histories[index] ?? []).map(({ sealed, entry }) => ({
      sealed,
      entry,
      changeLines: wordChanges(register.own, entry.diff, naming),
    })),
    parts: found.map(({ part, of }) => ({ part, records: of(record.id) })),
  }));
  return { dossiers, naming };
}
