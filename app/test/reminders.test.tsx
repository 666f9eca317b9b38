import { addDays, atTime, dayOf } from '@compliance/domain/time/dates';
import { act, waitFor } from '@testing-library/react-native';
import { aTask } from '../../server/test/samples';
import { press, returnToApp, seeHeading, signIn, startPhone, withProvider } from './phone';

const provider = withProvider();
const timeZone = 'Australia/Sydney';
const getFutureDate = (days) => addDays(dayOf(new Date().toISOString(), timeZone), days);

let phone;
let task;

const expectReminderInDays = (days) =>
  waitFor(() =>
    expect(phone.seen.reminders).toMatchObject([
      { taskId: task.id, at: atTime(getFutureDate(days), '09:00', timeZone) },
    ]),
  );

const expectNoReminder = () => waitFor(() => expect(phone.seen.reminders).toEqual([]));

beforeEach(async () => {
  const { url, staff, admin } = provider;
  task = await admin.create(
    '/tasks',
    aTask(staff, { title: 'Test alarms', dueDate: getFutureDate(10), reminderDays: 2 }),
  );
  phone = await startPhone(url);
  await signIn(staff);
  await expectReminderInDays(8);
});

afterEach(() => expect(phone.seen.errors).toEqual([]));

test('the first reminder requests the notification permission', () => {
  expect(phone.notifications.granted).toBe(true);
});

test('an edit made elsewhere moves the reminder', async () => {
  await provider.admin.change(`/tasks/${task.id}`, { reminderDays: 5 });
  await returnToApp();
  await expectReminderInDays(5);
});

test('reassigning the task cancels the reminder', async () => {
  await provider.admin.change(`/tasks/${task.id}`, { assigneeId: provider.admin.id });
  await returnToApp();
  await expectNoReminder();
});

describe('after a tap on the reminder opens its task', () => {
  beforeEach(async () => {
    await act(() => phone.tapReminder(task.id));
    await seeHeading('Test alarms');
  });

  test("the screen name for crash reports omits the task's id", () => {
    expect(phone.seen.screens.join()).not.toContain(task.id);
  });

  test('completing the task cancels the reminder', async () => {
    await press('button', 'Mark done');
    await expectNoReminder();
  });
});

describe('in Settings', () => {
  beforeEach(async () => {
    await press('link', 'More');
    await press('link', 'Settings');
  });

  test('the switch cancels and restores the reminder', async () => {
    await press('switch', /Remind me/);
    await expectNoReminder();
    await press('switch', /Remind me/);
    await expectReminderInDays(8);
  });

  test('signing out cancels the reminder', async () => {
    await press('button', 'Sign out');
    await seeHeading('Sign in');
    await expectNoReminder();
  });
});
