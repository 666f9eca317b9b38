import * as field from '../records/fields';
import { and, type Filter, is, notDeleted, nothing, oneOf, or, related } from '../records/filter';
import { defineTable, type Row } from '../records/register';
import type { Day, Instant } from '../time/dates';
import { personnel, type Viewer } from '../users/roles';
import { withAccess } from '../users/user';
import { notLeft } from '../workers/credentials';
import { keyOf } from '../workers/kinds';
import { workers } from '../workers/worker';

export const audiences = { everyone: 'Everyone', positions: 'Some positions', nobody: 'Nobody' } as const;

export interface Audience {
  audience: keyof typeof audiences;
  positions: string[];
}

/** Each position once, whatever its letter case, in its first spelling. */
export function distinctPositions(names: readonly string[]): string[] {
  const spellings = new Map([...names].reverse().map((name) => [keyOf(name), name]));
  return [...spellings.values()].filter(Boolean).sort((a, b) => a.localeCompare(b));
}

/** The positions that each version names, in the form in which workers' positions are compared. */
export const policyPositions = defineTable('policy-positions', {
  recordId: field.id('Policy'),
  positionKey: field.text('Position key'),
});

export const policyPositionsOf = ({ id, orgId, positions }: Row & Audience) =>
  positions.map((name, index) => ({ id: `${id}/${index}`, orgId, recordId: id, positionKey: keyOf(name) }));

/** The worker records that give a user a position. Someone who has yet to start reads as part of onboarding. */
const onStaff = (today: Day): Filter => and(notDeleted, notLeft(today));

/** The policies that this viewer must read. */
export function meantFor(viewer: Viewer, today: Day, asAt?: Instant): Filter {
  if (!personnel.includes(viewer.role)) return nothing;
  const held = related('positionKey', workers, 'positionKey', and(is('userId', viewer.id), onStaff(today)), asAt);
  return or(is('audience', 'everyone'), related('id', policyPositions, 'recordId', held));
}

/** The workers for whom this policy is meant. */
export function workersToRead({ audience, positions }: Audience, today: Day): Filter {
  return audience === 'everyone' ? onStaff(today) : and(onStaff(today), oneOf('positionKey', positions.map(keyOf)));
}

/** The users who must read a policy: `meantFor`, asked from the policy's end. */
export function usersToRead(policy: Audience, today: Day, asAt?: Instant): Filter {
  const active = and(oneOf('role', personnel), withAccess(today));
  if (policy.audience === 'everyone') return active;
  return and(active, related('id', workers, 'userId', workersToRead(policy, today), asAt));
}
