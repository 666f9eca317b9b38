import type { ChainHead, SealedEntry } from '@compliance/domain/audit-log/chain';
import type { Filter } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import type { Instant, Period } from '@compliance/domain/time/dates';
import type { Aggregate, Group } from '@compliance/domain/trends/metrics';

/** Aggregates over the rows that match `where`. `dateField` assigns a row to a period. */
export interface AggregateQueries {
  /** One result per element of `periods`. The median is of the time from `durationStartField` to `dateField`. */
  aggregateByPeriod(
    collection: Collection,
    query: { where: Filter; dateField: string; durationStartField?: string; periods: readonly Period[] },
  ): Promise<Aggregate[]>;
  /** Counts per value of each of `groupFields`, in `period` and from `previousStart` up to `period`. */
  countLargestGroups(
    collection: Collection,
    query: {
      where: Filter;
      dateField: string;
      groupFields: readonly string[];
      period: Period;
      previousStart: Instant;
      limit: number;
    },
  ): Promise<Record<string, Group[]>>;
}

export interface NumberedEntry extends Pick<SealedEntry, 'at' | 'entity' | 'entityId' | 'action' | 'body' | 'salt'> {
  /** Its number in the chain, or null if the chain lacks it. */
  seq: number | null;
}

export interface ChainLines {
  lines: string;
  lastSeq: number;
}

/** Queries that `Reader` cannot express. The in-memory store lacks those that only the integrity check uses. */
export interface Queries extends AggregateQueries {
  /** Where the organisation's log ends. */
  chainHead(): Promise<ChainHead | undefined>;
  /** The log entries about these records, in no order. Omits sign-ins, downloads and exports. */
  findNumberedEntries(recordIds: readonly string[]): Promise<NumberedEntry[]>;
  /** Up to `limit` links after `afterSeq`, as lines of `seq digest link`. Undefined at the end of the chain. */
  readChainLines(afterSeq: number, limit: number): Promise<ChainLines | undefined>;
  /** The words by which each of these rows is found, as they are stored. */
  searchWords(collection: Collection, ids: readonly string[]): Promise<Map<string, string[]>>;
}
