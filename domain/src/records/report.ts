import { sources } from '../audit-log/entry';
import { addMilliseconds, type Instant, type Period } from '../time/dates';
import { everyone, managers, personnel, type Viewer } from '../users/roles';
import { concernFields, omitHiddenReports } from './concerns';
import * as field from './fields';
import { and, atLeast, atMost, everything, type Filter, is, isNot, or } from './filter';
import { type InputOf, input } from './input';
import type { BaseRecord, Register } from './register';
import { requireStep, type Steps } from './states';

// What incidents and complaints share: anyone on the staff can send one, even from a queue on a
// phone, and it is never deleted.

export const mostAttachments = 50;

const documentIds = field.list('Attachments', field.document('Attachment'), { max: mostAttachments });
const written = { at: field.instant('Written'), userId: field.user('Author') };
const noteText = field.longText('Note', { search: true });
const followUpText = field.longText('Follow-up', { search: true });

export const dismissals = { duplicate: 'Duplicate', spam: 'Spam' } as const;

export const reportFields = {
  reference: field.text('Reference', { search: true, sort: true }),
  /** Chosen by the author's device, so that sending a report again makes no second record. */
  clientId: field.optional(field.text('Client id', { max: 100, internal: true })),
  reportedAt: field.instant('Reported', { sort: true }),
  /** Null for a record that was imported, or sent by a member of the public. */
  reporterId: field.optional(field.user('Reported by')),
  /** A record that was saved without being reported is an imported one: saving it raises no task, mail or escalation. */
  source: field.startingAs('import', field.choice('Came from', sources, { internal: true })),
  ...concernFields,
  documentIds,
  notes: field.rows('Investigation notes', { ...written, text: noteText }, { restricted: true }),
  followUps: field.rows('Follow-ups', { ...written, text: followUpText, documentIds }),
  /** Who moved it to each status after the first, and when. */
  steps: field.rows(
    'Steps',
    { status: field.text('Status'), at: field.instant('When'), userId: field.user('Who') },
    { restricted: true, internal: true },
  ),
  closedAt: field.optional(field.instant('Closed')),
  closedAs: field.optional(field.choice('Closed as', dismissals, { restricted: true })),
};

export type Report = BaseRecord & field.ValuesOf<typeof reportFields> & { status: string };

export type Reports<R extends Report = Report> = Register<R, field.Fields, 'followUp'>;

export const isImported = ({ source }: Pick<Report, 'source'>) => source === 'import';

/** A duplicate or spam stays in the register and in exports, and is left out of every statistic. */
export const countsInStatistics = is('closedAs', null);

/** Who makes a change and when, with a source of ids for the rows that it adds. */
export interface Author {
  id: string;
  now: Instant;
  newId(): string;
}

/** Sets `status` and appends a step that records the author. Does not validate the transition. */
export function setStatus<R extends Report>(report: R, status: R['status'], author: Author): R {
  if (status === report.status) return report;
  const step = { id: author.newId(), status, at: author.now, userId: author.id };
  return { ...report, status, steps: [...report.steps, step], closedAt: status === 'closed' ? author.now : null };
}

/** Allows a status to stay or move one step forward. */
export function takeStep<R extends Report>(
  statuses: Steps<R['status']>,
  before: R,
  after: NoInfer<R>,
  author: Author,
): R {
  requireStep<R['status']>(statuses, before.status, after.status);
  return setStatus<R>({ ...after, status: before.status }, after.status, author);
}

export const reportPermissions = {
  read: everyone,
  create: personnel,
  update: managers,
  delete: [],
  followUp: personnel,
} as const;

export const reportsVisibleTo = (viewer: Viewer): Filter =>
  and(viewer.role === 'staff' ? is('reporterId', viewer.id) : everything, omitHiddenReports('id', viewer));

/** In force from the time in the field `since`, which for an old record is long before it was entered, until closed. */
export const reportsInForce =
  (since: string) =>
  ({ start, end }: Period): Filter =>
    and(atMost(since, end), or(isNot('status', 'closed'), atLeast('closedAt', start), atLeast(since, start)));

/** What a device adds to a report as it sends it. Both times are by its own clock. */
export const sendingFields = {
  clientId: reportFields.clientId,
  /** When the author pressed Send. */
  reportedAt: field.optional(reportFields.reportedAt),
  /** When this request left the device. */
  clientNow: field.optional(field.instant('clientNow')),
};

export type Sending = field.NewValuesOf<typeof sendingFields>;

/** A longer wait than this was no wait: the device's clock was put right while the report was queued. */
const longestWaitMs = 366 * 86_400_000;

/**
 * When Send was pressed, by the server's clock. The device's clock may be wrong by any amount, so only
 * the time that passed on it is trusted. The answer is never later than the receipt.
 */
export function correctedReportedAt({ reportedAt, clientNow }: Sending, receivedAt: Instant): Instant {
  if (!reportedAt) return receivedAt;
  const waitedMs = Date.parse(clientNow ?? receivedAt) - Date.parse(reportedAt);
  return waitedMs > 0 && waitedMs <= longestWaitMs ? addMilliseconds(receivedAt, -waitedMs) : receivedAt;
}

/** Why a manager corrects a report. It goes into the log entry. */
export const reasonField = field.orEmpty(field.text('Reason', { max: 2000 }));

export const concernsInput = input({ concernsUserIds: concernFields.concernsUserIds, reason: reasonField });
export const noteInput = input({ text: noteText });
export const followUpInput = input({ text: followUpText, documentIds, clientId: reportFields.clientId });
export type FollowUpInput = InputOf<typeof followUpInput>;
