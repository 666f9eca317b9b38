import { modules } from '@compliance/domain/modules';
import { anEmail, linkIn } from '../server/test/accounts';
import { fillEveryTextField, listMarkedRecords, marker } from '../server/test/hostile/fill-text';
import { button, checkScreen, expect, heading, signIn, test, toast } from './support';

const getMenu = (page) => page.getByRole('navigation', { name: 'Main' });

test('markup in every text field is shown as text', async ({ page, server, provider }) => {
  test.slow();
  await fillEveryTextField(server, provider);
  const paths = ['/audit-log', '/users', `/search?q=${marker}`];
  for (const { name } of modules) {
    const [{ id }] = await listMarkedRecords(provider.admin, name);
    // The list of tasks opens on "My tasks".
    if (name === 'tasks') await provider.admin.change(`/tasks/${id}`, { assigneeId: provider.admin.id });
    paths.push(`/${name}`, `/${name}/${id}`);
  }
  await signIn(page, provider.admin);
  for (const path of paths) {
    await page.goto(`/app${path}`);
    await expect(page.getByRole('main'), path).toContainText('</title><img src=x');
    await expect(page.locator('img[src="x"]'), path).toHaveCount(0);
  }
});

test('a new e-mail address applies once its link is opened', async ({ page, server, provider: { staff } }) => {
  const email = anEmail();
  await signIn(page, staff, '/settings/profile');
  await page.getByLabel('E-mail address', { exact: true }).fill(email);
  await page.keyboard.press('Enter');
  await expect(toast(page)).toContainText('The new address applies once');
  await page.goto('/app/settings/profile');
  await expect(page.getByText(`A link was sent to ${email}`)).toBeVisible();
  await checkScreen(page, 'profile-pending-email');

  await expect.poll(() => server.mail.to({ email }).length).toBe(1);
  await page.goto(linkIn(server.mail.to({ email })[0]));
  await expect(button(page, 'Use this address')).toBeVisible();
  await checkScreen(page, 'confirm-email');
  await button(page, 'Use this address').click();
  await expect(toast(page)).toContainText('E-mail address changed.');
  expect((await staff.read('/me')).user.email).toBe(email);
});

test('Settings says what the app keeps', async ({ page, provider }) => {
  await signIn(page, provider.staff, '/settings');
  await page.getByRole('link', { name: /^Privacy/ }).click();
  await expect(heading(page, 'On this device')).toBeVisible();
  await checkScreen(page, 'privacy');
});

test('an open tab is signed out after 12 hours without input', async ({ page, provider }) => {
  await page.clock.install();
  await signIn(page, provider.staff, '/settings');
  await page.clock.fastForward('11:00:00');
  await page.keyboard.press('Tab');
  await page.clock.fastForward('11:00:00');
  await expect(getMenu(page)).toBeVisible();
  await page.clock.fastForward('01:02:00');
  await expect(button(page, 'Sign in')).toBeVisible();
});
