import { type Incident, incidents } from './incident';

const alwaysAsked = [
  'reporterContact',
  'impact',
  'supportGiven',
  'consultation',
  'findingsShared',
  'preventability',
  'handling',
  'remedialAction',
  'othersToNotify',
  'outcome',
] as const;

/** The names of what the review has yet to record, in the order in which its form asks. */
export function stillBlank(incident: Incident): string[] {
  const { reportable, contacts, unwitnessed, finalReportRequired } = incident;
  const blank = (name: keyof typeof incidents.own) =>
    (incident[name] === null || incident[name] === '') && incidents.own[name].label;
  return [
    incident.reportableUnsure && 'Whether it is reportable',
    reportable && blank('category'),
    blank('harm'),
    contacts.every(({ part }) => part === 'witness') && 'Names of the people involved',
    !unwitnessed && contacts.every(({ part }) => part !== 'witness') && 'Witnesses',
    ...contacts.map(({ name, contact }) => !contact && `Contact details for ${name}`),
    ...alwaysAsked.map(blank),
    finalReportRequired && blank('investigator'),
  ].filter((label) => label !== false);
}
