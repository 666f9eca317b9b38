import { complaints } from './complaints/complaint';
import { conflicts } from './conflicts/conflict';
import { improvements } from './improvements/improvement';
import { incidents } from './incidents/incident';
import { obligations } from './obligations/obligation';
import { policies } from './policies/policy';
import { positions } from './positions/position';
import type { Register } from './records/register';
import { capitalised } from './records/wording';
import { risks } from './risks/risk';
import { workers } from './workers/worker';

/** Every module but tasks, which can be about any of these. In the order in which people meet them. */
export const subjects: readonly Register[] = [
  obligations,
  policies,
  risks,
  incidents,
  complaints,
  improvements,
  conflicts,
  workers,
  positions,
];

export const subjectNames = Object.fromEntries(subjects.map(({ name, noun }) => [name, capitalised(noun.one)]));
