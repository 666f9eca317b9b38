import { addDays } from '@compliance/domain/time/dates';
import { anIncident, aTask, files } from '../server/test/samples';
import { button, checkScreen, expect, heading, link, signIn, test } from './support';

test('the audit log says who changed what in plain words, and is filtered by person, register, action and date', async ({
  page,
  provider: { compliance, staff, auditor },
  today,
}) => {
  const photo = await staff.upload(files.png);
  const incident = await staff.create('/incidents', anIncident({ reportable: true, documentIds: [photo.id] }));
  await compliance.change(`/incidents/${incident.id}`, {
    reportable: false,
    documentIds: [],
    reason: 'No harm was done',
  });
  const task = await compliance.create('/tasks', aTask(compliance));
  await compliance.change(`/tasks/${task.id}`, { assigneeId: staff.id, dueDate: '2027-03-08' });

  await signIn(page, auditor, '/audit-log');
  const correction = page.getByRole('row', { name: 'Reportable Yes → No' });
  for (const words of [
    compliance.name,
    incident.reference,
    'Attachments: removed Photo.png',
    'Reason: No harm was done',
  ]) {
    await expect(correction).toContainText(words);
  }
  await expect(page.getByRole('table')).not.toContainText(/[0-9a-f]{8}-[0-9a-f]{4}|\d{4}-\d\d-\d\d/);
  await checkScreen(page, 'audit-log');

  for (const [filter, option] of [
    ['Person', compliance.name],
    ['Register', 'Tasks'],
    ['Action', 'Changed'],
  ]) {
    await button(page, `Filter by ${filter}`).click();
    await page.getByRole('option', { name: option, exact: true }).click();
  }
  await button(page, 'Done').click();
  await expect(correction).toBeHidden();
  await expect(page.getByRole('row', { name: task.title })).toContainText(
    `Due date 1 Mar 2027 → 8 Mar 2027Assignee ${compliance.name} → ${staff.name}`,
  );

  await button(page, 'Filter by Date').click();
  await page.getByLabel('Date to').fill(addDays(today, -1));
  await button(page, 'Done').click();
  await expect(page.getByText('No entries match')).toBeVisible();
  await page.getByRole('button', { name: 'Remove filter Date to' }).click();
  await link(page, task.title).click();
  await expect(heading(page, task.title)).toBeVisible();
});
