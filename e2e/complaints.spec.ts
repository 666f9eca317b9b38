import { aComplaint } from '../server/test/samples';
import { button, checkScreen, dialog, expect, link, phone, signIn, tabTo, test } from './support';

test('acceptance check 6: an auditor opens a complaint and finds no edit controls', async ({ page, provider }) => {
  const { id, updatedAt, summary } = await provider.staff.create('/complaints', aComplaint());
  await provider.compliance.create(`/complaints/${id}/notes`, { text: 'The roster had no travel time.' });
  await signIn(page, provider.auditor, '/complaints');
  await expect(page.getByText(summary)).toBeVisible();
  await expect(link(page, 'New')).toHaveCount(0);
  await checkScreen(page, 'complaints');

  await page.getByRole('link', { name: 'CMP-0001' }).click();
  await expect(page.getByRole('list', { name: 'Notes' })).toContainText('no travel time');
  const main = page.getByRole('main');
  const changing = { name: /^(Edit|Add|Acknowledge|Choose|Take|Remove|Delete|Close|Duplicate|Reopen)/ };
  await expect(
    main.getByRole('button', changing).or(main.getByRole('link', changing)).or(main.getByRole('textbox')),
  ).toHaveCount(0);
  await provider.auditor.patch(`/complaints/${id}`, { status: 'acknowledged', updatedAt }).expect(403);
});

test('a manager takes a complaint through its five steps by keyboard, and corrects it', async ({ page, provider }) => {
  const { id } = await provider.staff.create('/complaints', aComplaint());
  await page.setViewportSize(phone);
  await signIn(page, provider.compliance, `/complaints/${id}`);
  const press = async (control) => {
    await tabTo(control);
    await page.keyboard.press('Enter');
  };
  await link(page, 'Edit').click();
  await page.getByLabel("Complainant's name").fill('Maria Vella');
  await button(page, 'Save').click();
  await expect(page.getByText('Maria Vella', { exact: true })).toBeVisible();

  for (const step of ['Acknowledge', 'Start investigation', 'Resolve', 'Resolve complaint']) {
    await expect(button(page, step)).not.toHaveAttribute('aria-busy', 'true');
    await press(button(page, step));
  }
  await expect(page.getByRole('alert')).toContainText('Resolution is required.');
  await page.getByRole('textbox', { name: 'Resolution' }).fill('Rosters now allow travel time.');
  await press(button(page, 'Resolve complaint'));
  await press(button(page, 'Close complaint'));
  await press(button(dialog(page, 'Close this complaint?'), 'Close complaint'));

  await expect(page.getByRole('list', { name: 'Status' }).getByRole('listitem')).toHaveText([
    /Received.*Sam Okoro · 6 Jan 2027, 2:00 pm/,
    ...['Acknowledged', 'Investigating', 'Resolved', 'Closed'].map(
      (step) => new RegExp(`${step}.*Casey Marangos · \\d`),
    ),
  ]);
  await checkScreen(page, 'complaint');
});
