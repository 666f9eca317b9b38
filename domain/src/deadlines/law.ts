/** The periods that the calculator counts, each with where it comes from. Later amendments have not been read. */
export const law = {
  rules: 'NDIS (Incident Management and Reportable Incidents) Rules 2018',
  versionOf: '2018-05-17',
  firstNotice: { hours: 24, source: 'Incident Rules, section 20' },
  harmfulPractice: { hours: 24, source: 'NDIS Commission guidance' },
  followUp: { businessDays: 5, source: 'Incident Rules, section 20' },
  onlyNotice: { businessDays: 5, source: 'Incident Rules, section 21' },
  finalReport: { businessDays: 60, source: 'Incident Rules, section 24' },
  monthlyReport: { businessDays: 5, source: 'Restrictive Practices Rules, section 14, and NDIS Commission guidance' },
} as const;
