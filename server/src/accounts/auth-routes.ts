import {
  acceptInviteInput,
  codeInput,
  forgotPasswordInput,
  type RefreshInput,
  refreshInput,
  resetPasswordInput,
  setUpInput,
  signInInput,
} from '@compliance/domain/accounts/inputs';
import type { Input } from '@compliance/domain/records/input';
import { invalid, Problem } from '@compliance/domain/records/problem';
import { type Exchange, type Route, rawRoute } from '../http/route';
import type { Services } from '../services';
import { type Caller, callerOf } from './caller';
import { holderOf } from './codes';
import { type RefreshCookie, refreshCookie } from './cookie';
import { confirmEmailChange } from './email-changes';
import { acceptInvite } from './invitations';
import { requestReset, resetPassword } from './password-changes';
import { type Admission, refresh, signOut } from './refresh';
import { reservedBy, setUp } from './set-up';
import { signIn } from './sign-in';

const open = { method: 'POST', roles: 'anyone' } as const;

function handOver({ refreshToken, refreshSeconds, ...admission }: Admission, cookie?: RefreshCookie) {
  cookie?.set(refreshToken, refreshSeconds);
  return cookie ? admission : { ...admission, refreshToken };
}

const admitting = <Body extends { cookie?: boolean }>(
  path: string,
  summary: string,
  body: Input<Body>,
  command: (services: Services, body: Body, caller: Caller) => Promise<Admission>,
) =>
  rawRoute({
    ...open,
    path,
    summary,
    body,
    async handle(exchange) {
      const given = exchange.readBody();
      const cookie = given.cookie ? refreshCookie(exchange) : undefined;
      return handOver(await command(exchange.services, given, callerOf(exchange.request, given.cookie)), cookie);
    },
  });

function presented(exchange: Exchange<string, RefreshInput>): { token: string; cookie?: RefreshCookie } {
  const { cookie: inCookie, refreshToken } = exchange.readBody();
  if (refreshToken) return { token: refreshToken };
  if (!inCookie) throw invalid('refreshToken', 'refreshToken is required.');
  const cookie = refreshCookie(exchange);
  return { token: cookie.token, cookie };
}

export const authRoutes: Route[] = [
  admitting('/auth/set-up', 'Create an organisation and its first admin with a set-up code', setUpInput, setUp),
  admitting('/auth/accept-invite', 'Accept an invitation and choose a password', acceptInviteInput, acceptInvite),
  admitting('/auth/sign-in', 'Sign in', signInInput, signIn),
  rawRoute({
    ...open,
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshInput,
    async handle(exchange) {
      const { token, cookie } = presented(exchange);
      const admission = await refresh(exchange.services, token);
      if (admission) return handOver(admission, cookie);
      if (token) cookie?.clear();
      throw new Problem(401, 'Your sign-in has ended. Sign in again.');
    },
  }),
  rawRoute({
    ...open,
    path: '/auth/sign-out',
    summary: "End a refresh token's sign-in",
    body: refreshInput,
    status: 204,
    async handle(exchange) {
      const { token, cookie } = presented(exchange);
      await signOut(exchange.services, token);
      cookie?.clear();
    },
  }),
  rawRoute({
    ...open,
    path: '/auth/forgot-password',
    summary: 'E-mail a reset link, if the address has access. The answer is the same either way',
    body: forgotPasswordInput,
    status: 202,
    handle: ({ services, request, readBody }) => requestReset(services, { ...readBody(), ...callerOf(request) }),
  }),
  rawRoute({
    ...open,
    path: '/auth/reset-password',
    summary: 'Choose a new password with a reset code, which ends every sign-in',
    body: resetPasswordInput,
    handle: ({ services, request, readBody }) => resetPassword(services, readBody(), callerOf(request).address),
  }),
  rawRoute({
    ...open,
    path: '/auth/set-up/check',
    summary: 'Learn whether a set-up code still works',
    body: codeInput,
    status: 204,
    handle: async ({ services, readBody }) => void (await reservedBy(services, readBody().code)),
  }),
  rawRoute({
    ...open,
    path: '/auth/accept-invite/check',
    summary: 'Learn whom an invitation is for',
    body: codeInput,
    handle: ({ services, readBody }) => holderOf(services, 'invitation', readBody().code),
  }),
  rawRoute({
    ...open,
    path: '/auth/reset-password/check',
    summary: 'Learn whom a reset code is for',
    body: codeInput,
    handle: ({ services, readBody }) => holderOf(services, 'reset', readBody().code),
  }),
  rawRoute({
    ...open,
    path: '/auth/confirm-email',
    summary: 'Confirm a new e-mail address with the code that was sent to it',
    body: codeInput,
    handle: ({ services, request, readBody }) =>
      confirmEmailChange(services, readBody().code, callerOf(request).address),
  }),
  rawRoute({
    ...open,
    path: '/auth/confirm-email/check',
    summary: 'Learn which address a confirmation code is for',
    body: codeInput,
    handle: ({ services, readBody }) => holderOf(services, 'email', readBody().code),
  }),
];
