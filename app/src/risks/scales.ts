import { consequences, likelihoods } from '@compliance/domain/risks/rating';

const stepsOf = (names: Readonly<Record<number, string>>) =>
  Object.entries(names).map(([step, name]) => ({ value: Number(step), label: `${step} ${name}` }));

export const likelihoodSteps = stepsOf(likelihoods);
export const consequenceSteps = stepsOf(consequences);
