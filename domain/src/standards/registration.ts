import * as field from '../records/fields';
import { invalid } from '../records/problem';

// These fields are part of the organisation, and so of the app's first load. The standards and groups
// themselves are not: nothing here may import them.

export const providerKinds = {
  organisation: 'A company, association or trust',
  individual: 'An individual or a partnership',
  government: 'A government body',
} as const;

const groupCount = 38;

/** `0101` to `0138`. */
export const groupCodes = Array.from({ length: groupCount }, (_, index) => `0${101 + index}`);

/** The answers that decide which Practice Standards follow. */
export const answerFields = {
  registrationGroups: field.list(
    'Registration groups',
    field.choice('Registration group', Object.fromEntries(groupCodes.map((code) => [code, code]))),
  ),
  restrictivePractices: field.startingAs(false, field.yesNo('Uses restrictive practices')),
  providerKind: field.startingAs('organisation', field.choice('Kind of provider', providerKinds)),
  /** Held group 0115 just before 1 July 2026, and the Commissioner has yet to decide on 0138. */
  awaitingSilDecision: field.startingAs(false, field.yesNo('Awaiting a decision on group 0138')),
  /** The ids of standards that apply only to some providers, and not to this one. */
  standardsLeftOut: field.list('Standards left out', field.text('Standard'), { internal: true }),
};

export const periodFields = {
  registrationStartsOn: field.optional(field.date('Registration starts')),
  registrationEndsOn: field.optional(field.date('Registration ends')),
  transitionedProvider: field.startingAs(false, field.yesNo('Transitioned provider')),
  midTermExtendedTo: field.optional(field.date('Mid-term audit extended to')),
};

export const registrationFields = { ...answerFields, ...periodFields };

export type Answers = field.ValuesOf<typeof answerFields>;
export type Registration = field.ValuesOf<typeof registrationFields>;

export function requirePeriodInOrder(registration: Registration): void {
  const { registrationStartsOn: start } = registration;
  for (const name of ['registrationEndsOn', 'midTermExtendedTo'] as const) {
    const day = registration[name];
    if (start && day && day <= start) {
      throw invalid(name, `"${periodFields[name].label}" must be after the day on which registration starts.`);
    }
  }
}
