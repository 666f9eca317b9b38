import type { Run } from '@compliance/domain/exports/run';
import type { Table } from '@compliance/domain/records/register';
import type { Instant } from '@compliance/domain/time/dates';
import type { User } from '@compliance/domain/users/user';

/** One organisation's user, with all that it takes to judge a password. */
export interface Account extends Pick<User, 'orgId' | 'active' | 'accessEndsOn'> {
  organisationName: string;
  timeZone: string;
  userId: string;
  passwordHash: string;
}

/** All that the public complaint page can read. */
export interface ComplaintPage {
  orgId: string;
  organisationName: string;
}

export interface Tally {
  count: number;
  until: Instant;
}

/**
 * The few questions that reach across organisations. Everything else is scoped to one. Each takes a
 * connection of its own, so none is asked inside a transaction.
 */
export interface Directory {
  organisationIds(): Promise<string[]>;
  /** Those with an alarm that is due, the longest waiting first. */
  organisationsWithAlarms(now: Instant): Promise<string[]>;
  /** Those whose next morning has come, or has never been set. */
  organisationsAwaitingMorning(now: Instant): Promise<string[]>;
  /** Those with an unfinished run in `table` whose last heartbeat is before `cutoff`. */
  findOrganisationsWithStalledRuns(table: Table<Run>, cutoff: Instant): Promise<string[]>;
  /** The users with this address who have a password. */
  accountsOf(email: string): Promise<Account[]>;
  /** Whose invitation or reset code this is, while it lasts. */
  organisationOfCode(hash: string, now: Instant): Promise<string | null>;
  /** Undefined if `code` is unknown or its page is disabled. */
  findComplaintPage(code: string): Promise<ComplaintPage | undefined>;

  addSetUpCode(hash: string, orgId: string, expiresAt: Instant): Promise<void>;
  /** The id that a set-up code reserves, until it expires or that organisation exists. */
  organisationToSetUp(hash: string, now: Instant): Promise<string | null>;

  /** Adds `step` in one atomic move, never going below zero. A tally that is empty or over starts anew, lasting `until`. */
  tally(key: string, step: number, now: Instant, until: Instant): Promise<Tally>;
  isTallied(key: string, now: Instant): Promise<boolean>;
  clearTally(key: string): Promise<void>;

  /** Removes the tallies and set-up codes that no longer count. */
  sweep(now: Instant): Promise<void>;
}
