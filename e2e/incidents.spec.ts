import { addDays, addHours } from '@compliance/domain/time/dates';
import { anIncident, files } from '../server/test/samples';
import {
  attach,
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
  test,
  toast,
} from './support';

const list = (page, name) => page.getByRole('list', { name, exact: true });
const item = (page, listName, hasText) => list(page, listName).getByRole('listitem').filter({ hasText });
const answer = (page, question, name) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).first().click();

test('acceptance check 4: staff report a reportable incident, and a "Notify regulator" task is due in 24 hours', async ({
  page,
  provider,
  pageAs,
}) => {
  await page.setViewportSize(phone);
  await signIn(page, provider.staff, '/incidents');
  await link(page, 'New').click();
  await page.getByLabel('What happened').fill('R.V. fell on the back steps and broke a wrist.');
  await page.getByLabel('Location', { exact: true }).fill('Wattle House');
  await page.getByLabel('Type', { exact: true }).fill('Injury');
  await answer(page, 'Is it reportable?', 'Yes');
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByRole('main')).toContainText('Notify regulator');

  const [incident] = (await provider.admin.read('/incidents')).items;
  expect(incident.status).toBe('reported');
  expect((await provider.admin.read('/tasks')).items).toMatchObject([
    { title: 'Notify regulator', dueAt: addHours(incident.reportedAt, 24) },
  ]);
  const manager = await pageAs(provider.compliance, `/incidents/${incident.id}`);
  await expect(item(manager, 'Deadlines', 'Notify regulator')).toContainText(/23 hours 5\d minutes left/);

  await provider.compliance.create(`/incidents/${incident.id}/notes`, { text: 'The rail was loose.' });
  await openMenu(page, 'Incidents');
  await page.getByRole('link', { name: 'INC-0001' }).click();
  await button(page, 'Add follow-up').click();
  const sheet = dialog(page, 'Add follow-up');
  await sheet.getByLabel('Follow-up').fill('Home from hospital with a cast.');
  await attach(sheet, files.png);
  await expect(sheet.getByRole('progressbar')).toHaveCount(0);
  await expect(sheet.getByRole('button', { name: /^(Open: )?Photo.png/ })).toBeVisible();
  await button(sheet, 'Save follow-up').click();
  await expect(list(page, 'Follow-ups')).toContainText(/Sam Okoro.*with a cast.*Photo.png/);
  await expect(page.getByRole('main')).not.toContainText(/rail was loose|History|review|Edit/);
  await checkScreen(page, 'incident-staff');
});

test('acceptance check 5: an incident with no notes cannot be closed', async ({ page, provider }) => {
  await provider.staff.create('/incidents', anIncident({ reportable: true }));
  await provider.staff.create('/incidents', anIncident({ type: 'Near miss', location: 'Day program van' }));
  await signIn(page, provider.compliance, '/incidents');
  await expect(page.getByText('2 incidents')).toBeVisible();
  await checkScreen(page, 'incidents');
  await page.getByRole('link', { name: 'INC-0001' }).click();
  await button(page, 'Start investigation').click();
  await button(page, 'Close incident').click();
  const sheet = dialog(page, 'Close this incident?');
  await expect(sheet.getByRole('alert')).toHaveText('Add an investigation note first.');
  await expect(button(sheet, 'Close incident')).toHaveCount(0);

  await sheet.getByLabel('Note').fill('A mat was missing.');
  await button(sheet, 'Add note').click();
  await expect(sheet).toContainText(/open tasks stay open.*Notify regulator/);
  await checkScreen(page, 'incident-closing');
  await button(sheet, 'Close incident').click();
  await expect(item(page, 'Status', 'Closed')).toContainText('Casey Marangos');
  await expect(item(page, 'Deadlines', 'Notify regulator')).toContainText('left');

  await link(page, 'Edit').click();
  await answer(page, 'Is it reportable?', /^No$/);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Give the reason why this incident is not reportable.');
  await page.getByLabel('Reason for the change').fill('Nobody was hurt');
  await button(page, 'Save').click();
  await expect(page.getByText('Reason: Nobody was hurt')).toBeVisible();
  await expect(list(page, 'Deadlines')).toHaveCount(0);
});

test('a manager reviews an incident, copies its notice and records that it was given', async ({
  page,
  context,
  provider,
  today,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { id, description } = await provider.staff.create('/incidents', anIncident({ reportableUnsure: true }));
  await signIn(page, provider.compliance, `/incidents/${id}`);
  await expect(page.getByText('May be reportable')).toBeVisible();
  await link(page, 'Review').click();
  await button(page, 'Save review').click();
  await expect(page.getByRole('alert')).toContainText('When the provider became aware is required.');
  await answer(page, 'first become aware', 'At another time');
  await page.getByLabel('Provider became aware: date').fill(addDays(today, -2));
  await page.getByLabel('Reason for the change').fill('The house rang the on-call manager');
  await answer(page, 'Is it reportable?', 'Yes');
  await answer(page, 'Reportable category', 'Serious injury');
  await answer(page, 'Anyone harmed', 'Yes');
  for (const [adding, name] of [
    ['Add a person', 'Rosa Vella'],
    ['Add a person', 'Entered twice'],
    ['Add a witness', 'Lee Tran'],
  ]) {
    await button(page, adding).click();
    await page.getByLabel('Name', { exact: true }).last().fill(name);
  }
  await page.getByLabel('Contact details', { exact: true }).first().fill('0491 570 006');
  await button(page, 'Remove: Person 2').click();
  await heading(page, 'Review incident').scrollIntoViewIfNeeded();
  await checkScreen(page, 'incident-review');
  await button(page, 'Save review').click();

  await expect(item(page, 'Deadlines', 'Notify regulator')).toContainText('overdue');
  await expect(item(page, 'Deadlines', 'Give five-day notice')).toContainText(/left.*5 business days in NSW/);
  await expect(page.getByText('Contact details for Lee Tran')).toBeVisible();
  await expect(page.getByText(/May be reportable|Entered twice/)).toHaveCount(0);
  await checkScreen(page, 'incident');

  await link(page, 'Notice contents: Give five-day notice').click();
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Copy: What happened').click();
  await expect.poll(clipboard).toBe(description);
  await button(page, 'Copy: People involved').click();
  await expect.poll(clipboard).toBe('Rosa Vella (person affected): 0491 570 006');
  await expect(item(page, 'Five-day notice', 'Witnesses')).toContainText('Lee Tran');
  await checkScreen(page, 'notice-contents');

  await link(page, 'Back').click();
  await button(page, 'Mark done: Notify regulator').click();
  const sheet = dialog(page, 'Record the notice');
  await choose(sheet, 'Given by', 'Dana Whitlock');
  await sheet.getByLabel("Commission's reference").fill('RI-4471');
  await checkScreen(page, 'notice-form');
  await button(sheet, 'Mark done').click();
  await expect(item(page, 'Deadlines', 'Notify regulator')).toContainText(/Late by .*Dana Whitlock.*RI-4471/);

  await list(page, 'Linked tasks').getByRole('link', { name: 'Give five-day notice' }).click();
  await button(page, 'Mark done').click();
  await button(sheet, 'Mark done').click();
  await expect(page.getByText('Done on time')).toBeVisible();
  await button(page, 'Correct notice').click();
  await page.getByLabel("Commission's reference").fill('RI-4472');
  await button(page, 'Save correction').click();
  await expect(page.getByText('RI-4472', { exact: true })).toBeVisible();
  await checkScreen(page, 'task-notice');
});

test('an admin strikes out a holiday, brings it back and adds another', async ({ page, provider }) => {
  const { items } = await provider.admin.read('/holidays');
  await signIn(page, provider.admin, '/settings/holidays');
  await expect(heading(page, 'Public holidays')).toBeVisible();
  await button(page, 'Strike out: Good Friday').click();
  await button(page, 'Strike out').click();
  await expect(item(page, 'Weekday holidays', 'Good Friday')).toContainText('counts as a business day');

  await button(page, 'Add holiday').click();
  await page.getByLabel('Name').fill('Show Day');
  await page.getByLabel('Date').fill(addDays(items.find(({ name }) => name === 'Good Friday').date, -1));
  await button(page, 'Save holiday').click();
  await expect(toast(page)).toContainText('Holiday added.');
  await expect(item(page, 'Weekday holidays', 'Show Day')).toContainText('Added');
  await checkScreen(page, 'holidays');
  await button(page, 'Bring back: Good Friday').click();
  await expect(button(page, 'Strike out: Good Friday')).toBeVisible();
});
