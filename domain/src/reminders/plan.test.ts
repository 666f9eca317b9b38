import fc from 'fast-check';
import { addDays, momentAt } from '../time/dates';
import { maxReminders, planReminders } from './plan';

const me = { id: 'me', notifications: true };
const task = (changes) => ({
  id: 'task',
  title: 'Call Jordan about the fall',
  status: 'open',
  assigneeId: 'me',
  dueAt: null,
  reminderDays: 0,
  ...changes,
});

const zones = ['Sydney', 'Adelaide', 'Brisbane', 'Darwin', 'Perth', 'Eucla', 'Lord_Howe'].map((c) => `Australia/${c}`);
const clocks = new Map(
  zones.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);
const onTheClock = (at, timeZone) => clocks.get(timeZone).format(new Date(at));

const anyMoment = fc
  .tuple(fc.integer({ min: 0, max: 365 * 96 }), fc.constantFrom(...zones))
  .map(([quarters, zone]) => momentAt(new Date(Date.UTC(2027, 0, 1, 0, quarters * 15)).toISOString(), zone));

const anyTasks = fc
  .array(
    fc.record({
      dueDate: fc.integer({ min: 0, max: 500 }).map((days) => addDays('2027-01-01', days)),
      reminderDays: fc.integer({ min: 0, max: 60 }),
      status: fc.constantFrom('open', 'open', 'open', 'done'),
      assigneeId: fc.constantFrom('me', 'me', 'me', 'another'),
    }),
    { maxLength: 250, size: 'max' },
  )
  .map((all) => all.map((changes, index) => task({ ...changes, id: `task-${index}` })));

test('the plan is the soonest of my open tasks, each at 09:00 on its due date less its reminder days', () => {
  let fullPlans = 0;
  fc.assert(
    fc.property(anyTasks, anyMoment, (tasks, moment) => {
      const expected = tasks
        .filter(({ status, assigneeId }) => status === 'open' && assigneeId === 'me')
        .map(({ id, dueDate, reminderDays }) => [`${addDays(dueDate, -reminderDays)} 09:00`, id])
        .filter(([time]) => time > onTheClock(moment.now, moment.timeZone))
        .sort()
        .slice(0, 64);
      const plan = planReminders(tasks, me, moment);
      expect(plan.map(({ at, taskId }) => [onTheClock(at, moment.timeZone), taskId])).toEqual(expected);
      expect(JSON.stringify(plan)).not.toMatch(/Jordan|fall/);
      if (plan.length === maxReminders) fullPlans += 1;
    }),
    { seed: 900, numRuns: 60 },
  );
  expect(fullPlans).toBeGreaterThan(0);
});

const sydney = momentAt('2027-03-30T00:00:00.000Z', 'Australia/Sydney');

test('09:00 holds on both sides of the end of daylight saving', () => {
  const tasks = [0, 1, 3].map((reminderDays) => task({ id: `${reminderDays}`, dueDate: '2027-04-04', reminderDays }));
  expect(planReminders(tasks, me, sydney).map(({ at, title }) => [at, title])).toEqual([
    ['2027-03-31T22:00:00.000Z', 'Task due in 3 days'],
    ['2027-04-02T22:00:00.000Z', 'Task due tomorrow'],
    ['2027-04-03T23:00:00.000Z', 'Task due today'],
  ]);
});

test('a deadline to the minute is named', () => {
  const [{ body }] = planReminders([task({ dueDate: '2027-03-31', dueAt: '2027-03-31T04:15:00.000Z' })], me, sydney);
  expect(body).toBe('Due Wed 31 Mar, 3:15 pm. Open to see the task.');
});

test('with notifications off there are none', () => {
  expect(planReminders([task({ dueDate: '2027-04-04' })], { ...me, notifications: false }, sydney)).toEqual([]);
});
