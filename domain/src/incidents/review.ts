import { states } from '../organisation/places';
import * as field from '../records/fields';

const restricted = { restricted: true };
const account = (label: string) => field.orEmpty(field.longText(label, { search: true, ...restricted }));
const line = (label: string) => field.orEmpty(field.text(label, { max: 500, ...restricted }));

export const parts = { affected: 'Person affected', involved: 'Otherwise involved', witness: 'Witness' } as const;

export const contactFields = {
  name: field.text('Name', { search: true }),
  part: field.choice('Part in the incident', parts),
  contact: field.orEmpty(field.text('Contact details', { max: 500 })),
};

export const mostContacts = 50;

/** What sections 10(3), 12(2) and 24 of the Incident Rules ask of a record, beyond what its reporter wrote. */
export const reviewFields = {
  harm: field.optional(field.yesNo('Anyone harmed', restricted)),
  /** Whose holidays count. Null means the organisation's own state. */
  state: field.optional(field.choice('State or territory', states, restricted)),
  contacts: field.rows('People and witnesses', contactFields, { max: mostContacts, ...restricted }),
  unwitnessed: field.startingAs(false, field.yesNo('No witnesses', restricted)),
  reporterContact: line("Reporter's contact details"),
  impact: account('Impact or harm'),
  supportGiven: account('Support given'),
  consultation: account('Consultation with the person affected'),
  findingsShared: field.optional(field.yesNo('Person affected given reports or findings', restricted)),
  preventability: account('Whether it could have been prevented'),
  handling: account('How well it was handled'),
  remedialAction: account('Further action'),
  othersToNotify: account('Who else was or must be told'),
  investigator: line('Who investigated, and when'),
  outcome: account('Findings and outcome'),
  finalReportRequired: field.startingAs(false, field.yesNo('Final report asked for', restricted)),
  finalReportDueOn: field.optional(field.date('Final report date set by the Commission', restricted)),
};
