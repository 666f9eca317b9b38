import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { desk, phone, smallestPhone } from './sizes';

const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const everyRule = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

/** Dark mode changes colours and nothing else. */
const colourRules = ['color-contrast', 'link-in-text-block'];

async function settle(page) {
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  // A dialog stays busy while it waits for the answer of a dialog on top of it.
  await expect(page.locator('[aria-busy="true"]:not(dialog:has(~ dialog) *)')).toHaveCount(0);
}

const violations = (page, runOnly) =>
  page.evaluate(async (only) => {
    const results = await window.axe.run({
      runOnly: only,
      resultTypes: ['violations'],
      selectors: false,
      iframes: false,
      preload: false,
    });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${failureSummary}`,
      ),
    );
  }, runOnly);

/** Text and controls that stick out of the window, other than in a part that is made to scroll sideways. */
const overflowing = (page) =>
  page.evaluate(() => {
    const scrolls = (element) =>
      element &&
      ((element.scrollWidth > element.clientWidth &&
        element.tagName !== 'DIALOG' &&
        /auto|scroll/.test(getComputedStyle(element).overflowX)) ||
        scrolls(element.parentElement));
    return [...document.querySelectorAll('body [dir], a, button, input, textarea')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrolls(element))
      .map((element) => `overflows: ${element.textContent.slice(0, 80) || element.ariaLabel}`);
  });

/** The app scrolls inside the window, so the window is made tall enough for all of it. */
async function screenshot(page, size, path) {
  await page.setViewportSize(size);
  await settle(page);
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('main div')].map((part) =>
        getComputedStyle(part).overflowY === 'auto' ? part.scrollHeight - part.clientHeight : 0,
      ),
    ),
  );
  await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, 2400) });
  await settle(page);
  await page.screenshot({ path });
}

/** Ordered so that each pass changes either the width or the colour scheme, since each change re-renders the app. */
const passes = [
  { layout: 'desk', size: desk, screenshotSize: desk, colorScheme: 'light' },
  { layout: 'desk', size: desk, screenshotSize: desk, colorScheme: 'dark' },
  { layout: 'phone', size: smallestPhone, screenshotSize: phone, colorScheme: 'dark' },
  { layout: 'phone', size: smallestPhone, screenshotSize: phone, colorScheme: 'light' },
];

const findFaults = async (page, colorScheme) =>
  colorScheme === 'dark'
    ? violations(page, colourRules)
    : [...(await violations(page, everyRule)), ...(await overflowing(page))];

/**
 * Checks the screen in view with axe at a desk and on the smallest phone, light and dark, and that nothing
 * overflows. With SCREENSHOTS_DIR set, it also saves `NAME-desk-light.png` and the other three there.
 */
export async function checkScreen(page, name) {
  const initialSize = page.viewportSize();
  const screenshotDirectory = process.env.SCREENSHOTS_DIR;
  // axe stays in the page from one screen to the next.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${axeSource};0`);
  const faults = [];
  const orderedPasses = initialSize.width < desk.width ? passes.toReversed() : passes;
  for (const { layout, size, screenshotSize, colorScheme } of orderedPasses) {
    await Promise.all([page.setViewportSize(size), page.emulateMedia({ colorScheme })]);
    await settle(page);
    faults.push(...(await findFaults(page, colorScheme)).map((fault) => `${layout}, ${colorScheme}: ${fault}`));
    if (screenshotDirectory) {
      await screenshot(page, screenshotSize, join(screenshotDirectory, `${name}-${layout}-${colorScheme}.png`));
    }
  }
  await page.setViewportSize(initialSize);
  await settle(page);
  expect.soft(faults, `The screen "${name}"`).toEqual([]);
}
