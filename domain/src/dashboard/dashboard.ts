import type { Day } from '../time/dates';

/** Each count is the length of one list, as this viewer sees it. */
export interface DashboardCounts {
  overdueTasks: number;
  openIncidents: number;
  openComplaints: number;
  /** Complaints past one of the organisation's targets. Omitted for staff. */
  lateComplaints?: number;
  highRisks: number;
  expiringCredentials: number;
  expiredCredentials: number;
  /** Workers in risk-assessed roles without a clearance. Staff are not told. */
  unclearedWorkers?: number;
}

export const keyDateDays = 30;

export const registrationDateKind = 'Registration';

export interface KeyDate {
  day: Day;
  /** The kind of date: "Risk review". */
  what: string;
  title: string;
  /** The screen that it opens. */
  path: string;
}

/** A list of records whose key date has passed. */
export interface OverdueList {
  /** The list's length and kind: "2 risk reviews". */
  title: string;
  path: string;
}

export interface KeyDates {
  /** From today to `keyDateDays` ahead, soonest first. */
  items: KeyDate[];
  /** Whether those days hold more dates than are listed. */
  more: boolean;
  /** The registration's dates that lie further ahead. They take months to prepare for. */
  later: KeyDate[];
}
