import { readFile } from 'node:fs/promises';

/** Presses the control, and answers the bytes of the download that it starts. */
export async function downloaded(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}
