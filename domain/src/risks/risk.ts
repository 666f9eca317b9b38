import { importedFields } from '../imports/fields';
import * as field from '../records/fields';
import { and, atLeast, atMost, below, between, is, oneOf, or } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import { managers, overseers } from '../users/roles';
import { consequences, likelihoods, type RiskLevel, riskLevels } from './rating';

export const riskStatuses = { open: 'Open', closed: 'Closed' } as const;

export const openRisks = is('status', 'open');

export const highRiskLevels: readonly RiskLevel[] = ['high', 'extreme'];

const highRisks = and(openRisks, oneOf('level', highRiskLevels));

export const risks = defineRegister(
  {
    reference: field.text('Reference', { search: true, sort: true }),
    title: field.text('Title', { search: true, sort: true }),
    category: field.text('Category', { search: true, sort: true }),
    likelihood: field.integer('Likelihood', { min: 1, max: 5, names: likelihoods }),
    consequence: field.integer('Consequence', { min: 1, max: 5, names: consequences }),
    score: field.integer('Score', { min: 1, max: 25, sort: true }),
    level: field.choice('Level', riskLevels, { sortedBy: 'score' }),
    controls: field.orEmpty(field.longText('Controls', { search: true })),
    ownerId: field.optional(field.user('Owner', { roles: managers })),
    reviewDate: field.optional(field.date('Review date', { sort: true })),
    status: field.startingAs('open', field.choice('Status', riskStatuses, { sort: true })),
    closedAt: field.optional(field.instant('Closed')),
    documentIds: field.list('Documents', field.document('Document')),
    ...importedFields,
  },
  {
    name: 'risks',
    noun: { one: 'risk', many: 'risks' },
    referencePrefix: 'RSK',
    permissions: { read: overseers, create: managers, update: managers, delete: managers },
    views: {
      open: () => openRisks,
      closed: () => is('status', 'closed'),
      high: () => highRisks,
      reviewOverdue: ({ today }) => and(openRisks, below('reviewDate', today)),
    },
    inForce: ({ start, end }) =>
      or(and(atMost('createdAt', end), or(openRisks, atLeast('closedAt', start))), between('closedAt', start, end)),
    defaultSort: '-score',
    titleOf: (risk) => `${risk.reference} ${risk.title}`,
    keyDates: [{ field: 'reviewDate', what: 'Risk review', where: openRisks }],
    summary: ['level', 'score', 'status', 'ownerId', 'reviewDate'],
  },
);

export type Risk = RowOf<typeof risks>;
