import { Problem } from '@compliance/domain/records/problem';
import { dayOf, type Instant, momentAt } from '@compliance/domain/time/dates';
import { hasAccess, type User } from '@compliance/domain/users/user';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { SignedIn, Transaction } from '../ports/store';
import type { Services } from '../services';

/** What a token says: whose it is, in which organisation, and from which sign-in. Never the role. */
export interface Claims {
  sub: string;
  org: string;
  sid: string;
}

const accessTokenSeconds = 15 * 60;

const signInNeeded = () => new Problem(401, 'Sign in to continue.');

export function accessTokenFor({ signer }: Services, user: User, signInId: string): string {
  const claims: Claims = { sub: user.authSubject, org: user.orgId, sid: signInId };
  return signer.sign('access', claims, accessTokenSeconds);
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Null if the access token was missing, invalid or expired when the request arrived. */
    claims: Claims | null;
  }
}

/** Sets `request.claims`. It refuses nothing: a route that needs a token calls `requireClaims`. */
export function addTokenVerification(http: FastifyInstance, { signer }: Services): void {
  http.decorateRequest('claims', null);
  http.addHook('onRequest', (request, _reply, done) => {
    const { authorization = '' } = request.headers;
    if (/^bearer /i.test(authorization))
      request.claims = signer.verify<Claims>('access', authorization.slice(7)) ?? null;
    done();
  });
}

export function requireClaims({ claims }: FastifyRequest): Claims {
  if (!claims) throw signInNeeded();
  return claims;
}

export type Identity = Pick<SignedIn, 'id' | 'role' | 'timeZone'>;

type SignInClaims = Omit<Claims, 'sub'> & Partial<Claims>;

/** Reads the sign-in and its user, and rejects with a 401 unless both are valid at `now`. */
export async function verifySignIn(tx: Transaction, { sub, sid }: SignInClaims, now: Instant): Promise<Identity> {
  const signIn = await tx.signedIn(sid);
  if (!signIn || (sub && sub !== signIn.authSubject)) throw signInNeeded();
  if (signIn.expiresAt <= now || !hasAccess(signIn, dayOf(now, signIn.timeZone))) throw signInNeeded();
  return signIn;
}

export function createContext(
  tx: Transaction,
  signInId: string,
  { id, role, timeZone }: Identity,
  now: Instant,
): Context {
  return { tx, viewer: { id, role }, source: 'user', signInId, ...momentAt(now, timeZone) };
}

/**
 * One transaction as the user behind a sign-in. The sign-in and the user are read afresh each time, so
 * that disabling someone or changing their role takes effect on their next request.
 */
export function asSignedIn<T>(
  { store, clock }: Services,
  claims: SignInClaims,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  return store.transaction(claims.org, async (tx) => {
    const now = clock.now();
    return work(createContext(tx, claims.sid, await verifySignIn(tx, claims, now), now));
  });
}
