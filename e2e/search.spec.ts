import { anImprovement, anIncident } from '../server/test/samples';
import { checkScreen, expect, heading, link, openMenu, phone, signIn, test } from './support';

test('Ctrl+K searches everything, and Enter opens a reference', async ({ page, provider: { compliance } }) => {
  for (let n = 0; n < 7; n++) await compliance.create('/incidents', anIncident());
  await compliance.create('/improvements', anImprovement());
  await signIn(page, compliance, '/risks');
  await page.getByRole('searchbox').click();
  await page.keyboard.press('Control+k');
  const box = page.getByRole('searchbox', { name: 'Search everything' });
  await expect(box).toBeFocused();
  await page.keyboard.type('kitch');
  await expect(page.getByRole('list', { name: 'Incidents' }).getByRole('link')).toHaveCount(5);
  await expect(page.getByRole('list', { name: 'Improvements' })).toContainText('Lay non-slip mats');
  await checkScreen(page, 'search');

  await link(page, 'All matching incidents').click();
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(7);
  await page.goBack();
  await expect(box).toHaveValue('kitch');
  await box.fill('inc 2');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('main')).toContainText('INC-0002');
  await expect(page).toHaveURL(/\/incidents\/[\w-]+$/);
});

test('on a phone, a staff member finds only their own reports', async ({ page, provider: { admin, staff } }) => {
  await staff.create('/incidents', anIncident());
  await admin.create('/incidents', anIncident());
  await page.setViewportSize(phone);
  await signIn(page, staff);
  await openMenu(page, 'Search');
  await page.getByRole('searchbox').fill('wet floor');
  await expect(page.getByRole('list', { name: 'Incidents' }).getByRole('link')).toHaveText([/^INC-0001/]);
  await page.getByRole('searchbox').fill('INC-0002');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await expect(heading(page, 'Exact reference')).toBeHidden();
});
