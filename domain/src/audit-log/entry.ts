import * as field from '../records/fields';
import type { Collection, Row } from '../records/register';
import type { Diff } from './diff';

/** The format of the entries that this version writes. An entry keeps its own for good. */
export const logFormat = 1;

export const changeActions = {
  create: 'Created',
  update: 'Changed',
  delete: 'Deleted',
  status_change: 'Status changed',
} as const;

/** Things that are recorded although they change no record. */
export const eventActions = {
  sign_in: 'Signed in',
  sign_out: 'Sign-in ended',
  download: 'Downloaded',
  export: 'Exported',
} as const;

export const sources = {
  user: 'A user',
  system: 'The system',
  import: 'An import',
  public: 'The public page',
} as const;

export type ChangeAction = keyof typeof changeActions;
export type EventAction = keyof typeof eventActions;
export type Source = keyof typeof sources;

/** What an entry says beside the change: a `reason`, or an import's `file` and `line`. */
export type Particulars = Readonly<Record<string, string | number | boolean | readonly string[]>>;

const fields = {
  format: field.integer('Format', { min: 1, max: logFormat, internal: true }),
  id: field.id('Id', { internal: true }),
  orgId: field.id('Organisation', { internal: true }),
  /** For a change, the `updatedAt` of the version that it made. */
  at: field.instant('When', { sort: true }),
  userId: field.optional(field.user('Who')),
  source: field.choice('Source', sources),
  /** The register's name, as in its route. */
  entity: field.text('Register'),
  entityId: field.id('Record'),
  action: field.choice('Action', { ...changeActions, ...eventActions }),
  diff: field.json<Diff>('Changes'),
  particulars: field.json<Particulars>('Particulars'),
};

export type LogEntry = Row & field.ValuesOf<typeof fields>;

export const auditLog: Collection<LogEntry> & { defaultSort: string } = {
  name: 'audit-log',
  fields,
  defaultSort: '-at',
};
