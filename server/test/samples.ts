const png =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAMAAADz0U65AAAAA1BMVEVWNriD7cUTAAAADElEQVQI12NgoA4AAABIAAH/myMhAAAAAElFTkSuQmCC';

export const files = {
  pdf: { fileName: 'Evidence.pdf', mimeType: 'application/pdf', bytes: Buffer.from('%PDF-1.4\n%%EOF\n') },
  png: { fileName: 'Photo.png', mimeType: 'image/png', bytes: Buffer.from(png, 'base64') },
};

export const pdfOfSize = (sizeBytes) => ({ ...files.pdf, bytes: Buffer.concat([files.pdf.bytes], sizeBytes) });

export const anIncident = (values = {}) => ({
  occurredAt: '2027-01-06T09:30:00+11:00',
  location: 'Wattle House',
  type: 'Injury',
  description: 'Slipped on the wet kitchen floor.',
  peopleInvolved: 'R.V.',
  immediateActions: 'Gave first aid.',
  reportable: false,
  ...values,
});

export const aComplaint = (values = {}) => ({
  receivedAt: '2027-01-06T14:00:00+11:00',
  channel: 'phone',
  complainantKind: 'Family member or carer',
  summary: 'The afternoon visit was an hour late, twice.',
  outcomeSought: 'A call when a worker is running late.',
  ...values,
});

export const anObligation = (values = {}) => ({ module: 'Core module', requirement: 'Keep records safe', ...values });

export const aRisk = (values = {}) => ({
  title: 'Missed medication',
  category: 'Participant safety',
  likelihood: 4,
  consequence: 4,
  ...values,
});

export const aTask = (assignee, values = {}) => ({
  title: 'Test the smoke alarms',
  dueDate: '2027-03-01',
  assigneeId: assignee.id,
  ...values,
});

export const anImprovement = (values = {}) => ({
  title: 'Lay non-slip mats in every kitchen',
  cause: 'The floor is mopped just before breakfast.',
  action: 'Buy mats, and mop after the morning routine.',
  dueDate: '2027-01-29',
  ...values,
});

export const aConflict = (values = {}) => ({
  person: 'Noor Haddad',
  interest: 'Her brother owns a therapy practice to which we refer.',
  kind: 'perceived',
  management: 'Participants are offered three providers, and another coordinator makes the referral.',
  reviewDate: '2027-01-20',
  ...values,
});
