import { formatInstant } from '@compliance/domain/time/format';
import { aTask, files, pdfOfSize } from '../server/test/samples';
import {
  attach,
  test as base,
  button,
  checkScreen,
  dialog,
  expect,
  heading,
  link,
  openMenu,
  phone,
  signIn,
} from './support';
import { layCable } from './support/cable';

const test = base.extend({
  async cable({ server }, use) {
    const cable = await layCable(server.url);
    await use(cable);
    cable.remove();
  },
  baseURL: ({ cable }, use) => use(cable.url),
});

test.use({ viewport: phone });

const box = (page, name) => page.getByRole('textbox', { name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const offlineBar = (page) => shown(page, 'Offline – showing saved data');

async function describeIncident(page, what, reportable = 'No') {
  await box(page, 'What happened').fill(what);
  await box(page, 'Location').fill('Wattle House');
  await box(page, 'Immediate actions').fill('Called an ambulance.');
  await button(page, 'Injury').click();
  await radio(page, reportable).click();
}

const appSaved = (page) => page.evaluate(() => navigator.serviceWorker.ready);

async function goOffline(page) {
  await appSaved(page);
  await page.context().setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
}

const refuse = (status, detail) => (route) =>
  route.fulfill({ status, json: { type: 'about:blank', title: 'Error', status, detail } });

test.describe('with the network cut', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 10: a complaint is queued offline, and gets a server id after reconnecting', async ({
    page,
    context,
    cable,
    provider: { staff, admin },
  }) => {
    await signIn(page, staff, '/complaints/new');
    await goOffline(page);
    cable.cut();
    await page.reload();
    await box(page, 'Summary').fill('The afternoon visit was an hour late.');
    await radio(page, 'Phone').click();
    await button(page, 'Family member or carer').click();
    await attach(page, files.pdf);
    await expect(button(page, 'Remove: Evidence.pdf')).toBeVisible();
    await checkScreen(page, 'complaint-form');
    await button(page, 'Send complaint').click();
    await expect(heading(page, 'Queued')).toBeVisible();

    await page.reload();
    await expect(heading(page, 'Queued')).toBeVisible();
    await expect(offlineBar(page)).toBeVisible();
    expect((await admin.read('/complaints')).items).toEqual([]);

    await page.goto('/app/complaints');
    await page.getByRole('link', { name: /an hour late.*Queued/ }).click();

    cable.mend();
    await context.setOffline(false);
    await expect(heading(page, 'Complaint logged')).toBeVisible();
    await expect(shown(page, /kB · Sent$/)).toBeVisible();
    const { items } = await admin.read('/complaints');
    expect(items).toMatchObject([{ summary: 'The afternoon visit was an hour late.', reporterId: staff.id }]);
    await expect(link(page, `Open ${items[0].reference}`)).toHaveAttribute('href', `/app/complaints/${items[0].id}`);
    expect((await admin.read(`/documents/${items[0].documentIds[0]}`)).uploadedAt).not.toBeNull();
  });

  test('a reportable incident keeps its draft, says that nobody has been told, then names the deadline', async ({
    page,
    cable,
    provider: { staff, admin },
  }) => {
    await admin.change('/organisation', { onCallPhone: '0491 570 006', sites: ['Wattle House', 'Day centre'] });
    await signIn(page, staff, '/incidents/new');
    await expect(radio(page, 'Not sure')).toBeVisible();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    // The browser still believes that it is online, as a phone with one bar does.
    await appSaved(page);
    cable.cut();
    await button(page, 'Send report').click();
    await expect(page.getByRole('alert')).toContainText('Say whether it is reportable');
    await describeIncident(page, 'R.V. fell on the back steps and hit her head.', 'Not sure');
    await attach(page, files.png);
    await expect(button(page, 'Remove: Photo.png')).toBeVisible();
    await checkScreen(page, 'incident-form');

    await page.reload();
    await expect(box(page, 'What happened')).toHaveValue('R.V. fell on the back steps and hit her head.');
    await expect(radio(page, 'Not sure')).toBeChecked();
    await button(page, 'Send report').click();
    await expect(shown(page, 'Nobody has been told yet')).toBeVisible();
    await expect(button(page, 'Call 0491 570 006')).toBeVisible();
    await checkScreen(page, 'report-queued');
    await openMenu(page, 'Outbox');
    await checkScreen(page, 'outbox');
    await page.getByRole('link', { name: /R\.V\. fell.*Queued/ }).click();

    cable.mend();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(heading(page, 'Incident reported')).toBeVisible();
    const [[incident], [task]] = [(await admin.read('/incidents')).items, (await admin.read('/tasks')).items];
    expect(incident).toMatchObject({ reportable: true, reportableUnsure: true, documentIds: [expect.any(String)] });
    for (const words of [incident.reference, 'Notify regulator', formatInstant(task.dueAt, 'Australia/Sydney')]) {
      await expect(shown(page, words)).toBeVisible();
    }
    await expect(shown(page, 'Nobody has been told yet')).toBeHidden();
    await checkScreen(page, 'report-sent');
    await page.goto('/app/incidents/new');
    await expect(box(page, 'What happened')).toHaveValue('');
  });

  test('lists and opened records show saved data, which can be searched but not edited', async ({
    page,
    context,
    provider: { staff, admin },
  }) => {
    await admin.create('/tasks', aTask(staff));
    await admin.create('/tasks', aTask(staff, { title: 'Restock the first aid kit' }));
    await signIn(page, staff, '/tasks');
    await page.getByRole('link', { name: 'Test the smoke alarms' }).click();
    await expect(heading(page, 'Test the smoke alarms')).toBeVisible();
    await goOffline(page);

    await page.goto('/app/tasks');
    await expect(shown(page, 'Last synced')).toBeVisible();
    await expect(shown(page, 'Restock the first aid kit')).toBeVisible();
    await page.getByLabel('Search tasks').fill('smok');
    await expect(shown(page, 'Restock the first aid kit')).toBeHidden();
    await page.getByRole('link', { name: 'Test the smoke alarms' }).click();
    await expect(button(page, 'Mark done')).toBeDisabled();
    await context.setOffline(false);
    await expect(button(page, 'Mark done')).toBeEnabled();
    await expect(offlineBar(page)).toBeHidden();
  });
});

test('acceptance check 11: a 25 MB PDF shows the size error and is not uploaded', async ({ page, provider }) => {
  const uploads = [];
  page.on(
    'request',
    (request) => /^\/(documents|files)/.test(new URL(request.url()).pathname) && uploads.push(request),
  );
  await signIn(page, provider.staff, '/incidents/new');
  await attach(page, pdfOfSize(25 * 1024 * 1024));
  await expect(page.getByText('File too large (max 20 MB).', { exact: true })).toBeVisible();
  await describeIncident(page, 'A scan of the form is too large.');
  await button(page, 'Send report').click();
  await expect(heading(page, 'Incident reported')).toBeVisible();
  expect(uploads).toEqual([]);
  expect((await provider.admin.read('/documents')).items).toEqual([]);
});

test('a refused report is edited and sent again, and a failed upload is retried', async ({ page, provider }) => {
  await signIn(page, provider.staff, '/incidents/new');
  await page.route('/incidents', refuse(400, 'Location must be one of your sites.'), { times: 1 });
  await page.route('/files/*', refuse(400, 'The upload was cut short. Send it again.'), { times: 1 });
  await describeIncident(page, 'A window was broken.');
  await attach(page, files.png);
  await expect(button(page, 'Remove: Photo.png')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(heading(page, 'Not accepted')).toBeVisible();
  await expect(shown(page, 'Location must be one of your sites.')).toBeVisible();
  await checkScreen(page, 'report-refused');

  await link(page, 'Edit report').click();
  await box(page, 'Location').fill('Day centre');
  await checkScreen(page, 'report-edit');
  await button(page, 'Send report').click();
  await expect(heading(page, 'Incident reported')).toBeVisible();
  await expect(shown(page, 'The upload was cut short.')).toBeVisible();
  await checkScreen(page, 'report-upload-failed');
  await page.getByRole('button', { name: 'Retry upload' }).click();
  await expect(shown(page, /kB · Sent$/)).toBeVisible();
  expect((await provider.admin.read('/incidents')).items).toMatchObject([{ location: 'Day centre' }]);
});

test('a form left open behind another tab does not offer a sent report again', async ({ page, provider }) => {
  await signIn(page, provider.staff);
  await link(page, 'Report an incident').click();
  await describeIncident(page, 'Started from the dashboard.');
  await openMenu(page, 'Incidents');
  await page.getByRole('link', { name: /^New/ }).first().click();
  await expect(shown(page, 'This is your unsent draft')).toBeVisible();
  await checkScreen(page, 'incident-draft');
  await button(page, 'Send report').click();
  await expect(heading(page, 'Incident reported')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'INC-0001')).toBeVisible();
  await page.goBack();
  await expect(box(page, 'What happened')).toHaveValue('');
});

test('an app too old for its server says so and keeps its queue, which only its author can discard', async ({
  page,
  provider,
}) => {
  await signIn(page, provider.staff, '/incidents/new');
  await describeIncident(page, 'Written by mistake.');
  await page.route(({ pathname }) => !pathname.startsWith('/app/'), refuse(426, 'Update the app.'));
  await button(page, 'Send report').click();
  await expect(heading(page, 'Queued')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'This app is too old for its server.')).toBeVisible();
  await button(page, 'Discard report').click();
  await button(dialog(page, 'Discard report'), 'Discard').click();
  await expect(shown(page, 'Nothing is waiting to send')).toBeVisible();
});

test('on a shared phone, a report written while signed out waits for its own author', async ({
  page,
  provider: { staff, compliance, admin },
}) => {
  async function signInAs({ email, password }) {
    await box(page, 'E-mail address').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Sign in').click();
    await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
  }
  await page.goto('/app/sign-in');
  await signInAs(staff);
  for (const { id, current } of (await staff.read('/me/sign-ins')).items) {
    if (!current) await staff.delete(`/me/sign-ins/${id}`);
  }
  await page.reload();
  await link(page, 'Write a report').click();
  await expect(shown(page, `Writing as ${staff.name}`)).toBeVisible();
  await describeIncident(page, 'Written after the sign-in had ended.', 'Yes');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Nobody has been told yet')).toBeVisible();
  await link(page, 'Sign in').click();
  await expect(shown(page, '1 report is waiting to send')).toBeVisible();
  await checkScreen(page, 'sign-in-with-a-report-waiting');

  await signInAs(compliance);
  await openMenu(page, 'Outbox');
  await expect(shown(page, 'Nothing is waiting to send')).toBeVisible();
  await page.goto('/app/incidents/new');
  await page.route('/incidents', refuse(503, 'The service is unavailable. Try again shortly.'));
  await describeIncident(page, 'Written by the second worker.');
  await button(page, 'Send report').click();
  await expect(heading(page, 'Queued')).toBeVisible();
  await openMenu(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(dialog(page, '1 report is still unsent'), 'Sign out anyway').click();
  await expect(shown(page, '2 reports are waiting to send')).toBeVisible();
  await page.unroute('/incidents');

  await link(page, 'Write a report').click();
  await expect(page.getByRole('radio', { checked: false })).toHaveCount(2);
  await page.getByRole('radio', { name: staff.name }).click();
  await box(page, 'What happened').fill('Begun while signed out.');
  await checkScreen(page, 'write-signed-out');
  await link(page, 'Back').click();
  await signInAs(staff);
  await expect
    .poll(async () => (await admin.read('/incidents')).items)
    .toMatchObject([{ description: 'Written after the sign-in had ended.', reporterId: staff.id }]);
  await page.goto('/app/incidents/new');
  await expect(box(page, 'What happened')).toHaveValue('Begun while signed out.');
});

test('a report form that was only looked at leaves no draft', async ({ page, provider }) => {
  await signIn(page, provider.staff, '/incidents/new');
  await expect(page.getByLabel('People involved')).toBeVisible();
  await link(page, 'Back').click();
  await link(page, 'New').click();
  await expect(page.getByLabel('People involved')).toBeVisible();
  await expect(page.getByText('This is your unsent draft')).toBeHidden();
});
