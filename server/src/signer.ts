import { hkdfSync } from 'node:crypto';
import { memoise } from '@compliance/domain/records/memoise';
import * as jwt from 'fast-jwt';
import type { Clock } from './ports/clock';

/** Short-lived tokens. Each purpose has a key of its own, so a token made for one is useless for another. */
export interface Signer {
  sign(purpose: string, claims: object, lifeSeconds: number): string;
  /** Undefined for a token that is forged, damaged or out of date. */
  verify<Claims>(purpose: string, token: string): Claims | undefined;
}

export const deriveKey = (secretKey: string, purpose: string) =>
  Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));

export function createSigner({ secretKey, clock }: { secretKey: string; clock: Clock }): Signer {
  const getCodec = memoise((purpose) => {
    const key = deriveKey(secretKey, purpose);
    return {
      sign: jwt.createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
      // The cache holds only signature validity. Expiry is checked on every call, against the injected clock.
      verify: jwt.createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true, cache: true }),
    };
  });
  const nowSeconds = () => Math.floor(Date.parse(clock.now()) / 1000);

  return {
    sign: (purpose, claims, lifeSeconds) => getCodec(purpose).sign({ ...claims, exp: nowSeconds() + lifeSeconds }),
    verify(purpose, token) {
      try {
        const claims = getCodec(purpose).verify(token);
        return claims.exp > nowSeconds() ? claims : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
