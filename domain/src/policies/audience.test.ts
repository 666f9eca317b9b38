import fc from 'fast-check';
import { matches } from '../records/matching';
import { users } from '../users/user';
import { keyOf } from '../workers/kinds';
import { workers } from '../workers/worker';
import { meantFor, policyPositionsOf, usersToRead } from './audience';
import { policies } from './policy';
import { settleAudience } from './rules';

const today = '2027-01-07';
const position = fc.constantFrom('Support worker', 'SUPPORT  WORKER', 'Nurse', 'nurse', 'Driver');
const people = ['admin', 'compliance', 'staff', 'staff', 'auditor'].map((role, index) => ({
  id: `user ${index}`,
  active: true,
  role,
}));

const anyPolicy = fc
  .record({
    id: fc.constant('policy'),
    audience: fc.constantFrom('everyone', 'positions', 'nobody'),
    positions: fc.array(position, { minLength: 1, maxLength: 2 }),
  })
  .map(settleAudience);

const anyWorker = fc.record({
  userId: fc.constantFrom(null, ...people.map(({ id }) => id)),
  positionKey: position.map(keyOf),
  endDate: fc.constantFrom(null, '2027-01-06', today),
  deletedAt: fc.constantFrom(null, null, '2027-01-01T00:00:00.000Z'),
});

test('a user is asked to read a policy exactly when the policy counts them as a reader', () => {
  fc.assert(
    fc.property(anyPolicy, fc.array(anyWorker), (policy, staff) => {
      const rowsOf = (collection) => (collection === workers ? staff : policyPositionsOf(policy));
      const asked = people.filter((viewer) => matches(policies, policy, meantFor(viewer, today), rowsOf));
      const counted = people.filter((user) => matches(users, user, usersToRead(policy, today), rowsOf));
      expect(counted).toEqual(asked);
    }),
    { seed: 1, numRuns: 300 },
  );
});
