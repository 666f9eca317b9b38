import { fileURLToPath } from 'node:url';
import { dayOf } from '@compliance/domain/time/dates';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/server';

const webAppDir = fileURLToPath(new URL('../../app/dist', import.meta.url));

export const test = base.extend({
  /** The real server, on a database of its own, sending mail over SMTP to `server.mail`. */
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer({ now: null, smtp: true, webAppDir });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** A new organisation in Sydney, with an API client for each role: `admin`, `compliance`, `staff`, `auditor`. */
  provider: async ({ server }, use) => use(await server.provider()),

  /** That organisation's date. */
  today: ({ server }, use) => use(dayOf(server.clock.now(), 'Australia/Sydney')),

  /** An error that the app leaves uncaught, or that its content security policy raises, fails the test. */
  async context({ context }, use) {
    const errors = [];
    context.on('weberror', (thrown) => errors.push(thrown.error().stack));
    context.on('console', (line) => line.text().includes('Content Security Policy') && errors.push(line.text()));
    await use(context);
    expect(errors).toEqual([]);
  },

  /** Opens a further browser, for a second person: `await pageAs(provider.staff, '/tasks', { viewport: phone })`. */
  async pageAs({ browser }, use) {
    const contexts = [];
    await use(async (user, path, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, user, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/**
 * Opens a screen in a browser that nobody has used, as one of the provider's users. The app begins by asking
 * whether its cookie holds a sign-in, and that one request is answered with the user's real one.
 */
export async function signIn(page, user, path = '/') {
  const json = { ...(await user.read('/me')), accessToken: user.token() };
  await page.context().route('**/auth/refresh', (route) => route.fulfill({ json }), { times: 1 });
  await page.goto(`/app${path}`);
  await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible();
}
