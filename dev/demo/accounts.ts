export const organisationName = 'Banksia Community Supports';

export const demoPassword = 'wattle kettle harbour lantern';

/** Every person in the demo is invented. */
export const demoAccounts = {
  director: { name: 'Dana Whitlock', email: 'director@example.org', role: 'admin' },
  manager: { name: 'Casey Marangos', email: 'manager@example.org', role: 'compliance' },
  staff: { name: 'Sam Okoro', email: 'staff@example.org', role: 'staff' },
  auditor: { name: 'Avery Lindqvist', email: 'auditor@example.org', role: 'auditor' },
  teamLeader: { name: 'Nguyễn Thị Lan', email: 'lan@example.org', role: 'staff' },
  coordinator: { name: 'Noor Haddad', email: 'noor@example.org', role: 'staff' },
} as const;

export type AccountKey = keyof typeof demoAccounts;
