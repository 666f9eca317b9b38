import { acknowledgements, givenBy } from '@compliance/domain/policies/acknowledgement';
import { type Audience, usersToRead, workersToRead } from '@compliance/domain/policies/audience';
import type { Policy } from '@compliance/domain/policies/policy';
import type { PolicyReaders, Readership } from '@compliance/domain/policies/readership';
import { and, everything, type Filter, is, not, oneOf, related } from '@compliance/domain/records/filter';
import { dayOf } from '@compliance/domain/time/dates';
import { users } from '@compliance/domain/users/user';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';

/** Callers check that the viewer oversees policies. A job has no viewer. */
type Looking = Omit<Reading, 'viewer'>;

/** Answers how many acknowledgements each of these versions has from `readers`. */
async function acknowledgedBy({ tx, asAt }: Looking, { audience }: Audience, readers: Filter, ids: string[]) {
  async function countOf(who: Filter) {
    const rows = await tx.countBy(acknowledgements, ['policyId'], {
      where: and(oneOf('policyId', ids), givenBy(asAt), who),
    });
    const counts = new Map(rows.map(({ policyId, count }) => [policyId, count]));
    return (id: string) => counts.get(id) ?? 0;
  }
  if (audience !== 'everyone') return countOf(related('userId', users, 'id', readers, asAt));
  // All, less those of the few who no longer work here, which saves matching each to its user.
  const others = (await tx.find(users, { where: not(readers), fields: [], asAt })).map(({ id }) => id);
  const [all, passedOver] = await Promise.all([countOf(everything), countOf(oneOf('userId', others))]);
  return (id: string) => all(id) - passedOver(id);
}

/** By each version's id. The store does the counting, since there can be a row for every user and policy. */
export async function readershipOf(looking: Looking, versions: readonly Policy[]): Promise<Map<string, Readership>> {
  const { tx, asAt, today } = looking;
  const byAudience = new Map<string, { audience: Audience; ids: string[] }>();
  for (const version of versions) {
    const key = JSON.stringify([version.audience, version.positions]);
    if (!byAudience.has(key)) byAudience.set(key, { audience: version, ids: [] });
    byAudience.get(key)?.ids.push(version.id);
  }
  const counted = [...byAudience.values()].map(async ({ audience, ids }) => {
    const readers = usersToRead(audience, today, asAt);
    const [required, given] = await Promise.all([
      tx.count(users, { where: readers, asAt }),
      acknowledgedBy(looking, audience, readers, ids),
    ]);
    return ids.map((id) => [id, { required, acknowledged: given(id) }] as const);
  });
  return new Map((await Promise.all(counted)).flat());
}

/** Who has and has not acknowledged a version, by name. For an archived one, those who had to read it at its end. */
export async function readersOf(looking: Looking, policy: Policy): Promise<PolicyReaders> {
  const { tx, timeZone } = looking;
  const { archivedAt } = policy;
  const then = archivedAt ? { ...looking, asAt: archivedAt, today: dayOf(archivedAt, timeZone) } : looking;
  const [asked, given, people, workersWithoutUser] = await Promise.all([
    tx.find(users, { where: usersToRead(policy, then.today, then.asAt), fields: [], asAt: then.asAt }),
    tx.find(acknowledgements, {
      where: and(is('policyId', policy.id), givenBy(looking.asAt)),
      fields: ['userId', 'ackAt'],
    }),
    tx.find(users, { sort: { field: 'name' }, fields: ['name'] }),
    tx.count(workers, { where: and(workersToRead(policy, then.today), is('userId', null)), asAt: then.asAt }),
  ]);
  const required = new Set(asked.map(({ id }) => id));
  const times = new Map(given.map(({ userId, ackAt }) => [userId, ackAt]));
  const readers = people
    .map(({ id, name }) => ({ userId: id, name, mustRead: required.has(id), ackAt: times.get(id) ?? null }))
    .filter(({ mustRead, ackAt }) => mustRead || ackAt);
  return { readers, workersWithoutUser };
}
