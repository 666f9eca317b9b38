import { memoiseByIdentity } from '@compliance/domain/records/memoise';
import type { Context } from '../context';
import type { Services } from '../services';
import { asSignedIn, type Claims, createContext, type Identity, verifySignIn } from './authenticate';

const maxIdentityCount = 10_000;

/** The identity that each sign-in had at its last request to this server. It is only a prediction, and grants nothing. */
const getLastIdentities = memoiseByIdentity((_: Services) => new Map<string, Identity>());

const identityChangedError = new Error('The stored identity differs from the expected one');

const isSameIdentity = (a: Identity, b: Identity) => a.id === b.id && a.role === b.role && a.timeZone === b.timeZone;

/**
 * `asSignedIn` with one round trip fewer, for `work` that has no effect outside its transaction. `work` starts with the
 * sign-in's last identity while the sign-in is being verified. Its result or error is used only if the sign-in is valid
 * and the identity unchanged. Otherwise its transaction is rolled back.
 */
export async function runOptimisticTransaction<T>(
  services: Services,
  claims: Claims,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  const { store, clock } = services;
  const lastIdentities = getLastIdentities(services);
  const expected = lastIdentities.get(claims.sid);

  const runVerifiedTransaction = () =>
    asSignedIn(services, claims, (ctx) => {
      if (lastIdentities.size >= maxIdentityCount) lastIdentities.clear();
      lastIdentities.set(claims.sid, { ...ctx.viewer, timeZone: ctx.timeZone });
      return work(ctx);
    });
  if (!expected) return runVerifiedTransaction();

  try {
    return await store.transaction(claims.org, async (tx) => {
      const now = clock.now();
      const signInCheck = verifySignIn(tx, claims, now).then((identity) => {
        if (!isSameIdentity(identity, expected)) throw identityChangedError;
      });
      const result = work({ ...createContext(tx, claims.sid, expected, now), signInCheck });
      // If the check fails, the transaction ends without awaiting `result`, and refuses its further statements.
      result.catch(() => {});
      await signInCheck.catch((error: unknown) => {
        lastIdentities.delete(claims.sid);
        throw error;
      });
      return result;
    });
  } catch (error) {
    if (error !== identityChangedError) throw error;
    return runVerifiedTransaction();
  }
}
