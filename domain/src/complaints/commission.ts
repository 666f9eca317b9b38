/** The NDIS Quality and Safeguards Commission's contact details, from ndiscommission.gov.au/participants/complaints. */
export const commissionContact = { phone: '1800 035 544', tty: '133 677', website: 'ndiscommission.gov.au' } as const;
