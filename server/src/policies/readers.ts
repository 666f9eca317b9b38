import { acknowledgements, givenBy } from '@compliance/domain/policies/acknowledgement';
import {
  type Audience,
  onStaff,
  type Personnel,
  usersToRead,
  workersToRead,
} from '@compliance/domain/policies/audience';
import type { Policy } from '@compliance/domain/policies/policy';
import type { PolicyReaders, Readership } from '@compliance/domain/policies/readership';
import { and, type Filter, is, isNot, not, oneOf } from '@compliance/domain/records/filter';
import { type Day, dayOf } from '@compliance/domain/time/dates';
import { personnel } from '@compliance/domain/users/roles';
import { users, withAccess } from '@compliance/domain/users/user';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';

/** Callers check that the viewer oversees policies. A job has no viewer. */
type Looking = Omit<Reading, 'viewer'>;

const activePersonnel = (today: Day) => and(oneOf('role', personnel), withAccess(today));

async function personnelFor({ tx, asAt, today }: Looking, asked: readonly Audience[]): Promise<Personnel> {
  const [active, held] = await Promise.all([
    tx.find(users, { where: activePersonnel(today), fields: [], asAt }),
    asked.some(({ audience }) => audience === 'positions')
      ? tx.find(workers, { where: and(onStaff(today), isNot('userId', null)), fields: ['userId', 'positionKey'], asAt })
      : [],
  ]);
  return { userIds: new Set(active.map(({ id }) => id)), held };
}

/** By each version's id. The store does the counting, since there can be a row for every user and policy. */
export async function readershipOf(looking: Looking, versions: readonly Policy[]): Promise<Map<string, Readership>> {
  if (versions.length === 0) return new Map();
  const { tx, asAt, today } = looking;
  const [staff, others] = await Promise.all([
    personnelFor(looking, versions),
    tx.find(users, { where: not(activePersonnel(today)), fields: [], asAt }),
  ]);

  async function countsOf(ids: string[], ...where: Filter[]) {
    const counts = await tx.countBy(acknowledgements, ['policyId'], {
      where: and(oneOf('policyId', ids), givenBy(asAt), ...where),
    });
    return new Map(counts.map(({ policyId, count }) => [policyId, count]));
  }

  async function forAudience({ audience, ids }: { audience: Audience; ids: string[] }) {
    const required = usersToRead(audience, staff);
    // "Everyone" is counted as all, less the few who no longer work here, so that no query names thousands of users.
    const [given, passedOver] = await Promise.all(
      audience.audience === 'everyone'
        ? [
            countsOf(ids),
            countsOf(
              ids,
              oneOf(
                'userId',
                others.map(({ id }) => id),
              ),
            ),
          ]
        : [countsOf(ids, oneOf('userId', [...required]))],
    );
    const acknowledgedOf = (id: string) => (given?.get(id) ?? 0) - (passedOver?.get(id) ?? 0);
    return ids.map((id) => [id, { required: required.size, acknowledged: acknowledgedOf(id) }] as const);
  }

  const byAudience = new Map<string, { audience: Audience; ids: string[] }>();
  for (const version of versions) {
    const key = JSON.stringify([version.audience, version.positions]);
    byAudience.set(key, { audience: version, ids: [...(byAudience.get(key)?.ids ?? []), version.id] });
  }
  return new Map((await Promise.all([...byAudience.values()].map(forAudience))).flat());
}

/** Who has and has not acknowledged a version, by name. For an archived one, those who had to read it at its end. */
export async function readersOf(looking: Looking, policy: Policy): Promise<PolicyReaders> {
  const { tx, timeZone } = looking;
  const { archivedAt } = policy;
  const then = archivedAt ? { ...looking, asAt: archivedAt, today: dayOf(archivedAt, timeZone) } : looking;
  const [staff, given, people, workersWithoutUser] = await Promise.all([
    personnelFor(then, [policy]),
    tx.find(acknowledgements, {
      where: and(is('policyId', policy.id), givenBy(looking.asAt)),
      fields: ['userId', 'ackAt'],
    }),
    tx.find(users, { sort: { field: 'name' }, fields: ['name'] }),
    tx.count(workers, { where: and(workersToRead(policy, then.today), is('userId', null)), asAt: then.asAt }),
  ]);
  const required = usersToRead(policy, staff);
  const times = new Map(given.map(({ userId, ackAt }) => [userId, ackAt]));
  const readers = people
    .map(({ id, name }) => ({ userId: id, name, mustRead: required.has(id), ackAt: times.get(id) ?? null }))
    .filter(({ mustRead, ackAt }) => mustRead || ackAt);
  return { readers, workersWithoutUser };
}
