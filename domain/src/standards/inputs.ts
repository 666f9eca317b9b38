import { type InputOf, input } from '../records/input';
import { invalid } from '../records/problem';
import { type Answers, answerFields, periodFields } from './registration';
import { standardWithId } from './standards';

/** An answer that is left out stays as the organisation last gave it. */
export const answersInput = input(answerFields);
export type AnswersInput = InputOf<typeof answersInput>;

export const periodInput = input(periodFields);
export type PeriodInput = InputOf<typeof periodInput>;

export function withAnswers<A extends Answers>(before: A, given: AnswersInput): A {
  if (!given.registrationGroups?.length) throw invalid('registrationGroups', 'Choose at least one registration group.');
  if (given.standardsLeftOut?.some((id) => !standardWithId(id)?.onlyWhen)) {
    throw invalid('standardsLeftOut', 'Only a standard that applies to some providers and not others can be left out.');
  }
  return { ...before, ...given, registrationGroups: [...new Set(given.registrationGroups)].sort() };
}
