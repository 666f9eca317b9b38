import { createSetUpLink } from '../server/src/accounts/set-up';
import { anEmail, goodPassword, linkIn } from '../server/test/accounts';
import { openPack } from '../server/test/packs';
import { textOf } from '../server/test/pdf';
import { files } from '../server/test/samples';
import { attach, button, choose, dialog, downloaded, expect, link, openMenu, phone, test } from './support';

const description = 'R.V. fell on the back steps and broke a wrist.';

const fillField = (page, label, value) => page.getByLabel(label, { exact: true }).fill(value);

async function setUpOrganisation(page, server) {
  await page.goto(await createSetUpLink(server.services));
  await fillField(page, 'Organisation name', 'Jarrah Community Care');
  await choose(page, 'State or territory', 'Victoria');
  await fillField(page, 'Your name', 'Morgan Reyes');
  await fillField(page, 'E-mail address', anEmail());
  await fillField(page, 'Password', goodPassword);
  await button(page, 'Create organisation').click();
}

/** Returns the link in the invitation e-mail. */
async function inviteUser(page, server, roleName) {
  const invitee = { email: anEmail() };
  await openMenu(page, 'Users & roles');
  await link(page, 'Invite').click();
  await fillField(page, 'E-mail address', invitee.email);
  await page.getByRole('radio', { name: new RegExp(`^${roleName}`) }).click();
  await button(page, 'Send invitation').click();
  await expect(page.getByText('The invitation was sent')).toBeVisible();
  return linkIn(server.mail.to(invitee)[0]);
}

async function acceptInvitation(page, invitationLink, name) {
  await page.goto(invitationLink);
  await fillField(page, 'Your name', name);
  await fillField(page, 'Password', goodPassword);
  await button(page, 'Accept invitation').click();
}

async function reportIncident(page) {
  await link(page, 'Report an incident').click();
  await page.getByLabel('What happened').fill(description);
  await fillField(page, 'Location', 'Wattle House');
  await button(page, 'Injury').click();
  await page.getByRole('radio', { name: 'Yes', exact: true }).click();
  await attach(page, files.png);
  await expect(button(page, 'Remove: Photo.png')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(page.getByRole('main')).toContainText('Notify regulator');
  await expect(page.getByText(/kB · Sent$/)).toBeVisible();
}

async function notifyRegulator(page) {
  await page.getByRole('list', { name: 'Due to the NDIS Commission' }).getByRole('link').click();
  await button(page, 'Mark done').click();
  await button(dialog(page, 'Record the notice'), 'Mark done').click();
  await expect(page.getByText('Done on time')).toBeVisible();
}

async function investigateAndClose(page) {
  await openMenu(page, 'Dashboard');
  await page.getByRole('link', { name: /^1 Open incident/ }).click();
  await page.getByRole('link', { name: 'INC-0001' }).click();
  await button(page, 'Start investigation').click();
  await button(page, 'Close incident').click();
  const sheet = dialog(page, 'Close this incident?');
  await sheet.getByLabel('Note').fill('The handrail was loose.');
  await button(sheet, 'Add note').click();
  await button(sheet, 'Close incident').click();
  await expect(sheet).toBeHidden();
}

async function exportAuditPack(page) {
  await openMenu(page, 'Audit export');
  await button(page, 'Create export').click();
  return openPack(await downloaded(button(page, 'Download')));
}

test('a new organisation takes its first incident from report to audit pack', async ({ page, browser, server }) => {
  const manager = await browser.newPage();
  const staff = await browser.newPage({ viewport: phone });
  const auditor = await browser.newPage();

  await setUpOrganisation(page, server);
  await acceptInvitation(manager, await inviteUser(page, server, 'Compliance manager'), 'Casey Marangos');
  await acceptInvitation(staff, await inviteUser(page, server, 'Staff member'), 'Sam Okoro');
  await acceptInvitation(auditor, await inviteUser(page, server, 'Auditor'), 'Avery Lindqvist');
  await reportIncident(staff);
  await manager.reload();
  await notifyRegulator(manager);
  await investigateAndClose(manager);
  const pack = await exportAuditPack(auditor);

  expect(pack.csv('incidents')).toMatchObject([{ Reference: 'INC-0001', Status: 'Closed' }]);
  expect(pack.csv('audit-log').map((row) => row.Changes)).toContainEqual(
    expect.stringContaining('Status Under investigation → Closed'),
  );
  expect(await textOf(pack.files.get('data/report.pdf'))).toContain(description);
  expect(pack.files.get('data/files/0001-photo.png')).toEqual(files.png.bytes);
  expect(pack.csv('file-index')).toMatchObject([{ 'Original name': 'Photo.png' }]);
  await Promise.all([manager.close(), staff.close(), auditor.close()]);
});
