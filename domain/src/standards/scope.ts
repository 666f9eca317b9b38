import { groupsOf, namedGroups, needsCertification } from './groups';
import type { Answers } from './registration';
import { type Module, type Standard, standardModules, standards } from './standards';

// Section numbers are those of the NDIS (Provider Registration and Practice Standards) Rules 2018.

interface Reason {
  moduleId: string;
  words: string;
  /** Where it brings in one standard and not the whole module. */
  onlyStandardId?: string;
}

export interface ModuleInScope extends Module {
  /** Each answer that brings it in. */
  because: string[];
  standards: Standard[];
}

/** Whether the answer about group 0138 can change anything for a provider with these groups (s 32(3)). */
export const mayAwaitSilDecision = (codes: readonly string[]) =>
  codes.includes(namedGroups.sharedLiving) && !codes.includes(namedGroups.sil);

function* reasonsIn(answers: Answers): Generator<Reason> {
  const groups = groupsOf(answers);
  for (const { code, modules, modulesWithOtherGroups = modules } of groups) {
    for (const moduleId of groups.length > 1 ? modulesWithOtherGroups : modules) {
      // s 20(4) and (5)
      const narrowed =
        moduleId === 'core' && code === namedGroups.earlyChildhood && answers.providerKind === 'individual';
      yield narrowed
        ? {
            moduleId,
            words: `group ${code}, as an individual or partnership`,
            onlyStandardId: 'core-freedom-from-abuse',
          }
        : { moduleId, words: `group ${code}` };
    }
  }
  // s 22
  if (answers.providerKind === 'government') yield { moduleId: 'core', words: 'being a government provider' };
  // ss 7(2) and 20(1)(b)
  if (answers.restrictivePractices) yield { moduleId: 'module-2a', words: 'regulated restrictive practices' };
  if (answers.awaitingSilDecision && mayAwaitSilDecision(answers.registrationGroups)) {
    yield { moduleId: 'module-5a', words: 'group 0115, until the decision on group 0138' };
  }
}

/** The modules and standards that follow from a provider's answers, with the working. */
export function scopeOf(answers: Answers): ModuleInScope[] {
  const allReasons = [...reasonsIn(answers)];
  return standardModules.flatMap((module) => {
    const reasons = allReasons.filter(({ moduleId }) => moduleId === module.id);
    const following = standards.filter(
      ({ id, module: moduleId, onlyWhen }) =>
        moduleId === module.id &&
        reasons.some(({ onlyStandardId = id }) => onlyStandardId === id) &&
        !(onlyWhen && answers.standardsLeftOut.includes(id)),
    );
    return following.length > 0 ? { ...module, because: reasons.map(({ words }) => words), standards: following } : [];
  });
}

export const standardsFor = (answers: Answers) => scopeOf(answers).flatMap((module) => module.standards);

/** The standards that this provider must be asked about, because they apply only to some. */
export const conditionalStandardsFor = (answers: Answers) =>
  standardsFor({ ...answers, standardsLeftOut: [] }).filter(({ onlyWhen }) => onlyWhen);

export const auditTypeOf = (answers: Answers) =>
  groupsOf(answers).some(needsCertification) || answers.restrictivePractices || answers.providerKind === 'government'
    ? 'certification'
    : 'verification';

/** A standard as the values of a new obligation. */
export const obligationFrom = (module: Module, standard: Standard) => ({
  standardId: standard.id,
  module: module.title,
  number: standard.commonNumber,
  title: standard.title,
  requirement: standard.summary,
});

/** Whether each standard that was ever loaded is still in the register. */
export type LoadedStandards = Record<string, 'present' | 'deleted'>;

/** What `POST /standards/load` answers: how many of the standards that follow were added, there already, or deleted. */
export interface LoadOutcome {
  added: number;
  present: number;
  deleted: number;
}

export function outcomeOfLoading(answers: Answers, loaded: LoadedStandards): LoadOutcome {
  const outcome = { added: 0, present: 0, deleted: 0 };
  for (const { id } of standardsFor(answers)) outcome[loaded[id] ?? 'added'] += 1;
  return outcome;
}
