import * as field from './fields';
import { type InputOf, input } from './input';
import { invalid } from './problem';
import { type Author, dismissals, isImported, type Report, setStatus } from './report';
import type { Steps } from './states';

// The two transitions outside the status order. Neither modifies tasks, so neither can cancel a regulator's deadline.

const reason = field.text('Reason', { max: 2000 });

export const dismissalInput = input({ closedAs: field.choice('Close as', dismissals), reason });
export type DismissalInput = InputOf<typeof dismissalInput>;

export const reopeningInput = input({ reason });

/** Closes a report from any status, without the note or resolution that closing otherwise needs. */
export function dismissReport<R extends Report>(report: R, closedAs: DismissalInput['closedAs'], author: Author): R {
  if (report.closedAs) throw invalid('closedAs', `${report.reference} is already closed as ${report.closedAs}.`);
  return { ...setStatus<R>(report, 'closed', author), closedAs };
}

/** Restores the last status before resolution or closure. An imported report has no steps and reopens under investigation. */
export function reopenReport<R extends Report>(statuses: Steps<R['status']>, report: R, author: Author): R {
  if (report.status !== 'closed') throw invalid('status', `${report.reference} is not closed.`);
  const activeStatuses = Object.keys(statuses).filter((status) => status !== 'resolved' && status !== 'closed');
  const lastActiveStatus = report.steps.filter(({ status }) => activeStatuses.includes(status)).at(-1)?.status;
  const status = lastActiveStatus ?? activeStatuses.at(isImported(report) ? -1 : 0);
  return { ...setStatus<R>(report, status as R['status'], author), closedAs: null };
}
