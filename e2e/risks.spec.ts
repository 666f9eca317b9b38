import { anObligation, aRisk } from '../server/test/samples';
import { button, checkScreen, dialog, expect, heading, link, openMenu, signIn, test } from './support';

test('acceptance check 3: a risk of likelihood 4 and consequence 4 scores 16, is high, and is counted', async ({
  page,
  provider,
}) => {
  const { compliance } = provider;
  await compliance.create('/obligations', anObligation({ title: 'Medication management' }));
  await signIn(page, compliance, '/risks');
  await expect(page.getByText('No risks yet')).toBeVisible();

  await link(page, 'New').click();
  await page.getByLabel('Title').fill('A dose is missed at handover');
  await button(page, 'Participant safety').click();
  await page.getByRole('radio', { name: '4 Likely' }).click();
  await page.getByRole('radio', { name: '4 Major' }).click();
  await expect(page.getByRole('main').getByText('Rating: 16 High')).toBeVisible();
  await checkScreen(page, 'risk-form');
  await button(page, 'Save').click();

  await expect(heading(page, 'A dose is missed at handover')).toBeVisible();
  await expect(page.getByText('16 High', { exact: true })).toBeVisible();
  await button(page, 'Link obligation').click();
  await dialog(page, 'Link obligation').getByRole('option', { name: 'Medication management' }).click();
  await expect(page.getByRole('list', { name: 'Linked obligations' })).toContainText('Medication management');
  await checkScreen(page, 'risk');

  await compliance.create(
    '/risks',
    aRisk({ title: 'The van breaks down', likelihood: 2, consequence: 2, reviewDate: '2020-01-01' }),
  );
  await openMenu(page, 'Dashboard');
  await link(page, '1 High or extreme risks').click();
  const titles = page.getByRole('table').getByRole('link');
  await expect(titles).toHaveText(['A dose is missed at handover']);
  await page.getByRole('button', { name: 'Remove filter' }).click();
  await expect(titles).toHaveText(['A dose is missed at handover', 'The van breaks down']);
  await checkScreen(page, 'risks');
  await button(page, '1 Low: likelihood 2 Unlikely, consequence 2 Minor').click();
  await expect(titles).toHaveText(['The van breaks down']);

  await titles.click();
  await link(page, 'Edit').click();
  await page.getByRole('radio', { name: '3 Possible' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('list', { name: 'History' })).toContainText('Likelihood 2 → 3');
  await button(page, 'Close risk').click();
  await expect(button(page, 'Reopen risk')).toBeVisible();
});
