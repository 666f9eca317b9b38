import type { ChainHead } from '../audit-log/chain';
import { runFields, type ShownRun } from '../exports/run';
import * as field from '../records/fields';
import { defineTable, type RowOf } from '../records/register';
import { formatCount } from '../records/wording';

/** Something that is not as the log says. It names fields, and never their values. */
export interface Finding {
  problem: string;
  /** The entry's number in the chain. */
  seq?: number;
  register?: string;
  recordId?: string;
}

export const findingNoun = { one: 'problem', many: 'problems' };

const outcomeFields = {
  /** Where the log ended. */
  head: field.optional(field.json<ChainHead>('End of the log')),
  findingCount: field.startingAs(0, field.integer('Problems', { min: 0, max: Number.MAX_SAFE_INTEGER })),
  /** The first of them. */
  findings: field.startingAs([], field.json<Finding[]>('Findings')),
};

export type Outcome = field.ValuesOf<typeof outcomeFields>;

export const integrityChecks = defineTable('integrity-checks', { ...runFields, ...outcomeFields });

export type IntegrityCheck = RowOf<typeof integrityChecks>;

/** A finding as one viewer may see it. It has a record only if they can see that record today. */
export type ShownFinding = Finding & { title?: string };

export type ShownCheck = ShownRun & Omit<Outcome, 'findings'> & { findings: ShownFinding[] };

/** `Log entry 42, INC-0007 Injury` */
export const wordPlace = ({ seq, title }: ShownFinding) =>
  [seq !== undefined && `Log entry ${formatCount(seq)}`, title].filter(Boolean).join(', ') || 'The log';
