import type { SealedEntry } from '@compliance/domain/audit-log/chain';
import type { Filter, Position, Sort } from '@compliance/domain/records/filter';
import type { BaseRecord, Collection, Register, Row, Table } from '@compliance/domain/records/register';
import type { Instant } from '@compliance/domain/time/dates';
import type { User } from '@compliance/domain/users/user';
import type { Directory } from './directory';
import type { Queries } from './queries';

export interface Store {
  /**
   * Runs `work` on one organisation's rows, all or nothing. Unless it is `long`, a database that has not
   * finished in 10 s makes it fail with a 503. Long work uses the jobs' connections, so requests never wait for it.
   */
  transaction<T>(orgId: string, work: (tx: Transaction) => Promise<T>, options?: { long?: boolean }): Promise<T>;
  /** Reads one unchanging view of an organisation, for as long as it takes. */
  snapshot<T>(orgId: string, work: (reader: Reader) => Promise<T>): Promise<T>;
  directory: Directory;
  /** Runs queued and scheduled jobs until stopped, reconnecting after an outage. A failed job is retried with backoff. */
  runJobs(handlers: readonly JobHandler[], onOutage?: (error: unknown) => void): Promise<{ stop(): Promise<void> }>;
  countJobs(): Promise<JobCounts>;
  /** How many of this server's requests are waiting for a connection. */
  countWaitingRequests(): number;
  /** Whether a request has waited for a connection in the last `durationMs`. */
  hasQueuedRequestWithin(durationMs: number): boolean;
  close(): Promise<void>;
}

export interface Selection {
  where?: Filter;
  /** Reads a register as it stood at this instant. */
  asAt?: Instant;
}

interface NamedSelection extends Selection {
  collection: Collection;
  /** A hint to the store: few rows are below the upper bounds that `where` puts on these date fields. */
  deadlineFields?: readonly string[];
}

/** The keys are identifiers in our code, never input. */
export type NamedSelections = Readonly<Record<string, NamedSelection>>;

export type NamedCounts<Selections> = { -readonly [Name in keyof Selections]: number };

export interface Query extends Selection {
  sort?: Sort;
  /** Starts after this place in the sort. */
  after?: Position;
  limit?: number;
  /** Reads only these fields, and the id. */
  fields?: readonly string[];
  /**
   * `true` keeps other transactions from changing the rows found until this one ends. `shared` conflicts only with
   * `exclusive`, which conflicts with every lock.
   */
  lock?: boolean | 'shared' | 'exclusive';
}

/** With `limit`, counting stops there. `sort` then names the order in which the rows are cheapest to read. */
export type CountQuery = Pick<Query, 'where' | 'asAt' | 'sort' | 'limit'>;

export interface Reader {
  readonly orgId: string;
  find<R extends Row>(collection: Collection<R>, query?: Query): Promise<R[]>;
  count(collection: Collection, query?: CountQuery): Promise<number>;
  /** Several counts in one statement, for a frequent request. */
  countEach<Selections extends NamedSelections>(selections: Selections): Promise<NamedCounts<Selections>>;
  countBy<R extends Row, K extends keyof R & string>(
    collection: Collection<R>,
    fields: readonly K[],
    selection?: Selection,
  ): Promise<(Pick<R, K> & { count: number })[]>;
  /** All that a request needs to know of its sign-in, in one read. */
  signedIn(signInId: string): Promise<SignedIn | undefined>;
  readonly queries: Queries;
}

export interface SignedIn extends Pick<User, 'id' | 'role' | 'active' | 'accessEndsOn' | 'authSubject'> {
  timeZone: string;
  /** When the sign-in runs out. */
  expiresAt: Instant;
}

export interface Version<R extends BaseRecord = BaseRecord> {
  /** The version that this one replaces. Null for a new record. */
  before: R | null;
  after: R;
}

/**
 * Calls take effect in the order in which they are made, so independent ones can be sent together. A write that returns
 * nothing may be buffered, in which case its error comes from a later call or from the transaction itself.
 */
export interface Transaction extends Reader {
  /** Adds the rows, and fails if an id is taken. It costs less than `put`. */
  insert<R extends Row>(table: Table<R>, rows: readonly R[]): Promise<void>;
  /** Adds the rows, or replaces those with the same id. */
  put<R extends Row>(table: Table<R>, rows: readonly R[]): Promise<void>;
  /** Adds the row unless its id is taken, and says whether it did. */
  putIfAbsent<R extends Row>(table: Table<R>, row: R): Promise<boolean>;
  remove(table: Table, where: Filter): Promise<void>;
  /** Waits until no other transaction of this organisation holds the name, and holds it to the end. */
  lock(name: string): Promise<void>;
  /** The first of `count` numbers in a row. They are used up even if this transaction fails. */
  reserveReferences(register: Register, count: number): Promise<number>;
  /** The job runs only if this transaction commits. Its payload gains `orgId`. */
  enqueue(job: string, payload: object, options?: { runAt?: Instant }): Promise<void>;

  /**
   * For the save path alone: writes each record and keeps the version that it replaces. The transaction fails
   * with a version conflict if some `before` is no longer the stored version.
   */
  writeVersions<R extends BaseRecord>(register: Register<R>, versions: readonly Version<R>[]): Promise<void>;
  /** For the log alone: stores the entries, and links them to the chain as the last step before commit. */
  appendLog(entries: readonly (SealedEntry & { digest: string })[]): Promise<void>;
}

export type JobCounts = Record<'waiting' | 'running' | 'retrying' | 'failed', number>;

export interface JobHandler {
  name: string;
  /** A crontab pattern, in UTC. However many servers run, each tick runs once. */
  schedule?: string;
  run(payload: unknown): Promise<void>;
}
