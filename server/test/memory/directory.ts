import { isUnfinished } from '@compliance/domain/exports/run';

/** `organisations` maps each organisation's id to its tables. */
export function memoryDirectory(organisations) {
  const setUpCodes = new Map();
  const tallies = new Map();
  const ids = () => [...organisations.keys()].sort();
  const table = (orgId, name) => organisations.get(orgId).get(name) ?? new Map();
  const everyRow = (name) => ids().flatMap((orgId) => [...table(orgId, name).values()]);
  const usable = (code, now) => code?.expiresAt > now && !organisations.has(code.orgId);
  const counting = (tally, now) => tally?.until > now && tally.count > 0;

  return {
    organisationsWithAlarms: async (now) =>
      [...organisations].flatMap(([id, tables]) =>
        [...(tables.get('alarms')?.values() ?? [])].some(({ at }) => at <= now) ? id : [],
      ),
    organisationsAwaitingMorning: async (now) =>
      [...organisations].flatMap(([id, tables]) => (tables.get('mornings')?.get(id).at > now ? [] : id)),
    findOrganisationsWithStalledRuns: async ({ name }, cutoff) =>
      ids().filter((orgId) =>
        [...table(orgId, name).values()].some((run) => isUnfinished(run) && run.aliveAt < cutoff),
      ),
    organisationIds: async () => ids(),
    accountsOf: async (email) =>
      everyRow('users')
        .filter((user) => user.email === email && table(user.orgId, 'passwords').has(user.id))
        .map(({ orgId, id: userId, active, accessEndsOn }) => {
          const { name: organisationName, timeZone } = table(orgId, 'organisation').get(orgId);
          const passwordHash = table(orgId, 'passwords').get(userId).hash;
          return { orgId, organisationName, timeZone, userId, active, accessEndsOn, passwordHash };
        }),
    organisationOfCode: async (hash, now) =>
      everyRow('codes').find((code) => code.hash === hash && code.expiresAt > now)?.orgId ?? null,
    async findComplaintPage(code) {
      const organisation = everyRow('organisation').find((row) => row.complaintPageCode === code);
      return organisation?.complaintPageEnabled
        ? { orgId: organisation.id, organisationName: organisation.name }
        : undefined;
    },

    addSetUpCode: async (hash, orgId, expiresAt) => void setUpCodes.set(hash, { orgId, expiresAt }),
    organisationToSetUp: async (hash, now) => (usable(setUpCodes.get(hash), now) ? setUpCodes.get(hash).orgId : null),

    async tally(key, step, now, until) {
      const before = counting(tallies.get(key), now) ? tallies.get(key) : { count: 0, until };
      return tallies.set(key, { ...before, count: Math.max(before.count + step, 0) }).get(key);
    },
    isTallied: async (key, now) => counting(tallies.get(key), now),
    clearTally: async (key) => void tallies.delete(key),

    async sweep(now) {
      for (const [key, { until }] of tallies) if (until <= now) tallies.delete(key);
      for (const [hash, code] of setUpCodes) if (!usable(code, now)) setUpCodes.delete(hash);
    },
  };
}
