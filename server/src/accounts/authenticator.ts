import type { Enrolment } from '@compliance/domain/accounts/sign-in';
import type { Organisation } from '@compliance/domain/organisation/organisation';
import * as field from '@compliance/domain/records/fields';
import { is } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { defineTable, type RowOf } from '@compliance/domain/records/register';
import { type User, users } from '@compliance/domain/users/user';
import { Secret, TOTP } from 'otpauth';
import { loadOrganisation, type Work } from '../context';
import { queueMail } from '../mail/mail';
import { save } from '../records/save';
import { seal, unseal } from '../sealing';
import type { Services } from '../services';
import { hashCode } from './codes';
import { securityNotice } from './notices';

// Each function here takes a user whose row is locked.

/** A row's id is its user's. It is only an offer until that user's `hasAuthenticator` is set. */
export const authenticators = defineTable('authenticators', {
  sealed: field.longText('Secret'),
  /** The 30-second step of the last code accepted. No code from then or before is accepted again. */
  lastStep: field.integer('Last step', { min: 0, max: 2 ** 31 - 1 }),
  recoveryHashes: field.list('Unused recovery codes', field.text('Hash')),
});

type Authenticator = RowOf<typeof authenticators>;

export const mustEnrol = (user: User, { authenticatorRoles }: Organisation) =>
  !user.hasAuthenticator && authenticatorRoles.includes(user.role);

/** Codes are shown in groups, and typed in either case. */
const tidy = (code: string) => code.replace(/[\s-]/g, '').toUpperCase();

export const isAppCode = (code = '') => /^\d{6}$/.test(tidy(code));

const wrongCode = () => invalid('authenticatorCode', 'That code is wrong or has been used. Try the next one.');

/** Each holds 120 random bits. */
function newRecoveryCodes() {
  const plain = Array.from({ length: 8 }, () => new Secret({ size: 15 }).base32);
  return { recoveryCodes: plain.map((code) => code.replace(/.{4}(?!$)/g, '$&-')), recoveryHashes: plain.map(hashCode) };
}

const storedFor = async ({ tx }: Work, user: User) => (await tx.find(authenticators, { where: is('id', user.id) }))[0];

export async function offerEnrolment({ secretKey }: Services, work: Work, user: User): Promise<Enrolment> {
  if (user.hasAuthenticator) throw invalid('id', 'You already have an authenticator app. Remove it first.');
  const secret = new Secret({ size: 20 });
  const { recoveryCodes, recoveryHashes } = newRecoveryCodes();
  const sealed = seal(secretKey, user.id, secret.base32);
  await work.tx.put(authenticators, [{ id: user.id, orgId: user.orgId, sealed, lastStep: 0, recoveryHashes }]);
  // A colon would end the issuer's name early, and a long one would make the QR code hard to scan.
  const issuer = [...(await loadOrganisation(work)).name.replaceAll(':', ' ')].slice(0, 40).join('');
  return { secret: secret.base32, uri: new TOTP({ issuer, label: user.email, secret }).toString(), recoveryCodes };
}

async function spendAppCode({ secretKey }: Services, work: Work, stored: Authenticator | undefined, code: string) {
  if (!stored || !isAppCode(code)) throw wrongCode();
  const totp = new TOTP({ secret: unseal(secretKey, stored.id, stored.sealed) });
  const timestamp = Date.parse(work.now);
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  const step = drift === null ? 0 : totp.counter({ timestamp }) + drift;
  if (step <= stored.lastStep) throw wrongCode();
  await work.tx.put(authenticators, [{ ...stored, lastStep: step }]);
}

export async function confirmEnrolment(services: Services, work: Work, user: User, code: string): Promise<User> {
  if (user.hasAuthenticator) throw invalid('authenticatorCode', 'Your authenticator app is already set up.');
  await spendAppCode(services, work, await storedFor(work, user), tidy(code));
  await queueMail(work, securityNotice(work, user.id, 'An authenticator app was added to your account'));
  return save(work, users, user, { ...user, hasAuthenticator: true });
}

/** Accepts a code from the app or a recovery code, once, and throws for anything else. */
export async function spendCode(services: Services, work: Work, user: User, code: string): Promise<void> {
  const stored = await storedFor(work, user);
  const given = hashCode(tidy(code));
  if (!stored?.recoveryHashes.includes(given)) return spendAppCode(services, work, stored, tidy(code));
  const recoveryHashes = stored.recoveryHashes.filter((hash) => hash !== given);
  await work.tx.put(authenticators, [{ ...stored, recoveryHashes }]);
  await queueMail(work, securityNotice(work, user.id, 'One of your recovery codes was used'));
}

export const recoveryCodesLeft = async (work: Work, user: User) =>
  user.hasAuthenticator ? ((await storedFor(work, user))?.recoveryHashes.length ?? 0) : 0;

export async function replaceRecoveryCodes(work: Work, user: User): Promise<string[]> {
  const stored = user.hasAuthenticator && (await storedFor(work, user));
  if (!stored) throw invalid('id', 'Set up an authenticator app first.');
  const { recoveryCodes, recoveryHashes } = newRecoveryCodes();
  await work.tx.put(authenticators, [{ ...stored, recoveryHashes }]);
  await queueMail(work, securityNotice(work, user.id, 'Your recovery codes were replaced'));
  return recoveryCodes;
}

export async function removeAuthenticator(work: Work, user: User): Promise<User> {
  if (!user.hasAuthenticator) return user;
  await work.tx.remove(authenticators, is('id', user.id));
  await queueMail(work, securityNotice(work, user.id, 'The authenticator app was removed from your account'));
  return save(work, users, user, { ...user, hasAuthenticator: false });
}
