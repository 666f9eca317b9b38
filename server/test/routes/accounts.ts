import { createSetUpLink } from '../../src/accounts/set-up';
import { anEmail, appCode, codeIn, goodPassword } from '../accounts';
import { createRecord } from './records';
import { buildRegisterRows, targetRecord } from './registers';
import { admins, anyone, everyRole } from './roles';

async function readLastCode(server, user) {
  await server.settle();
  return codeIn(server.mail.to(user).findLast(({ text }) => text.includes('#code=')));
}

const createSetUpCode = async ({ server }) => codeIn({ text: await createSetUpLink(server.services) });

async function createInvitation({ server, org }) {
  const { email } = await createRecord(org, 'users');
  return { email, code: await readLastCode(server, { email }) };
}

async function createResetCode({ server, org }) {
  const { email } = await org.addUser('staff');
  await server.anonymous.create('/auth/forgot-password', { email });
  return readLastCode(server, { email });
}

async function prepareEmailCode({ server, org }) {
  const email = anEmail();
  await org.admin.change(`/users/${(await org.addUser('staff')).id}`, { email });
  return { body: { code: await readLastCode(server, { email }) } };
}

const signIn = ({ anonymous }, { email, password }) => anonymous.create('/auth/sign-in', { email, password });

async function prepareRefreshToken({ server, org }) {
  const { refreshToken } = await signIn(server, await org.addUser('staff'));
  return { body: { refreshToken } };
}

async function startEnrolment({ server, user }) {
  await user.delete('/me/authenticator');
  const { secret } = await user.create('/me/authenticator');
  return { body: { authenticatorCode: appCode(secret, server.clock.now()) } };
}

const signInRows = [
  {
    route: 'POST /auth/set-up',
    async prepare(context) {
      const organisation = { name: 'Grevillea Care', state: 'VIC' };
      const code = await createSetUpCode(context);
      return { body: { code, organisation, name: 'Lee Tran', email: anEmail(), password: goodPassword } };
    },
  },
  {
    route: 'POST /auth/set-up/check',
    status: 204,
    prepare: async (context) => ({ body: { code: await createSetUpCode(context) } }),
  },
  {
    route: 'POST /auth/accept-invite',
    prepare: async (context) => ({ body: { ...(await createInvitation(context)), password: goodPassword } }),
  },
  {
    route: 'POST /auth/accept-invite/check',
    prepare: async (context) => ({ body: { code: (await createInvitation(context)).code } }),
  },
  {
    route: 'POST /auth/sign-in',
    async prepare({ org }) {
      const { email, password } = await org.addUser('staff');
      return { body: { email, password } };
    },
  },
  { route: 'POST /auth/refresh', prepare: prepareRefreshToken },
  { route: 'POST /auth/sign-out', status: 204, prepare: prepareRefreshToken },
  { route: 'POST /auth/forgot-password', status: 202, prepare: ({ org }) => ({ body: { email: org.staff.email } }) },
  {
    route: 'POST /auth/reset-password',
    prepare: async (context) => ({ body: { code: await createResetCode(context), password: goodPassword } }),
  },
  {
    route: 'POST /auth/reset-password/check',
    prepare: async (context) => ({ body: { code: await createResetCode(context) } }),
  },
  { route: 'POST /auth/confirm-email', prepare: prepareEmailCode },
  { route: 'POST /auth/confirm-email/check', prepare: prepareEmailCode },
].map((row) => ({ ...row, allowed: anyone }));

const notEnrolled = { colleague: 400, outsider: 400 };

const ownAccountRows = [
  { route: 'GET /me' },
  {
    route: 'PATCH /me',
    prepare: async ({ user }) => ({ body: { name: user.name, updatedAt: (await user.read('/me')).user.updatedAt } }),
  },
  {
    route: 'POST /me/password',
    status: 204,
    prepare: ({ user: { password } }) => ({ body: { currentPassword: password, password } }),
  },
  { route: 'POST /me/confirm-password', status: 204, prepare: ({ user: { password } }) => ({ body: { password } }) },
  { route: 'GET /me/sign-ins' },
  {
    route: 'DELETE /me/sign-ins/:id',
    status: 204,
    isOwnOnly: true,
    async prepare({ server, user }) {
      await user.delete('/me/authenticator');
      await signIn(server, user);
      return { params: (await user.read('/me/sign-ins')).items.find(({ current }) => !current) };
    },
  },
  { route: 'GET /me/authenticator' },
  { route: 'POST /me/authenticator', prepare: async ({ user }) => void (await user.delete('/me/authenticator')) },
  { route: 'POST /me/authenticator/confirm', status: 204, expected: notEnrolled, prepare: startEnrolment },
  {
    route: 'POST /me/authenticator/recovery-codes',
    expected: notEnrolled,
    async prepare(context) {
      await context.user.create('/me/authenticator/confirm', (await startEnrolment(context)).body);
    },
  },
  { route: 'DELETE /me/authenticator', status: 204 },
].map((row) => ({ ...row, allowed: everyRole }));

const userManagementRows = [
  { route: 'POST /users/:id/invitation' },
  { route: 'GET /users/:id/holdings' },
  { route: 'GET /users/:id/sign-ins' },
  { route: 'DELETE /users/:id/sign-ins', status: 204 },
  { route: 'DELETE /users/:id/authenticator', status: 204 },
].map((row) => ({ ...row, allowed: admins, prepare: targetRecord('users') }));

export const accountRows = [
  ...signInRows,
  ...ownAccountRows,
  ...buildRegisterRows('users', { readers: admins, creators: admins, editors: admins, isDeletable: false }),
  ...userManagementRows,
  { route: 'GET /people', allowed: everyRole },
  ...buildRegisterRows('deletion-requests', {
    readers: everyRole,
    creators: everyRole,
    editors: admins,
    isOwnOnly: true,
    isDeletable: false,
    changes: { status: 'rejected', reason: 'An investigation is open.' },
  }).map((row) =>
    row.route === 'GET /deletion-requests/:id' ? { ...row, expected: { compliance: 404, auditor: 404 } } : row,
  ),
  { route: 'GET /organisation', allowed: everyRole },
  {
    route: 'PATCH /organisation',
    allowed: admins,
    expected: { outsider: 409 },
    async prepare({ org }) {
      const { updatedAt } = await org.admin.change('/organisation', { sites: [anEmail()] });
      return { body: { updatedAt, sites: ['Wattle House'] } };
    },
  },
];
