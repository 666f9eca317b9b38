import { modules } from '../modules';
import * as field from '../records/fields';
import { type InputOf, input } from '../records/input';
import { invalid } from '../records/problem';
import { defineTable, type RowOf } from '../records/register';
import { acceptRegisterAliases } from '../records/register-aliases';
import { capitalised, counted } from '../records/wording';
import { standardWithId } from '../standards/standards';
import { formatDay } from '../time/format';
import { roleNames } from '../users/roles';
import { runFields, type ShownRun } from './run';

export const daysKept = 7;

export const moduleNames = Object.fromEntries(modules.map(({ name, noun }) => [name, capitalised(noun.many)]));

export const fileNoun = { one: 'file', many: 'files' };

export const fileFaults = {
  missing: 'Missing from storage',
  altered: 'No longer matches its SHA-256',
  awaited: 'Not yet received',
} as const;

export type FileFault = keyof typeof fileFaults;

export interface FileProblem {
  documentId: string;
  fileName: string;
  fault: FileFault;
}

const scopeFields = {
  from: field.date('From'),
  to: field.date('To'),
  modules: field.startingAs(
    Object.keys(moduleNames),
    field.list('Modules', acceptRegisterAliases(modules, field.choice('Module', moduleNames))),
  ),
  /** When there are any, the export holds only what bears on these Practice Standards. */
  standardIds: field.list('Standards', field.text('Standard')),
  /** When there are any, the export holds only these records. */
  recordIds: field.list('Records', field.id('Record')),
};

export type Scope = field.ValuesOf<typeof scopeFields>;

export const exportInput = input(scopeFields);
export type ExportInput = InputOf<typeof exportInput>;

/** What anyone who may export is told, so that a copy can be matched. */
export const receiptFields = {
  /** The SHA-256 of the ZIP file. */
  fingerprint: field.optional(field.text('Fingerprint')),
  /** The SHA-256 of its tag manifest, which covers every file in it and survives unzipping. */
  contentsFingerprint: field.optional(field.text('Contents fingerprint')),
  expiresAt: field.optional(field.instant('Kept until')),
};

const count = (label: string) => field.startingAs(0, field.integer(label, { min: 0, max: Number.MAX_SAFE_INTEGER }));

/** What only its maker is told, because others may see other records. */
export const makerFields = {
  sizeBytes: count('Size in bytes'),
  recordCount: count('Records'),
  fileCount: count('Files'),
  fileProblemCount: count('Files with a problem'),
  /** The first of them. The pack's file index has them all. */
  fileProblems: field.startingAs([], field.json<FileProblem[]>('File problems')),
};

export const auditExports = defineTable('exports', {
  ...runFields,
  ...scopeFields,
  ...receiptFields,
  ...makerFields,
  /** When its snapshot was taken, and its maker's role then. */
  takenAt: field.optional(field.instant('Snapshot taken', { internal: true })),
  role: field.optional(field.choice('Role', roleNames, { internal: true })),
});

export type AuditExport = RowOf<typeof auditExports>;

/** An export as the API answers it. */
export type ShownExport = ShownRun &
  Omit<Scope, 'recordIds'> &
  field.ValuesOf<typeof receiptFields> &
  Partial<field.ValuesOf<typeof makerFields>> & { chosenRecords: number; fileName: string; url?: string };

export function scopeFrom(given: ExportInput): Scope {
  const { from, to, ...lists } = field.withBlanks(scopeFields, given);
  const [standardIds, recordIds] = [[...new Set(lists.standardIds)], [...new Set(lists.recordIds)]];
  if (to < from) throw invalid('to', 'To cannot be before From.');
  if (lists.modules.length === 0) throw invalid('modules', 'Choose at least one module.');
  const stray = standardIds.find((id) => !standardWithId(id));
  if (stray) throw invalid('standardIds', `"${stray}" is not the id of a Practice Standard.`);
  if (standardIds.length > 0 && recordIds.length > 0)
    throw invalid('recordIds', 'Choose standards or records, not both.');
  return {
    from,
    to,
    modules: Object.keys(moduleNames).filter((name) => lists.modules.includes(name)),
    standardIds,
    recordIds,
  };
}

/** Differs between packs of one period, so that a sample is not mistaken for the whole. An id's end is its random part. */
export function packFileName({ id, from, to, standardIds, recordIds }: Scope & { id: string }): string {
  const parts = [
    `audit-pack-${from}-to-${to}`,
    standardIds.length > 0 && 'standards',
    recordIds.length > 0 && 'sample',
    id.slice(-6),
  ];
  return `${parts.filter(Boolean).join('-')}.zip`;
}

export const wordPeriod = ({ from, to }: Pick<Scope, 'from' | 'to'>) =>
  from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;

/** `Workers · 5 chosen records` */
export function wordScope(scope: Pick<ShownExport, 'modules' | 'standardIds' | 'chosenRecords'>): string {
  const numbers = scope.standardIds.map((id) => standardWithId(id)?.commonNumber ?? id);
  return [
    scope.modules.length === modules.length ? 'All modules' : scope.modules.map((name) => moduleNames[name]).join(', '),
    numbers.length > 0 && `${numbers.length === 1 ? 'Standard' : 'Standards'} ${numbers.join(', ')}`,
    scope.chosenRecords > 0 && counted(scope.chosenRecords, { one: 'chosen record', many: 'chosen records' }),
  ]
    .filter(Boolean)
    .join(' · ');
}
