import { setTimeout } from 'node:timers/promises';
import type { SignInInput } from '@compliance/domain/accounts/inputs';
import { noAccessMessage, type SignInStep } from '@compliance/domain/accounts/sign-in';
import { Problem } from '@compliance/domain/records/problem';
import { dayOf } from '@compliance/domain/time/dates';
import { hasAccess, users } from '@compliance/domain/users/user';
import { logEvent } from '../audit-log/log';
import { loadOrganisation } from '../context';
import type { Account } from '../ports/directory';
import type { Services } from '../services';
import { confirmEnrolment, isAppCode, mustEnrol, offerEnrolment, spendCode } from './authenticator';
import type { Caller } from './caller';
import { passwordFits, storedPassword } from './passwords';
import { type Admission, admissionOf } from './refresh';
import { startSignIn } from './sign-ins';
import { guessCode, guessPassword } from './throttle';
import { actingAs, beforeSignIn, lockUser } from './work';

const noAccess = () => new Problem(401, noAccessMessage);

const questions: Record<SignInStep['code'], string> = {
  organisation_needed: 'Choose the organisation to sign in to.',
  authenticator_code_needed: 'Enter the code from your authenticator app.',
  enrolment_needed: 'Your organisation requires an authenticator app. Set one up to sign in.',
};

const ask = (step: SignInStep) => new Problem(401, questions[step.code], step);

/** Signs in a user who has just proved their password, or asks for their authenticator. */
export async function admit(
  services: Services,
  { orgId, userId, passwordHash }: Pick<Account, 'orgId' | 'userId' | 'passwordHash'>,
  caller: Caller,
  code = '',
): Promise<Admission> {
  // A question is thrown only after the commit, which keeps the enrolment that it offers.
  const outcome = await beforeSignIn(services, orgId, async (anonymous) => {
    let user = await lockUser(anonymous, userId);
    const work = actingAs(anonymous, user);
    const [organisation, currentHash] = await Promise.all([loadOrganisation(work), storedPassword(work, userId)]);
    if (!hasAccess(user, work.today) || currentHash !== passwordHash) throw noAccess();

    if (user.hasAuthenticator) {
      if (!code) return ask({ code: 'authenticator_code_needed', orgId });
      await spendCode(services, work, user, code);
    } else if (mustEnrol(user, organisation)) {
      if (!code) return ask({ code: 'enrolment_needed', orgId, enrolment: await offerEnrolment(services, work, user) });
      user = await confirmEnrolment(services, work, user, code);
    }
    await logEvent(work, 'sign_in', users.name, userId, { device: caller.device });
    return admissionOf(services, await startSignIn(work, user, caller), user, organisation);
  });
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}

/** Several times what one hash takes, so that a refusal's timing does not show how many accounts an address has. */
export const minRefusalMs = 200;

/** The accounts that the password opens. An unknown address and a disabled user cost a hash, like a wrong password. */
async function findOpenedAccounts({ store, clock }: Services, { email, password, orgId }: SignInInput) {
  const refusalDelay = setTimeout(minRefusalMs, undefined, { ref: false });
  const accounts = (await store.directory.accountsOf(email)).filter(
    (account) => (!orgId || account.orgId === orgId) && hasAccess(account, dayOf(clock.now(), account.timeZone)),
  );
  const hashes = accounts.length > 0 ? accounts.map(({ passwordHash }) => passwordHash) : [undefined];
  const fits = await Promise.all(hashes.map((hash) => passwordFits(hash, password)));
  if (fits.includes(true)) return accounts.filter((_, index) => fits[index]);
  await refusalDelay;
  return undefined;
}

export async function signIn(services: Services, input: SignInInput, caller: Caller): Promise<Admission> {
  const guesser = { email: input.email, address: caller.address };
  const opened = (await guessPassword(services, guesser, () => findOpenedAccounts(services, input))) ?? [];
  const [account] = opened;
  if (!account) throw noAccess();
  if (opened.length > 1) {
    const organisations = opened.map(({ orgId, organisationName }) => ({ id: orgId, name: organisationName }));
    throw ask({ code: 'organisation_needed', organisations });
  }
  const attempt = () => admit(services, account, caller, input.authenticatorCode);
  // Recovery codes cannot be guessed, so they still work when a thief has used up the guesses.
  return isAppCode(input.authenticatorCode) ? guessCode(services, account.userId, attempt) : attempt();
}
