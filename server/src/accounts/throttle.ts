import { createHmac } from 'node:crypto';
import { Problem } from '@compliance/domain/records/problem';
import { addHours, addMinutes } from '@compliance/domain/time/dates';
import type { Tally } from '../ports/directory';
import type { Services } from '../services';
import { deriveKey } from '../signer';

// A guess is counted before it is judged and given back if it was right, so that a burst cannot outrun its count.

const windowMinutes = 15;

/** Wrong passwords in one window. */
const limits = {
  /** For one account from one address. */
  pair: 10,
  /** For one account from unfamiliar addresses, after which each of them gets `pairUnderAttack`. */
  underAttack: 20,
  pairUnderAttack: 2,
  /** For one account from unfamiliar addresses, and for one address on accounts that it has never signed in to. */
  unfamiliar: 100,
};

/** A six-digit code is weak enough to need a limit by the day too. */
const codeLimits = [
  { minutes: windowMinutes, most: 5 },
  { minutes: 24 * 60, most: 20 },
];

const familiarHours = 90 * 24;

export interface Guesser {
  email: string;
  address: string;
}

function talliesOf({ store: { directory }, clock, secretKey }: Services) {
  const now = clock.now();
  const keyOf = (name: string) =>
    createHmac('sha256', deriveKey(secretKey, 'tallies')).update(name).digest('base64url');
  return {
    add: (name: string, step = 1, until = addMinutes(now, windowMinutes)) =>
      directory.tally(keyOf(name), step, now, until),
    has: (name: string) => directory.isTallied(keyOf(name), now),
    clear: (name: string) => directory.clearTally(keyOf(name)),
    allow({ count, until }: Tally, most: number) {
      if (count <= most) return;
      const retryAfterSeconds = Math.ceil((Date.parse(until) - Date.parse(now)) / 1000);
      const minutes = Math.max(2, Math.ceil(retryAfterSeconds / 60));
      const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`;
      throw new Problem(429, `Too many tries. Try again in ${wait}.`, { retryAfterSeconds });
    },
  };
}

const pairOf = ({ address, email }: Guesser) => `pair ${address} ${email}`;
const familiarOf = ({ address, email }: Guesser) => `familiar ${address} ${email}`;
const codesOf = (userId: string, minutes: number) => `code ${minutes} ${userId}`;

/** The account's owner has proved themself at this address. Nobody's guesses elsewhere will shut them out of it. */
export async function trustAddress(services: Services, guesser: Guesser): Promise<void> {
  const tallies = talliesOf(services);
  await Promise.all([tallies.clear(pairOf(guesser)), tallies.clear(familiarOf(guesser))]);
  await tallies.add(familiarOf(guesser), 1, addHours(services.clock.now(), familiarHours));
}

const turns = new Map<string, Promise<unknown>>();

/** Right passwords sent together would otherwise count against each other until they were judged. */
function inTurn<T>(name: string, work: () => Promise<T>): Promise<T> {
  const turn = (turns.get(name) ?? Promise.resolve()).then(work, work);
  turns.set(name, turn);
  return turn.finally(() => turns.get(name) === turn && turns.delete(name));
}

/** Lets `judge` try a password unless there have been too many wrong ones. It answers undefined for a wrong one. */
export const guessPassword = <T>(services: Services, guesser: Guesser, judge: () => Promise<T | undefined>) =>
  inTurn(pairOf(guesser), async () => {
    const tallies = talliesOf(services);
    const [pair, familiar] = await Promise.all([tallies.add(pairOf(guesser)), tallies.has(familiarOf(guesser))]);
    tallies.allow(pair, limits.pair);
    const [address, account] = [`address ${guesser.address}`, `account ${guesser.email}`];
    if (!familiar) {
      tallies.allow(await tallies.add(address), limits.unfamiliar);
      if ((await tallies.add(account, 0)).count >= limits.underAttack) tallies.allow(pair, limits.pairUnderAttack);
      tallies.allow(await tallies.add(account), limits.unfamiliar);
    }
    const verdict = await judge();
    if (verdict === undefined) return undefined;
    const givenBack = familiar ? [] : [tallies.add(address, -1), tallies.add(account, -1)];
    await Promise.all([trustAddress(services, guesser), ...givenBack]);
    return verdict;
  });

/** Lets `judge` try an authenticator code, and counts it unless it succeeds. Only the password's holder gets this far. */
export async function guessCode<T>(services: Services, userId: string, judge: () => Promise<T>): Promise<T> {
  const tallies = talliesOf(services);
  for (const { minutes, most } of codeLimits) {
    tallies.allow(await tallies.add(codesOf(userId, minutes), 1, addMinutes(services.clock.now(), minutes)), most);
  }
  const verdict = await judge();
  await Promise.all(codeLimits.map(({ minutes }) => tallies.add(codesOf(userId, minutes), -1)));
  return verdict;
}

/** Only an admin's reset does this. Were a new password to, whoever held the mailbox could guess without end. */
export async function forgiveCodeGuesses(services: Services, userId: string): Promise<void> {
  await Promise.all(codeLimits.map(({ minutes }) => talliesOf(services).clear(codesOf(userId, minutes))));
}

export async function countResetRequest(services: Services, address: string): Promise<void> {
  const tallies = talliesOf(services);
  tallies.allow(await tallies.add(`reset ${address}`), limits.unfamiliar);
}
