export const roleNames = {
  admin: 'Director (admin)',
  compliance: 'Compliance manager',
  staff: 'Staff member',
  auditor: 'Auditor',
} as const;

export type Role = keyof typeof roleNames;

export const admins: readonly Role[] = ['admin'];
export const managers: readonly Role[] = ['admin', 'compliance'];
/** Those who work for the provider: everyone but auditors. */
export const personnel: readonly Role[] = ['admin', 'compliance', 'staff'];
/** Those who see whole registers and their history: everyone but staff. */
export const overseers: readonly Role[] = ['admin', 'compliance', 'auditor'];
export const everyone: readonly Role[] = ['admin', 'compliance', 'staff', 'auditor'];

/** Who is looking. All that the rules of visibility and permission need to know of a user. */
export interface Viewer {
  id: string;
  role: Role;
}

export const isManager = ({ role }: Pick<Viewer, 'role'>) => managers.includes(role);

/** Whether the viewer sees restricted fields, history and deleted records. */
export const seesRestricted = ({ role }: Pick<Viewer, 'role'>) => overseers.includes(role);
