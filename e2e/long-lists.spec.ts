import { tasks } from '@compliance/domain/tasks/task';
import { addDays } from '@compliance/domain/time/dates';
import { asSystem } from '../server/src/context';
import { create } from '../server/src/records/save';
import { aTask } from '../server/test/samples';
import { expect, heading, link, signIn, test } from './support';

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

test('in a fully loaded list, a row keeps the focus when it is scrolled far out of view', async ({ page }) => {
  await scrollToRow(page, 'Room 140');
  await link(page, 'Room 140').focus();
  await page.mouse.wheel(0, -100_000);
  await expect(link(page, 'Room 1')).toBeInViewport();
  await expect(link(page, 'Room 20')).toBeAttached();
  await expect(link(page, 'Room 100')).toHaveCount(0);
  await expect(link(page, 'Room 140')).toBeFocused();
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
