import { and, oneOf } from '@compliance/domain/records/filter';
import { managers } from '@compliance/domain/users/roles';
import { type User, users, withAccess } from '@compliance/domain/users/user';
import { loadOrganisation, type Work } from '../context';

/**
 * Who a report's work goes to: the incident contact, else a compliance manager, else an admin. Someone who
 * has not yet accepted their invitation comes last, since they could not open it.
 */
export async function findHandler(work: Work): Promise<User> {
  const [{ incidentContactId }, candidates] = await Promise.all([
    loadOrganisation(work),
    work.tx.find(users, { where: and(oneOf('role', managers), withAccess(work.today)), sort: { field: 'createdAt' } }),
  ]);
  const joined = candidates.filter((user) => user.joinedAt);
  const handler =
    joined.find((user) => user.id === incidentContactId) ??
    joined.find((user) => user.role === 'compliance') ??
    joined[0] ??
    candidates[0];
  if (!handler) throw new Error('An organisation always has an admin');
  return handler;
}
