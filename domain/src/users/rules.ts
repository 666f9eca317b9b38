import { and, type Filter, is, isNot } from '../records/filter';
import { invalid } from '../records/problem';
import type { Register } from '../records/register';
import type { Day, Instant } from '../time/dates';
import { hasAccess, type User, users } from './user';

export const standings = {
  active: 'Active',
  invited: 'Invited',
  ended: 'Access ended',
  cancelled: 'Invitation cancelled',
  disabled: 'Disabled',
  anonymised: 'Anonymised',
} as const;

export type Standing = keyof typeof standings;

export function standingOf(user: User, today: Day): Standing {
  if (user.anonymisedAt) return 'anonymised';
  if (!user.active) return user.joinedAt ? 'disabled' : 'cancelled';
  if (!hasAccess(user, today)) return 'ended';
  return user.joinedAt ? 'active' : 'invited';
}

/** What an admin sees of an invitation: whether its mail has left, and how long it lasts. Never its code. */
export interface Invitation {
  mail: 'waiting' | 'failed' | 'sent';
  sentAt: Instant | null;
  expiresAt: Instant;
}

/** A user as admins read them. `invitation` is null unless one can still be accepted. */
export type ManagedUser = User & {
  invitation: Invitation | null;
  /** A new address whose confirmation link has not been opened yet. */
  pendingEmail: string | null;
};

export const managedUsers = users as Register as Register<ManagedUser>;

/** An admin who has only been invited could not take the organisation over, and so does not count. */
export const workingAdmins: Filter = and(is('role', 'admin'), is('active', true), isNot('joinedAt', null));

export function requireEndDate({ role, accessEndsOn }: Pick<User, 'role'> & Partial<User>, today: Day): void {
  if (!accessEndsOn) return;
  if (role !== 'auditor') throw invalid('accessEndsOn', 'Only an auditor can be given an end date.');
  if (accessEndsOn < today) throw invalid('accessEndsOn', 'The end date cannot be in the past.');
}

/** The user after an edit, or a refusal. */
export function changeUser(before: User, changes: Partial<User>, today: Day): User {
  if (before.anonymisedAt) throw invalid('id', 'This user has been anonymised and cannot be changed.');
  const after = { ...before, ...changes };
  if (after.accessEndsOn !== before.accessEndsOn) requireEndDate(after, today);
  return after.role === 'auditor' ? after : { ...after, accessEndsOn: null };
}
