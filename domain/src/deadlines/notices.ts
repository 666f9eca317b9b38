import { type Incident, incidents } from '../incidents/incident';
import { parts } from '../incidents/review';
import type { Organisation } from '../organisation/organisation';
import { getRecordWording, type Wording, wordValue } from '../records/wording';
import type { User } from '../users/user';
import { needsOneNoticeOnly } from './deadlines';

export const noticeNames = {
  notify: 'First notice',
  follow_up: 'Five-day notice',
  final_report: 'Final report',
} as const;

export type NoticeKind = keyof typeof noticeNames;

export function noticesOwed(incident: Incident): NoticeKind[] {
  const owed: NoticeKind[] = ['notify'];
  if (!needsOneNoticeOnly(incident)) owed.push('follow_up');
  if (incident.finalReportRequired) owed.push('final_report');
  return owed;
}

interface Sender {
  organisation: Pick<Organisation, 'name' | 'onCallPhone'>;
  user: Pick<User, 'name' | 'email'>;
}

export interface NoticeField {
  label: string;
  text: string;
}

/** What sections 20, 21 and 24 of the Incident Rules ask a notice to hold, filled from the record. */
export function noticeContents(
  kind: NoticeKind,
  incident: Incident,
  { organisation, user }: Sender,
  wording: Wording,
): NoticeField[] {
  const recorded = (...names: (keyof typeof incidents.own)[]) =>
    names.map((name) => ({
      label: incidents.own[name].label,
      text: wordValue(incidents.own[name], incident[name], getRecordWording(wording, incident)),
    }));
  const people = (witnesses: boolean) =>
    incident.contacts
      .filter(({ part }) => (part === 'witness') === witnesses)
      .map(({ name, part, contact }) =>
        [witnesses ? name : `${name} (${parts[part].toLowerCase()})`, contact].filter(Boolean).join(': '),
      )
      .join('\n');

  const sender = [
    { label: "Provider's name", text: organisation.name },
    { label: "Provider's on-call number", text: organisation.onCallPhone },
    { label: 'Your name', text: user.name },
    { label: 'Your e-mail address', text: user.email },
    { label: 'Your reference', text: incident.reference },
  ];
  const event = [
    ...recorded('category', 'occurredAt', 'awareAt', 'location', 'description'),
    ...(incident.category === 'death' ? [] : recorded('impact')),
    { label: 'People involved', text: people(false) || incident.peopleInvolved },
    ...recorded('immediateActions', 'supportGiven', 'othersToNotify'),
  ];
  const afterwards = [
    { label: 'Witnesses', text: incident.unwitnessed ? 'None' : people(true) },
    ...recorded('remedialAction'),
  ];
  if (kind === 'final_report') {
    return [...sender, ...recorded('investigator', 'outcome', 'remedialAction', 'consultation', 'findingsShared')];
  }
  return [...sender, ...event, ...(kind === 'follow_up' || needsOneNoticeOnly(incident) ? afterwards : [])];
}
