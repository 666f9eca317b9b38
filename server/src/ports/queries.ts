import type { ChainHead } from '@compliance/domain/audit-log/chain';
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

/** Queries that `Reader` cannot express. The in-memory store implements only `AggregateQueries`. */
export interface Queries extends AggregateQueries {
  /** Where the organisation's log ends. */
  chainHead(): Promise<ChainHead | undefined>;
  /** The words by which each of these rows is found, as they are stored. */
  searchWords(collection: Collection, ids: readonly string[]): Promise<Map<string, string[]>>;
}
