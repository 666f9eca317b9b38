import { button, expect, signIn, test } from './support';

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

test("Enter in a date field submits a sheet's form, and does not reopen the sheet", async ({ page, provider }) => {
  await signIn(page, provider.admin, '/risks');
  await button(page, 'Past day').press('Enter');
  await page.getByLabel('Day', { exact: true }).fill('1/10/2020');
  await page.keyboard.press('Enter');
  await expect(page.getByText('As recorded on 1 Oct 2020')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
