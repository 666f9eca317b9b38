import { distinctPositions, policyPositions } from '@compliance/domain/policies/audience';
import { policies } from '@compliance/domain/policies/policy';
import { and, is, isNot, related } from '@compliance/domain/records/filter';
import { keyOf } from '@compliance/domain/workers/kinds';
import type { Work } from '../context';
import { saveAll, withReason } from '../records/save';

/** A renamed position keeps its reading list. This alone changes an approved version, and the same people must read it. */
export async function renamePositionInPolicies(work: Work, from: string, to: string): Promise<void> {
  const key = keyOf(from);
  const where = and(isNot('status', 'archived'), related('id', policyPositions, 'recordId', is('positionKey', key)));
  const changes = (await work.tx.find(policies, { where, lock: true })).map((before) => ({
    before,
    after: {
      ...before,
      positions: distinctPositions(before.positions.map((name) => (keyOf(name) === key ? to : name))),
    },
    particulars: withReason('The position was renamed'),
  }));
  await saveAll(work, policies, changes);
}
