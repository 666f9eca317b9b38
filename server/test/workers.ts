export const aWorker = (values = {}) => ({
  name: 'Marnie Okafor',
  position: 'Support worker',
  startDate: '2026-02-03',
  checklist: [],
  credentials: [],
  ...values,
});

export const aClearance = (values = {}) => ({
  kind: 'NDIS Worker Screening Check',
  number: '00910041',
  expiresAt: '2099-01-01',
  ...values,
});

const assessment = { assessedOn: '2026-01-05', assessorName: 'Dana Whitlock', assessorTitle: 'Director' };

export const aRiskAssessedPosition = (values = {}) => ({
  title: 'Support worker',
  description: 'Supports participants at home.',
  riskAssessed: true,
  grounds: ['specified_supports'],
  ...assessment,
  ...values,
});

export const anOfficePosition = (values = {}) => ({
  title: 'Bookkeeper',
  riskAssessed: false,
  ...assessment,
  ...values,
});
