import { importedFields } from '../imports/fields';
import { formatExcerpt } from '../records/excerpt';
import * as field from '../records/fields';
import { below, is } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import { managers, overseers } from '../users/roles';

export const obligationStatuses = {
  not_started: 'Not started',
  in_progress: 'In progress',
  met: 'Met',
  not_met: 'Not met',
} as const;

export const obligations = defineRegister(
  {
    module: field.text('Module', { search: true, sort: true }),
    /** The number that people know the standard by: `2.6`. */
    number: field.optional(field.text('Number', { max: 20, search: true, sort: true })),
    title: field.orEmpty(field.text('Title', { search: true })),
    requirement: field.longText('Requirement', { search: true }),
    status: field.startingAs('not_started', field.choice('Status', obligationStatuses, { sort: true })),
    ownerId: field.optional(field.user('Owner', { roles: managers })),
    reviewDate: field.optional(field.date('Review date', { sort: true })),
    evidenceIds: field.list('Evidence', field.document('Evidence')),
    /**
     * Each is a policy's `seriesId`, and so means whichever version is in force. Links are kept at this end
     * because an approved policy is read-only.
     */
    policyIds: field.list('Policies', field.link('Policy', 'policies')),
    riskIds: field.list('Risks', field.link('Risk', 'risks')),
    /** The Practice Standard that it was loaded from. Null for an obligation of the provider's own. */
    standardId: field.optional(field.text('Practice Standard', { internal: true })),
    ...importedFields,
  },
  {
    name: 'obligations',
    noun: { one: 'obligation', many: 'obligations' },
    permissions: { read: overseers, create: managers, update: managers, delete: managers },
    views: { reviewOverdue: ({ today }) => below('reviewDate', today), mine: (_, viewer) => is('ownerId', viewer.id) },
    defaultSort: 'number',
    titleOf: ({ number, title, requirement }) =>
      [number, title || formatExcerpt(requirement)].filter(Boolean).join(' '),
    keyDates: [{ field: 'reviewDate', what: 'Obligation review' }],
  },
);

export type Obligation = RowOf<typeof obligations>;
