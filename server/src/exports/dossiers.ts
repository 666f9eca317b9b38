import { type SealedEntry, unseal } from '@compliance/domain/audit-log/chain';
import type { LogEntry } from '@compliance/domain/audit-log/entry';
import { wordChanges } from '@compliance/domain/audit-log/wording';
import type { Naming } from '@compliance/domain/exports/columns';
import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import type { BaseRecord, PartOf, Register } from '@compliance/domain/records/register';
import { getRecordWording } from '@compliance/domain/records/wording';
import { registers } from '@compliance/domain/registers';

export interface PartRegister extends PartOf {
  register: Register;
}

export interface HistoryItem<E = unknown> {
  sealed: E;
  entry: LogEntry;
  /** The entry's diff in words, which both the timeline and the log's CSV show. */
  changeLines: string[];
}

/** A record with its history and its parts from other registers. */
export interface Dossier<E = unknown> {
  record: BaseRecord;
  /** Oldest first. */
  history: HistoryItem<E>[];
  parts: { part: PartRegister; records: BaseRecord[] }[];
}

/** The registers that hold parts of this one's records. */
export const partRegistersOf = memoiseByIdentity(({ name }: Register): PartRegister[] =>
  registers.flatMap((register) => (register.partOf?.whole === name ? { ...register.partOf, register } : [])),
);

/** `entries` and `partsByRegister` are the record's own, from `loadRelatedRows`. */
export function buildDossier<E extends Pick<SealedEntry, 'body'>>(
  register: Register,
  { record, entries, partsByRegister }: { record: BaseRecord; entries: E[]; partsByRegister: BaseRecord[][] },
  naming: Naming,
): Dossier<E> {
  const wording = getRecordWording(naming, record);
  const history = entries.map((sealed) => {
    const entry = unseal(sealed);
    return { sealed, entry, changeLines: wordChanges(register.own, entry.diff, wording) };
  });
  const parts = partRegistersOf(register).map((part, index) => ({ part, records: partsByRegister[index] ?? [] }));
  return { record, history, parts };
}
