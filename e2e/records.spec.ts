import { tasks } from '@compliance/domain/tasks/task';
import { addDays } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import { asSystem } from '../server/src/context';
import { create } from '../server/src/records/save';
import { aTask } from '../server/test/samples';
import { button, checkScreen, choose, dialog, expect, heading, link, phone, signIn, test } from './support';

const titles = (page) => page.getByRole('table').getByRole('link');

test('a conflict shows both versions, and reloading keeps what was typed and what the other person changed', async ({
  page,
  provider: { admin, compliance, staff },
}) => {
  const path = `/tasks/${(await admin.create('/tasks', aTask(compliance))).id}`;
  await signIn(page, compliance, `${path}/edit`);
  await page.getByLabel('Title').fill('Test every smoke alarm');
  await admin.change(path, { title: 'Replace the smoke alarms', assigneeId: staff.id });
  await button(page, 'Save').click();

  const conflict = dialog(page, 'Someone else changed this');
  await expect(conflict.getByRole('listitem')).toHaveText([
    /Title.*Changed in both.*Your version.*Test every smoke alarm.*Saved version.*Replace the smoke alarms/,
    new RegExp(`Assignee.*${compliance.name}.*${staff.name}`),
  ]);
  await checkScreen(page, 'conflict');
  await button(conflict, 'Reload and keep my changes').click();
  await expect(page.getByLabel('Title')).toHaveValue('Test every smoke alarm');
  await button(page, 'Save').click();
  await expect(page.getByText('Title Replace the smoke alarms → Test every smoke alarm')).toBeVisible();
  expect(await admin.read(path)).toMatchObject({ title: 'Test every smoke alarm', assigneeId: staff.id });
});

test('what is typed outlasts Back, a reload and a failed save, and goes only when discarded', async ({
  page,
  provider,
}) => {
  const title = page.getByLabel('Title');
  await signIn(page, provider.compliance, '/tasks');
  await link(page, 'New').click();
  await title.fill('Service the hoist');
  await page.getByLabel('Due date').fill('2030-03-01');
  await page.goBack();
  await link(page, 'New').click();
  await expect(title).toHaveValue('Service the hoist');
  await page.reload();
  await expect(page.getByText('What you typed earlier is still here.')).toBeVisible();

  const failure = {
    status: 500,
    contentType: 'application/problem+json',
    json: { status: 500, detail: 'The server failed.' },
  };
  await page.route('**/tasks', (route) => route.fulfill(failure), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The server failed.');
  await expect(title).toHaveValue('Service the hoist');

  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await link(page, 'New').click();
  await expect(title).toHaveValue('');
});

test('a list is searched, filtered, sorted and paged through its address, and Back returns to the same row', async ({
  page,
  server,
  provider,
}) => {
  const { admin, staff } = provider;
  const titleOf = (number) => `Room ${String(number).padStart(3, '0')} check`;
  await asSystem(server.services, provider.id, async (work) => {
    for (let number = 1; number <= 400; number++) {
      await create(
        work,
        tasks,
        aTask(number % 100 ? admin : staff, { title: titleOf(number), dueDate: addDays('2040-01-01', number) }),
      );
    }
  });
  await signIn(page, admin, '/tasks?tab=all');
  await expect(page.getByText('400 tasks', { exact: true })).toBeVisible();
  const scrollTo = (number) =>
    expect(async () => {
      // The first rendered row at or after the target, so that a step past it is followed by one back.
      await titles(page).evaluateAll(
        (rows, title) =>
          (rows.find((row) => row.textContent >= title) ?? rows.at(-1)).scrollIntoView({ block: 'center' }),
        titleOf(number),
      );
      await expect(link(page, titleOf(number))).toBeInViewport({ timeout: 50 });
    }).toPass({ intervals: [50] });

  await scrollTo(350);
  await link(page, titleOf(350)).click();
  await expect(heading(page, titleOf(350))).toBeVisible();
  await page.goBack();
  await expect(link(page, titleOf(350))).toBeInViewport();
  await scrollTo(400);
  const drawn = await titles(page).allTextContents();
  expect(drawn.length).toBeLessThan(300);
  expect(drawn).toEqual(drawn.toSorted());

  await button(page, 'Filter by Assignee').click();
  await page.getByRole('option', { name: staff.name }).click();
  await button(page, 'Done').click();
  await button(page, 'Due date').click();
  await page.reload();
  await expect(titles(page)).toHaveText([400, 300, 200, 100].map(titleOf));
  await expect(page.getByRole('columnheader', { name: 'Due date' })).toHaveAttribute('aria-sort', 'descending');
  await page.getByRole('searchbox').fill('room 12');
  await expect(page.getByText('No tasks match')).toBeVisible();
  await button(page, `Remove filter Assignee: ${staff.name}`).click();
  await expect(titles(page)).toHaveCount(11);

  await page.setViewportSize({ width: 920, height: 700 });
  await expect(page.getByRole('table')).toBeHidden();
  await page.setViewportSize(phone);
  await button(page, 'Filters').click();
  await page.getByLabel('Due date to').fill(addDays('2040-01-01', 120));
  await choose(page, 'Sort by', 'Title, A to Z');
  await checkScreen(page, 'filters');
  await button(page, 'Show results').click();
  await expect(page.getByText(/^Room/)).toHaveText([12, 120].map(titleOf));
});

test('a manager deletes a record, finds it among the deleted and restores it', async ({
  page,
  provider: { compliance },
}) => {
  const task = await compliance.create('/tasks', aTask(compliance));
  await signIn(page, compliance, `/tasks/${task.id}`);
  await button(page, 'Delete').click();
  await button(page, 'Delete task').click();
  await expect(page.getByText('This task was deleted on')).toBeVisible();
  await expect(page.getByText(/^(Mark done|Edit)$/)).toHaveCount(0);

  await link(page, 'Back').click();
  await expect(page.getByText('No open tasks')).toBeVisible();
  await button(page, 'Filter by Deleted').click();
  await page.getByRole('option', { name: 'Only' }).click();
  await link(page, task.title).click();
  await button(page, 'Restore').click();
  await expect(page.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveText([
    /^Restored/,
    /^Deleted/,
    /^Created/,
  ]);
  await expect(button(page, 'Mark done')).toBeVisible();
});

test('offline, a list shows saved data under the bar, and edit controls are disabled and say why', async ({
  page,
  context,
  provider: { compliance },
}) => {
  const task = await compliance.create('/tasks', aTask(compliance));
  await signIn(page, compliance, '/tasks');
  await link(page, task.title).click();
  await expect(page.getByText('Created')).toBeVisible();
  await context.setOffline(true);

  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await expect(page.getByText(/Last synced \d/)).toBeVisible();
  for (const name of ['Mark done', 'Edit', 'Delete']) {
    await expect(button(page, name)).toBeDisabled();
    await expect(button(page, name)).toHaveAccessibleDescription('You are offline. This needs a connection.');
  }
  await button(page, 'Edit').press('Enter');
  await expect(page.getByText('You are offline. This needs a connection.')).toBeVisible();
  await checkScreen(page, 'offline');
  await page.goBack();
  await expect(titles(page)).toHaveText([task.title]);
  await context.setOffline(false);
  await expect(link(page, 'New')).toBeVisible();
});

test('a past day shows what was recorded then, read-only, and judges overdue by that day', async ({
  page,
  server,
  provider: { compliance },
  today,
}) => {
  const then = addDays(today, -10);
  const task = await asSystem(server.services, compliance.user.orgId, (work) =>
    create(
      { ...work, now: `${then}T00:00:00.000Z` },
      tasks,
      aTask(compliance, { title: 'Old title', dueDate: addDays(then, 1) }),
    ),
  );
  await compliance.change(`/tasks/${task.id}`, { title: 'New title' });
  await signIn(page, compliance, '/tasks');
  await expect(page.getByRole('row', { name: 'New title' })).toContainText('Overdue');

  await button(page, 'Past day').click();
  await page.getByLabel('Day', { exact: true }).fill(then);
  await button(page, 'Show that day').click();
  await expect(page.getByRole('row', { name: 'Old title' })).toContainText('Due tomorrow');
  await expect(link(page, 'New')).toBeHidden();
  await checkScreen(page, 'past-day');
  await link(page, 'Old title').click();
  await expect(page.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveText([/^Created/]);
  await expect(page.getByText(`As recorded on ${formatDay(then)}. Read-only.`)).toBeVisible();
  await expect(page.getByText(/^(Mark done|Edit|Delete)$/)).toHaveCount(0);
  await button(page, 'Back to today').click();
  await expect(heading(page, 'New title')).toBeVisible();

  await page.goto(`/app/tasks?asAt=${addDays(then, -1)}`);
  await expect(page.getByText('That does not mean there were none.')).toBeVisible();
});
