import * as field from '../records/fields';

export const checklistFields = {
  item: field.text('Item'),
  done: field.startingAs(false, field.yesNo('Done')),
  doneAt: field.optional(field.instant('Done on')),
};

/** Null for an empty checklist, which is neither begun nor finished. */
export function onboardingPercentage(checklist: readonly { done: boolean }[]): number | null {
  if (checklist.length === 0) return null;
  return Math.round((checklist.filter(({ done }) => done).length * 100) / checklist.length);
}

export const wordOnboarding = (percentage: number | null) =>
  percentage === null ? 'No checklist' : `Onboarding ${percentage}%`;
