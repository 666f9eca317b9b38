import { button, expect, heading, signIn, test } from './support';

test.use({ locale: 'en-US' });

test('a typed date is read day first in a US English browser', async ({ page, provider }) => {
  await signIn(page, provider.admin, '/tasks/new');
  await page.getByLabel('Title').fill('Book the fire drill');
  await page.getByLabel('Due date').pressSequentially('1/10/2040');
  await button(page, 'Save').click();
  await expect(page.getByText('1 Oct 2040', { exact: true })).toBeVisible();
});

test('an impossible date in an optional field is refused', async ({ page, provider }) => {
  await signIn(page, provider.admin, '/workers/new');
  await page.getByLabel('Full name').fill('Ana Petrov');
  await page.getByLabel('Start date').fill('31/02/2026');
  await button(page, 'Save').click();
  await expect(page.getByText('Start date must be a real date.').first()).toBeVisible();
});

test('Enter in a date field submits the form', async ({ page, provider }) => {
  await signIn(page, provider.admin, '/tasks/new');
  await page.getByLabel('Title').fill('Book the fire drill');
  await page.getByLabel('Due date').fill('1/10/2040');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Book the fire drill')).toBeVisible();
});
