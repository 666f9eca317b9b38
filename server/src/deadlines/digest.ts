import {
  digestFields,
  formatKeyDateLines,
  formatTaskLines,
  getDigestLabel,
  listExpiryWarningDays,
} from '@compliance/domain/deadlines/digest';
import { incidents } from '@compliance/domain/incidents/incident';
import { visible } from '@compliance/domain/records/access';
import { and, atLeast, atMost, is, isNot, notDeleted, oneOf, or, related } from '@compliance/domain/records/filter';
import { longestReminderDays, type Task, tasks } from '@compliance/domain/tasks/task';
import { addDays } from '@compliance/domain/time/dates';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import { isManager, managers, type Viewer } from '@compliance/domain/users/roles';
import { users, withAccess } from '@compliance/domain/users/user';
import { countedCredentials, notLeft } from '@compliance/domain/workers/credentials';
import type { Work } from '../context';
import { keyDates } from '../dashboard/key-dates';
import { queueMail } from '../mail/mail';
import { nameDuty, openDuties } from './duty-tasks';

const maxNamedTasks = 20;
const deadlinesAheadDays = 7;
const reviewReminderDays = 14;

const matchRemindableTasks = ({ today }: Work) =>
  and(is('status', 'open'), notDeleted, atMost('dueDate', addDays(today, longestReminderDays)));

/** Once the first notice is given, nothing else would remind anyone of an incident that has no five-day task yet. */
const matchUnreviewedNotices = ({ today }: Work) =>
  and(
    is('status', 'done'),
    is('duty', 'notify'),
    notDeleted,
    atLeast('dueDate', addDays(today, -reviewReminderDays)),
    related('linkedId', incidents, 'id', and(is('reportable', true), is('reviewedAt', null))),
  );

const matchExpiryWarnings = ({ today }: Work) =>
  and(oneOf('expiresAt', listExpiryWarningDays(today)), isNot('userId', null), notLeft(today));

const loadKeyDateLines = async (work: Work, viewer: Viewer) =>
  formatKeyDateLines(await keyDates({ ...work, viewer, daysAhead: 0 }), work.today);

const addHeading = (heading: string, lines: string[]) => (lines.length > 0 ? [heading, ...lines] : []);

async function sendDigest(work: Work, user: Viewer, withKeyDates: boolean): Promise<void> {
  const { tx, now, today, timeZone } = work;
  const ownTasks = and(is('assigneeId', user.id), visible(tasks, user));
  const soonest = { sort: { field: 'dueAt' }, limit: maxNamedTasks };
  const [taskGroups, deadlines, notified, expiring, dates] = await Promise.all([
    tx.countBy(tasks, digestFields, { where: and(ownTasks, matchRemindableTasks(work)) }),
    tx.find(tasks, {
      ...soonest,
      where: and(ownTasks, openDuties, atMost('dueDate', addDays(today, deadlinesAheadDays))),
    }),
    tx.find(tasks, { ...soonest, where: and(ownTasks, matchUnreviewedNotices(work)) }),
    tx.find(countedCredentials, {
      where: and(is('userId', user.id), matchExpiryWarnings(work)),
      sort: { field: 'expiresAt' },
    }),
    withKeyDates && isManager(user) ? loadKeyDateLines(work, user) : [],
  ]);
  const linkedIds = [...deadlines, ...notified].flatMap(({ linkedId }) => linkedId ?? []);
  const where = and(oneOf('id', linkedIds), visible(incidents, user));
  const linked = linkedIds.length > 0 ? await tx.find(incidents, { where, fields: ['reference'] }) : [];
  const findIncident = (task: Task) => linked.find(({ id }) => id === task.linkedId);

  const counts = [...formatTaskLines(taskGroups, work), ...dates];
  const unreviewed = isManager(user) ? notified.flatMap((task) => findIncident(task)?.reference ?? []) : [];
  if (counts.length + unreviewed.length + expiring.length === 0) return;

  const deadlineLines = deadlines.flatMap((task) => {
    if (!task.dueAt) return [];
    const state = task.dueAt <= now ? 'overdue since' : 'due';
    return `${nameDuty(task, findIncident(task))}, ${state} ${formatInstant(task.dueAt, timeZone)}`;
  });
  const expiryLines = expiring.flatMap(({ expiresAt }) => (expiresAt ? `One expires on ${formatDay(expiresAt)}` : []));
  const paragraphs = [
    counts,
    addHeading('Your deadlines with the NDIS Commission:', deadlineLines),
    addHeading('Review these incidents now. A five-day notice may be due, and has no task until you do:', unreviewed),
    addHeading('Renew your credentials, and hand in the new certificates:', expiryLines),
    ['You can turn this e-mail off in Settings. Your dashboard has the details:'],
  ];
  await queueMail(work, {
    userId: user.id,
    subject: `What is due: ${formatDay(today)}`,
    text: paragraphs.flatMap((lines) => lines.join('\n') || []).join('\n\n'),
    path: '/',
    once: `digest/${today}`,
  });
}

/**
 * Mails each user who has something due and has not turned notifications off. To find who may, it first looks at the
 * whole organisation, as an auditor would.
 */
export async function sendDigests(work: Work): Promise<void> {
  const { tx, today } = work;
  const [taskGroups, notifiers, expiring, dates] = await Promise.all([
    tx.countBy(tasks, ['assigneeId', ...digestFields], { where: matchRemindableTasks(work) }),
    tx.countBy(tasks, ['assigneeId'], { where: matchUnreviewedNotices(work) }),
    tx.find(countedCredentials, { where: matchExpiryWarnings(work), fields: ['userId'] }),
    loadKeyDateLines(work, { id: tx.orgId, role: 'auditor' }),
  ]);
  const due = taskGroups.filter((group) => getDigestLabel(group, work));
  const assigneeIds = [...due, ...notifiers].map(({ assigneeId }) => assigneeId);
  const ids = [...new Set([...assigneeIds, ...expiring.flatMap(({ userId }) => userId ?? [])])];
  if (ids.length + dates.length === 0) return;
  const hasItemsDue = or(oneOf('id', ids), oneOf('role', dates.length > 0 ? managers : []));
  const recipients = await tx.find(users, {
    where: and(hasItemsDue, is('notifications', true), isNot('joinedAt', null), withAccess(today)),
    fields: ['role'],
  });
  await Promise.all(recipients.map((user) => sendDigest(work, user, dates.length > 0)));
}
