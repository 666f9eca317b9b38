import { join } from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { desk, phone, smallestPhone } from './sizes';

const everyRule = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

/** Dark mode changes colours and nothing else. */
const colourRules = ['color-contrast', 'link-in-text-block'];

async function settle(page) {
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

const violations = (page, runOnly) =>
  page.evaluate(async (only) => {
    const results = await window.axe.run({
      runOnly: only,
      resultTypes: ['violations'],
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

/**
 * Checks the screen in view with axe at a desk and on the smallest phone, light and dark, and that nothing
 * overflows. With SCREENSHOTS_DIR set, it also saves `NAME-desk-light.png` and the other three there.
 */
export async function checkScreen(page, name) {
  const [before, folder] = [page.viewportSize(), process.env.SCREENSHOTS_DIR];
  // axe stays in the page from one screen to the next.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(`${axe.source};0`);
  const found = [];
  for (const [width, size, pictured] of [
    ['desk', desk, desk],
    ['phone', smallestPhone, phone],
  ]) {
    for (const [colorScheme, rules] of [
      ['dark', colourRules],
      ['light', everyRule],
    ]) {
      await Promise.all([page.setViewportSize(size), page.emulateMedia({ colorScheme })]);
      await settle(page);
      const faults = [...(await violations(page, rules)), ...(rules === everyRule ? await overflowing(page) : [])];
      found.push(...faults.map((fault) => `${width}, ${colorScheme}: ${fault}`));
      if (folder) await screenshot(page, pictured, join(folder, `${name}-${width}-${colorScheme}.png`));
    }
  }
  await page.setViewportSize(before);
  await settle(page);
  expect.soft(found, `The screen "${name}"`).toEqual([]);
}
