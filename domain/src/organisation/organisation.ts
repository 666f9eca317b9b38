import { complaintSettingFields } from '../complaints/settings';
import { holidayChanges } from '../deadlines/holidays';
import * as field from '../records/fields';
import { changesInput, type InputOf } from '../records/input';
import { defineRegister, type RowOf } from '../records/register';
import { registrationFields } from '../standards/registration';
import { admins, everyone, managers, roleNames } from '../users/roles';
import { states, timeZones } from './places';

/** Names that forms offer first, so that counts do not split by spelling. */
const ownList = (label: string, item: string, usual: string[]) =>
  field.startingAs(usual, field.list(label, field.text(item)));

/** Holds one record for each organisation, whose id is the organisation's. */
export const organisations = defineRegister(
  {
    name: field.text('Organisation name'),
    ...registrationFields,
    firstStepsHidden: field.startingAs(false, field.yesNo('First steps hidden')),
    state: field.choice('State or territory', states),
    timeZone: field.choice('Time zone', timeZones),
    incidentContactId: field.optional(field.user('Incident contact', { roles: managers })),
    holidayChanges,
    onCallPhone: field.orEmpty(field.text('On-call number', { max: 30 })),
    authenticatorRoles: field.list('Roles that need an authenticator app', field.choice('Role', roleNames), { max: 4 }),
    ...complaintSettingFields,
    /** The last segment of the public page's URL. Generated once, so printed posters stay valid. */
    complaintPageCode: field.optional(field.text('Complaint page code', { internal: true })),

    sites: ownList('Sites', 'Site', []),
    incidentTypes: ownList('Incident types', 'Incident type', [
      'Injury',
      'Illness',
      'Medication',
      'Behaviour',
      'Abuse or neglect',
      'Restrictive practice',
      'Missing person',
      'Property damage',
      'Near miss',
      'Other',
    ]),
    riskCategories: ownList('Risk categories', 'Risk category', [
      'Participant safety',
      'Work health and safety',
      'Governance and operations',
      'Finance',
      'Human resources',
      'Information',
      'Emergencies and disasters',
      'Infection control',
    ]),
    credentialKinds: ownList('Credential kinds', 'Credential kind', [
      'NDIS Worker Screening Check',
      'Working with Children Check',
      'Police check',
      'First aid',
      'CPR',
      'Driver licence',
      'NDIS Worker Orientation Module',
    ]),
    onboardingChecklist: ownList('Onboarding checklist', 'Checklist item', [
      'Identity and right to work checked',
      'References and qualifications checked',
      'Worker screening checked',
      'Contract signed',
      'Secondary employment declared',
      'NDIS Code of Conduct read',
      'NDIS Worker Orientation Module completed',
      'Infection control training completed',
      'Shown how to report incidents and complaints',
      'Site induction completed',
    ]),
  },
  {
    name: 'organisation',
    noun: { one: 'organisation', many: 'organisation settings' },
    permissions: { read: everyone, create: [], update: admins, delete: [] },
    defaultSort: 'createdAt',
    titleOf: (organisation) => organisation.name,
  },
);

export type Organisation = RowOf<typeof organisations>;

// `holidayChanges` has its own routes, and the server sets `complaintPageCode`.
const { holidayChanges: _holidayChanges, complaintPageCode: _complaintPageCode, ...settings } = organisations.own;

export const organisationChanges = changesInput(settings);
export type OrganisationChanges = InputOf<typeof organisationChanges>;
