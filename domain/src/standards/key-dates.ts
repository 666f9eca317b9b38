import { addMonths, type Day } from '../time/dates';
import { formatDay } from '../time/format';
import { groupsOf, namedGroups, needsCertification } from './groups';
import type { Registration } from './registration';

export interface RegistrationDate {
  kind: 'mid_term_audit' | 'renewal_opens' | 'registration_ends';
  day: Day;
  title: string;
  /** Where the day comes from. */
  working: string;
}

/**
 * Why the provider's answers give no mid-term audit (Registration Rules s 13B(1) and (7)), if they give none.
 * Until its groups are known it is not taken to be exempt.
 */
export function midTermExemption(registration: Registration): string | undefined {
  if (registration.transitionedProvider) return 'you are a transitioned provider';
  const groups = groupsOf(registration);
  if (groups.length === 0) return undefined;
  const certified = groups.filter(needsCertification);
  if (certified.length === 0) return 'you hold no certification group';
  if (groups.every(({ code }) => code === namedGroups.accommodation)) return 'your only group is 0131';
  if (
    registration.providerKind === 'individual' &&
    certified.every(({ code }) => code === namedGroups.earlyChildhood)
  ) {
    return 'you are an individual or partnership whose only certification group is 0118';
  }
  return undefined;
}

function midTermAudit(registration: Registration): RegistrationDate[] {
  const { registrationStartsOn: start, midTermExtendedTo: extended } = registration;
  if (midTermExemption(registration)) return [];
  const audit = { kind: 'mid_term_audit', title: 'Last day to start the mid-term audit' } as const;
  if (extended) return [{ ...audit, day: extended, working: 'The extended date that you recorded.' }];
  if (!start) return [];
  const working = `18 months after registration began on ${formatDay(start)} (Registration Rules s 13B).`;
  return [{ ...audit, day: addMonths(start, 18), working }];
}

function renewalWindow({ registrationEndsOn: end }: Registration): RegistrationDate[] {
  if (!end) return [];
  return [
    {
      kind: 'renewal_opens',
      day: addMonths(end, -6),
      title: 'Renewal window opens',
      working: `6 months before registration ends on ${formatDay(end)} (NDIS Act s 73K).`,
    },
    {
      kind: 'registration_ends',
      day: end,
      title: 'Registration ends, and the renewal window closes',
      working: 'The date on your certificate of registration.',
    },
  ];
}

/** The mid-term audit and both ends of the renewal window, soonest first. */
export const registrationDates = (registration: Registration): RegistrationDate[] =>
  [...midTermAudit(registration), ...renewalWindow(registration)].sort((a, b) => a.day.localeCompare(b.day));
