/** What a new organisation's director does first, each with the screen where it is done. */
export const firstSteps = {
  standards: { title: 'Add your Practice Standards', path: '/standards' },
  registration: { title: 'Enter your registration dates', path: '/standards/dates' },
  team: { title: 'Invite your team', path: '/users' },
  onCall: { title: 'Give staff an on-call number', path: '/settings/organisation' },
  policies: { title: 'Bring in your policies', path: '/policies/from-files' },
  workers: { title: 'Add your workers', path: '/workers' },
} as const;

export type FirstStep = keyof typeof firstSteps;

export type StepsDone = Record<FirstStep, boolean>;
