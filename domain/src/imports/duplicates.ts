import type { Row } from '../records/register';
import type { ImportedValues } from './fields';
import type { ParsedRow } from './record';
import { quoteCell } from './text';

/** Decides whether each row adds anything to the register. */
export interface Deduplicator {
  /**
   * Returns the row's `importKey`. It is called for every data row in order, with the uncorrected record, so that
   * the key does not depend on which rows the user corrects or excludes.
   */
  createKey(source: ParsedRow, line: number): string | null;
  /** Whether an earlier import saved the row, in which case its problems no longer matter. */
  isImported(key: string | null, row: ParsedRow): boolean;
  /** Adds a valid row, and returns false if it changes nothing. Throws a `Problem` to reject it. */
  addRow(row: ParsedRow, line: number): boolean;
  /** The number of records that the added rows create or update. It is called once, after the last row. */
  countRecords(): number;
  /** The stored records that rows add to, but that were not supplied whole. The preview is void unless it is empty. */
  readonly missingIds?: ReadonlySet<string>;
}

export type ExistingRecord = Pick<Row, 'id'> & Pick<ImportedValues, 'importKey' | 'oldReference'>;

/** Any run of whitespace other than a single space. */
const irregularWhitespace = /\s{2,}|[^\S ]/g;

/**
 * One record for each row, identified by its "Record ID" if it is from an export, and otherwise by a hash of its
 * `identity` fields and its occurrence number in the file.
 */
export function createKeyDeduplicator(
  identity: readonly string[],
  existing: readonly ExistingRecord[],
  computeHash: (text: string) => string,
): Deduplicator {
  const existingKeys = new Set(existing.flatMap(({ id, importKey }) => (importKey ? [id, importKey] : id)));
  const existingReferences = new Set(existing.map(({ oldReference }) => oldReference));
  const occurrences = new Map<string, { count: number; firstLine: number }>();
  const repeatedLines = new Map<number, number>();
  const linesByReference = new Map<string, number>();
  const hasUnreferencedRecords = existing.some(({ importKey, oldReference }) => importKey && !oldReference);
  let recordCount = 0;

  function hashIdentity({ draft, record }: ParsedRow): string {
    const parts = identity.map((key) => (draft.isRejected(key) ? draft.getText(key) : (record[key] ?? '')));
    return computeHash(parts.join('\0').toLowerCase().replace(irregularWhitespace, ' '));
  }

  /** The hash under which the row was imported before it had a reference, or before that column was matched. */
  function findUnreferencedHash({ draft, record }: ParsedRow): string | undefined {
    const reference = record.oldReference as string | null | undefined;
    if (!hasUnreferencedRecords || !reference || existingReferences.has(reference)) return undefined;
    const hash = hashIdentity({ draft, record: { ...record, oldReference: null } });
    return existingKeys.has(`${hash}.${occurrences.get(hash)?.count ?? 0}`) ? hash : undefined;
  }

  return {
    createKey(row, line) {
      const { sourceId } = row.draft.values;
      if (sourceId) return sourceId as string;
      const hash = findUnreferencedHash(row) ?? hashIdentity(row);
      const { count = 0, firstLine = line } = occurrences.get(hash) ?? {};
      occurrences.set(hash, { count: count + 1, firstLine });
      if (count > 0) repeatedLines.set(line, firstLine);
      return `${hash}.${count}`;
    },
    isImported: (key) => existingKeys.has(key ?? ''),
    addRow({ draft, record }, line) {
      const reference = record.oldReference as string | null | undefined;
      if (repeatedLines.has(line)) {
        draft.addNotice(
          '',
          `It looks the same as row ${repeatedLines.get(line)}. Both are saved unless you leave one out.`,
        );
      } else if (reference && linesByReference.has(reference)) {
        draft.addNotice('oldReference', `${quoteCell(reference)} is also in row ${linesByReference.get(reference)}.`);
      } else if (reference && existingReferences.has(reference)) {
        draft.addNotice(
          'oldReference',
          `${quoteCell(reference)} was imported before with other details. Leave this row out if it is the same record.`,
        );
      }
      if (reference) linesByReference.set(reference, line);
      recordCount += 1;
      return true;
    },
    countRecords: () => recordCount,
  };
}
