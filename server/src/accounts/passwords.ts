import * as field from '@compliance/domain/records/fields';
import { is } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { defineTable } from '@compliance/domain/records/register';
import { hash, verify } from '@node-rs/argon2';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import type { Work } from '../context';

/** A row's id is its user's. */
export const passwords = defineTable('passwords', { hash: field.text('Hash') });

/** OWASP's advice for Argon2id, which is the library's default variant. A hash names its own cost. */
const cost = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they spell the same accented letter. */
const asTyped = (password: string) => password.normalize('NFC');

export const hashPassword = (password: string) => hash(asTyped(password), cost);

/** With no hash to compare, it does the same work and answers false. */
export const passwordFits = (stored: string | undefined, password: string) =>
  stored ? verify(stored, asTyped(password)) : hashPassword(password).then(() => false);

export const keepPassword = ({ tx }: Work, userId: string, hashed: string) =>
  tx.put(passwords, [{ id: userId, orgId: tx.orgId, hash: hashed }]);

export const storedPassword = async ({ tx }: Work, userId: string) =>
  (await tx.find(passwords, { where: is('id', userId) }))[0]?.hash;

let estimator: Promise<ZxcvbnFactory> | undefined;

/** Its word lists are large and seldom needed. The limits keep one estimate to a few milliseconds. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, common] = await Promise.all([import('@zxcvbn-ts/core'), import('@zxcvbn-ts/language-common')]);
  const { dictionary, adjacencyGraphs: graphs } = common;
  return new core.ZxcvbnFactory({ dictionary, graphs, maxLength: 64, l33tMaxSubstitutions: 8 });
}

/** Below this zxcvbn score, a password falls within a hundred million guesses. */
const leastScore = 3;

const productWords = ['ndis provider compliance'];

/** Hashes a newly chosen password, unless it is very guessable. `known` is what a guesser would try: names and addresses. */
export async function hashNewPassword(password: string, known: string[]): Promise<string> {
  estimator ??= loadEstimator();
  const hints = [...known, ...productWords].flatMap((phrase) => {
    const words = phrase.match(/[\p{L}\p{N}]+/gu) ?? [];
    return [phrase, words.join(''), ...words];
  });
  if ((await estimator).check(password, hints).score < leastScore) {
    throw invalid('password', 'This password is too easy to guess. Try four or more unrelated words.');
  }
  return hashPassword(password);
}
