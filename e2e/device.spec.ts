import { createHash } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { maxFileBytes } from '@compliance/domain/documents/document';
import { addDays, atTime } from '@compliance/domain/time/dates';
import { aTask, files, pdfOfSize } from '../server/test/samples';
import { startTestServer } from '../server/test/server';
import { attach, button, expect, heading, phone, signIn, tabTo, test, writeTemporaryFile } from './support';

test.use({ serviceWorkers: 'allow' });

const workerInControl = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

/** Every value in one of the app's IndexedDB stores, with its bytes as text. */
const stored = (page, store) =>
  page.evaluate(async (name) => {
    const answer = (request) => new Promise((done) => request.addEventListener('success', () => done(request.result)));
    const database = await answer(indexedDB.open('provider-compliance'));
    const values = await answer(database.transaction(name).objectStore(name).getAll());
    database.close();
    return values.map(({ version, data, extractable }) => ({
      version,
      extractable,
      text: new TextDecoder().decode(data),
    }));
  }, store);

test('the app can be installed, opens a screen it has never shown while offline, and stores nothing readable', async ({
  page,
  context,
  provider,
}) => {
  await page.setViewportSize(phone);
  await signIn(page, provider.staff, '/tasks');
  await workerInControl(page);
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await context.setOffline(true);
  await page.goto('/app/incidents/new');
  await page.getByLabel('What happened').fill('Slipped in the kitchen');
  await attach(page, files.pdf);
  await expect(page.getByText(files.pdf.fileName).first()).toBeVisible();

  const [texts, kept, keys] = await Promise.all(['texts', 'files', 'keys'].map((store) => stored(page, store)));
  expect(kept).toHaveLength(1);
  expect(texts.length).toBeGreaterThan(1);
  for (const { version, text } of [...texts, ...kept]) {
    expect(version).toBe(1);
    expect(text).not.toMatch(/Slipped|%PDF-|Okoro/);
  }
  expect(keys.map(({ extractable }) => extractable)).toEqual([false, false]);
  const elsewhere = await page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    const cached = requests.flat().map(({ url }) => new URL(url).pathname);
    return [
      ...Object.keys(localStorage),
      ...Object.keys(sessionStorage),
      ...cached.filter((path) => !path.startsWith('/app/')),
    ];
  });
  expect(elsewhere).toEqual([]);
});

test('a full disk refuses a file, and with room a 20 MB one arrives whole', async ({
  page,
  context,
  server,
  provider,
}) => {
  const file = pdfOfSize(maxFileBytes);
  const path = await writeTemporaryFile(file);
  page.on('filechooser', (chooser) => chooser.setFiles(path));
  const devTools = await context.newCDPSession(page);
  await page.goto('/health');
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 10_000_000 });
  await signIn(page, provider.staff, '/incidents/new');
  await button(page, 'Choose file').click();
  await expect(page.getByText(/no room to save the file/)).toBeVisible();

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await button(page, 'Choose file').click();
  await expect(page.getByText('File attached.')).toBeAttached();
  await page.getByLabel('What happened').fill('Slipped in the kitchen');
  await page.getByRole('textbox', { name: 'Location' }).fill('Wattle House');
  await page.getByRole('textbox', { name: 'Type' }).fill('Injury');
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT', { timeout: 90_000 });
  await button(page, 'Send report').click();
  await upload;
  const { items } = await provider.staff.read('/documents');
  expect(items).toMatchObject([{ sha256: createHash('sha256').update(file.bytes).digest('hex') }]);
});

test('a new release leaves an open app alone, and starts once it has closed', async ({ page }) => {
  const webAppDir = await mkdtemp(join(tmpdir(), 'compliance-release-'));
  await cp(new URL('../app/dist', import.meta.url), webAppDir, { recursive: true });
  const server = await startTestServer({ store: 'memory', webAppDir });
  const rewrite = async (name, from, to) =>
    writeFile(join(webAppDir, name), (await readFile(join(webAppDir, name), 'utf8')).replace(from, to));
  const getWaitingWorkerState = () =>
    page.evaluate(async () => (await navigator.serviceWorker.getRegistration('/app/')).waiting?.state);
  async function releaseAfterLoading(tab) {
    await tab.goto(`${server.url}/app/sign-in`, { waitUntil: 'commit' });
    await expect(tab.getByRole('heading', { level: 1 })).toBeVisible();
    return tab.locator('body').getAttribute('data-release');
  }

  try {
    await releaseAfterLoading(page);
    await workerInControl(page);

    await rewrite('index.html', '<body', '<body data-release="next"');
    await rewrite('sw.js', /"revision":"\w+","url":"index.html"/, '"revision":"next","url":"index.html"');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect.poll(getWaitingWorkerState).toBe('installed');

    expect(await releaseAfterLoading(page)).toBeNull();
    // This page is outside the app, and can still see its worker.
    await page.goto(`${server.url}/health`);
    await expect.poll(getWaitingWorkerState).toBeUndefined();
    expect(await releaseAfterLoading(page)).toBe('next');
  } finally {
    await server.close();
    await rm(webAppDir, { recursive: true });
  }
});

test('an open tab shows a reminder at 09:00, without the words of the task', async ({
  page,
  context,
  provider,
  today,
}) => {
  const { compliance, staff } = provider;
  const task = await compliance.create('/tasks', aTask(staff, { dueDate: addDays(today, 3), reminderDays: 2 }));
  // Asking Chromium for its notifications while one is on its way can drop it, so each is noted once it is shown.
  const shown = [];
  await page.exposeFunction('noteShown', (notification) => shown.push(notification));
  await page.addInitScript(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
      await showNotification.call(this, title, options);
      await window.noteShown({ title, ...options });
    };
  });
  await context.grantPermissions(['notifications']);
  await page.clock.install();
  const planned = page.waitForResponse(/dueDateFrom/);
  await signIn(page, staff, '/tasks');
  await Promise.all([(await planned).finished(), workerInControl(page)]);
  await page.getByText(task.title).click();
  await expect(heading(page, task.title)).toBeVisible();
  expect(shown).toEqual([]);

  await page.clock.setSystemTime(atTime(addDays(today, 1), '09:00', 'Australia/Sydney'));
  await page.clock.runFor(30_000);
  await expect
    .poll(() => shown)
    .toEqual([{ title: 'Task due in 2 days', body: expect.not.stringContaining('smoke'), tag: task.id }]);
});

test("a sheet takes focus and gives it back, and text follows the browser's size", async ({
  page,
  context,
  provider,
}) => {
  await page.setViewportSize(phone);
  await signIn(page, provider.compliance, '/tasks');
  const [opener, sheet] = [button(page, 'Filters'), page.getByRole('dialog')];
  await tabTo(opener);
  await expect(opener).toHaveCSS('outline', 'rgb(255, 210, 63) solid 3px');
  await page.keyboard.press('Enter');
  await tabTo(button(sheet, 'Close'));
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
  await opener.click();
  await expect(sheet).toBeVisible();
  await page.mouse.click(5, 5);
  await expect(sheet).toBeHidden();

  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(heading(page, 'Tasks')).toHaveCSS('font-size', '56px');
});

test('the app works when the browser reports no network but the server is reachable', async ({ page, provider }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await signIn(page, provider.admin, '/risks');
  await expect(page.getByText('No risks yet')).toBeVisible();
});
