import { unseal } from '@compliance/domain/audit-log/chain';
import type { LogEntry } from '@compliance/domain/audit-log/entry';
import { listDiffSides, wordChanges } from '@compliance/domain/audit-log/wording';
import type { Naming } from '@compliance/domain/exports/columns';
import { visible } from '@compliance/domain/records/access';
import { and, everything, oneOf } from '@compliance/domain/records/filter';
import { type BaseRecord, type PartOf, type Register, valueAt } from '@compliance/domain/records/register';
import { registers } from '@compliance/domain/registers';
import { seesRestricted } from '@compliance/domain/users/roles';
import { groupHistories, type HistoryEntry } from '../audit-log/histories';
import type { Reading } from '../context';
import { groupRows } from '../records/group-rows';
import { getLinkKeyPattern, type Namer } from './names';

export interface PartRegister extends PartOf {
  register: Register;
}

export interface HistoryItem<E = HistoryEntry> {
  sealed: E;
  entry: LogEntry;
  /** The entry's diff in words, which both the timeline and the log's CSV show. */
  changeLines: string[];
}

/** A record with its history and its parts from other registers. */
export interface Dossier<E = HistoryEntry> {
  record: BaseRecord;
  /** Oldest first. */
  history: HistoryItem<E>[];
  parts: { part: PartRegister; records: BaseRecord[] }[];
}

/** The registers that hold parts of this one's records. */
export const partRegistersOf = ({ name }: Register): PartRegister[] =>
  registers.flatMap((register) => (register.partOf?.whole === name ? { ...register.partOf, register } : []));

/** Returns the old and new values of each change that may refer to another record, as partial records. */
function listChangedValues({ own }: Register, entries: readonly HistoryEntry[]): object[] {
  const linkKeyPattern = getLinkKeyPattern(own);
  // Each value of a `create` entry is either still in the record, or the `from` of a later entry.
  return entries
    .filter(({ action, body }) => action !== 'create' && linkKeyPattern.test(body))
    .flatMap((sealed) => listDiffSides(unseal(sealed).diff));
}

export interface DossierBatch<E> {
  naming: Naming;
  /** Parses the history only now, so that it is garbage before the next record's is parsed. */
  buildDossier(record: BaseRecord): Dossier<E>;
}

/** Loads the history, parts and names of `records`, which the viewer must be able to see. Staff get no history. */
export async function loadDossiers<E extends HistoryEntry>(
  { tx, viewer, asAt, timeZone }: Reading,
  namer: Namer,
  register: Register,
  records: readonly BaseRecord[],
  findRecordEntries: (recordIds: readonly string[]) => Promise<E[]>,
): Promise<DossierBatch<E>> {
  const ids = records.map(({ id }) => id);
  const loadParts = async (part: PartRegister) => {
    const where = and(oneOf(part.field, ids), part.only ?? everything, visible(part.register, viewer));
    const rows = (await tx.find(part.register, { where, asAt })).sort((a, b) => (a.id < b.id ? -1 : 1));
    const getRecords = groupRows(rows, (row) => valueAt(row, part.field));
    return { part, getRecords, naming: await namer(part.register.own, rows) };
  };
  const [allEntries, parts] = await Promise.all([
    seesRestricted(viewer) ? findRecordEntries(ids) : [],
    Promise.all(partRegistersOf(register).map(loadParts)),
  ]);
  const getHistory = groupHistories(register, allEntries);
  const getEntries = (id: string) => getHistory(id).filter(({ at }) => !asAt || at <= asAt);
  const entries = ids.flatMap(getEntries);
  const ownNaming = await namer(register.own, [...records, ...listChangedValues(register, entries)]);
  const naming: Naming = {
    timeZone,
    nameOf: (id) => ownNaming.nameOf(id) ?? parts.map((part) => part.naming.nameOf(id)).find(Boolean),
  };
  const buildHistoryItem = (sealed: E): HistoryItem<E> => {
    const entry = unseal(sealed);
    return { sealed, entry, changeLines: wordChanges(register.own, entry.diff, naming) };
  };
  return {
    naming,
    buildDossier: (record) => ({
      record,
      history: getEntries(record.id).map(buildHistoryItem),
      parts: parts.map(({ part, getRecords }) => ({ part, records: getRecords(record.id) })),
    }),
  };
}
