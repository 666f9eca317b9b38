import type { Organisation } from '@compliance/domain/organisation/organisation';
import { visible } from '@compliance/domain/records/access';
import { and, type Filter, is, oneOf } from '@compliance/domain/records/filter';
import { matches } from '@compliance/domain/records/matching';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { managers, type Viewer } from '@compliance/domain/users/roles';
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

function readsOtherRows(filter: Filter): boolean {
  if (filter.op === 'and' || filter.op === 'or') return filter.parts.some(readsOtherRows);
  return filter.op === 'not' ? readsOtherRows(filter.part) : filter.op === 'related';
}

async function canSee({ tx }: Work, register: Register, record: BaseRecord, viewer: Viewer): Promise<boolean> {
  const filter = visible(register, viewer);
  if (!readsOtherRows(filter)) return matches(register, record, filter);
  return (await tx.count(register, { where: and(is('id', record.id), filter) })) > 0;
}

/** The office without the managers from whom this saved record is hidden. Work and mail about it go to no others. */
export async function officeFor(work: Work, office: Office, register: Register, record: BaseRecord): Promise<Office> {
  const sees = await Promise.all(office.managers.map((manager) => canSee(work, register, record, manager)));
  return { ...office, managers: office.managers.filter((_, index) => sees[index]) };
}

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
  if (!handler) throw new Error('Every record is visible to some manager');
  return handler;
}

/** Who an escalation goes to: the admins or, where the record is hidden from them all, the other managers. */
export function seniorsIn(office: Office): Manager[] {
  const joined = office.managers.filter((user) => user.joinedAt);
  const admins = joined.filter((user) => user.role === 'admin');
  return admins.length > 0 ? admins : joined;
}
