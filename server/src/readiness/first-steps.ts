import { policies } from '@compliance/domain/policies/policy';
import type { StepsDone } from '@compliance/domain/readiness/first-steps';
import { type Filter, isNot, notDeleted } from '@compliance/domain/records/filter';
import type { Collection } from '@compliance/domain/records/register';
import { users } from '@compliance/domain/users/user';
import { workers } from '@compliance/domain/workers/worker';
import { loadOrganisation, type Reading } from '../context';

export async function stepsDone(reading: Reading): Promise<StepsDone> {
  const hasAny = async (collection: Collection, where: Filter = notDeleted) =>
    (await reading.tx.find(collection, { where, fields: [], limit: 1 })).length > 0;
  const [organisation, team, anyPolicy, anyWorker] = await Promise.all([
    loadOrganisation(reading),
    hasAny(users, isNot('id', reading.viewer.id)),
    hasAny(policies),
    hasAny(workers),
  ]);
  return {
    standards: organisation.registrationGroups.length > 0,
    registration: organisation.registrationEndsOn !== null,
    team,
    onCall: organisation.onCallPhone !== '',
    policies: anyPolicy,
    workers: anyWorker,
  };
}
