import * as field from '../records/fields';

// What the NDIS (Practice Standards—Worker Screening) Rules 2018, compilation 4, have a provider keep (s 18).
// The clearance itself, with its check number and expiry, is one of the worker's credentials.

export const applicationOutcomes = {
  pending: 'Pending',
  cleared: 'Clearance granted',
  excluded: 'Excluded',
  withdrawn: 'Withdrawn',
  closed: 'Closed',
} as const;

export const exceptions = {
  pending_application: 'Application pending',
  work_experience: 'Secondary student on work experience',
  transitional: 'State or territory transitional arrangement',
} as const;

export const barKinds = {
  interim_bar: 'Interim bar',
  suspended: 'Suspended',
  revoked: 'Clearance revoked',
  excluded: 'Excluded',
} as const;

export const screeningFields = {
  applicationNumber: field.orEmpty(field.text('Application number', { search: true })),
  appliedOn: field.optional(field.date('Date applied')),
  applicationOutcome: field.optional(field.choice('Application outcome', applicationOutcomes)),
  outcomeOn: field.optional(field.date('Date of outcome')),
  exception: field.optional(field.choice('Exception', exceptions)),
  exceptionStart: field.optional(field.date('Exception starts')),
  exceptionEnd: field.optional(field.date('Exception ends')),
  supervisorId: field.optional(field.link('Supervisor', 'workers')),
  riskPlanId: field.optional(field.document('Risk management plan')),
  stateLawPermits: field.startingAs(false, field.yesNo('State or territory law permits it')),
  conductNotes: field.orEmpty(field.longText('Misconduct allegations and responses', { restricted: true })),
  conductDocumentIds: field.list('Misconduct documents', field.document('Document'), { restricted: true }),
};

export const barFields = {
  kind: field.choice('Decision', barKinds),
  imposedOn: field.date('Date of decision'),
  response: field.orEmpty(field.longText('What the organisation did', { max: 2000 })),
  documentId: field.optional(field.document('Notice')),
  /** The first day on which it no longer applies. */
  liftedOn: field.optional(field.date('Date lifted')),
  liftedBecause: field.orEmpty(field.text('Reason for lifting', { max: 500 })),
  /** It never applied. The row stays, since no bar leaves a record. */
  inError: field.startingAs(false, field.yesNo('Recorded in error')),
};

export type Bar = field.ValuesOf<typeof barFields> & { id: string };
