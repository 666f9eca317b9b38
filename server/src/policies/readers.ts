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
import { and, everything, type Filter, is, isNot, not, oneOf, related } from '@compliance/domain/records/filter';
import { type Day, dayOf } from '@compliance/domain/time/dates';
import { personnel } from '@compliance/domain/users/roles';
import { users, withAccess } from '@compliance/domain/users/user';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';

/** Callers check that the viewer oversees policies. A job has no viewer. */
type Looking = Omit<Reading, 'viewer'>;

const activePersonnel = (today: Day) => and(oneOf('role', personnel), withAccess(today));

async function personnelFor({ tx, asAt, today }: Looking, { audience }: Audience): Promise<Personnel> {
  const [active, held] = await Promise.all([
    tx.find(users, { where: activePersonnel(today), fields: [], asAt }),
    audience === 'positions'
      ? tx.find(workers, { where: and(onStaff(today), isNot('userId', null)), fields: ['userId', 'positionKey'], asAt })
      : [],
  ]);
  return { userIds: new Set(active.map(({ id }) => id)), held };
}

/** How many must read these versions, which share an audience, and how many of them have acknowledged each. */
async function countReaders(
  looking: Looking,
  audience: Audience,
  ids: string[],
  past?: Personnel,
): Promise<[string, Readership][]> {
  const { tx, asAt, today } = looking;
  const active = activePersonnel(today);
  async function givenBySome(who: Filter) {
    const where = and(oneOf('policyId', ids), givenBy(asAt), who);
    const counts = new Map(
      (await tx.countBy(acknowledgements, ['policyId'], { where })).map((row) => [row.policyId, row.count]),
    );
    return (id: string) => counts.get(id) ?? 0;
  }

  if (audience.audience === 'everyone') {
    // All, less those of the few who no longer work here, which saves matching each to its user.
    const others = await tx.find(users, { where: not(active), fields: [], asAt });
    const [required, all, passedOver] = await Promise.all([
      tx.count(users, { where: active, asAt }),
      givenBySome(everything),
      givenBySome(
        oneOf(
          'userId',
          others.map(({ id }) => id),
        ),
      ),
    ]);
    return ids.map((id) => [id, { required, acknowledged: all(id) - passedOver(id) }]);
  }

  // A store joins registers only as they stand today, so a past day's readers are named one by one.
  const named = past && [...usersToRead(audience, past)];
  const readers = named
    ? oneOf('id', named)
    : and(active, related('id', workers, 'userId', workersToRead(audience, today)));
  const [required, given] = await Promise.all([
    named ? named.length : tx.count(users, { where: readers }),
    givenBySome(related('userId', users, 'id', readers)),
  ]);
  return ids.map((id) => [id, { required, acknowledged: given(id) }]);
}

/** By each version's id. The store does the counting, since there can be a row for every user and policy. */
export async function readershipOf(looking: Looking, versions: readonly Policy[]): Promise<Map<string, Readership>> {
  const byAudience = new Map<string, { audience: Audience; ids: string[] }>();
  for (const version of versions) {
    const key = JSON.stringify([version.audience, version.positions]);
    if (!byAudience.has(key)) byAudience.set(key, { audience: version, ids: [] });
    byAudience.get(key)?.ids.push(version.id);
  }
  const byPosition = versions.find(({ audience }) => audience === 'positions');
  const past = looking.asAt && byPosition ? await personnelFor(looking, byPosition) : undefined;
  const counted = [...byAudience.values()].map(({ audience, ids }) => countReaders(looking, audience, ids, past));
  return new Map((await Promise.all(counted)).flat());
}

/** Who has and has not acknowledged a version, by name. For an archived one, those who had to read it at its end. */
export async function readersOf(looking: Looking, policy: Policy): Promise<PolicyReaders> {
  const { tx, timeZone } = looking;
  const { archivedAt } = policy;
  const then = archivedAt ? { ...looking, asAt: archivedAt, today: dayOf(archivedAt, timeZone) } : looking;
  const [staff, given, people, workersWithoutUser] = await Promise.all([
    personnelFor(then, policy),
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
