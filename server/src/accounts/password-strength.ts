import { invalid } from '@compliance/domain/records/problem';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { hashPassword } from './passwords';

let estimator: Promise<ZxcvbnFactory> | undefined;

/** Its word lists are large and seldom needed. The limits keep one estimate to a few milliseconds. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, common] = await Promise.all([import('@zxcvbn-ts/core'), import('@zxcvbn-ts/language-common')]);
  const { dictionary, adjacencyGraphs: graphs } = common;
  return new core.ZxcvbnFactory({ dictionary, graphs, maxLength: 64, l33tMaxSubstitutions: 8 });
}

/** Below this zxcvbn score, a password falls within a hundred million guesses. */
const minScore = 3;

const productWords = ['ndis provider compliance'];

/** Hashes a newly chosen password, unless it is very guessable. `known` is what a guesser would try: names and addresses. */
export async function hashNewPassword(password: string, known: string[]): Promise<string> {
  estimator ??= loadEstimator();
  const hints = [...known, ...productWords].flatMap((phrase) => {
    const words = phrase.match(/[\p{L}\p{N}]+/gu) ?? [];
    return [phrase, words.join(''), ...words];
  });
  if ((await estimator).check(password, hints).score < minScore) {
    throw invalid('password', 'This password is too easy to guess. Try four or more unrelated words.');
  }
  return hashPassword(password);
}
