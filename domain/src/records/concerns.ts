import { isManager, type Viewer } from '../users/roles';
import * as field from './fields';
import { everything, type Filter, is, matchSparseRelation, not } from './filter';
import { invalid } from './problem';
import { type Derived, defineTable, type Row } from './register';

// A report is hidden from the users in its `concernsUserIds`, except auditors and its `concernedHandlerId`.

export const concernFields = {
  concernsUserIds: field.list('Users it concerns', field.user('A user it concerns'), { max: 50 }),
  /** The one concerned admin who can see the report, while every manager is concerned. Set by the server. */
  concernedHandlerId: field.optional(field.user('Handled by a person it concerns')),
};

export type Concerns = field.ValuesOf<typeof concernFields>;

export const listExcludedUserIds = ({ concernsUserIds, concernedHandlerId }: Concerns) =>
  concernsUserIds.filter((userId) => userId !== concernedHandlerId);

export const isExcluded = (report: Concerns, userId: string) => listExcludedUserIds(report).includes(userId);

/**
 * One row for each report and excluded user. Row-level security cannot use an index on an array, and a `related`
 * filter on this table applies the current exclusions to past versions too.
 */
export const reportExclusions = defineTable('report-exclusions', {
  recordId: field.id('Report'),
  userId: field.id('Excluded user'),
});

export const derivedExclusions: Derived<Row & Concerns> = {
  table: reportExclusions,
  rowsOf: (report) =>
    listExcludedUserIds(report).map((userId) => ({
      id: `${report.id}/${userId}`,
      orgId: report.orgId,
      recordId: report.id,
      userId,
    })),
};

/** Matches rows whose `reportIdField` holds the id of a report that excludes `userId`. */
export const matchHiddenReports = (reportIdField: string, userId: string): Filter =>
  matchSparseRelation(reportIdField, reportExclusions, 'recordId', is('userId', userId));

export const omitHiddenReports = (reportIdField: string, viewer: Viewer): Filter =>
  viewer.role === 'auditor' ? everything : not(matchHiddenReports(reportIdField, viewer.id));

/** `activeUsers` must hold only users who can sign in: an invited manager cannot handle a report. */
export const isEveryManagerConcerned = (concernsUserIds: readonly string[], activeUsers: readonly Viewer[]) =>
  concernsUserIds.length > 0 && activeUsers.filter(isManager).every(({ id }) => concernsUserIds.includes(id));

/** Returns the value for `concernedHandlerId`: its current holder if eligible, else the first admin in `activeUsers`. */
export function selectConcernedHandlerId(report: Concerns, activeUsers: readonly Viewer[]): string | null {
  if (!isEveryManagerConcerned(report.concernsUserIds, activeUsers)) return null;
  const adminIds = activeUsers.filter(({ role }) => role === 'admin').map(({ id }) => id);
  return adminIds.find((id) => id === report.concernedHandlerId) ?? adminIds[0] ?? null;
}

/** A concerned handler who removed their own id would also clear the mark that auditors rely on. */
export function requireOwnConcernKept(before: Concerns, after: Concerns, authorId: string): void {
  if (before.concernsUserIds.includes(authorId) && !after.concernsUserIds.includes(authorId)) {
    throw invalid('concernsUserIds', 'You cannot take your own name off a record that concerns you.');
  }
}
