import { distinctPositions, onStaff, policyPositions } from '@compliance/domain/policies/audience';
import { policies } from '@compliance/domain/policies/policy';
import { positions } from '@compliance/domain/positions/position';
import { and, is, isNot, notDeleted, related } from '@compliance/domain/records/filter';
import { keyOf } from '@compliance/domain/workers/kinds';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading, Work } from '../context';
import { saveAll, withReason } from '../records/save';

/** The positions that a policy's form offers: the organisation's list, and any others that workers hold. */
export async function positionsOnOffer({ tx, today }: Reading): Promise<string[]> {
  const [listed, held] = await Promise.all([
    tx.find(positions, { where: notDeleted, fields: ['title'] }),
    tx.countBy(workers, ['position'], { where: onStaff(today) }),
  ]);
  return distinctPositions([...listed.map(({ title }) => title), ...held.map(({ position }) => position).sort()]);
}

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
