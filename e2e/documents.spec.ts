import { addDays } from '@compliance/domain/time/dates';
import { anIncident, anObligation, files, pdfOfSize } from '../server/test/samples';
import { attach, button, checkScreen, expect, signIn, test } from './support';

const failOneUpload = (page) =>
  page.route(
    '**/files/*',
    (route) =>
      route.fulfill({
        status: 507,
        contentType: 'application/problem+json',
        json: { status: 507, detail: 'The server has no room.' },
      }),
    { times: 1 },
  );

test('evidence is uploaded several at once, chosen from what is held, given an expiry and removed', async ({
  page,
  provider: { compliance },
  today,
}) => {
  const path = `/obligations/${(await compliance.create('/obligations', anObligation())).id}`;
  const held = async () => (await compliance.read(path)).evidenceIds.length;
  await compliance.upload({ ...files.pdf, fileName: 'Giấy chứng nhận.pdf' });
  await signIn(page, compliance, path);

  await attach(page, files.pdf, files.png, { ...pdfOfSize(20 * 1024 * 1024 + 1), fileName: 'Scan.pdf' });
  await expect(page.getByRole('alert')).toHaveText('File too large (max 20 MB).');
  await expect.poll(held).toBe(2);
  await button(page, 'Choose existing').click();
  await page.getByRole('searchbox').fill('giay');
  await expect(page.getByRole('option')).toHaveCount(1);
  await checkScreen(page, 'existing-documents');
  await page.getByRole('option').click();

  await button(page, 'Set expiry: Giấy chứng nhận.pdf').click();
  await page.getByLabel('Expiry date').fill(addDays(today, -1));
  await button(page, 'Save expiry').click();
  await expect(page.getByRole('list', { name: 'Files' })).toContainText('Expired');
  await checkScreen(page, 'documents');
  await button(page, 'Remove: Photo.png').click();
  await button(page, 'Remove file').click();
  await expect(page.getByText(/: removed Photo\.png$/)).toBeVisible();
  expect(await held()).toBe(2);
  expect((await compliance.read('/documents', { q: 'Scan' })).items).toEqual([]);
});

test('a form is not saved without a file that failed, until it is retried', async ({ page, provider: { admin } }) => {
  const path = `/obligations/${(await admin.create('/obligations', anObligation())).id}`;
  await signIn(page, admin, `${path}/edit`);
  await failOneUpload(page);
  await attach(page, files.pdf);
  await expect(button(page, 'Retry upload: Evidence.pdf')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('A file did not upload. Retry it or remove it.')).toBeVisible();
  await button(page, 'Retry upload: Evidence.pdf').click();
  await expect(button(page, 'Set expiry: Evidence.pdf')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText(/: added Evidence\.pdf$/)).toBeVisible();
});

test('a file whose bytes have not arrived shows as awaited', async ({ page, provider: { staff } }) => {
  const { bytes, ...photo } = files.png;
  const announced = await staff.create('/documents', { ...photo, sizeBytes: bytes.length });
  const incident = await staff.create('/incidents', anIncident({ documentIds: [announced.id] }));
  await signIn(page, staff, `/incidents/${incident.id}`);
  await expect(page.getByRole('list', { name: 'Files' })).toContainText('Awaiting upload');
  await expect(page.getByRole('button', { name: 'Photo.png' })).toHaveCount(0);
});
