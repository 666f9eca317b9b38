import { readFile } from 'node:fs/promises';

/** Presses the control, and answers the bytes of the download that it starts. */
export async function downloaded(control) {
  // The control can follow a background job, which must not use up the download's timeout.
  await control.waitFor({ timeout: 60_000 });
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}
