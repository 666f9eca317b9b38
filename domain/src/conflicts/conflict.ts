import { importedFields } from '../imports/fields';
import * as field from '../records/fields';
import { and, atLeast, atMost, below, is, not, or } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import { managers, overseers } from '../users/roles';

export const conflictKinds = { actual: 'Actual', perceived: 'Perceived', potential: 'Potential' } as const;

const current = is('endedOn', null);

export const conflicts = defineRegister(
  {
    reference: field.text('Reference', { search: true, sort: true }),
    /** A name, because a board member or contractor need be neither a user nor a worker. */
    person: field.text('Person', { search: true, sort: true }),
    interest: field.longText('Interest', { search: true }),
    kind: field.choice('Kind', conflictKinds, { sort: true }),
    management: field.longText('How it is managed', { search: true }),
    declaredOn: field.optional(field.date('Declared', { sort: true })),
    reviewDate: field.optional(field.date('Review date', { sort: true })),
    endedOn: field.optional(field.date('Ended')),
    documentIds: field.list('Documents', field.document('Document')),
    ...importedFields,
  },
  {
    name: 'conflicts',
    noun: { one: 'conflict of interest', many: 'conflicts of interest' },
    referencePrefix: 'COI',
    permissions: { read: overseers, create: managers, update: managers, delete: managers },
    views: {
      current: () => current,
      ended: () => not(current),
      reviewOverdue: ({ today }) => and(current, below('reviewDate', today)),
    },
    inForce: ({ from, to, end }) =>
      and(or(atMost('createdAt', end), atMost('declaredOn', to)), or(current, atLeast('endedOn', from))),
    defaultSort: 'person',
    titleOf: ({ reference, person }) => `${reference} ${person}`,
    keyDates: [{ field: 'reviewDate', what: 'Conflict of interest review', where: current }],
    summary: ['interest', 'kind', 'management', 'reviewDate', 'endedOn'],
  },
);

export type Conflict = RowOf<typeof conflicts>;
