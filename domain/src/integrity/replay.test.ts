import { diffOf } from '../audit-log/diff';
import * as field from '../records/fields';
import { defineRegister } from '../records/register';
import { discrepancies, replay } from './replay';

const [monday, tuesday] = ['2027-01-04T01:00:00.000Z', '2027-01-05T01:00:00.000Z'];
const title = field.text('Title');
const earlier = defineRegister({ title, colour: field.text('Colour') }, {});
const later = defineRegister(
  { title, urgent: field.startingAs(false, field.yesNo('Urgent')), notes: field.rows('Notes', { title }) },
  {},
);

const made = {
  id: 'a',
  orgId: 'o',
  title: 'Audit',
  colour: 'Red',
  createdAt: monday,
  updatedAt: monday,
  deletedAt: null,
};
const migrated = { ...made, colour: undefined, urgent: false, notes: [] };
const entry = (register, before, after) => ({
  at: after.updatedAt,
  orgId: 'o',
  entityId: 'a',
  diff: diffOf(register, before, after),
});
const creation = entry(earlier, null, made);
const problems = (entries, live, past = []) => [...discrepancies(later, replay(later, entries), { live, past }, 'UTC')];

test('a field that a later release adds must hold its blank value, and one that it drops is passed over', () => {
  expect(problems([creation], migrated)).toEqual([]);
  expect(problems([creation], { ...migrated, urgent: true })).toEqual(['It differs from the log in: Urgent.']);
});

test('once an added field changes, past versions must hold what that change replaced', () => {
  const live = { ...migrated, urgent: true, updatedAt: tuesday };
  const entries = [creation, entry(later, migrated, live)];
  expect(problems(entries, live, [{ ...migrated, heldUntil: tuesday }])).toEqual([]);
  expect(problems(entries, live, [{ ...migrated, urgent: true, heldUntil: tuesday }])).toEqual([
    'Its past version of 4 Jan 2027, 1:00 am differs from the log in: Urgent.',
  ]);
});
