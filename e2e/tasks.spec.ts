import { dayOfMonth, nextDueDate } from '@compliance/domain/tasks/repeat';
import { addDays } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import { anIncident, aTask } from '../server/test/samples';
import {
  button,
  checkScreen,
  choose,
  dialog,
  expect,
  heading,
  link,
  phone,
  signIn,
  tabTo,
  test,
  toast,
} from './support';

test('acceptance check 9: marking a monthly task done makes a new open task due one month later', async ({
  page,
  provider,
  today,
}) => {
  const { compliance, staff } = provider;
  const incident = await staff.create('/incidents', anIncident());
  await signIn(page, compliance, '/tasks');
  await expect(page.getByText('No open tasks')).toBeVisible();
  await checkScreen(page, 'tasks-empty');

  await link(page, 'New').click();
  await button(page, 'Save').click();
  await button(page.getByRole('alert'), 'Title is required.').click();
  await expect(page.getByLabel('Title')).toBeFocused();
  await checkScreen(page, 'task-form');
  await page.getByLabel('Title').fill('Check the first aid kits');
  await page.getByLabel('Due date').fill(today);
  await choose(page, 'Repeat', 'Monthly');
  await choose(page, 'Link to', 'Incident');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose the linked record.');
  await choose(page, 'Linked record', incident.reference);
  await button(page, 'Save').click();

  await expect(heading(page, 'Check the first aid kits')).toBeFocused();
  await expect(page.getByText('Due today')).toBeVisible();
  await expect(link(page, `${incident.reference} Injury`)).toHaveAttribute('href', `/app/incidents/${incident.id}`);
  await button(page, 'Mark done').click();
  const next = nextDueDate(today, 'monthly', dayOfMonth(today));
  await expect(toast(page)).toContainText(`The next one is due ${formatDay(next)}.`);
  await expect(page.getByText('Status Open → Done')).toBeVisible();
  await checkScreen(page, 'task');

  await link(page, 'Back').click();
  await expect(page.getByRole('row', { name: 'Check the first aid kits' })).toContainText(`Due ${formatDay(next)}`);
  expect((await compliance.read('/tasks', { status: 'open' })).items).toMatchObject([
    { dueDate: next, linkedId: incident.id },
  ]);
});

test('tasks are grouped by how soon they are due, and each role gets its own list and controls', async ({
  page,
  pageAs,
  provider,
  today,
}) => {
  const { compliance, staff, auditor } = provider;
  for (const [assignee, title, days, repeat] of [
    [staff, 'Renew the first aid certificate', -3, 'none'],
    [staff, 'Check the vehicle log', 0, 'weekly'],
    [compliance, 'Review the emergency and disaster management plan with each house', 20, 'yearly'],
  ]) {
    await compliance.create('/tasks', aTask(assignee, { title, dueDate: addDays(today, days), repeat }));
  }

  await signIn(page, compliance, '/tasks');
  await expect(page.getByText('1 task', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'All tasks' }).click();
  await expect(page.getByRole('rowheader')).toHaveText(['Overdue', 'Today', 'Later']);
  await checkScreen(page, 'tasks');
  await page.goto('/app/tasks?view=overdue');
  await expect(page.getByRole('table').getByRole('link')).toHaveText(['Renew the first aid certificate']);

  const worker = await pageAs(staff, '/tasks', { viewport: phone });
  await expect(worker.getByText('2 tasks', { exact: true })).toBeVisible();
  await expect(link(worker, 'New')).toBeHidden();
  await button(worker, 'Mark done: Renew the first aid certificate').click();
  await button(dialog(worker, 'Mark this task done?'), 'Mark done').click();
  await expect(worker.getByText('1 task', { exact: true })).toBeVisible();

  const reader = await pageAs(auditor, '/tasks');
  await link(reader, 'Check the vehicle log').click();
  await expect(heading(reader, 'History')).toBeVisible();
  await expect(reader.getByText(/^(Mark done|Edit|Delete)$/)).toHaveCount(0);
});

test('a task can be made, found and completed by keyboard alone', async ({ page, provider: { admin, staff } }) => {
  const { keyboard } = page;
  const press = async (control, key = 'Enter') => {
    await tabTo(control);
    await keyboard.press(key);
  };
  await signIn(page, admin, '/audit-log');
  await press(link(page, 'Skip to content'));
  await expect(heading(page, 'Audit log')).toBeFocused();
  await press(link(page, 'Tasks'));
  await expect(heading(page, 'Tasks')).toBeFocused();
  await press(link(page, 'New'));

  await tabTo(page.getByLabel('Title'));
  await keyboard.type('Book the fire drill');
  await tabTo(page.getByLabel('Due date'));
  await keyboard.type('03032030');
  await press(button(page, `Assignee: ${admin.name}`), 'Space');
  await press(page.getByRole('option', { name: admin.name }), 'ArrowDown');
  await keyboard.press('Enter');
  await expect(button(page, `Assignee: ${staff.name}`)).toBeFocused();
  await press(page.getByLabel('Reminder (days before)'));

  await expect(heading(page, 'Book the fire drill')).toBeFocused();
  await press(link(page, 'Back'));
  await press(page.getByRole('tab', { name: 'My tasks' }), 'ArrowRight');
  await press(link(page, 'Book the fire drill'));
  await expect(page.getByText('Due 3 Mar 2030')).toBeVisible();
  await press(button(page, 'Mark done'));
  await expect(toast(page)).toHaveText('Task done.');
});
