import { type Obligation, obligations } from '../obligations/obligation';
import type { Policy } from '../policies/policy';
import { pick } from '../records/input';
import type { Answers } from '../standards/registration';
import { standardsFor } from '../standards/scope';
import { type Standard, standardModules } from '../standards/standards';
import { type Gap, gapsOf, linkedPolicies, type Surroundings } from './gaps';

export interface ObligationReadiness
  extends Pick<Obligation, 'id' | 'standardId' | 'status' | 'ownerId' | 'evidenceIds' | 'riskIds'> {
  title: string;
  /** For each linked policy, the version in force, or the latest where none is. */
  policies: Pick<Policy, 'id' | 'seriesId' | 'title' | 'version' | 'status'>[];
  gaps: Gap[];
  /** It is marked met, yet has a gap. */
  flagged: boolean;
}

/** Numbers of obligations. */
export interface Tally {
  total: number;
  met: number;
  withGaps: number;
  flagged: number;
}

export interface ModuleReadiness extends Tally {
  module: string;
  obligations: ObligationReadiness[];
}

export interface Readiness extends Tally {
  modules: ModuleReadiness[];
  /** Standards that follow from the provider's answers, but have no obligation. */
  missingStandards: Pick<Standard, 'id' | 'commonNumber' | 'title'>[];
}

export function assessObligation(obligation: Obligation, around: Surroundings): ObligationReadiness {
  const gaps = gapsOf(obligation, around);
  return {
    ...pick(obligation, ['id', 'standardId', 'status', 'ownerId', 'evidenceIds', 'riskIds']),
    title: obligations.titleOf(obligation),
    policies: linkedPolicies(obligation, around).map((policy) =>
      pick(policy, ['id', 'seriesId', 'title', 'version', 'status']),
    ),
    gaps,
    flagged: obligation.status === 'met' && gaps.length > 0,
  };
}

const tally = (assessed: readonly ObligationReadiness[]): Tally => ({
  total: assessed.length,
  met: assessed.filter(({ status }) => status === 'met').length,
  withGaps: assessed.filter(({ gaps }) => gaps.length > 0).length,
  flagged: assessed.filter(({ flagged }) => flagged).length,
});

/** Every obligation with its gaps, by module: the Practice Standards' in their own order, and then the provider's. */
export function assessReadiness(all: readonly Obligation[], around: Surroundings, answers: Answers): Readiness {
  const byModule = new Map<string, ObligationReadiness[]>(standardModules.map(({ title }) => [title, []]));
  for (const obligation of all) {
    if (!byModule.has(obligation.module)) byModule.set(obligation.module, []);
    byModule.get(obligation.module)?.push(assessObligation(obligation, around));
  }
  const loaded = new Set(all.map(({ standardId }) => standardId));
  return {
    ...tally([...byModule.values()].flat()),
    modules: [...byModule].flatMap(([module, assessed]) =>
      assessed.length > 0 ? { module, ...tally(assessed), obligations: assessed } : [],
    ),
    missingStandards: standardsFor(answers).flatMap((standard) =>
      loaded.has(standard.id) ? [] : pick(standard, ['id', 'commonNumber', 'title']),
    ),
  };
}
