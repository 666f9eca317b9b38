import * as field from '../records/fields';
import { changesInput, type InputOf, input } from '../records/input';
import { defineRegister, type RowOf } from '../records/register';
import { managers, overseers } from '../users/roles';

/** The three kinds of risk-assessed role (Worker Screening Rules s 5). */
export const grounds = {
  key_personnel: 'Key personnel',
  specified_supports: 'Directly delivers specified supports or services',
  contact: 'Likely to have more than incidental contact with people with disability',
} as const;

/** The particulars of the role list (s 17), and the credentials that the organisation asks for. */
export const positionFields = {
  title: field.text('Title', { search: true, sort: true }),
  description: field.orEmpty(field.longText('Description', { search: true })),
  /** Null until somebody has assessed it. */
  riskAssessed: field.optional(field.yesNo('Risk-assessed role')),
  grounds: field.list('Why it is risk-assessed', field.choice('Ground', grounds)),
  assessedOn: field.optional(field.date('Date assessed', { sort: true })),
  assessorName: field.orEmpty(field.text("Assessor's name")),
  assessorTitle: field.orEmpty(field.text("Assessor's title")),
  requiredCredentials: field.list('Credentials needed', field.text('Credential kind'), { max: 50 }),
};

export const positions = defineRegister(
  { ...positionFields, key: field.text('Key', { internal: true }) },
  {
    name: 'positions',
    noun: { one: 'position', many: 'positions' },
    permissions: { read: overseers, create: managers, update: managers, delete: managers },
    defaultSort: 'title',
    titleOf: (position) => position.title,
    summary: ['riskAssessed', 'assessedOn', 'assessorName'],
  },
);

export type Position = RowOf<typeof positions>;

/** A position as the API answers it, with the number of current workers who hold it. */
export type ShownPosition = Position & { workerCount?: number };

/** A position that workers hold and that is not on the organisation's list. */
export interface UnlistedPosition {
  title: string;
  workerCount: number;
}

/** Screening reads them all at once, so their number has a limit. */
export const mostPositions = 500;

export const positionInput = input(positionFields);
export type PositionInput = InputOf<typeof positionInput>;

export const positionChanges = changesInput(positionFields);
export type PositionChanges = InputOf<typeof positionChanges>;
