import { aTask } from '../server/test/samples';
import { button, checkScreen, expect, heading, openMenu, signIn, test } from './support';

test('an auditor checks integrity, and is led to a record that was changed outside the app', async ({
  page,
  server,
  provider: { admin, auditor },
}) => {
  const task = await admin.create('/tasks', aTask(admin));
  await signIn(page, auditor, '/tasks');
  await openMenu(page, 'Integrity');
  const main = page.getByRole('main');
  await expect(main.getByText('Not checked yet')).toBeVisible();
  await button(page, 'Check integrity').click();
  await expect(main.getByText('The log is unbroken')).toBeVisible();

  await server.sql("UPDATE tasks SET due_date = '2030-01-01' WHERE id = $1", [task.id]);
  await button(page, 'Check integrity').click();
  await expect(main.getByText('It differs from the log in: Due date.')).toBeVisible();
  await checkScreen(page, 'integrity');
  await page.getByRole('link', { name: `Task: ${task.title}` }).click();
  await expect(heading(page, task.title)).toBeVisible();
});
