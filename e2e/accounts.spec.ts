import { createSetUpLink } from '../server/src/accounts/set-up';
import { anEmail, appCode, goodPassword, linkIn } from '../server/test/accounts';
import { aTask } from '../server/test/samples';
import {
  button,
  checkScreen,
  choose,
  dialog,
  expect,
  heading,
  link,
  openMenu,
  phone,
  signIn,
  tabTo,
  test,
  toast,
} from './support';

const field = (within, label) => within.getByLabel(label, { exact: true });
const menu = (page) => page.getByRole('navigation', { name: 'Main' });
const open = (page, name) =>
  page
    .getByRole('main')
    .getByRole('link', { name: new RegExp(`^${name}`) })
    .click();

async function typeSignIn(page, { email, password }) {
  await field(page, 'E-mail address').fill(email);
  await tabTo(field(page, 'Password'));
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
}

async function openMailedLink(page, server, user) {
  await expect.poll(() => server.mail.to(user).length).toBe(1);
  await page.goto(linkIn(server.mail.to(user)[0]));
}

async function typeAppCode(page, server) {
  const secret = (await page.getByText(/^([A-Z2-7]{4} ){7}/).innerText()).replaceAll(' ', '');
  await field(page, 'Code').fill(appCode(secret, server.clock.now()));
}

async function signOut(page) {
  await openMenu(page, 'Settings');
  await button(page.getByRole('main'), 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}

/** Presses a button, and then the one of the same name in the sheet that it opens. */
async function confirm(page, label) {
  await button(page, label).click();
  await button(page.getByRole('dialog'), label).click();
}

test('acceptance check 1: a user who was never invited sees the access message and no data', async ({ page }) => {
  await page.goto('/app/tasks');
  await typeSignIn(page, { email: anEmail(), password: goodPassword });
  await expect(page.getByRole('alert')).toContainText('Your organisation has not given you access.');
  await expect(link(page, 'Forgot password')).toBeVisible();
  await expect(menu(page)).toHaveCount(0);
  await expect(page.getByText(/sign up/i)).toHaveCount(0);
  await checkScreen(page, 'sign-in');

  await page.route('**/auth/sign-in', (route) => route.abort());
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Sign-in service unavailable, try again.');
});

test('a director sets up and invites an auditor, who joins on a phone', async ({ page, server, today }) => {
  await page.goto(await createSetUpLink(server.services));
  await field(page, 'Organisation name').fill('Jarrah Community Care');
  await choose(page, 'State or territory', 'Western Australia');
  await expect(button(page, 'Time zone: Perth')).toBeVisible();
  await field(page, 'Your name').fill('Morgan Reyes');
  await field(page, 'E-mail address').fill(anEmail());
  await field(page, 'Password').fill('passwordpassword');
  await button(page, 'Create organisation').click();
  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await checkScreen(page, 'set-up');
  await field(page, 'Password').fill(goodPassword);
  await button(page, 'Create organisation').click();

  const auditor = { email: anEmail() };
  await openMenu(page, 'Users & roles');
  await link(page, 'Invite').click();
  await field(page, 'E-mail address').fill(auditor.email);
  await page.getByRole('radio', { name: /^Auditor/ }).click();
  await page.getByLabel('Access ends').fill(today);
  await checkScreen(page, 'user-invite');
  await button(page, 'Send invitation').click();
  await expect(page.getByText('The invitation was sent')).toBeVisible();
  await checkScreen(page, 'user-invited');

  await page.setViewportSize(phone);
  await openMailedLink(page, server, auditor);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(heading(page, 'Join Jarrah Community Care')).toBeVisible();
  await field(page, 'Your name').fill('Ira Castellanos');
  await field(page, 'Password').fill(goodPassword);
  await checkScreen(page, 'accept-invite');
  await button(page, 'Accept invitation').click();
  await openMenu(page, 'Settings');
  await expect(page.getByRole('main').getByText('Ira Castellanos, Auditor')).toBeVisible();
  await expect(page.getByText('Deletion requests')).toHaveCount(0);
  expect(await page.context().cookies()).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);

  await signOut(page);
  await link(page, 'I have an invitation').click();
  await field(page, 'Code').fill(linkIn(server.mail.to(auditor)[0]));
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('already been used');
});

test('a manager resets a password, must set up an authenticator, and later uses a recovery code', async ({
  page,
  server,
  provider,
  pageAs,
}) => {
  const { admin, compliance } = provider;
  const office = await pageAs(admin, '/settings/sign-in-rules');
  await office.getByRole('checkbox', { name: 'Compliance manager' }).click();
  await checkScreen(office, 'sign-in-rules');
  await button(office, 'Save').click();
  await expect(toast(office)).toHaveText('Sign-in rules saved.');

  await page.goto('/app/sign-in');
  await link(page, 'Forgot password').click();
  await expect(heading(page, 'Forgot password')).toBeVisible();
  await field(page, 'E-mail address').fill(compliance.email);
  await button(page, 'Send reset link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await checkScreen(page, 'forgot-password');
  await openMailedLink(page, server, compliance);
  await field(page, 'New password').fill(goodPassword);
  await checkScreen(page, 'reset-password');
  await button(page, 'Save and sign in').click();

  const [recoveryCode] = (await page.getByText(/^([A-Z2-7]{4}-){5}/).innerText()).split('\n');
  await checkScreen(page, 'enrolment');
  await typeAppCode(page, server);
  await button(page, 'Sign in').click();
  await signOut(page);

  await typeSignIn(page, { ...compliance, password: goodPassword });
  await button(page, 'Use a recovery code').click();
  await field(page, 'Recovery code').fill(recoveryCode);
  await checkScreen(page, 'sign-in-code');
  await button(page, 'Sign in').click();
  await openMenu(page, 'Settings');
  await open(page, 'Authenticator app');
  await expect(page.getByText('7 recovery codes left')).toBeVisible();
  await confirm(page, 'Replace recovery codes');
  await expect(heading(page, 'Your new recovery codes')).toBeVisible();
  await checkScreen(page, 'authenticator');

  // An open app could detect the ended session in a background request, before the page loads again.
  await page.goto('about:blank');
  await office.goto(`/app/users/${compliance.id}`);
  await confirm(office, 'Reset authenticator');
  await expect(office.getByText('Not signed in anywhere.')).toBeVisible();
  await page.goto('/app/');
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
});

test('a staff member of two organisations chooses one and looks after their account', async ({
  page,
  server,
  provider: { staff },
}) => {
  await (await server.provider({ name: 'Wren Care' })).addUser('staff', { email: staff.email });
  await page.setViewportSize(phone);
  await page.goto('/app/settings');
  await typeSignIn(page, staff);
  await expect(button(page, 'Wren Care')).toBeVisible();
  await checkScreen(page, 'sign-in-organisation');
  await button(page, 'Banksia Supports').click();

  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await open(page, 'Profile');
  await field(page, 'Name').fill('Samira Okoro');
  await checkScreen(page, 'profile');
  await button(page, 'Save').click();
  await expect(page.getByText('Samira Okoro, Staff member')).toBeVisible();
  expect((await staff.read('/me')).user).toMatchObject({ name: 'Samira Okoro', notifications: false });

  await open(page, 'Your sign-ins');
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  await checkScreen(page, 'sign-ins');
  await button(page, 'End: A test').click();
  await button(page.getByRole('dialog'), 'End').click();
  await expect(toast(page)).toHaveText('Sign-in ended.');
  await staff.get('/me').expect(401);

  await link(page, 'Back').click();
  await open(page, 'Authenticator app');
  await button(page, 'Set up').click();
  await typeAppCode(page, server);
  await button(page, 'Turn on').click();
  await expect(page.getByText('Your authenticator app is on')).toBeVisible();

  await link(page, 'Back').click();
  await open(page, 'Password');
  await field(page, 'Current password').fill(staff.password);
  await field(page, 'New password').fill(goodPassword);
  await checkScreen(page, 'password');
  await button(page, 'Change password').click();
  await expect(toast(page)).toHaveText('Password changed.');
});

test('an admin edits the organisation, disables a manager and completes a deletion request', async ({
  page,
  server,
  provider,
  pageAs,
}) => {
  const { admin, compliance, staff } = provider;
  const task = await admin.create('/tasks', aTask(compliance));
  await signIn(page, admin, '/settings');
  await expect(heading(page, 'Your account')).toBeVisible();
  await checkScreen(page, 'settings');
  await open(page, 'Organisation');
  await choose(page, 'State or territory', 'Queensland');
  await checkScreen(page, 'organisation');
  await button(page, 'Save').click();
  await open(page, 'Sites and kinds');
  for (const site of ['Wattle House', 'Day centre']) {
    await field(page, 'New site').fill(site);
    await page.keyboard.press('Enter');
    await expect(toast(page)).toHaveText(`Added ${site}.`);
  }
  await checkScreen(page, 'lists');
  await button(page, 'Remove: Day centre').click();
  await expect(toast(page)).toHaveText('Removed Day centre.');
  expect(await admin.read('/organisation')).toMatchObject({ timeZone: 'Australia/Brisbane', sites: ['Wattle House'] });

  await server.sql(`UPDATE sign_ins SET proved_at = '2020-01-01' WHERE user_id = $1`, [admin.id]);
  await openMenu(page, 'Users & roles');
  await expect(link(page, compliance.name)).toBeVisible();
  await checkScreen(page, 'users');
  await link(page, compliance.name).click();
  await expect(button(page, 'End all sign-ins')).toBeVisible();
  await checkScreen(page, 'user');
  await button(page, 'Disable').click();
  await choose(page, 'Who takes over?', staff.name);
  await checkScreen(page, 'user-disable');
  await button(page.getByRole('dialog'), 'Disable').click();
  await field(dialog(page, 'Confirm that it is you'), 'Password').fill(admin.password);
  await checkScreen(page, 'password-prompt');
  await button(page, 'Continue').click();
  await expect(button(page, 'Enable')).toBeVisible();
  expect((await admin.read(`/tasks/${task.id}`)).assigneeId).toBe(staff.id);

  await confirm(page, 'Enable');
  await link(page, 'Edit').click();
  await page.getByRole('radio', { name: /^Staff member/ }).click();
  await checkScreen(page, 'user-edit');
  await button(page, 'Save').click();
  await expect(toast(page)).toHaveText('User saved.');
  expect(await admin.read(`/users/${compliance.id}`)).toMatchObject({ role: 'staff', active: true });

  const request = await staff.create('/deletion-requests');
  await page.goto(`/app/deletion-requests/${request.id}`);
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('Ask again after your last shift.');
  await button(page, 'Reject request').click();
  await expect(toast(page)).toHaveText('Request rejected.');

  const theirs = await pageAs(staff, '/settings/deletion', { viewport: phone });
  await expect(theirs.getByText('Ask again after your last shift.')).toBeVisible();
  await button(theirs, 'Request deletion of my data').click();
  await button(theirs, 'Send request').click();
  await expect(theirs.getByText('Your request is waiting')).toBeVisible();
  await checkScreen(theirs, 'request-deletion');
  await page.goto('/app/deletion-requests?status=pending');
  await expect(link(page, staff.name)).toBeVisible();
  await checkScreen(page, 'deletion-requests');
  await link(page, staff.name).click();
  await expect(page.getByText('What stays')).toBeVisible();
  await checkScreen(page, 'deletion-request');
  await confirm(page, 'Complete request');
  await expect(page.getByText(/^Former user \w+$/)).toBeVisible();
  await staff.get('/me').expect(401);
});

test('Disable is offered for an admin only once there is another', async ({ page, provider }) => {
  await signIn(page, provider.admin, `/users/${provider.admin.id}`);
  await expect(button(page, 'End all sign-ins')).toBeVisible();
  await expect(button(page, 'Disable')).toHaveCount(0);

  await provider.addUser('admin');
  await signIn(page, provider.admin, `/users/${provider.admin.id}`);

  await expect(button(page, 'Disable')).toBeVisible();
});

test("the set-up form lists its errors in its fields' order", async ({ page, server }) => {
  await page.goto(await createSetUpLink(server.services));
  await button(page, 'Create organisation').click();
  await expect(page.getByRole('alert').getByRole('button')).toContainText(['Organisation name', 'State or territory']);
});
