import { tasks } from '@compliance/domain/tasks/task';
import { addDays } from '@compliance/domain/time/dates';
import { asSystem } from '../server/src/context';
import { create } from '../server/src/records/save';
import { aTask } from '../server/test/samples';
import { button, expect, heading, link, signIn, test, toast } from './support';

const taskCount = 140;

const scrollToRow = (page, title) =>
  expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(await page.getByText(title, { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 60_000 });

test.beforeEach(async ({ page, server, provider }) => {
  await asSystem(server.services, provider.id, async (work) => {
    for (let number = 1; number <= taskCount; number++) {
      const values = { title: `Room ${number}`, dueDate: addDays('2040-01-01', number) };
      await create(work, tasks, aTask(provider.admin, values));
    }
  });
  await signIn(page, provider.admin, '/tasks');
  await link(page, 'Room 1').hover();
});

test('a row keeps the focus while it is scrolled far out of view and more pages load', async ({ page }) => {
  await link(page, 'Room 2').focus();
  await scrollToRow(page, 'Room 140');
  await expect(link(page, 'Room 20')).toHaveCount(0);
  await expect(link(page, 'Room 2')).toBeFocused();
});

test('after a write, Back returns to a row on a later page', async ({ page }) => {
  await scrollToRow(page, 'Room 140');
  await link(page, 'Room 135').click();
  await expect(heading(page, 'Room 135')).toBeVisible();
  await button(page, 'Mark done').click();
  await expect(toast(page)).toHaveText('Task done.');
  await page.goBack();
  await expect(page.getByText('139 tasks', { exact: true })).toBeAttached();
  await expect(link(page, 'Room 136')).toBeInViewport();
});

test('after Back to the end of a list, a jump to its top shows the first row', async ({ page }) => {
  await scrollToRow(page, 'Room 140');
  await link(page, 'Room 140').click();
  await expect(heading(page, 'Room 140')).toBeVisible();
  await page.goBack();
  await expect(link(page, 'Room 140')).toBeInViewport();
  await heading(page, 'Tasks').scrollIntoViewIfNeeded();
  await expect(link(page, 'Room 1')).toBeInViewport();
});

test('a row index counts the head, the group heading and the rows that are not rendered', async ({ page }) => {
  await scrollToRow(page, 'Room 140');
  await expect(page.getByRole('row', { name: 'Room 140' })).toHaveAttribute('aria-rowindex', '142');
});
