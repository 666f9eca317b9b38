import { addHours, addMinutes, type Instant } from '../time/dates';
import type { User } from '../users/user';

/** The one answer to a wrong password, an unknown address and a user without access. */
export const noAccessMessage = 'Your organisation has not given you access.';

/** A browser may be on a shared computer. A phone has a lock of its own, and may be weeks without signal. */
export const signInHours = {
  browser: { idle: 12, absolute: 7 * 24 },
  app: { idle: 30 * 24, absolute: 90 * 24 },
} as const;

export type SignInKind = keyof typeof signInHours;

/** When a sign-in runs out if it is not renewed again. */
export function expiryOf(kind: SignInKind, startedAt: Instant, renewedAt: Instant): Instant {
  const idle = addHours(renewedAt, signInHours[kind].idle);
  const absolute = addHours(startedAt, signInHours[kind].absolute);
  if (idle < absolute) return idle;
  return absolute;
}

/** Whether the password was given lately enough for a sensitive change. */
export const isRecentProof = (provedAt: Instant, now: Instant) => now < addMinutes(provedAt, 30);

/** A sign-in as its user, or an admin, sees it. */
export interface ListedSignIn {
  id: string;
  device: string;
  startedAt: Instant;
  renewedAt: Instant;
  current: boolean;
}

/** What it takes to set up an authenticator app. None of it works until a code from the app confirms it. */
export interface Enrolment {
  secret: string;
  /** What the QR code holds. */
  uri: string;
  recoveryCodes: string[];
}

/** What a refusal asks for when the password was right. The sign-in is then sent again, with the answer. */
export type SignInStep =
  | { code: 'organisation_needed'; organisations: { id: string; name: string }[] }
  | { code: 'authenticator_code_needed'; orgId: string }
  | { code: 'enrolment_needed'; orgId: string; enrolment: Enrolment };

/** The `code` of the refusal of a sensitive change, until `POST /me/confirm-password`. */
export const passwordNeeded = 'password_needed';

/** Whom an invitation or a reset link is for. */
export type CodeHolder = Pick<User, 'name' | 'email' | 'role' | 'orgId'> & { organisationName: string };
