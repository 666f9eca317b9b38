import { digestLines } from '@compliance/domain/deadlines/digest';
import { incidents } from '@compliance/domain/incidents/incident';
import { visible } from '@compliance/domain/records/access';
import { and, atMost, is, isNot, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { longestReminderDays, tasks } from '@compliance/domain/tasks/task';
import { addDays } from '@compliance/domain/time/dates';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import type { Viewer } from '@compliance/domain/users/roles';
import { users, withAccess } from '@compliance/domain/users/user';
import type { Work } from '../context';
import { queueMail } from '../mail/mail';
import { nameDuty, openDuties } from './duty-tasks';

const mostDeadlinesNamed = 20;
const deadlinesAheadDays = 7;

const withinReach = ({ today }: Work) =>
  and(is('status', 'open'), notDeleted, atMost('dueDate', addDays(today, longestReminderDays)));

async function sendDigest(work: Work, user: Viewer): Promise<void> {
  const { tx, today, timeZone } = work;
  const theirs = and(is('assigneeId', user.id), visible(tasks, user));
  const [tallies, deadlines] = await Promise.all([
    tx.countBy(tasks, ['dueDate', 'reminderDays'], { where: and(theirs, withinReach(work)) }),
    tx.find(tasks, {
      where: and(theirs, openDuties, atMost('dueDate', addDays(today, deadlinesAheadDays))),
      sort: { field: 'dueAt' },
      limit: mostDeadlinesNamed,
    }),
  ]);
  const counts = digestLines(tallies, today);
  if (counts.length === 0) return;

  const linkedIds = deadlines.flatMap(({ linkedId }) => linkedId ?? []);
  const where = and(oneOf('id', linkedIds), visible(incidents, user));
  const linked = linkedIds.length > 0 ? await tx.find(incidents, { where, fields: ['reference'] }) : [];
  const named = deadlines.flatMap((task) => {
    const incident = linked.find(({ id }) => id === task.linkedId);
    return task.dueAt ? `${nameDuty(task, incident)}, due ${formatInstant(task.dueAt, timeZone)}` : [];
  });
  const paragraphs = [
    counts,
    named.length > 0 ? ['Your next regulator deadlines:', ...named] : [],
    ['You can turn this e-mail off in Settings.'],
  ];
  await queueMail(work, {
    userId: user.id,
    subject: `What is due: ${formatDay(today)}`,
    text: paragraphs.flatMap((lines) => lines.join('\n') || []).join('\n\n'),
    path: '/tasks',
    once: `digest/${today}`,
  });
}

/** Mails each user who has something due and has not turned notifications off. With nothing due, it is one read. */
export async function sendDigests(work: Work): Promise<void> {
  const { tx, today } = work;
  const tallies = await tx.countBy(tasks, ['assigneeId', 'dueDate', 'reminderDays'], { where: withinReach(work) });
  const ids = new Set(
    tallies.filter((tally) => digestLines([tally], today).length > 0).map((tally) => tally.assigneeId),
  );
  if (ids.size === 0) return;
  const recipients = await tx.find(users, {
    where: and(oneOf('id', [...ids]), is('notifications', true), isNot('joinedAt', null), withAccess(today)),
    fields: ['role'],
  });
  await Promise.all(recipients.map((user) => sendDigest(work, user)));
}
