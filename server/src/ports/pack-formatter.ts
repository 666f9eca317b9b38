import type { BaseRecord } from '@compliance/domain/records/register';
import type { Content } from '../pdf/blocks';
import type { NumberedEntry } from './queries';

/** What is the same for every batch of a pack. */
export interface PackFormatterOptions {
  timeZone: string;
  userNames: ReadonlyMap<string, string>;
}

export interface RecordWithHistory {
  record: BaseRecord;
  /** Oldest first. */
  entries: Pick<NumberedEntry, 'seq' | 'salt' | 'body'>[];
  /** In the order of `partRegistersOf`. */
  partsByRegister: BaseRecord[][];
}

/** Some records of one register. */
export interface BatchInput {
  registerName: string;
  records: RecordWithHistory[];
  /** The titles of the records and documents that they refer to, by id. */
  titles: ReadonlyMap<string, string | undefined>;
  /** The paths of the same in the pack. */
  hrefs: ReadonlyMap<string, string | undefined>;
  /** The page that shows the records, if they have one. */
  page?: { path: string; includeBlocks: boolean };
}

/** The text is in UTF-8. */
export interface FormattedBatch {
  /** Rows of the log's CSV. */
  logRows: Uint8Array;
  /** One `ProvenEntry` as JSON on each line. */
  proofLines: Uint8Array;
  /** The records' part of `page`. */
  html: Uint8Array;
  /** The same content as `html`, for the report. Empty without `includeBlocks`. */
  blocks: Content[];
}

/** Formats the log entries and record pages of an audit pack. */
export interface PackFormatter {
  formatBatch(batch: BatchInput): Promise<FormattedBatch>;
  /** Must be the last call. */
  dispose(): Promise<void>;
}

export type CreatePackFormatter = (options: PackFormatterOptions) => PackFormatter;
