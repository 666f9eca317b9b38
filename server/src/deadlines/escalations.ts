import { complaints } from '@compliance/domain/complaints/complaint';
import { escalationHours } from '@compliance/domain/deadlines/countdown';
import { incidents } from '@compliance/domain/incidents/incident';
import { and, atMost, is } from '@compliance/domain/records/filter';
import type { Register } from '@compliance/domain/records/register';
import type { Report } from '@compliance/domain/records/report';
import { tasks } from '@compliance/domain/tasks/task';
import { formatInstant } from '@compliance/domain/time/format';
import { asSystem, type Work } from '../context';
import { type Job, visitOrganisations } from '../jobs';
import { type Letter, queueMail } from '../mail/mail';
import { type Alarm, alarms, clearAlarm, setAlarm } from './alarms';
import { nameDuty, openDuties } from './duty-tasks';
import { loadOffice, type Office, omitExcludedManagers, seniorsIn } from './handlers';

const alarmsAtOnce = 100;

/** Mails the admins of `office`, and `assigneeId` too if that user is one of its managers. */
async function sendEscalation(
  work: Work,
  office: Office,
  letter: Omit<Letter, 'userId'> & { once: string },
  assigneeId?: string,
): Promise<void> {
  const recipients = new Set([...seniorsIn(office), ...office.managers.filter(({ id }) => id === assigneeId)]);
  await Promise.all([...recipients].map(({ id }) => queueMail(work, { ...letter, userId: id })));
}

async function escalateReport(work: Work, office: Office, alarm: Alarm): Promise<void> {
  const register: Register<Report> = alarm.register === incidents.name ? incidents : complaints;
  const [report] = await work.tx.find(register, { where: is('id', alarm.id) });
  if (!report) return;
  const arrived = formatInstant(report.createdAt, work.timeZone);
  await sendEscalation(work, omitExcludedManagers(office, report), {
    path: `/${register.name}/${report.id}`,
    subject: `Not taken up after ${escalationHours.unattended} hours: ${report.reference}`,
    text: `The ${register.noun.one} ${report.reference} arrived on ${arrived}, and no manager has taken it up.`,
    once: `unattended/${report.id}`,
  });
}

async function escalateDeadline(work: Work, office: Office, alarm: Alarm): Promise<void> {
  const [task] = await work.tx.find(tasks, { where: and(is('id', alarm.id), openDuties) });
  if (!task?.dueAt) return;
  const passed = task.dueAt <= work.now;
  if (!passed) await setAlarm(work, tasks, task.id, task.dueAt);
  const [incident] = task.linkedId ? await work.tx.find(incidents, { where: is('id', task.linkedId) }) : [];
  const name = nameDuty(task, incident);
  const letter = {
    path: incident ? `/incidents/${incident.id}` : `/tasks/${task.id}`,
    subject: `${passed ? 'Deadline passed' : `Due within ${escalationHours.deadlineNear} hours`} – ${name}`,
    text: `"${name}" ${passed ? 'was' : 'is'} due ${formatInstant(task.dueAt, work.timeZone)}, and is not recorded as done.`,
    once: `${passed ? 'passed' : 'near'}/${task.id}/${task.dueAt}`,
  };
  await sendEscalation(work, incident ? omitExcludedManagers(office, incident) : office, letter, task.assigneeId);
}

/** Deals with a batch of the alarms that are due, and says whether there may be more. */
async function ringAlarms(work: Work): Promise<boolean> {
  const [due, office] = await Promise.all([
    work.tx.find(alarms, { where: atMost('at', work.now), sort: { field: 'at' }, limit: alarmsAtOnce, lock: true }),
    loadOffice(work),
  ]);
  await Promise.all(
    due.map(async (alarm) => {
      await clearAlarm(work, alarm.id);
      await (alarm.register === tasks.name ? escalateDeadline : escalateReport)(work, office, alarm);
    }),
  );
  return due.length === alarmsAtOnce;
}

/** An alarm stays until it is dealt with, so a tick that is missed or fails loses nothing. */
export const escalationsJob: Job = {
  name: 'escalations',
  schedule: '* * * * *',
  async run(services) {
    await visitOrganisations(
      await services.store.directory.organisationsWithAlarms(services.clock.now()),
      async (orgId) => {
        while (await asSystem(services, orgId, ringAlarms));
      },
    );
  },
};
