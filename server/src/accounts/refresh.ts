import { expiryOf, signInHours } from '@compliance/domain/accounts/sign-in';
import { type Organisation, organisations } from '@compliance/domain/organisation/organisation';
import { redact } from '@compliance/domain/records/access';
import { is } from '@compliance/domain/records/filter';
import { Problem } from '@compliance/domain/records/problem';
import { addMinutes, type Instant } from '@compliance/domain/time/dates';
import { hasAccess, type User, users } from '@compliance/domain/users/user';
import { loadOrganisation, type Work } from '../context';
import type { Services } from '../services';
import { accessTokenFor } from './authenticate';
import { mustEnrol } from './authenticator';
import { newCode } from './codes';
import { endSignIns, type SignIn, signIns } from './sign-ins';
import { actingAs, beforeSignIn } from './work';

/** A refresh token is signed, and never stored. It has a random mark, and names that of the token it was exchanged for. */
interface RefreshClaims {
  org: string;
  sid: string;
  mark: string;
  parent: string | null;
}

export interface Admission {
  accessToken: string;
  refreshToken: string;
  /** How long the refresh token lasts unused. */
  refreshSeconds: number;
  user: User;
  organisation: Partial<Organisation>;
}

export function admissionOf(services: Services, signIn: SignIn, user: User, organisation: Organisation): Admission {
  const claims: RefreshClaims = {
    org: signIn.orgId,
    sid: signIn.id,
    mark: signIn.newestMark,
    parent: signIn.spentMark,
  };
  const refreshSeconds = Math.ceil((Date.parse(signIn.expiresAt) - Date.parse(services.clock.now())) / 1000);
  return {
    accessToken: accessTokenFor(services, user, signIn.id),
    // The row decides when it runs out: a renewal whose reply was lost has still moved that time on.
    refreshToken: services.signer.sign('refresh', claims, signInHours[signIn.kind].absolute * 3600),
    refreshSeconds,
    user,
    organisation: redact(organisations, user, organisation),
  };
}

/**
 * The sign-in after a token is exchanged, or undefined if that token is an old one. The token last spent can be
 * sent again until a successor of it is used, since only that shows that a reply arrived. Within a minute it gets
 * the same successor, as two tabs need. Later it gets another, so that a thief and the owner part ways, and
 * whichever is second to use theirs ends the sign-in.
 */
function rotate(signIn: SignIn, { mark, parent }: RefreshClaims, now: Instant): SignIn | undefined {
  const repeated = mark === signIn.spentMark;
  if (!repeated && parent !== signIn.spentMark) return undefined;
  if (repeated && now < addMinutes(signIn.renewedAt, 1)) return signIn;
  const expiresAt = expiryOf(signIn.kind, signIn.startedAt, now);
  return { ...signIn, spentMark: mark, newestMark: newCode(), renewedAt: now, expiresAt };
}

async function withSignIn<T>(
  services: Services,
  token: string,
  run: (work: Work, signIn: SignIn, user: User, claims: RefreshClaims) => Promise<T>,
): Promise<T | undefined> {
  const claims = services.signer.verify<RefreshClaims>('refresh', token);
  if (!claims) return undefined;
  return beforeSignIn(services, claims.org, async (work) => {
    const [signIn] = await work.tx.find(signIns, { where: is('id', claims.sid), lock: true });
    if (!signIn || signIn.expiresAt <= work.now) return undefined;
    const [user] = await work.tx.find(users, { where: is('id', signIn.userId) });
    return user && run(work, signIn, user, claims);
  }).catch((error: unknown) => {
    // The token outlived its organisation, as when a database is restored or made anew.
    if (error instanceof Problem && error.status === 404) return undefined;
    throw error;
  });
}

/** Undefined when the sign-in has ended. */
export const refresh = (services: Services, token: string) =>
  withSignIn(services, token, async (work, signIn, user, claims) => {
    const end = async (reason: string) => void (await endSignIns(work, user.id, { only: is('id', signIn.id), reason }));
    const organisation = await loadOrganisation(work);
    const renewed = rotate(signIn, claims, work.now);
    if (!renewed) return end('An old refresh token was used again');
    if (!hasAccess(user, work.today)) return end('Access has ended');
    if (mustEnrol(user, organisation)) return end('An authenticator app is now required');
    await work.tx.put(signIns, [renewed]);
    return admissionOf(services, renewed, user, organisation);
  });

export const signOut = (services: Services, token: string) =>
  withSignIn(services, token, (work, { id }, user) =>
    endSignIns(actingAs(work, user), user.id, { only: is('id', id) }),
  );
