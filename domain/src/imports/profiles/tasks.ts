import * as field from '../../records/fields';
import { taskStatuses } from '../../tasks/task';
import type { Draft, ImportContext, ImportProfile } from '../profile';
import { restoreLink } from './concerns';
import { dueDateHints, isProseColumn, ownerHints } from './shared';
import {
  clearUnlessStatus,
  closedAtHints,
  closedFlagHints,
  closedValues,
  deriveStatus,
  inProgressValues,
  openFlagHints,
  statusFlagFields,
  statusHeadings,
} from './status';

/** The registers whose records can hide a task. */
const restoredLinkRegisters = ['incidents', 'complaints', 'improvements'];

function deriveLink(draft: Draft, context: ImportContext): void {
  const { values } = draft;
  const registerName = restoredLinkRegisters.find((name) => name === values.linkedType);
  if (registerName) restoreLink(draft, 'linkedId', registerName, context);
  if (registerName && values.linkedId) return;
  for (const key of ['linkedType', 'linkedId']) {
    values[key] = null;
    draft.keepSource(key);
  }
}

function applyRevisedDueDate(draft: Draft): void {
  if (!draft.values.revisedDueDate) return;
  draft.values.dueDate = draft.values.revisedDueDate;
  draft.keepSource('dueDate');
}

export const taskProfile: ImportProfile = {
  subjectWords: 'task, action, compliance',
  identity: ['oldReference', 'title', 'dueDate'],
  // Only the product raises a regulator's task, so one from an export is imported as an ordinary task.
  omittedFields: ['dueAt', 'duty', 'working', 'noticeGivenAt', 'noticeGivenBy', 'noticeLate', 'commissionReference'],
  virtualFields: {
    revisedDueDate: field.optional(field.date('Revised due date')),
    ...statusFlagFields,
    linkedId: field.optional(field.text('Linked record ID')),
  },
  restoredLinkRegisters,
  hints: {
    oldReference: { headings: 'task id, task number, action number, =item' },
    title: {
      headings: `title, task name, =task, =action, action item, action required, agreed action, =to, =todo, what needs,
        =what, =activity, =subject, description, =item, =job, ~name, =summary, ~details, =requirement, =obligation,
        =reminder, =event, =deliverable, action arising, =check, =inspection, =audit, =milestone, =recommendation`,
      recogniseColumn: isProseColumn,
    },
    dueDate: { ...dueDateHints, headings: `${dueDateHints.headings}, =date, =by, =completion date` },
    revisedDueDate: {
      headings:
        'revised due date, revised due, revised date, revised target, new due date, extended to, extension date',
      requiresOneOf: ['dueDate'],
    },
    assigneeId: {
      ...ownerHints,
      headings: `${ownerHints.headings}, ~actioned by`,
      getFallback: ({ userId }) => userId,
    },
    status: {
      headings: `${statusHeadings}, ~complete, ~percent complete, ~update, ~latest update, ~outcome`,
      valuePatterns: { open: /^\d\d?$|^(awaiting|waiting|pending|not (yet )?(done|started|finished|completed?))\b/ },
      values: {
        open: `${inProgressValues}, to do, todo, not started, not yet started, not done, not complete, not completed,
          incomplete, pending, outstanding, overdue, due, due soon, not due, not yet due, new, active, scheduled, planned, upcoming, waiting,
          on hold, on track, blocked, deferred, booked, carried over, carried forward, no, n, stuck,
          doing, backlog, behind, delayed, at risk, partially complete, partly done`,
        done: `${closedValues}, actioned, resolved, submitted, lodged, 100, yes, y, achieved, implemented`,
      },
    },
    repeat: {
      headings:
        'repeat, frequency, recurrence, recurring, recurs, how often, =cycle, =interval, =schedule, =timing, =period, =cadence',
      values: {
        none: 'no, n, false, never, once, once only, one off, once off, one time, single, ad hoc, adhoc, as needed, as required, no repeat',
        weekly: 'every week, each week, once a week',
        monthly: 'every month, each month, once a month, mthly',
        quarterly:
          'every quarter, each quarter, every 3 months, every three months, 3 monthly, three monthly, 3 months, qtrly, qtly, qtr, 3 mths, every 3 mths',
        yearly:
          'annual, annually, every year, each year, once a year, every 12 months, 12 monthly, 12 months, 12 mths, 1 year, pa',
      },
      valuePatterns: {
        weekly: /^yes weekly$/,
        monthly: /^yes monthly$/,
        quarterly: /^yes quarterly$/,
        yearly: /^yes (yearly|annual(ly)?)$|^(yearly|annually) (in|by|on) /,
      },
      matchesExactly: true,
    },
    reminderDays: {
      headings: 'reminder days, days before, =reminder, =remind, =remind me, days notice, lead time, alert days',
    },
    doneAt: {
      ...closedAtHints,
      headings: `date done, date actioned, date finished, ${closedAtHints.headings}, =done, =finished, actual completion,
        date achieved, =ticked off, =signed off, ~date lodged`,
      excludedWords: `${closedAtHints.excludedWords}, last`,
    },
    doneBy: { headings: '=completed by, =closed by' },
    isClosed: { ...closedFlagHints, keywords: 'done, complete, completed', excludedWords: 'not, percent' },
    isCurrent: openFlagHints,
    linkedType: { requiresOneOf: ['sourceId'] },
    linkedId: { requiresOneOf: ['sourceId'] },
  },
  deriveValues(draft, context) {
    deriveLink(draft, context);
    applyRevisedDueDate(draft);
    deriveStatus(draft, taskStatuses, 'open', { isClosed: 'done', doneAt: 'done' });
    clearUnlessStatus(draft, 'doneAt', ['done']);
    clearUnlessStatus(draft, 'doneBy', ['done']);
    const { status, repeat } = draft.values;
    if (status === 'done' && repeat && repeat !== 'none') {
      draft.addNotice('repeat', 'This repeating task is already done, so no next one is created.');
    }
  },
};
