import { importedFields } from '../imports/fields';
import { omitHiddenImprovements } from '../improvements/improvement';
import { incidents } from '../incidents/incident';
import { omitHiddenReports } from '../records/concerns';
import * as field from '../records/fields';
import {
  and,
  atLeast,
  atMost,
  below,
  between,
  everything,
  type Filter,
  is,
  isNot,
  not,
  nothing,
  or,
  related,
} from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import { acceptRegisterAliases } from '../records/register-aliases';
import { countsInStatistics } from '../records/report';
import { subjectNames, subjects } from '../subjects';
import type { Moment } from '../time/dates';
import { everyone, managers, personnel, seesRestricted, type Viewer } from '../users/roles';

export const taskStatuses = { open: 'Open', done: 'Done' } as const;

export const repeats = {
  none: 'Does not repeat',
  weekly: 'Weekly',
  monthly: 'Monthly',
  quarterly: 'Quarterly',
  yearly: 'Yearly',
} as const;

export type Repeat = keyof typeof repeats;

/** What the regulator is owed, each with the title of its task. */
export const duties = {
  notify: 'Notify regulator',
  follow_up: 'Give five-day notice',
  final_report: 'Give final report',
  monthly_report: 'Report restrictive practices',
} as const;

export type Duty = keyof typeof duties;

/** How many days before each deadline its task reminds, until a manager says otherwise. */
export const dutyReminderDays: Readonly<Record<Duty, number>> = {
  notify: 0,
  follow_up: 2,
  final_report: 14,
  monthly_report: 4,
};

/** Open, and past its day or, where it has one, its instant. */
export const overdue = ({ now, today }: Moment): Filter =>
  and(is('status', 'open'), atMost('dueDate', today), or(below('dueDate', today), atMost('dueAt', now)));

/** Regulator tasks that are done or overdue, except those of an incident that was closed as duplicate or spam. */
function matchCountedNotices(moment: Moment, viewer: Viewer): Filter {
  // An incident's `closedAs` is a restricted field.
  if (!seesRestricted(viewer)) return nothing;
  const linkedToDismissedIncident = related('linkedId', incidents, 'id', not(countsInStatistics));
  return and(isNot('duty', null), or(is('status', 'done'), overdue(moment)), not(linkedToDismissedIncident));
}

export const longestReminderDays = 60;

export const tasks = defineRegister(
  {
    title: field.text('Title', { search: true, sort: true }),
    status: field.startingAs('open', field.choice('Status', taskStatuses, { sort: true })),
    dueDate: field.date('Due date', { sort: true }),
    /** A deadline to the minute, whose day is `dueDate`. */
    dueAt: field.optional(field.instant('Deadline')),
    assigneeId: field.user('Assignee', { roles: personnel }),
    linkedType: field.optional(acceptRegisterAliases(subjects, field.choice('Linked register', subjectNames))),
    linkedId: field.optional(field.linkInto('Linked record', 'linkedType')),
    repeat: field.startingAs('none', field.choice('Repeat', repeats)),
    /** The day of the month that a series returns to after a short month. */
    repeatDay: field.optional(field.integer('Day of the series', { min: 1, max: 31, internal: true })),
    reminderDays: field.startingAs(0, field.integer('Reminder (days before)', { min: 0, max: longestReminderDays })),
    doneAt: field.optional(field.instant('Done')),
    doneBy: field.optional(field.user('Done by')),
    /** Set on a task that the product raised for a regulator's deadline. */
    duty: field.optional(field.choice('Regulator deadline', duties)),
    working: field.orEmpty(field.longText('Working')),
    /** The first day of the month that a monthly report covers. */
    reportMonth: field.optional(field.date('Month reported', { internal: true })),
    noticeGivenAt: field.optional(field.instant('Notice given')),
    noticeGivenBy: field.optional(field.user('Notice given by')),
    noticeLate: field.optional(field.yesNo('Notice late')),
    commissionReference: field.orEmpty(field.text("Commission's reference", { search: true })),
    ...importedFields,
  },
  {
    name: 'tasks',
    noun: { one: 'task', many: 'tasks' },
    permissions: { read: everyone, create: managers, update: managers, delete: managers, complete: personnel },
    visibleTo: (viewer) =>
      and(
        viewer.role === 'staff' ? is('assigneeId', viewer.id) : everything,
        omitHiddenReports('linkedId', viewer),
        omitHiddenImprovements('linkedId', viewer),
      ),
    views: {
      overdue,
      regulator: () => isNot('duty', null),
      countedNotices: matchCountedNotices,
      mine: (_, viewer) => is('assigneeId', viewer.id),
    },
    inForce: ({ start, end }) =>
      or(
        and(atMost('createdAt', end), or(is('status', 'open'), atLeast('doneAt', start))),
        between('doneAt', start, end),
      ),
    defaultSort: 'dueDate',
    titleOf: (task) => task.title,
    keyDates: [{ field: 'dueDate', what: 'Task due', where: and(is('status', 'open'), is('duty', null)) }],
    partOf: {
      whole: 'incidents',
      field: 'linkedId',
      only: isNot('duty', null),
      heading: 'Notices to the regulator',
      columns: ['title', 'dueAt', 'status', 'noticeGivenAt', 'noticeLate', 'commissionReference'],
    },
  },
);

export type Task = RowOf<typeof tasks>;
