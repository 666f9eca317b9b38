import * as field from '../records/fields';
import { atMost, everything, type Filter, is } from '../records/filter';
import { defineRegister, type RowOf } from '../records/register';
import type { Instant } from '../time/dates';
import { everyone, personnel, seesRestricted } from '../users/roles';

/** A user's word that they have read one version of a policy. It is never changed or deleted. */
export const acknowledgements = defineRegister(
  {
    policyId: field.link('Policy', 'policies'),
    version: field.integer('Version', { min: 1, max: 9999, sort: true }),
    userId: field.user('Acknowledged by'),
    ackAt: field.instant('Acknowledged', { sort: true }),
  },
  {
    name: 'acknowledgements',
    noun: { one: 'policy acknowledgement', many: 'policy acknowledgements' },
    permissions: { read: everyone, create: personnel, update: [], delete: [] },
    visibleTo: (viewer) => (seesRestricted(viewer) ? everything : is('userId', viewer.id)),
    defaultSort: '-ackAt',
    titleOf: ({ version }) => `Acknowledgement of version ${version}`,
    partOf: { whole: 'policies', field: 'policyId', heading: 'Acknowledgements', columns: ['userId', 'ackAt'] },
  },
);

export type Acknowledgement = RowOf<typeof acknowledgements>;

/** Since none ever changes, those of a past instant are simply those given by then. */
export const givenBy = (asAt: Instant | undefined): Filter => (asAt ? atMost('ackAt', asAt) : everything);
