import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';

// Each takes a page, or a part of one such as `dialog(page, 'Filters')`.

const exactly = (role) => (within, name) => within.getByRole(role, { name, exact: true });

export const button = exactly('button');
export const link = exactly('link');
export const heading = exactly('heading');
export const dialog = exactly('dialog');

const pageOf = (within) => within.page?.() ?? within;

export const toast = (page) => page.getByRole('status').last();

/** Picks an option of a select, a person picker or a record picker. */
export async function choose(within, label, option) {
  await within
    .locator(`[aria-haspopup][aria-label^="${label}:"], [aria-haspopup][aria-label^="${label} (optional):"]`)
    .click();
  await dialog(pageOf(within), label).getByRole('option', { name: option }).first().click();
}

/** Returns the file's path. Playwright passes a large file to the browser far faster by path than as a buffer. */
export async function writeTemporaryFile({ fileName, bytes }) {
  const directory = test.info().outputPath(randomUUID());
  await mkdir(directory);
  const path = join(directory, fileName);
  await writeFile(path, bytes);
  return path;
}

/** Chooses files, each `{ fileName, bytes }`, through "Choose file". */
export async function attach(within, ...files) {
  const [chooser] = await Promise.all([
    pageOf(within).waitForEvent('filechooser'),
    button(within, 'Choose file').click(),
  ]);
  await chooser.setFiles(await Promise.all(files.map(writeTemporaryFile)));
}

/** Opens an entry of the menu, by way of More on a phone. */
export async function openMenu(page, label) {
  const menu = page.getByRole('navigation', { name: 'Main' });
  await expect(menu).toBeVisible();
  if (await link(menu, label).isVisible()) return link(menu, label).click();
  await link(menu, 'More').click();
  await link(page.getByRole('main'), label).click();
}

const mostTabStops = 80;

/** Presses Tab until the control has the focus, and fails if the keyboard never reaches it. */
export async function tabTo(control) {
  await expect(control).toBeVisible();
  for (let stops = 0; stops < mostTabStops; stops++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}
