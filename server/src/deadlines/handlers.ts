import type { Organisation } from '@compliance/domain/organisation/organisation';
import { type Concerns, isExcluded } from '@compliance/domain/records/concerns';
import { and, oneOf } from '@compliance/domain/records/filter';
import { managers } from '@compliance/domain/users/roles';
import { type User, users, withAccess } from '@compliance/domain/users/user';
import { loadOrganisation, type Work } from '../context';

type Manager = Pick<User, 'id' | 'role' | 'joinedAt'>;

/** An organisation and those who can take on its work, longest-serving first. */
export interface Office {
  organisation: Organisation;
  managers: Manager[];
}

export async function loadOffice(work: Work): Promise<Office> {
  const [organisation, found] = await Promise.all([
    loadOrganisation(work),
    work.tx.find(users, {
      where: and(oneOf('role', managers), withAccess(work.today)),
      sort: { field: 'createdAt' },
      fields: ['role', 'joinedAt'],
    }),
  ]);
  return { organisation, managers: found };
}

/** Removes the managers whom `report` excludes. `concernedHandlerId` guarantees that at least one remains. */
export const omitExcludedManagers = (office: Office, report: Concerns): Office => ({
  ...office,
  managers: office.managers.filter(({ id }) => !isExcluded(report, id)),
});

export const getReportHandler = (office: Office, report: Concerns) => handlerIn(omitExcludedManagers(office, report));

/**
 * Who work goes to: the incident contact, else a compliance manager, else an admin. Someone who has not yet
 * accepted their invitation comes last, since they could not open it.
 */
export function handlerIn({ organisation, managers: candidates }: Office): Manager {
  const joined = candidates.filter((user) => user.joinedAt);
  const handler =
    joined.find((user) => user.id === organisation.incidentContactId) ??
    joined.find((user) => user.role === 'compliance') ??
    joined[0] ??
    candidates[0];
  if (!handler) throw new Error('office.managers is empty; expected at least one active admin');
  return handler;
}

/** Who an escalation goes to: the admins or, where the record is hidden from them all, the other managers. */
export function seniorsIn(office: Office): Manager[] {
  const joined = office.managers.filter((user) => user.joinedAt);
  const admins = joined.filter((user) => user.role === 'admin');
  return admins.length > 0 ? admins : joined;
}
