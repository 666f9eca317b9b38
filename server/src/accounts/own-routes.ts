import { authenticatorCodeInput, changePasswordInput, confirmPasswordInput } from '@compliance/domain/accounts/inputs';
import { organisations } from '@compliance/domain/organisation/organisation';
import { redact } from '@compliance/domain/records/access';
import { is, isNot } from '@compliance/domain/records/filter';
import { notFound } from '@compliance/domain/records/problem';
import { isId } from '@compliance/domain/records/schemas';
import { profileChanges } from '@compliance/domain/users/inputs';
import { everyone } from '@compliance/domain/users/roles';
import { type User, users } from '@compliance/domain/users/user';
import { type Context, loadOrganisation } from '../context';
import { type Route, rawRoute, route } from '../http/route';
import { updateProfile } from '../users/commands';
import {
  confirmEnrolment,
  offerEnrolment,
  recoveryCodesLeft,
  removeAuthenticator,
  replaceRecoveryCodes,
} from './authenticator';
import { findPendingEmails } from './email-changes';
import { changePassword, confirmPassword } from './password-changes';
import { endSignIns, listSignIns, requireRecentPassword } from './sign-ins';
import { lockUser } from './work';

const roles = everyone;

async function provenUser(ctx: Context): Promise<User> {
  await requireRecentPassword(ctx);
  return lockUser(ctx, ctx.viewer.id);
}

/** What every user can do with their own account. */
export const ownRoutes: Route[] = [
  route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their organisation',
    roles,
    async handle(ctx) {
      const [[user], organisation, pendingEmails] = await Promise.all([
        ctx.tx.find(users, { where: is('id', ctx.viewer.id) }),
        loadOrganisation(ctx),
        findPendingEmails(ctx, [ctx.viewer.id]),
      ]);
      return {
        user,
        organisation: redact(organisations, ctx.viewer, organisation),
        pendingEmail: pendingEmails.get(ctx.viewer.id) ?? null,
      };
    },
  }),
  route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name or notifications, or have a link sent that confirms a new e-mail address',
    roles,
    body: profileChanges,
    answers: { one: users },
    handle: (ctx, { services, body }) => updateProfile(services, ctx, body),
  }),
  rawRoute({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password, which ends your other sign-ins',
    roles,
    body: changePasswordInput,
    status: 204,
    handle: changePassword,
  }),
  rawRoute({
    method: 'POST',
    path: '/me/confirm-password',
    summary: 'Give your password again, which allows sensitive changes for 30 minutes',
    roles,
    body: confirmPasswordInput,
    status: 204,
    handle: confirmPassword,
  }),
  route({
    method: 'GET',
    path: '/me/sign-ins',
    summary: 'List the devices that you are signed in on',
    roles,
    handle: async (ctx) => ({ items: await listSignIns(ctx, ctx.viewer.id), nextCursor: null }),
  }),
  route({
    method: 'DELETE',
    path: '/me/sign-ins/:id',
    summary: 'End one of your sign-ins',
    roles,
    status: 204,
    async handle(ctx, { params: { id } }) {
      await requireRecentPassword(ctx);
      if (!isId(id) || (await endSignIns(ctx, ctx.viewer.id, { only: is('id', id) })) === 0) throw notFound();
    },
  }),
  route({
    method: 'GET',
    path: '/me/authenticator',
    summary: 'Whether you have an authenticator app, and how many recovery codes are left',
    roles,
    async handle(ctx) {
      const user = await lockUser(ctx, ctx.viewer.id);
      return { enrolled: user.hasAuthenticator, recoveryCodesLeft: await recoveryCodesLeft(ctx, user) };
    },
  }),
  route({
    method: 'POST',
    path: '/me/authenticator',
    summary: 'Start setting up an authenticator app',
    roles,
    handle: async (ctx, { services }) => offerEnrolment(services, ctx, await provenUser(ctx)),
  }),
  route({
    method: 'POST',
    path: '/me/authenticator/confirm',
    summary: 'Finish setting up an authenticator app, which ends your other sign-ins',
    roles,
    body: authenticatorCodeInput,
    status: 204,
    async handle(ctx, { services, body }) {
      await confirmEnrolment(services, ctx, await provenUser(ctx), body.authenticatorCode);
      await endSignIns(ctx, ctx.viewer.id, {
        only: isNot('id', ctx.signInId),
        reason: 'An authenticator app was added',
      });
    },
  }),
  route({
    method: 'POST',
    path: '/me/authenticator/recovery-codes',
    summary: 'Replace your recovery codes',
    roles,
    handle: async (ctx) => ({ recoveryCodes: await replaceRecoveryCodes(ctx, await provenUser(ctx)) }),
  }),
  route({
    method: 'DELETE',
    path: '/me/authenticator',
    summary: 'Remove your authenticator app',
    roles,
    status: 204,
    handle: async (ctx) => void (await removeAuthenticator(ctx, await provenUser(ctx))),
  }),
];
