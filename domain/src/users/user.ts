import * as field from '../records/fields';
import { and, atLeast, type Filter, is, or } from '../records/filter';
import { matches } from '../records/matching';
import { defineRegister, type RowOf } from '../records/register';
import type { Day } from '../time/dates';
import { emailAddress } from './email';
import { admins, type Role, roleNames } from './roles';

export const users = defineRegister(
  {
    name: field.text('Name', { personal: true, search: true, sort: true }),
    email: { ...emailAddress, personal: true, search: true, sort: true },
    role: field.choice('Role', roleNames, { sort: true }),
    active: field.startingAs(true, field.yesNo('Active')),
    /** An auditor's last day of access. */
    accessEndsOn: field.optional(field.date('Access ends')),
    /** When they chose their first password. Null while they are only invited. */
    joinedAt: field.optional(field.instant('Joined')),
    /** Reminders and digests. Mail about a regulator's deadline or the account itself is sent regardless. */
    notifications: field.startingAs(true, field.yesNo('Notifications')),
    passwordChangedAt: field.optional(field.instant('Password changed')),
    hasAuthenticator: field.startingAs(false, field.yesNo('Authenticator app')),
    /** When a deletion request replaced their name and e-mail address. */
    anonymisedAt: field.optional(field.instant('Anonymised')),
    /** What an access token names, in place of the id that records show. */
    authSubject: field.id('Subject', { internal: true }),
  },
  {
    name: 'users',
    noun: { one: 'user', many: 'users' },
    permissions: { read: admins, create: admins, update: admins, delete: [] },
    defaultSort: 'name',
    titleOf: (user) => user.name,
  },
);

export type User = RowOf<typeof users>;

/** An item of `GET /people`. */
export type Person = Pick<User, 'id' | 'name' | 'role' | 'active'> & { joined: boolean };

/** Users who are not disabled and whose access has not run out. */
export const withAccess = (today: Day): Filter =>
  and(is('active', true), or(is('accessEndsOn', null), atLeast('accessEndsOn', today)));

export const hasAccess = (user: Pick<User, 'active' | 'accessEndsOn'>, today: Day) =>
  matches(users, user, withAccess(today));

/** Whether a `field.user` that is limited to `roles` may name `user`. */
export const isAssignable = (
  user: Pick<User, 'role' | 'active' | 'accessEndsOn'>,
  roles: readonly Role[],
  today: Day,
) => hasAccess(user, today) && roles.includes(user.role);

export const formatUnassignableMessage = (label: string, roles: readonly Role[]) =>
  `${label} must be an active ${roles.map((role) => roleNames[role].toLowerCase()).join(' or ')}.`;
