import { momentAt } from '../time/dates';
import { groupOf } from './groups';

// 9 am on Friday 8 January in Sydney, while it is still Thursday in UTC.
const friday = momentAt('2027-01-07T22:00:00.000Z', 'Australia/Sydney');

test.each([
  ['2027-01-07', null, 'overdue'],
  ['2027-01-08', '2027-01-07T21:59:00.000Z', 'overdue'],
  ['2027-01-08', '2027-01-07T22:01:00.000Z', 'today'],
  ['2027-01-08', null, 'today'],
  ['2027-01-10', null, 'week'],
  ['2027-01-11', null, 'later'],
])('a task due on %s (deadline %s) is in the group "%s"', (dueDate, dueAt, group) => {
  expect(groupOf({ status: 'open', dueDate, dueAt }, friday)).toBe(group);
});
