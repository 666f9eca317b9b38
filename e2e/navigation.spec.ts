import { aTask } from '../server/test/samples';
import { button, checkScreen, expect, heading, link, openMenu, phone, signIn, test } from './support';

test('on a phone, tabs, Back, Forward and reload keep the address, the title and the screen together', async ({
  page,
  provider: { admin },
}) => {
  const task = await admin.create('/tasks', aTask(admin));
  const at = async (path, name) => {
    await expect(heading(page, name)).toBeFocused();
    await expect(page).toHaveURL(`/app${path}`);
  };
  await page.setViewportSize(phone);
  await signIn(page, admin, '/tasks');
  await page.getByRole('link', { name: task.title }).click();
  await at(`/tasks/${task.id}`, task.title);
  await expect(page).toHaveTitle('Task – Provider Compliance');
  await expect(link(page, 'Tasks')).toHaveAttribute('aria-current', 'page');

  await openMenu(page, 'Audit log');
  await at('/audit-log', 'Audit log');
  await page.goBack();
  await at('/more', 'More');
  await checkScreen(page, 'more');
  await openMenu(page, 'Tasks');
  await at('/tasks', 'Tasks');
  await page.goBack();
  await at('/more', 'More');
  await page.goBack();
  await at(`/tasks/${task.id}`, task.title);
  await page.reload();
  await at(`/tasks/${task.id}`, task.title);
  await page.goBack();
  await at('/tasks', 'Tasks');
  await page.goForward();
  await at(`/tasks/${task.id}`, task.title);
  await openMenu(page, 'Tasks');
  await at('/tasks', 'Tasks');
});

test('on a phone, a screen that is listed under More has a Back button', async ({ page, provider: { admin } }) => {
  await page.setViewportSize(phone);
  await signIn(page, admin, '/risks');
  await link(page, 'Back').click();
  await expect(heading(page, 'More')).toBeVisible();
});

test('an unknown address, a closed screen, a hidden record and a screen that fails each say so', async ({
  page,
  provider: { admin, staff },
}) => {
  const hidden = await admin.create('/tasks', aTask(admin));
  await signIn(page, staff, '/nowhere');
  await expect(heading(page, 'Page not found')).toBeVisible();
  await page.goto('/app/audit-log');
  await expect(heading(page, 'Not for your role')).toBeVisible();
  await expect(link(page, 'Audit log')).toBeHidden();
  await checkScreen(page, 'not-for-your-role');
  await page.goto(`/app/tasks/${hidden.id}`);
  await expect(page.getByRole('alert')).toHaveText('This record does not exist, or you do not have access to it.');

  await page.route('**/assets/screens-*', (route) => route.abort());
  await page.goto('/app/tasks');
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(heading(page, 'My tasks')).toBeVisible();
});

test('with text at 200%, a laptop gets the layout that has room for it', async ({
  page,
  context,
  provider: { admin },
}) => {
  const task = await admin.create('/tasks', aTask(admin));
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await signIn(page, admin, '/tasks');
  await expect(page.getByText(task.title)).toHaveCSS('font-size', '32px');
  await expect(link(page, 'More')).toBeVisible();
  await checkScreen(page, 'large-text');
});

test('a deep link survives a reload and signing in, and signing out forgets it', async ({
  page,
  provider: { admin },
}) => {
  const enter = async () => {
    await page.getByLabel('E-mail address').fill(admin.email);
    await page.getByLabel('Password', { exact: true }).fill(admin.password);
    await button(page, 'Sign in').click();
  };
  await page.goto('/app/tasks?view=overdue');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await enter();
  await expect(button(page, 'Remove filter Overdue')).toBeVisible();

  await openMenu(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/app/sign-in');
  await enter();
  await expect(page).toHaveURL('/app/');
  await page.goto('/app/sign-in');
  await expect(page).toHaveURL('/app/');
});

test("the focus moves to a record's title when the pressed button disappears", async ({ page, provider }) => {
  const task = await provider.compliance.create('/tasks', aTask(provider.staff));
  await signIn(page, provider.staff, `/tasks/${task.id}`);
  await button(page, 'Mark done').press('Enter');
  await expect(button(page, 'Mark done')).toHaveCount(0);
  await expect(heading(page, task.title)).toBeFocused();
});
