import * as field from '../records/fields';
import { changesInput, type Input, type InputOf, input, pick } from '../records/input';
import { instantSchema, objectSchema } from '../records/schemas';
import { users } from './user';

const invitedFields = pick(users.own, ['email', 'role', 'accessEndsOn']);

/** With no name, the user goes by the first part of their address until they accept. */
export const invitationInput = input({
  ...invitedFields,
  name: field.orEmpty(users.own.name),
});
export type InvitationInput = InputOf<typeof invitationInput>;

/** Who takes over what a user can no longer hold. Left out, it is the admin who asks, or else another admin. */
export const successorId = field.optional(field.id('The person taking over'));

export const handoverInput = input({ successorId });

const editedFields = { ...invitedFields, name: users.own.name, successorId };
export const userEdit = input(editedFields);

const anyUserChanges = changesInput({ ...editedFields, active: users.own.active });

/** Shutting someone out must not wait on reading their record, so that change alone needs no `updatedAt`. */
export const userChanges = objectSchema({
  ...anyUserChanges.fields,
  updatedAt: instantSchema('updatedAt').when('active', ([active], seen) => (active === false ? seen.optional() : seen)),
}) as unknown as Input<Partial<InputOf<typeof anyUserChanges>>>;
export type UserChanges = InputOf<typeof userChanges>;

const profileFields = pick(users.own, ['name', 'email', 'notifications']);
export const profileEdit = input(profileFields);
export const profileChanges = changesInput(profileFields);
export type ProfileChanges = InputOf<typeof profileChanges>;
