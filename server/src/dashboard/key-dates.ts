import { type KeyDate, type KeyDates, keyDateDays, registrationDateKind } from '@compliance/domain/dashboard/dashboard';
import { documents } from '@compliance/domain/documents/document';
import { documentHolders } from '@compliance/domain/documents/holders';
import { incidents } from '@compliance/domain/incidents/incident';
import { modules } from '@compliance/domain/modules';
import { obligations } from '@compliance/domain/obligations/obligation';
import { visible } from '@compliance/domain/records/access';
import {
  and,
  atLeast,
  atMost,
  everything,
  is,
  notDeleted,
  nothing,
  oneOf,
  related,
} from '@compliance/domain/records/filter';
import { type Register, valueAt } from '@compliance/domain/records/register';
import { registrationDates } from '@compliance/domain/standards/key-dates';
import { tasks } from '@compliance/domain/tasks/task';
import { addDays, type Day } from '@compliance/domain/time/dates';
import { seesRestricted } from '@compliance/domain/users/roles';
import { loadOrganisation, type Reading } from '../context';
import { nameDuty, openDuties } from '../deadlines/duty-tasks';
import { credentialsExpiring } from '../workers/credentials';

const mostListed = 100;

/** One more than is listed, to learn whether there are more. */
const limit = mostListed + 1;

/** A reading that may look less far ahead than the dashboard does. */
type Outlook = Reading & { daysAhead?: number };

const lastDay = ({ today, daysAhead = keyDateDays }: Outlook) => addDays(today, daysAhead);

const comingUp = (reading: Outlook, field: string) =>
  and(atLeast(field, reading.today), atMost(field, lastDay(reading)));

const listDeclaredDates = (reading: Outlook, register: Register): Promise<KeyDate[]>[] =>
  (register.keyDates ?? []).map(async ({ field, what, where: applies = everything, restricted }) => {
    if (restricted && !seesRestricted(reading.viewer)) return [];
    const where = and(visible(register, reading.viewer), notDeleted, applies, comingUp(reading, field));
    const records = where === nothing ? [] : await reading.tx.find(register, { where, sort: { field }, limit });
    return records.map((record) => ({
      day: valueAt(record, field) as Day,
      what,
      title: register.titleOf(record),
      path: `/${register.name}/${record.id}`,
    }));
  });

/** Regulator tasks share their titles, so each is named with its incident's reference. */
async function listRegulatorDeadlines(reading: Outlook): Promise<KeyDate[]> {
  const { tx, viewer } = reading;
  const where = and(visible(tasks, viewer), openDuties, comingUp(reading, 'dueDate'));
  const dutyTasks = await tx.find(tasks, { where, sort: { field: 'dueDate' }, limit });
  if (dutyTasks.length === 0) return [];
  const incidentIds = dutyTasks.flatMap(({ linkedId }) => linkedId ?? []);
  const linkedIncidents = await tx.find(incidents, {
    where: and(oneOf('id', incidentIds), visible(incidents, viewer)),
    fields: ['reference'],
  });
  return dutyTasks.map((task) => {
    const incident = linkedIncidents.find(({ id }) => id === task.linkedId);
    return {
      day: task.dueDate,
      what: 'Due to the NDIS Commission',
      title: nameDuty(task, incident),
      path: `/tasks/${task.id}`,
    };
  });
}

async function credentialExpiries(reading: Outlook): Promise<KeyDate[]> {
  const credentials = await credentialsExpiring(reading, reading.today, lastDay(reading), limit);
  return credentials.map(({ expiresAt, kind, workerName, recordId }) => ({
    day: expiresAt as Day,
    what: 'Credential expires',
    title: `${workerName}: ${kind}`,
    path: `/workers/${recordId}`,
  }));
}

async function evidenceExpiries(reading: Outlook): Promise<KeyDate[]> {
  const { tx, viewer } = reading;
  const asEvidence = and(
    is('current', true),
    related('recordId', obligations, 'id', and(visible(obligations, viewer), notDeleted)),
  );
  if (asEvidence === nothing) return [];
  const where = and(comingUp(reading, 'expiresAt'), related('id', documentHolders, 'documentId', asEvidence));
  const expiring = await tx.find(documents, { where, sort: { field: 'expiresAt' }, limit });
  const ids = expiring.map(({ id }) => id);
  const holders = await tx.find(documentHolders, { where: and(oneOf('documentId', ids), asEvidence) });
  return expiring.map(({ id, expiresAt, fileName }) => ({
    day: expiresAt as Day,
    what: 'Evidence expires',
    title: fileName,
    path: `/obligations/${holders.find(({ documentId }) => documentId === id)?.recordId ?? ''}`,
  }));
}

async function registration(reading: Outlook): Promise<KeyDate[]> {
  if (!seesRestricted(reading.viewer)) return [];
  return registrationDates(await loadOrganisation(reading))
    .filter(({ day }) => day >= reading.today)
    .map(({ day, title }) => ({ day, what: registrationDateKind, title, path: '/readiness' }));
}

/** The reviews, expiries and tasks that are coming up, from every register that the viewer can see. */
export async function keyDates(reading: Outlook): Promise<KeyDates> {
  const found = await Promise.all([
    listRegulatorDeadlines(reading),
    registration(reading),
    credentialExpiries(reading),
    evidenceExpiries(reading),
    ...modules.flatMap((register) => listDeclaredDates(reading, register)),
  ]);
  const all = found.flat().sort((a, b) => a.day.localeCompare(b.day));
  const last = lastDay(reading);
  const soon = all.filter(({ day }) => day <= last);
  return { items: soon.slice(0, mostListed), more: soon.length > mostListed, later: all.slice(soon.length) };
}
